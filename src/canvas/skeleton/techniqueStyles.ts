import { OPPOSITE_LIMBS } from '@/domain/pose';
import { LIMBS, type Point, type Technique } from '@/domain/types';

import type { ContactPoints, LimbTechniques } from './types';

/** Hands within this vertical distance press or pull together. In body heights. */
const MAX_PAIRED_HAND_OFFSET = 0.12;

/** A limb's shape. x points outwards, y down and z into the wall; lengths are in body heights. */
export interface LimbStyle {
  /** The direction in which the elbow or knee bends. Null keeps the limb straight. */
  bend: (Point & { z: number }) | null;
  /** The direction of the fingers or the toe. Null continues the limb's line. */
  tipDirection: Point | null;
  /** The part of the shoe that is on the hold, if not the toe. */
  shoeContact?: 'heel' | 'instep';
  /** The preferred position of the neck or pelvis, relative to the limb's contact. */
  torsoOffset?: Point;
  /** Alternatively, its preferred distance from the contact. */
  torsoDistance?: number;
  /** The spine's tilt towards the contact, in radians. */
  lean?: number;
  /** From the contact to the limb's tag, where the usual direction would cover the hand or shoe. */
  tagDirection?: Point;
}

export const ARM_STYLE: LimbStyle = { bend: { x: 0.65, y: 0.75, z: 0 }, tipDirection: null };

/** A knee points mostly into the wall: outwards above a low foot, and upwards beside a high one. */
export function getLegStyle(legDirection: Point, isOnWall: boolean): LimbStyle {
  'worklet';
  return {
    bend: {
      x: 0.3 + 0.15 * Math.abs(legDirection.y),
      y: -0.3 - 0.4 * Math.abs(legDirection.x),
      z: 0.8,
    },
    tipDirection: isOnWall ? { x: 0.75, y: 0.25 } : { x: 0.45, y: 0.75 },
  };
}

export const TECHNIQUE_STYLES: Partial<Record<Technique, LimbStyle>> = {
  mantle: {
    tagDirection: { x: 0.4, y: 0.92 },
    bend: { x: 1, y: -0.5, z: 0 },
    tipDirection: { x: -0.95, y: 0.3 },
    torsoOffset: { x: -0.13, y: -0.26 },
    lean: 0.15,
  },
  lockOff: {
    bend: { x: 0.1, y: 1, z: 0 },
    tipDirection: { x: 0.15, y: -1 },
    torsoOffset: { x: -0.2, y: 0.04 },
  },
  gaston: {
    tagDirection: { x: 0.2, y: -1 },
    bend: { x: 1, y: -0.1, z: 0 },
    tipDirection: { x: -1, y: 0 },
    torsoOffset: { x: -0.11, y: 0.13 },
  },
  undercling: {
    tagDirection: { x: -0.2, y: -1 },
    bend: { x: -0.2, y: 1, z: 0 },
    tipDirection: { x: 0.55, y: -0.84 },
    torsoOffset: { x: -0.33, y: -0.13 },
    lean: -0.3,
  },
  dropKnee: {
    bend: { x: -0.5, y: 1, z: 0 },
    tipDirection: { x: 0.35, y: 0.95 },
    torsoOffset: { x: -0.36, y: -0.19 },
    lean: 0.12,
  },
  heelHook: {
    bend: { x: 0.1, y: -1, z: 0 },
    tipDirection: { x: 0.75, y: -0.66 },
    shoeContact: 'heel',
    torsoOffset: { x: -0.42, y: 0.12 },
    lean: -0.35,
  },
  toeHook: {
    tagDirection: { x: -0.7, y: -0.7 },
    bend: null,
    tipDirection: { x: -0.2, y: -1 },
    shoeContact: 'instep',
    torsoDistance: 0.5,
    lean: -0.6,
  },
  flag: { bend: null, tipDirection: null, torsoDistance: 0.6, lean: -0.55 },
  kneebar: {
    bend: { x: 0.7, y: -1, z: 0 },
    tipDirection: { x: 0.7, y: 0.7 },
    torsoOffset: { x: -0.33, y: -0.22 },
    lean: -0.35,
  },
  rockOver: {
    bend: { x: 1, y: -0.6, z: 0 },
    tipDirection: { x: 1, y: 0.15 },
    torsoOffset: { x: -0.13, y: -0.22 },
    lean: 0.3,
  },
  stem: { bend: null, tipDirection: { x: 0.8, y: -0.6 } },
  smear: { bend: { x: 0.3, y: -0.4, z: 0.8 }, tipDirection: { x: 0.65, y: -0.35 } },
};

/**
 * The limbs that show each technique. A stem takes both legs, level hands mantle together, and in
 * a lock-off the lower arm is the bent one.
 */
export function distributeTechniques(
  activeTechniques: LimbTechniques,
  contacts: ContactPoints,
  bodyHeight: number,
): LimbTechniques {
  const techniques = { ...activeTechniques };
  for (const limb of LIMBS) {
    const technique = activeTechniques[limb];
    const oppositeLimb = OPPOSITE_LIMBS[limb];
    const { [limb]: contact, [oppositeLimb]: oppositeContact } = contacts;
    if (!technique || !contact || !oppositeContact || activeTechniques[oppositeLimb]) continue;

    const oppositeDrop = (oppositeContact.y - contact.y) / bodyHeight;
    const isLevel = Math.abs(oppositeDrop) <= MAX_PAIRED_HAND_OFFSET;
    const isForLowerHand = technique === 'lockOff' || technique === 'mantle';
    if (technique === 'stem' || (technique === 'mantle' && isLevel)) {
      techniques[oppositeLimb] = technique;
    } else if (isForLowerHand && oppositeDrop > MAX_PAIRED_HAND_OFFSET) {
      techniques[oppositeLimb] = technique;
      delete techniques[limb];
    }
  }
  return techniques;
}
