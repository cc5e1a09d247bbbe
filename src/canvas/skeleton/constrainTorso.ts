import { getDirection, getDistance, translatePoint } from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import { type Limb, LIMBS, type Point } from '@/domain/types';

import { BODY } from './proportions';
import type { Stance, Torso } from './types';

const ITERATION_COUNT = 12;

export function getLimbLength(limb: Limb, bodyHeight: number): number {
  'worklet';
  return (isHand(limb) ? BODY.armLength : BODY.legLength) * bodyHeight;
}

/** From the spine to the limb's shoulder or hip; negative on the left. */
function getRootOffset(limb: Limb, bodyHeight: number): number {
  'worklet';
  const halfWidth = isHand(limb) ? BODY.shoulderHalfWidth : BODY.hipHalfWidth;
  return getLimbSide(limb) * halfWidth * bodyHeight;
}

/** The limb's shoulder or hip. */
export function getLimbRoot({ neck, pelvis }: Torso, limb: Limb, bodyHeight: number): Point {
  'worklet';
  const spine = getDirection(pelvis, neck);
  return translatePoint(
    isHand(limb) ? neck : pelvis,
    { x: -spine.y, y: spine.x },
    getRootOffset(limb, bodyHeight),
  );
}

/** Moves the torso, keeping `length`, until each limb reaches its contact as nearly as it can. */
export function constrainTorso(
  torso: Torso,
  length: number,
  { contacts, bodyHeight }: Stance,
): Torso {
  'worklet';
  // The points are changed in place, since each edit of a beta solves all its moves.
  const neck = { x: torso.neck.x, y: torso.neck.y };
  const pelvis = { x: torso.pelvis.x, y: torso.pelvis.y };
  const constraints = LIMBS.map((limb) => ({
    contact: contacts[limb],
    point: isHand(limb) ? neck : pelvis,
    rootOffset: getRootOffset(limb, bodyHeight),
    limbLength: getLimbLength(limb, bodyHeight),
  }));
  let spine = getDirection(pelvis, neck);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    let isInReach = iteration > 0;
    for (const { contact, point, rootOffset, limbLength } of constraints) {
      if (!contact) continue;
      const x = contact.x - point.x + spine.y * rootOffset;
      const y = contact.y - point.y - spine.x * rootOffset;
      const correction = (1 - limbLength / Math.sqrt(x * x + y * y)) / 2;
      if (correction <= 0) continue;
      isInReach = false;
      point.x += x * correction;
      point.y += y * correction;
    }
    spine = getDirection(pelvis, neck);
    const halfExcess = (getDistance(pelvis, neck) - length) / 2;
    neck.x -= spine.x * halfExcess;
    neck.y -= spine.y * halfExcess;
    pelvis.x += spine.x * halfExcess;
    pelvis.y += spine.y * halfExcess;
    if (isInReach) break;
  }
  return { neck, pelvis };
}
