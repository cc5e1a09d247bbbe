import { getDirection, getDistance, interpolatePoint, translatePoint } from '@/domain/geometry';
import { getLimbSide, isHand, OPPOSITE_LIMBS } from '@/domain/pose';
import type { JointName, Limb, Point } from '@/domain/types';

import { getLimbRoot } from './constrainTorso';
import { getFreeEnd, getGroundY } from './freeLimbs';
import { placeExtremity } from './placeExtremity';
import { BODY, getBoneLengths, getTorsoWidthScale } from './proportions';
import { MAX_HINT_STRETCH } from './solveTorso';
import {
  ARM_STYLE,
  CROUCHING_LEG_STYLE,
  findTechniqueStyle,
  getLegStyle,
  getShownTechnique,
  type LimbStyle,
  TURNED_OUT_LEG_STYLE,
} from './techniqueStyles';
import type { LimbChain, Stance, Torso } from './types';

export const LIMB_JOINT_NAMES: Record<Limb, JointName> = {
  LH: 'leftElbow',
  RH: 'rightElbow',
  LF: 'leftKnee',
  RF: 'rightKnee',
};

/** A limb that a technique shapes is solved this near to the wall, so that its bend shows. In body heights. */
const TECHNIQUE_DEPTH = 0.06;

/** Two-bone inverse kinematics in three dimensions, projected onto the wall. */
function solveJoint(
  limb: Limb,
  root: Point,
  base: Point,
  bend: LimbStyle['bend'],
  maxDepth: number,
  bodyHeight: number,
): Point {
  'worklet';
  const { upper, lower } = getBoneLengths(limb, bodyHeight);
  const straightJoint = interpolatePoint(root, base, upper / (upper + lower));
  const squaredSlack = (upper + lower) ** 2 - getDistance(root, base) ** 2;
  if (!bend || squaredSlack <= 0) return straightJoint;

  // Part of the slack goes into the depth and the rest into the bend.
  const depth = Math.min(maxDepth * bodyHeight, 0.8 * Math.sqrt(squaredSlack));
  const axis = { x: base.x - root.x, y: base.y - root.y, z: depth };
  const bendX = getLimbSide(limb) * bend.x;
  const projection =
    (bendX * axis.x + bend.y * axis.y + bend.z * axis.z) /
    (axis.x ** 2 + axis.y ** 2 + axis.z ** 2);
  const normal = { x: bendX - projection * axis.x, y: bend.y - projection * axis.y };
  // The minimum keeps the joint continuous where `bend` is parallel to the limb.
  const normalLength = Math.max(0.3, Math.hypot(normal.x, normal.y, bend.z - projection * axis.z));
  return translatePoint(
    straightJoint,
    normal,
    Math.sqrt(squaredSlack - depth ** 2) / 2 / normalLength,
  );
}

/** The limb's style if a technique shapes it: its own, the other leg's or the whole body's. */
function findPosedStyle(limb: Limb, stance: Stance): LimbStyle | undefined {
  'worklet';
  const style = findTechniqueStyle(limb, stance);
  if (style || isHand(limb) || !stance.contacts[limb]) return style;
  const isTurnedOut =
    stance.technique === 'rest' ||
    findTechniqueStyle(OPPOSITE_LIMBS[limb], stance)?.isOtherLegTurnedOut;
  return isTurnedOut ? TURNED_OUT_LEG_STYLE : undefined;
}

function getUsualStyle(limb: Limb, root: Point, end: Point, stance: Stance): LimbStyle {
  'worklet';
  if (isHand(limb)) return ARM_STYLE;
  const isOnWall = stance.contacts[limb] !== undefined;
  if (!isOnWall && end.y >= getGroundY(stance)) return CROUCHING_LEG_STYLE;
  return getLegStyle(getDirection(root, end), getLimbSide(limb), isOnWall);
}

/** The stored elbow or knee, if both bones reach it. */
function findJointHint(
  limb: Limb,
  root: Point,
  { jointHints, contacts, bodyHeight }: Stance,
): Point | undefined {
  'worklet';
  const hint = jointHints[LIMB_JOINT_NAMES[limb]];
  if (!hint) return undefined;
  const { upper } = getBoneLengths(limb, bodyHeight);
  const lengthToContact = (isHand(limb) ? BODY.armLength : BODY.legLength) * bodyHeight - upper;
  const isInReach =
    getDistance(root, hint) <= MAX_HINT_STRETCH * upper &&
    getDistance(contacts[limb] ?? hint, hint) <= MAX_HINT_STRETCH * lengthToContact;
  return isInReach ? hint : undefined;
}

/** The limb ends exactly on its contact, stretching if it must. A limb with none hangs. */
export function solveLimb(limb: Limb, torso: Torso, turn: number, stance: Stance): LimbChain {
  'worklet';
  const { contacts, bodyHeight } = stance;
  const root = getLimbRoot(torso, limb, getTorsoWidthScale(turn) * bodyHeight);
  const hint = findJointHint(limb, root, stance);
  const end = contacts[limb] ?? getFreeEnd(limb, root, hint, stance);

  const posedStyle = findPosedStyle(limb, stance);
  const style = posedStyle ?? getUsualStyle(limb, root, end, stance);
  const maxDepth = posedStyle ? TECHNIQUE_DEPTH : BODY.wallDistance;

  // The hand or shoe follows the limb as solved to `end`, and the limb then meets its base.
  const roughJoint = hint ?? solveJoint(limb, root, end, style.bend, maxDepth, bodyHeight);
  const { base, corner, tip } = placeExtremity(
    limb,
    end,
    getDirection(roughJoint, end),
    style,
    bodyHeight,
  );
  const joint = hint ?? solveJoint(limb, root, base, style.bend, maxDepth, bodyHeight);
  const grip = contacts[limb] ? (style.grip ?? 'closed') : 'open';
  return { root, joint, base, corner, tip, end, grip, technique: getShownTechnique(limb, stance) };
}
