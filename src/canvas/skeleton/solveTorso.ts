import {
  clamp,
  clampToCircle,
  getDirection,
  getDistance,
  interpolatePoint,
  translatePoint,
} from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import { type Limb, LIMBS, type Point } from '@/domain/types';

import { constrainTorso, getLimbLength, getLimbRoot } from './constrainTorso';
import { getGroundY } from './freeLimbs';
import { BODY } from './proportions';
import { listTechniqueLimbs, TECHNIQUE_STYLES } from './techniqueStyles';
import type { Stance, Torso } from './types';

/** A hint may stretch a limb by this factor, since real proportions differ and tracking is noisy. */
export const MAX_HINT_STRETCH = 1.35;

// In body heights.
/** The shoulders' usual distance below the hands. */
const ARM_DROP = 0.15;
/** The hips' usual distance from feet that carry the weight. */
const STANDING_LEG_LENGTH = 0.48;
/** Added to the hands-to-feet vector, so that a bunched or sideways pose stays head up. */
const UPRIGHT_BIAS = 1;
/** Feet that are less than this below the hands carry little weight, so the arms straighten. */
const MIN_SUPPORT_DROP = 0.55;
/** Hands that are nearer together than this are kept above the head, not beside it. */
const MIN_HAND_SEPARATION = 0.2;
/** How far a foot's technique can move the shoulders from their usual position. */
const MAX_NECK_SHIFT = 0.17;
/** The hips stay this far above the ground, as when sitting on it. */
const MIN_HIP_HEIGHT = 0.07;

/** How far the hips shift from under the hands towards over the feet. */
const WEIGHT_SHIFT = 0.25;

function getCenter(first?: Point, second?: Point): Point | undefined {
  'worklet';
  return first && second ? interpolatePoint(first, second, 0.5) : (first ?? second);
}

function estimateTorso(stance: Stance): Torso | undefined {
  'worklet';
  const { contacts, technique, bodyHeight, parallax } = stance;
  const footCenter = getCenter(contacts.LF, contacts.RF);
  // With no hands on the wall the climber stands; with no feet, hangs.
  const hands =
    getCenter(contacts.LH, contacts.RH) ??
    (footCenter && { x: footCenter.x, y: footCenter.y - bodyHeight });
  if (!hands) return undefined;
  const feet = footCenter ?? { x: hands.x, y: hands.y + 1.1 * bodyHeight };

  const footDrop = Math.max(0, feet.y - hands.y) / bodyHeight;
  const downward = getDirection(hands, {
    x: feet.x,
    y: hands.y + (footDrop + UPRIGHT_BIAS) * bodyHeight,
  });
  const standingDrop =
    getDistance(hands, feet) / bodyHeight - BODY.torsoLength - STANDING_LEG_LENGTH;
  const handSeparation =
    contacts.LH && contacts.RH ? getDistance(contacts.LH, contacts.RH) / bodyHeight : 1;
  const hangingDrop =
    ARM_DROP +
    Math.max(0, (MIN_SUPPORT_DROP - footDrop) / 3, 0.6 * (MIN_HAND_SEPARATION - handSeparation));
  const armDrop =
    technique === 'rest' || technique === 'dyno'
      ? BODY.armLength
      : clamp(standingDrop, hangingDrop, BODY.armLength) - parallax;

  const neck = translatePoint(hands, downward, armDrop * bodyHeight);
  const pelvis = translatePoint(neck, downward, BODY.torsoLength * bodyHeight);
  const lowerFootY = Math.max(contacts.LF?.y ?? feet.y, contacts.RF?.y ?? feet.y);
  // The arms bend before the hips sink below both feet.
  const lift = clamp(pelvis.y - lowerFootY, 0, ARM_DROP * bodyHeight);
  return {
    neck: { x: neck.x, y: neck.y - lift },
    pelvis: { x: pelvis.x + (feet.x - pelvis.x) * WEIGHT_SHIFT, y: pelvis.y - lift },
  };
}

/** The torso that has `torsoEnd` at `point`. `spine` is a unit vector towards the neck. */
function placeTorso(torsoEnd: keyof Torso, point: Point, spine: Point, bodyHeight: number): Torso {
  'worklet';
  const length = BODY.torsoLength * bodyHeight;
  return torsoEnd === 'neck'
    ? { neck: point, pelvis: translatePoint(point, spine, -length) }
    : { neck: translatePoint(point, spine, length), pelvis: point };
}

