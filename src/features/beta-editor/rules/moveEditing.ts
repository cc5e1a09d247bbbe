import { buildPoseSequence, getPoseFrame, type PoseWall } from '@/canvas/shapes/poseFrames';
import { getById } from '@/domain/collections';
import { createMove, deleteMove, insertMove, setLimbPosition } from '@/domain/edits/moves';
import { toPixelPoint } from '@/domain/geometry';
import { getPose, getTargetPoint, isSamePosition, listPlacedLimbs } from '@/domain/pose';
import type { Limb, LimbPosition, LimbTarget, Move, Point } from '@/domain/types';

import {
  findStartLimb,
  type MoveEditingState,
  resolveSelection,
  selectMove,
} from './moveSelection';
import { predictLimb } from './predictLimb';

/** An earlier move says nothing about which side moves next. */
const RECENT_MOVE_COUNT = 16;

export function deleteSelectedMove(state: MoveEditingState): MoveEditingState {
  const beta = deleteMove(state.beta, state.selection.moveId);
  return { beta, selection: resolveSelection(state, beta) };
}

export function insertEmptyMove(
  { beta }: MoveEditingState,
  moveIndex: number,
  newMoveId: string,
): MoveEditingState {
  return selectMove(insertMove(beta, moveIndex, createMove(newMoveId)), moveIndex);
}

/** Sets the limb in the selected move, and ends the pick. */
export function editLimb(
  { beta, selection }: MoveEditingState,
  limb: Limb,
  position: LimbPosition,
): MoveEditingState {
  return {
    beta: setLimbPosition(beta, selection.moveId, limb, position),
    selection: { ...selection, pickedLimb: null },
  };
}

export function isMoveEmpty({ limbs, technique, note, protectionId }: Move): boolean {
  return Object.keys(limbs).length === 0 && !technique && !note && !protectionId;
}

/** Adds a move after the selected one, or fills the selected one if it is empty. */
function addLimbMove(
  state: MoveEditingState,
  limb: Limb,
  target: LimbTarget,
  newMoveId: string,
): MoveEditingState {
  const { moves } = state.beta;
  const { moveIndex } = state.selection;
  if (isSamePosition(getPose(moves, moveIndex)[limb], target)) return state;
  const stateWithMove = isMoveEmpty(moves[moveIndex])
    ? state
    : insertEmptyMove(state, moveIndex + 1, newMoveId);
  return editLimb(stateWithMove, limb, target);
}

/** A drag adjusts the start while that is being placed, and otherwise adds a move. */
export function dropLimb(
  state: MoveEditingState,
  limb: Limb,
  target: LimbTarget,
  newMoveId: string,
): MoveEditingState {
  return findStartLimb(state)
    ? editLimb(state, limb, target)
    : addLimbMove(state, limb, target, newMoveId);
}

function isAboveBothHands({ holds }: PoseWall, { limbs }: Move, point: Point): boolean {
  const hands = [getTargetPoint(holds, limbs.LH), getTargetPoint(holds, limbs.RH)];
  return hands.every((hand) => hand && point.y < hand.y);
}

/** A tap places the picked limb, or the next limb of the start, or else adds a move. */
export function tapTarget(
  state: MoveEditingState,
  wall: PoseWall,
  target: LimbTarget,
  newMoveId: string,
): MoveEditingState {
  const { moves } = state.beta;
  const { moveIndex, pickedLimb } = state.selection;
  if (pickedLimb) return editLimb(state, pickedLimb, target);

  const point = target.state === 'onHold' ? getById(wall.holds, target.holdId) : target;
  const startLimb = findStartLimb(state);
  if (startLimb && !isAboveBothHands(wall, moves[0], point)) {
    return editLimb(state, startLimb, target);
  }

  const frame = getPoseFrame(buildPoseSequence(wall, moves), moveIndex);
  const limb = predictLimb({
    contacts: frame.contacts,
    bodyHeight: frame.bodyHeight,
    placedLimbs: moves
      .slice(1, moveIndex + 1)
      .slice(-RECENT_MOVE_COUNT)
      .flatMap(listPlacedLimbs),
    target: toPixelPoint(point, frame.canvasSize),
    isFoothold: 'type' in point && point.type === 'foothold',
  });
  return addLimbMove(state, limb, target, newMoveId);
}
