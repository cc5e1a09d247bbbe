import {
  clamp,
  getDirection,
  getDistance,
  interpolatePoint,
  translatePoint,
} from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import type { JointName, Limb, Point } from '@/domain/types';

import { BODY } from './proportions';
import { getLimbRoot, MAX_HINT_STRETCH } from './solveTorso';
import { ARM_STYLE, getLegStyle, type LimbStyle, TECHNIQUE_STYLES } from './techniqueStyles';
import type { LimbChain, Stance, Torso } from './types';

export const LIMB_JOINT_NAMES: Record<Limb, JointName> = {
  LH: 'leftElbow',
  RH: 'rightElbow',
  LF: 'leftKnee',
  RF: 'rightKnee',
};

// In body heights.
/** A limb with a technique is solved this near to the wall, so that its bend shows. */
const TECHNIQUE_DEPTH = 0.06;
/** A free limb ends this far inside the canvas, so that its marker can be seen and dragged. */
const EDGE_MARGIN = 0.06;

/** From the root to the end of a limb that is off the wall. x points outwards. */
const FREE_OFFSETS = {
  arm: { x: 0.09, y: 0.35 },
  leg: { x: 0.1, y: 0.53 },
  flag: { x: 0.47, y: 0.34 },
};
/** In a dyno both legs swing to one side, one of them tucked. x points right. */
const DYNO_OFFSETS = { left: { x: -0.27, y: 0.48 }, right: { x: -0.06, y: 0.38 } };

/** Points of a hand or shoe. x points to the tip, and y to the thumb or the sole. */
const HAND = {
  base: { x: -0.08, y: 0 },
  corner: { x: -0.042, y: 0.036 },
  tip: { x: -0.012, y: 0 },
};
const SHOE = { base: { x: -0.095, y: -0.035 }, corner: { x: -0.115, y: 0 }, tip: { x: 0, y: 0 } };
const SHOE_CONTACTS = { heel: { x: -0.115, y: 0.01 }, instep: { x: -0.035, y: -0.035 } };
const ORIGIN = { x: 0, y: 0 };

/** The lengths of the bones above and below the limb's elbow or knee. */
export function getBoneLengths(limb: Limb, bodyHeight: number): { upper: number; lower: number } {
  'worklet';
  return isHand(limb)
    ? { upper: BODY.upperArmLength * bodyHeight, lower: BODY.forearmLength * bodyHeight }
    : { upper: BODY.thighLength * bodyHeight, lower: BODY.shinLength * bodyHeight };
}

function getFreeEnd(limb: Limb, root: Point, hint: Point | undefined, stance: Stance): Point {
  'worklet';
  const { bodyHeight, canvasSize, technique, limbTechniques } = stance;
  const side = getLimbSide(limb);
  const legOffset = limbTechniques[limb] === 'flag' ? FREE_OFFSETS.flag : FREE_OFFSETS.leg;
  const { x, y } = isHand(limb) ? FREE_OFFSETS.arm : legOffset;
  let end = translatePoint(root, { x: side * x, y }, bodyHeight);
  if (hint) {
    // The lower bone continues the upper one, and sags under its weight.
    const { upper, lower } = getBoneLengths(limb, bodyHeight);
    end = translatePoint(hint, getDirection(root, { x: hint.x, y: hint.y + upper }), 1.3 * lower);
  } else if (technique === 'dyno' && !isHand(limb)) {
    end = translatePoint(root, side < 0 ? DYNO_OFFSETS.left : DYNO_OFFSETS.right, bodyHeight);
  }

  // What the ground takes from the limb's drop goes sideways.
  const margin = EDGE_MARGIN * bodyHeight;
  const overflow = Math.max(0, end.y - (canvasSize.height - margin));
  return {
    x: clamp(
      end.x + side * Math.min(overflow, 0.3 * bodyHeight),
      margin,
      canvasSize.width - margin,
    ),
    y: end.y - overflow,
  };
}

/** Positions the hand or shoe, so that its contact point is at `end`. */
function placeExtremity(
  limb: Limb,
  end: Point,
  limbDirection: Point,
  { tipDirection, shoeContact }: LimbStyle,
  bodyHeight: number,
): Pick<LimbChain, 'base' | 'corner' | 'tip'> {
  'worklet';
  const side = getLimbSide(limb);
  // A `tipDirection` shorter than 1 foreshortens a shoe that points into the wall.
  const xAxis = tipDirection ? { x: side * tipDirection.x, y: tipDirection.y } : limbDirection;
  const handedness = isHand(limb) ? -side : side;
  const yAxis = getDirection(ORIGIN, { x: -handedness * xAxis.y, y: handedness * xAxis.x });
  const contact = shoeContact ? SHOE_CONTACTS[shoeContact] : ORIGIN;
  const toCanvasPoint = ({ x, y }: Point): Point =>
    translatePoint(
      translatePoint(end, xAxis, (x - contact.x) * bodyHeight),
      yAxis,
      (y - contact.y) * bodyHeight,
    );
  const { base, corner, tip } = isHand(limb) ? HAND : SHOE;
  return { base: toCanvasPoint(base), corner: toCanvasPoint(corner), tip: toCanvasPoint(tip) };
}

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

function findTechniqueStyle(
  limb: Limb,
  { contacts, limbTechniques }: Stance,
): LimbStyle | undefined {
  'worklet';
  const technique = limbTechniques[limb];
  return technique && (contacts[limb] || technique === 'flag')
    ? TECHNIQUE_STYLES[technique]
    : undefined;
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
export function solveLimb(limb: Limb, torso: Torso, stance: Stance): LimbChain {
  'worklet';
  const { contacts, bodyHeight } = stance;
  const root = getLimbRoot(torso, limb, bodyHeight);
  const hint = findJointHint(limb, root, stance);
  const end = contacts[limb] ?? getFreeEnd(limb, root, hint, stance);

  const techniqueStyle = findTechniqueStyle(limb, stance);
  const legStyle = getLegStyle(getDirection(root, end), contacts[limb] !== undefined);
  const style = techniqueStyle ?? (isHand(limb) ? ARM_STYLE : legStyle);
  const maxDepth = techniqueStyle ? TECHNIQUE_DEPTH : BODY.wallDistance;
  const findJoint = (target: Point): Point =>
    hint ?? solveJoint(limb, root, target, style.bend, maxDepth, bodyHeight);

  const { base, corner, tip } = placeExtremity(
    limb,
    end,
    getDirection(findJoint(end), end),
    style,
    bodyHeight,
  );
  return {
    root,
    joint: findJoint(base),
    base,
    corner,
    tip,
    end,
    grip: contacts[limb] ? 'closed' : 'open',
    technique: (techniqueStyle && stance.limbTechniques[limb]) ?? null,
  };
}
