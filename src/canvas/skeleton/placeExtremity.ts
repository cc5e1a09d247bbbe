import { clamp } from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import type { Limb, Point } from '@/domain/types';

import type { LimbStyle } from './techniqueStyles';
import type { Grip, LimbChain } from './types';

// Points of a hand or shoe, in body heights. x points to the tip, and y to the thumb or the sole.
const HAND = { base: { x: 0, y: 0 }, corner: { x: 0.04, y: 0.036 }, tip: { x: 0.09, y: 0 } };
const SHOE = { base: { x: 0.028, y: -0.048 }, corner: { x: 0, y: 0 }, tip: { x: 0.135, y: 0 } };
const HAND_CONTACTS: Record<Grip, Point> = {
  closed: { x: 0.1, y: 0 },
  open: { x: 0.09, y: 0 },
  cupped: { x: 0.072, y: 0.044 },
  flat: { x: 0.04, y: 0.042 },
  thumbDown: { x: 0.105, y: 0 },
};
const SHOE_CONTACTS = {
  toe: SHOE.tip,
  heel: { x: -0.008, y: 0.016 },
  instep: { x: 0.11, y: -0.052 },
};

/** The most that a wrist or an ankle turns from the line of its limb, in radians. */
const MAX_FLEXION = 1.85;

/** A `tipDirection` shorter than 1 foreshortens a shoe that points into the wall. */
function getTipAxis(limbDirection: Point, tipDirection: Point, side: number): Point {
  'worklet';
  const x = side * tipDirection.x;
  const { y } = tipDirection;
  const flexion = Math.atan2(
    limbDirection.x * y - limbDirection.y * x,
    limbDirection.x * x + limbDirection.y * y,
  );
  const angle =
    Math.atan2(limbDirection.y, limbDirection.x) + clamp(flexion, -MAX_FLEXION, MAX_FLEXION);
  const length = Math.hypot(x, y);
  return { x: length * Math.cos(angle), y: length * Math.sin(angle) };
}

/** Positions the hand or shoe, so that its contact point is at `end`. */
export function placeExtremity(
  limb: Limb,
  end: Point,
  limbDirection: Point,
  { tipDirection, shoeContact = 'toe', grip = 'closed' }: LimbStyle,
  bodyHeight: number,
): Pick<LimbChain, 'base' | 'corner' | 'tip'> {
  'worklet';
  const side = getLimbSide(limb);
  const isArm = isHand(limb);
  const axis = tipDirection ? getTipAxis(limbDirection, tipDirection, side) : limbDirection;
  // A flat hand presses with its palm, as a shoe does with its sole.
  const normalScale = (isArm && grip !== 'flat' ? -side : side) / Math.hypot(axis.x, axis.y);
  const contact = isArm ? HAND_CONTACTS[grip] : SHOE_CONTACTS[shoeContact];
  const points = isArm ? HAND : SHOE;
  const [base, corner, tip] = [points.base, points.corner, points.tip].map(({ x, y }) => {
    const along = (x - contact.x) * bodyHeight;
    const across = (y - contact.y) * bodyHeight * normalScale;
    return {
      x: end.x + axis.x * along - axis.y * across,
      y: end.y + axis.y * along + axis.x * across,
    };
  });
  return { base, corner, tip };
}
