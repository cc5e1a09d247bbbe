import { buildPoseSequence, getPoseFrame } from '@/canvas/shapes/poseFrames';

import { buildClimb, buildMove, onFreePoint } from './builders';

export const WALL = buildClimb({ canvasType: 'blank', photoWidth: 1000, photoHeight: 1000 });
export const START = {
  LH: onFreePoint(0.44, 0.3),
  RH: onFreePoint(0.56, 0.3),
  LF: onFreePoint(0.43, 0.63),
  RF: onFreePoint(0.57, 0.63),
};
export const FOOT_MOVE = { RF: onFreePoint(0.64, 0.54) };
export const HAND_MOVE = { RH: onFreePoint(0.58, 0.34) };

/** The last of the moves after START, for a climber who is 400 pixels tall. */
export function solveMove(...fieldsByMove) {
  const moves = [buildMove({ limbs: START }), ...fieldsByMove.map((fields) => buildMove(fields))];
  return getPoseFrame({ ...buildPoseSequence(WALL, moves), bodyHeight: 400 }, moves.length - 1);
}

export function listPoints({ root, joint, base, corner, tip, end }) {
  return [root, joint, base, corner, tip, end];
}
