import { isHand, OPPOSITE_LIMBS } from '@/domain/pose';
import { getMean } from '@/domain/statistics';
import type { Limb, Point } from '@/domain/types';

// In body heights.
/** A target that is further than this below the hands is for a foot. */
const MAX_HAND_DROP = 0.17;
/** The horizontal offset that is equivalent to a side's turn: climbers alternate sides. */
const ALTERNATION_OFFSET = 0.2;

/** Points and lengths are in canvas pixels. */
export interface PredictionInput {
  contacts: Partial<Record<Limb, Point>>;
  bodyHeight: number;
  /** The limbs that the latest moves after the start placed, in order. */
  placedLimbs: Limb[];
  target: Point;
  isFoothold: boolean;
}

function isFootTarget({ contacts, bodyHeight, target, isFoothold }: PredictionInput): boolean {
  const hands = [contacts.LH, contacts.RH].filter((hand) => hand !== undefined);
  if (isFoothold || hands.length === 0) return isFoothold;
  return target.y - getMean(hands.map(({ y }) => y)) > MAX_HAND_DROP * bodyHeight;
}

/** The limb that is likeliest to move to `target`. */
export function predictLimb(input: PredictionInput): Limb {
  const { contacts, bodyHeight, placedLimbs, target } = input;
  const leftLimb = isFootTarget(input) ? 'LF' : 'LH';
  const rightLimb = OPPOSITE_LIMBS[leftLimb];
  const { [leftLimb]: left, [rightLimb]: right } = contacts;
  const isOnTarget = ({ x, y }: Point): boolean => x === target.x && y === target.y;

  if (!left && !right) {
    return target.x > getMean(Object.values(contacts).map(({ x }) => x)) ? rightLimb : leftLimb;
  }
  if (!left) return leftLimb;
  if (!right || isOnTarget(left)) return rightLimb;
  if (isOnTarget(right)) return leftLimb;

  // Each term is positive where it favours the right limb.
  const sideOffset = target.x - (left.x + right.x) / 2;
  const lowerLimbOffset = right.y - left.y;
  const lastLimb = placedLimbs.findLast((limb) => isHand(limb) === isHand(leftLimb));
  const turn = Number(lastLimb === leftLimb) - Number(lastLimb === rightLimb);
  const score = sideOffset + lowerLimbOffset + turn * ALTERNATION_OFFSET * bodyHeight;
  return score > 0 ? rightLimb : leftLimb;
}
