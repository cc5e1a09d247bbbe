import { clamp, getSignedArea } from '@/domain/geometry';
import type { Limb, Point, Rect } from '@/domain/types';
import { limbColors, limbTints, skeletonColors } from '@/theme/colors';

import {
  type BodyPart,
  CHALK_BAG,
  FOREARM,
  HANDS,
  HEAD_FROM_BEHIND,
  HEAD_IN_PROFILE,
  HIPS,
  KNEE_PAD,
  PART_MARGIN,
  SHIN,
  SHIRT,
  SHOE,
  THIGH,
  UNITS_PER_BODY_HEIGHT,
  UPPER_ARM,
} from './bodyParts';
import type { Shape, SymbolShape } from './types';
import { getTorsoWidthScale } from '../skeleton/proportions';
import type { Skeleton } from '../skeleton/types';

const OPACITY = 0.6;
/** In screen points. Half of it is under the fill. */
const OUTLINE_WIDTH = 2.8;
/** In a part's units. The limbs of a skeleton that is small on screen would otherwise merge. */
const MAX_OUTLINE_WIDTH = 20;
/** From the spine to the chalk bag of a body that is side-on, in a part's units. */
const CHALK_BAG_OFFSET = 70;

/** The parts so far, from the furthest to the nearest, and what they share. */
interface PartList {
  shapes: SymbolShape[];
  /** Canvas pixels for each of a part's units. */
  scale: number;
  outlineWidth: number;
}

/** Stretches the part's bone from `from` to `to`. A negative `widthScale` mirrors the part. */
function addPart(
  { shapes, scale, outlineWidth }: PartList,
  definition: BodyPart,
  from: Point,
  to: Point,
  widthScale: number,
  color?: string,
): void {
  'worklet';
  const x = to.x - from.x;
  const y = to.y - from.y;
  const across = (widthScale * scale) / (Math.hypot(x, y) || 1);
  const { length } = definition;
  const matrix = [x / length, -y * across, from.x, y / length, x * across, from.y, 0, 0, 1];
  shapes.push({ kind: 'symbol', definition, matrix, color, outlineWidth });
}

function addLeg(parts: PartList, skeleton: Skeleton, limb: Limb): void {
  'worklet';
  const { root, joint, base, corner, tip, technique } = skeleton[limb];
  const color = technique ? limbTints[limb] : skeletonColors.trousers;
  addPart(parts, SHIN, joint, base, 1, color);
  addPart(parts, THIGH, root, joint, 1, color);
  addPart(
    parts,
    SHOE,
    corner,
    tip,
    getSignedArea(corner, tip, base) < 0 ? 1 : -1,
    limbColors[limb],
  );
  if (technique === 'kneebar') addPart(parts, KNEE_PAD, root, joint, 1);
}

function addArm(parts: PartList, skeleton: Skeleton, limb: Limb): void {
  'worklet';
  const { root, joint, base, corner, tip, grip, technique } = skeleton[limb];
  const color = technique ? limbTints[limb] : skeletonColors.skin;
  addPart(parts, FOREARM, joint, base, 1, color);
  addPart(parts, UPPER_ARM, root, joint, 1, color);
  addPart(
    parts,
    HANDS[grip],
    base,
    tip,
    getSignedArea(base, tip, corner) < 0 ? -1 : 1,
    skeletonColors.skin,
  );
}

function addTorsoAndHead(parts: PartList, { head, neck, pelvis, turn, gaze }: Skeleton): void {
  'worklet';
  const widthScale = getTorsoWidthScale(turn);
  const headPart = Math.abs(gaze) > 0.5 ? HEAD_IN_PROFILE : HEAD_FROM_BEHIND;
  const bagShift = -turn * CHALK_BAG_OFFSET * parts.scale;
  addPart(parts, headPart, head, neck, gaze < 0 ? -1 : 1);
  addPart(parts, SHIRT, neck, pelvis, widthScale);
  addPart(
    parts,
    CHALK_BAG,
    { x: neck.x + bagShift, y: neck.y },
    { x: pelvis.x + bagShift, y: pelvis.y },
    1,
  );
}

function getSkeletonBounds({ head, LH, RH, LF, RF }: Skeleton, margin: number): Rect {
  'worklet';
  let { x: left, x: right, y: top, y: bottom } = head;
  for (const { root, joint, base, tip } of [LH, RH, LF, RF]) {
    left = Math.min(left, root.x, joint.x, base.x, tip.x);
    right = Math.max(right, root.x, joint.x, base.x, tip.x);
    top = Math.min(top, root.y, joint.y, base.y, tip.y);
    bottom = Math.max(bottom, root.y, joint.y, base.y, tip.y);
  }
  return {
    x: left - margin,
    y: top - margin,
    width: right - left + 2 * margin,
    height: bottom - top + 2 * margin,
  };
}

/** The climber as one translucent layer, so that overlapping parts do not darken. */
export function buildSkeletonShape(skeleton: Skeleton, canvasPixelsPerScreenPoint: number): Shape {
  'worklet';
  const { neck, pelvis, turn, bodyHeight, LH, RH } = skeleton;
  const scale = bodyHeight / UNITS_PER_BODY_HEIGHT;
  const exactOutlineWidth = (OUTLINE_WIDTH * canvasPixelsPerScreenPoint) / scale;
  // In steps of a factor of √2, so that a zoom seldom records the parts again.
  const outlineWidth = clamp(
    2 ** (Math.round(2 * Math.log2(exactOutlineWidth)) / 2),
    1,
    MAX_OUTLINE_WIDTH,
  );
  const parts: PartList = { shapes: [], scale, outlineWidth };

  addLeg(parts, skeleton, 'LF');
  addLeg(parts, skeleton, 'RF');
  addPart(parts, HIPS, neck, pelvis, getTorsoWidthScale(turn));
  // The torso and the head never hide an arm that shows a technique.
  if (!LH.technique) addArm(parts, skeleton, 'LH');
  if (!RH.technique) addArm(parts, skeleton, 'RH');
  addTorsoAndHead(parts, skeleton);
  if (LH.technique) addArm(parts, skeleton, 'LH');
  if (RH.technique) addArm(parts, skeleton, 'RH');

  const bounds = getSkeletonBounds(skeleton, PART_MARGIN * scale);
  return { kind: 'layer', bounds, opacity: OPACITY, shapes: parts.shapes };
}
