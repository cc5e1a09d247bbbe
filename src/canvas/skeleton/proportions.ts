import { isHand } from '@/domain/pose';
import type { Limb } from '@/domain/types';

/** Lengths as fractions of the body's height. Arms end at the grip and legs at the toe. */
export const BODY = {
  torsoLength: 0.3,
  armLength: 0.405,
  upperArmLength: 0.165,
  forearmLength: 0.145,
  legLength: 0.53,
  thighLength: 0.245,
  shinLength: 0.24,
  shoulderHalfWidth: 0.095,
  hipHalfWidth: 0.045,
  neckToHeadCenter: 0.11,
  /** From the torso to the wall. */
  wallDistance: 0.25,
};

/** The visible width of a torso that is turned side-on, as a fraction of its full width. */
const SIDE_ON_WIDTH = 0.72;

/** `turn` is that of a Skeleton. */
export function getTorsoWidthScale(turn: number): number {
  'worklet';
  return 1 - (1 - SIDE_ON_WIDTH) * Math.abs(turn);
}

/** The lengths of the bones above and below the limb's elbow or knee. */
export function getBoneLengths(limb: Limb, bodyHeight: number): { upper: number; lower: number } {
  'worklet';
  return isHand(limb)
    ? { upper: BODY.upperArmLength * bodyHeight, lower: BODY.forearmLength * bodyHeight }
    : { upper: BODY.thighLength * bodyHeight, lower: BODY.shinLength * bodyHeight };
}
