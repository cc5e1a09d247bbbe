import {
  clamp,
  getDirection,
  getDistance,
  interpolatePoint,
  translatePoint,
} from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import { type Limb, LIMBS, type Point } from '@/domain/types';

import { BODY } from './proportions';

const ITERATION_COUNT = 12;
/** Added to the feet-to-hands vector, so that a bunched or sideways pose stays head up. */
const UPRIGHT_BIAS = 0.5;
/** The fraction of the hand-to-foot span, beyond the torso, that the arms take. */
const ARM_FRACTION = 0.42;
/** Climbers hang below their hands even when the feet are high. In body heights. */
const MIN_ARM_DROP = 0.19;
/** How far the hips shift from under the hands towards over the feet. */
const WEIGHT_SHIFT = 0.25;
/** The hips stay at least this far above the lower foot. In body heights. */
const MIN_HIP_HEIGHT = 0.1;

/** The pixel points of the limbs that touch the wall. */
export type ContactPoints = Partial<Record<Limb, Point>>;

export interface Torso {
  neck: Point;
  pelvis: Point;
}

export function getLimbLength(limb: Limb, bodyHeight: number): number {
  'worklet';
  return (isHand(limb) ? BODY.armLength : BODY.legLength) * bodyHeight;
}

/** The limb's shoulder or hip. */
export function getLimbRoot({ neck, pelvis }: Torso, limb: Limb, bodyHeight: number): Point {
  'worklet';
  const spine = getDirection(pelvis, neck);
  const halfWidth = isHand(limb) ? BODY.shoulderHalfWidth : BODY.hipHalfWidth;
  return translatePoint(
    isHand(limb) ? neck : pelvis,
    { x: -spine.y, y: spine.x },
    getLimbSide(limb) * halfWidth * bodyHeight,
  );
}

function getCenter(first?: Point, second?: Point): Point | undefined {
  'worklet';
  return first && second ? interpolatePoint(first, second, 0.5) : (first ?? second);
}

function estimateTorso(hands: Point, feet: Point, lowerFootY: number, bodyHeight: number): Torso {
  'worklet';
  const torsoLength = BODY.torsoLength * bodyHeight;
  const downward = getDirection(hands, {
    x: feet.x,
    y: Math.max(feet.y, hands.y) + UPRIGHT_BIAS * bodyHeight,
  });
  const armDrop = clamp(
    (getDistance(hands, feet) - torsoLength) * ARM_FRACTION,
    MIN_ARM_DROP * bodyHeight,
    BODY.armLength * bodyHeight,
  );
  const neck = translatePoint(hands, downward, armDrop);
  const pelvis = translatePoint(neck, downward, torsoLength);
  const lift = clamp(pelvis.y - (lowerFootY - MIN_HIP_HEIGHT * bodyHeight), 0, armDrop);
  return {
    neck: { x: neck.x, y: neck.y - lift },
    pelvis: { x: pelvis.x + (feet.x - pelvis.x) * WEIGHT_SHIFT, y: pelvis.y - lift },
  };
}

/** One relaxation step: each overstretched limb pulls its end of the torso towards its contact. */
function relaxTorso(torso: Torso, contacts: ContactPoints, bodyHeight: number): Torso {
  'worklet';
  let { neck, pelvis } = torso;
  for (const limb of LIMBS) {
    const contact = contacts[limb];
    if (!contact) continue;
    const root = getLimbRoot(torso, limb, bodyHeight);
    const correction =
      Math.max(0, getDistance(root, contact) - getLimbLength(limb, bodyHeight)) / 3;
    if (isHand(limb)) neck = translatePoint(neck, getDirection(root, contact), correction);
    else pelvis = translatePoint(pelvis, getDirection(root, contact), correction);
  }
  const spine = getDirection(pelvis, neck);
  const excessLength = getDistance(pelvis, neck) - BODY.torsoLength * bodyHeight;
  return {
    neck: translatePoint(neck, spine, -excessLength / 2),
    pelvis: translatePoint(pelvis, spine, excessLength / 2),
  };
}

/** Positions the torso between the contacts. Undefined if no limb touches the wall. */
export function solveTorso(contacts: ContactPoints, bodyHeight: number): Torso | undefined {
  'worklet';
  const footCenter = getCenter(contacts.LF, contacts.RF);
  // With no hands on the wall the climber stands; with no feet, hangs.
  const hands =
    getCenter(contacts.LH, contacts.RH) ??
    (footCenter && { x: footCenter.x, y: footCenter.y - 1.1 * bodyHeight });
  if (!hands) return undefined;
  const feet = footCenter ?? { x: hands.x, y: hands.y + 1.05 * bodyHeight };
  const lowerFootY = Math.max(contacts.LF?.y ?? feet.y, contacts.RF?.y ?? feet.y);

  let torso = estimateTorso(hands, feet, lowerFootY, bodyHeight);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    torso = relaxTorso(torso, contacts, bodyHeight);
  }
  return torso;
}
