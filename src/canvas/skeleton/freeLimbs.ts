import { clamp, getDirection, translatePoint } from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import type { Limb, Point } from '@/domain/types';

import { getBoneLengths } from './proportions';
import { getLeadingSide } from './techniqueStyles';
import type { Stance } from './types';

// In body heights.
/** A free limb ends this far inside the canvas, so that its marker can be seen and dragged. */
const EDGE_MARGIN = 0.04;

/** From the root to the end of a limb that is off the wall. x points outwards. */
const FREE_OFFSETS = {
  arm: { x: 0.09, y: 0.37 },
  restingArm: { x: 0.2, y: 0.33 },
  leg: { x: 0.08, y: 0.56 },
  crouchingLeg: { x: 0.17, y: 0.56 },
  flag: { x: 0.52, y: 0.33 },
};
/** In a dyno the legs trail behind the leading hand, on whose side x is positive. */
const DYNO_OFFSETS = { leading: { x: -0.1, y: 0.43 }, trailing: { x: -0.3, y: 0.5 } };

/** The canvas's bottom edge stands for the ground. */
export function getGroundY({ canvasSize, bodyHeight }: Stance): number {
  'worklet';
  return canvasSize.height - EDGE_MARGIN * bodyHeight;
}

function getFreeOffset(limb: Limb, root: Point, stance: Stance): Point {
  'worklet';
  const { contacts, technique, limbTechniques, bodyHeight } = stance;
  let side = getLimbSide(limb);
  let offset = FREE_OFFSETS.leg;
  if (isHand(limb)) {
    offset = technique === 'rest' ? FREE_OFFSETS.restingArm : FREE_OFFSETS.arm;
  } else if (technique === 'dyno') {
    offset = side === getLeadingSide(contacts) ? DYNO_OFFSETS.leading : DYNO_OFFSETS.trailing;
    side = getLeadingSide(contacts);
  } else if (limbTechniques[limb] === 'flag') {
    offset = FREE_OFFSETS.flag;
  } else if (root.y + offset.y * bodyHeight >= getGroundY(stance)) {
    offset = FREE_OFFSETS.crouchingLeg;
  }
  return { x: side * offset.x, y: offset.y };
}

/** Where a limb that is off the wall ends. `hint` is its stored elbow or knee. */
export function getFreeEnd(
  limb: Limb,
  root: Point,
  hint: Point | undefined,
  stance: Stance,
): Point {
  'worklet';
  const { bodyHeight, canvasSize } = stance;
  const { upper, lower } = getBoneLengths(limb, bodyHeight);
  // After a hint, the lower bone continues the upper one, and sags under its weight.
  const { x, y } = hint
    ? translatePoint(hint, getDirection(root, { x: hint.x, y: hint.y + upper }), 1.4 * lower)
    : translatePoint(root, getFreeOffset(limb, root, stance), bodyHeight);
  const margin = EDGE_MARGIN * bodyHeight;
  return { x: clamp(x, margin, canvasSize.width - margin), y: Math.min(y, getGroundY(stance)) };
}
