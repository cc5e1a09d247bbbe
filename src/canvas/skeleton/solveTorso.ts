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
const UPRIGHT_BIAS = 0.3;
/** The share of the hand-to-foot span, beyond the torso, that the arms take. */
const ARM_SHARE = 0.42;
/** How far the hips shift from under the hands towards over the feet. */
const WEIGHT_SHIFT = 0.35;
/** A limb folds to no less than this fraction of its length. */
const MIN_EXTENSION = 0.36;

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

function estimateTorso(hands: Point, feet: Point, bodyHeight: number): Torso {
  'worklet';
  const torsoLength = BODY.torsoLength * bodyHeight;
  const downward = getDirection(hands, {
    x: feet.x,
    y: Math.max(feet.y, hands.y) + UPRIGHT_BIAS * bodyHeight,
  });
  const armDrop = clamp(
    (getDistance(hands, feet) - torsoLength) * ARM_SHARE,
    0.08 * bodyHeight,
    BODY.armLength * bodyHeight,
  );
  const neck = translatePoint(hands, downward, armDrop);
  const pelvis = translatePoint(neck, downward, torsoLength);
  return { neck, pelvis: { x: pelvis.x + (feet.x - pelvis.x) * WEIGHT_SHIFT, y: pelvis.y } };
}

/** One relaxation step: each limb pulls or pushes its end of the torso into its range. */
function relaxTorso(torso: Torso, contacts: ContactPoints, bodyHeight: number): Torso {
  'worklet';
  let { neck, pelvis } = torso;
  for (const limb of LIMBS) {
    const contact = contacts[limb];
    if (!contact) continue;
    const root = getLimbRoot(torso, limb, bodyHeight);
    const length = getLimbLength(limb, bodyHeight);
    const distance = getDistance(root, contact);
    const correction = (distance - clamp(distance, MIN_EXTENSION * length, length)) / 3;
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

  let torso = estimateTorso(hands, feet, bodyHeight);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    torso = relaxTorso(torso, contacts, bodyHeight);
  }
  return torso;
}
