import { OPPOSITE_LIMBS } from '@/domain/pose';
import { type Limb, LIMBS, type Point, type Technique } from '@/domain/types';

import type { ContactPoints, Grip, LimbTechniques, Stance } from './types';

/** Hands within this vertical distance press or pull together. In body heights. */
const MAX_PAIRED_HAND_OFFSET = 0.12;

/** A limb's shape. x points outwards, y down and z into the wall; lengths are in body heights. */
export interface LimbStyle {
  /** The direction in which the elbow or knee bends. Null keeps the limb straight. */
  bend: (Point & { z: number }) | null;
  /** The direction of the fingers or the toe. Null continues the limb's line. */
  tipDirection: Point | null;
  /** The part of the shoe that is on the hold, by default the toe. */
  shoeContact?: 'toe' | 'heel' | 'instep';
  grip?: Grip;
}

/** The shape of a technique's limb, and of the body around it. */
export interface TechniqueStyle extends LimbStyle {
  /** The preferred position of the neck or pelvis, relative to the limb's contact. */
  torsoOffset?: Point;
  /** Alternatively, its preferred distance from the contact. */
  torsoDistance?: number;
  /** The spine's tilt towards the contact, in radians. */
  lean?: number;
  /** 1 turns the chest side-on towards the limb, and -1 away from it. */
  turn?: number;
  /** The same for the head. */
  gaze?: number;
  /** The other leg turns out and bends to carry the weight. */
  isOtherLegTurnedOut?: boolean;
  /** From the contact to the limb's tag, where the usual direction would cover the hand or shoe. */
  tagDirection?: Point;
}

export const ARM_STYLE: LimbStyle = { bend: { x: 0.65, y: 0.75, z: 0 }, tipDirection: null };

/** A knee points mostly into the wall: outwards above a low foot, and upwards beside a high one. */
export function getLegStyle(legDirection: Point, side: number, isOnWall: boolean): LimbStyle {
  'worklet';
  return {
    bend: {
      x: 0.3 + 0.15 * Math.abs(legDirection.y),
      y: -0.3 - 0.4 * Math.abs(legDirection.x),
      z: 0.4 + 0.4 * legDirection.y,
    },
    tipDirection: isOnWall
      ? { x: 0.55 + 0.35 * side * legDirection.x, y: 0.3 }
      : { x: 0.45, y: 0.75 },
  };
}

export const TURNED_OUT_LEG_STYLE: LimbStyle = {
  bend: { x: 1, y: -0.6, z: 0.2 },
  tipDirection: { x: 0.95, y: 0.15 },
};

/** Flat on the ground, with the knee up in front of the body. */
export const CROUCHING_LEG_STYLE: LimbStyle = {
  bend: { x: 0.45, y: -0.8, z: 0.5 },
  tipDirection: { x: 0.75, y: 0 },
};

export const TECHNIQUE_STYLES: Partial<Record<Technique, TechniqueStyle>> = {
  mantle: {
    bend: { x: 1, y: -0.5, z: 0 },
    tipDirection: { x: 1, y: 0 },
    grip: 'flat',
    torsoOffset: { x: -0.22, y: -0.31 },
    lean: 0.15,
    tagDirection: { x: 0.5, y: 0.87 },
  },
  lockOff: {
    bend: { x: 0.05, y: 1, z: 0 },
    tipDirection: { x: 0, y: -1 },
    torsoOffset: { x: -0.17, y: 0.09 },
    gaze: -1,
  },
  gaston: {
    bend: { x: 1, y: 0.1, z: 0 },
    tipDirection: { x: -0.95, y: -0.3 },
    grip: 'thumbDown',
    torsoOffset: { x: -0.085, y: 0.17 },
    lean: -0.15,
    gaze: 1,
    tagDirection: { x: 0, y: -1 },
  },
  undercling: {
    bend: { x: -0.4, y: 1, z: 0 },
    tipDirection: { x: 1, y: 0 },
    grip: 'cupped',
    torsoOffset: { x: -0.34, y: -0.09 },
    lean: -0.2,
    turn: 0.6,
    gaze: 1,
    tagDirection: { x: 0.3, y: -0.95 },
  },
  dropKnee: {
    bend: { x: -0.5, y: 1, z: 0 },
    tipDirection: { x: 0.45, y: 0.89 },
    torsoOffset: { x: -0.36, y: -0.22 },
    lean: 0.12,
    turn: -1,
    gaze: -1,
    isOtherLegTurnedOut: true,
  },
  heelHook: {
    bend: { x: 0.1, y: -1, z: 0 },
    tipDirection: { x: 0.62, y: -0.78 },
    shoeContact: 'heel',
    torsoOffset: { x: -0.45, y: 0.1 },
    lean: -0.35,
    gaze: 1,
    tagDirection: { x: 0.3, y: 0.95 },
  },
  toeHook: {
    bend: null,
    tipDirection: { x: -0.5, y: -0.87 },
    shoeContact: 'instep',
    torsoDistance: 0.49,
    lean: -0.6,
    gaze: 1,
    tagDirection: { x: -0.8, y: -0.6 },
  },
  flag: {
    bend: null,
    tipDirection: null,
    torsoDistance: 0.6,
    lean: -0.55,
    gaze: -1,
    isOtherLegTurnedOut: true,
  },
  kneebar: {
    bend: { x: 0.7, y: -1, z: 0 },
    tipDirection: { x: 0.7, y: 0.7 },
    torsoOffset: { x: -0.3, y: -0.22 },
    lean: -0.4,
    turn: 0.6,
    gaze: 1,
  },
  rockOver: {
    bend: { x: 1, y: -0.6, z: 0 },
    tipDirection: { x: 1, y: 0.15 },
    torsoOffset: { x: -0.15, y: -0.19 },
    lean: 0.35,
    gaze: 1,
  },
  stem: { bend: null, tipDirection: { x: 0.87, y: -0.5 }, tagDirection: { x: -0.3, y: 0.95 } },
  smear: { bend: { x: 0.3, y: -0.4, z: 0.8 }, tipDirection: { x: 0.65, y: -0.35 } },
};

/** The technique that shapes the limb. Only a flag needs no contact. */
export function getShownTechnique(
  limb: Limb,
  { contacts, limbTechniques }: Stance,
): Technique | null {
  'worklet';
  const technique = limbTechniques[limb];
  const isShown =
    technique && TECHNIQUE_STYLES[technique] && (contacts[limb] || technique === 'flag');
  return isShown ? technique : null;
}

export function findTechniqueStyle(limb: Limb, stance: Stance): TechniqueStyle | undefined {
  'worklet';
  const technique = getShownTechnique(limb, stance);
  return technique ? TECHNIQUE_STYLES[technique] : undefined;
}

/** The limbs that have a technique. The last one prevails: the move's own, or else the latest. */
export function listTechniqueLimbs({ technique, limbTechniques }: Stance): Limb[] {
  'worklet';
  return (Object.keys(limbTechniques) as Limb[]).sort(
    (a, b) => Number(limbTechniques[a] === technique) - Number(limbTechniques[b] === technique),
  );
}

/** The side of the higher hand, which leads a dyno and holds a rest: -1 is left and 1 right. */
export function getLeadingSide({ LH, RH }: ContactPoints): number {
  'worklet';
  return LH && (!RH || LH.y < RH.y) ? -1 : 1;
}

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