/** Upright, with the hips at the apex of two straight legs. */
function getStemTorso(leftFoot: Point, rightFoot: Point, bodyHeight: number): Torso {
  'worklet';
  const { x, y } = interpolatePoint(leftFoot, rightFoot, 0.5);
  const halfSpan = getDistance(leftFoot, rightFoot) / 2;
  const rise = Math.sqrt(Math.max(0, (BODY.legLength * bodyHeight) ** 2 - halfSpan ** 2));
  return placeTorso('pelvis', { x, y: y - rise }, { x: 0, y: -1 }, bodyHeight);
}

/** The torso that the limb's technique prefers. It can be out of the other limbs' reach. */
function applyTechnique(torso: Torso, usualNeck: Point, limb: Limb, stance: Stance): Torso {
  'worklet';
  const { contacts, limbTechniques, bodyHeight } = stance;
  const technique = limbTechniques[limb];
  const style = technique && TECHNIQUE_STYLES[technique];
  if (!style) return torso;
  if (technique === 'stem' && contacts.LF && contacts.RF) {
    return getStemTorso(contacts.LF, contacts.RF, bodyHeight);
  }

  const { torsoOffset, torsoDistance, lean } = style;
  const hands = getCenter(contacts.LH, contacts.RH);
  if (isHand(limb) && limbTechniques.LH === limbTechniques.RH && hands && torsoOffset) {
    const neck = { x: hands.x, y: hands.y + torsoOffset.y * bodyHeight };
    return placeTorso('neck', neck, { x: 0, y: -1 }, bodyHeight);
  }

  const contact = contacts[limb];
  let side = getLimbSide(limb);
  const torsoEnd = isHand(limb) ? 'neck' : 'pelvis';
  let point = torso[torsoEnd];
  if (contact && torsoOffset) {
    point = translatePoint(contact, { x: side * torsoOffset.x, y: torsoOffset.y }, bodyHeight);
  } else if (contact && torsoDistance) {
    side = contact.x < point.x ? -1 : 1;
    point = translatePoint(contact, getDirection(contact, point), torsoDistance * bodyHeight);
  }
  const spine = lean
    ? { x: side * Math.sin(lean), y: -Math.cos(lean) }
    : getDirection(torso.pelvis, torso.neck);
  const placed = placeTorso(torsoEnd, point, spine, bodyHeight);
  if (isHand(limb)) return placed;
  const neck = clampToCircle(placed.neck, usualNeck, MAX_NECK_SHIFT * bodyHeight);
  return placeTorso('neck', neck, getDirection(placed.pelvis, neck), bodyHeight);
}

function raiseAboveGround({ neck, pelvis }: Torso, stance: Stance): Torso {
  'worklet';
  const lift = Math.max(0, pelvis.y - getGroundY(stance) + MIN_HIP_HEIGHT * stance.bodyHeight);
  return { neck: { x: neck.x, y: neck.y - lift }, pelvis: { x: pelvis.x, y: pelvis.y - lift } };
}

/** The stored torso, completed from `solved`; undefined if a limb cannot reach from it. */
function findHintedTorso(
  solved: Torso,
  { jointHints, contacts, bodyHeight }: Stance,
): Torso | undefined {
  'worklet';
  const getOtherEnd = (end: Point | undefined, solvedEnd: Point): Point | undefined =>
    end && translatePoint(end, getDirection(end, solvedEnd), BODY.torsoLength * bodyHeight);
  const neck = jointHints.neck ?? getOtherEnd(jointHints.pelvis, solved.neck);
  const pelvis = jointHints.pelvis ?? getOtherEnd(jointHints.neck, solved.pelvis);
  if (!neck || !pelvis) return undefined;

  const isInReach = LIMBS.every((limb) => {
    const contact = contacts[limb];
    const maxDistance = MAX_HINT_STRETCH * getLimbLength(limb, bodyHeight);
    return (
      !contact ||
      getDistance(getLimbRoot({ neck, pelvis }, limb, bodyHeight), contact) <= maxDistance
    );
  });
  return isInReach ? { neck, pelvis } : undefined;
}

/** Positions the torso between the contacts. With no contact, it stays at `previousTorso`. */
export function solveTorso(stance: Stance, previousTorso: Torso): Torso {
  'worklet';
  const { bodyHeight } = stance;
  let torso = estimateTorso(stance) ?? previousTorso;
  const usualNeck = torso.neck;
  for (const limb of listTechniqueLimbs(stance)) {
    torso = applyTechnique(torso, usualNeck, limb, stance);
  }
  const solved = constrainTorso(
    raiseAboveGround(torso, stance),
    BODY.torsoLength * bodyHeight,
    stance,
  );
  return findHintedTorso(solved, stance) ?? solved;
}
