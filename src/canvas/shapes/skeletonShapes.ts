import { getDistance, interpolatePoint } from '@/domain/geometry';
import type { Limb, Point } from '@/domain/types';
import { limbColors, skeletonColors, wallColors } from '@/theme/colors';

import { buildCapsule } from './contours';
import type { PathCommand, PathShape, PlainShape, Shape, ShapeStyle } from './types';
import { BODY } from '../skeleton/proportions';
import type { LimbChain, LimbTechniques, Skeleton } from '../skeleton/types';

const OPACITY = 0.7;
/** In screen points. Half of it is under the fill. */
const OUTLINE_WIDTH = 2.8;

// Path data and radii are in these units.
const UNITS_PER_BODY_HEIGHT = 1000;
/** How far the silhouette can extend beyond the skeleton's points. */
const BOUNDS_MARGIN = 110;
const RADII = {
  upperArm: [33, 37, 22],
  forearm: [22, 30, 14],
  palm: [14, 27, 16],
  thumb: [12, 11, 8],
  thigh: [52, 55, 34],
  kneePad: [47, 45, 39],
  shin: [34, 39, 20],
  shoeUpper: [21, 25, 10],
  shoeSole: [18, 16, 10],
  shoeHeel: [21, 19, 18],
};

/** The origin is the neck, and the pelvis is at (0, 300). */
const SHIRT_PATH =
  'M-33 -39Q0 -27 33 -39Q63 -33 93 -21Q117 21 96 90Q75 159 75 201Q75 231 87 261Q0 282 -87 261Q-75 231 -75 201Q-75 159 -96 90Q-117 21 -93 -21Q-63 -33 -33 -39Z';
const HIPS_PATH = 'M-81 240L81 240Q102 291 93 321Q60 363 0 351Q-60 363 -93 321Q-102 291 -81 240Z';
const CHALK_BAG_PATH = 'M-24 258Q0 249 24 258L21 309Q0 324 -21 309Z';
/** The origin is the head's centre. */
const HEAD_PATH =
  'M0 -63C33 -63 51 -39 48 -9Q60 -9 57 9Q54 21 45 24Q39 42 24 51L30 96L-30 96L-24 51Q-39 42 -45 24Q-54 21 -57 9Q-60 -9 -48 -9C-51 -39 -33 -63 0 -63Z';
const HAIR_PATH =
  'M0 -66C36 -66 54 -39 48 -6Q42 21 24 39Q0 45 -24 39Q-42 21 -48 -6C-54 -39 -36 -66 0 -66Z';

type Placement = Pick<PathShape, 'x' | 'y' | 'scale' | 'rotation'>;

/** Places path data at `origin`, with its y axis towards `lowerPoint`. */
function getPlacement(origin: Point, lowerPoint: Point, scale: number): Placement {
  'worklet';
  const radians = Math.atan2(origin.x - lowerPoint.x, lowerPoint.y - origin.y);
  return { x: origin.x, y: origin.y, scale, rotation: (radians * 180) / Math.PI };
}

function toLocalChain(chain: LimbChain, { x, y, scale }: Placement): Omit<LimbChain, 'end'> {
  'worklet';
  const toLocalPoint = (point: Point): Point => ({
    x: (point.x - x) / scale,
    y: (point.y - y) / scale,
  });
  return {
    root: toLocalPoint(chain.root),
    joint: toLocalPoint(chain.joint),
    base: toLocalPoint(chain.base),
    corner: toLocalPoint(chain.corner),
    tip: toLocalPoint(chain.tip),
  };
}

function buildLayer(
  { head, pelvis, LH, RH, LF, RF }: Skeleton,
  margin: number,
  shapes: PlainShape[],
): Shape {
  'worklet';
  const points = [head, pelvis];
  for (const { root, joint, base, tip } of [LH, RH, LF, RF]) points.push(root, joint, base, tip);
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  const width = Math.max(...xValues) + margin - x;
  const height = Math.max(...yValues) + margin - y;
  return { kind: 'layer', bounds: { x, y, width, height }, opacity: OPACITY, shapes };
}

/** The climber as one translucent layer, so that overlapping parts do not darken. */
export function buildSkeletonShape(
  skeleton: Skeleton,
  limbTechniques: LimbTechniques,
  canvasPixelsPerScreenPoint: number,
): Shape {
  'worklet';
  const { head, neck, pelvis, bodyHeight } = skeleton;
  const scale = bodyHeight / UNITS_PER_BODY_HEIGHT;
  // Thinner on a skeleton that is small on screen, whose limbs would otherwise merge.
  const strokeWidth = Math.min(OUTLINE_WIDTH * canvasPixelsPerScreenPoint, 20 * scale);
  const outline = { stroke: wallColors.outline, strokeWidth };
  const limbPlacement = { x: pelvis.x, y: pelvis.y, scale, rotation: 0 };
  const headPlacement = getPlacement(head, neck, scale);
  const torsoScale = getDistance(neck, pelvis) / (BODY.torsoLength * UNITS_PER_BODY_HEIGHT);
  const torsoPlacement = getPlacement(neck, pelvis, Math.max(torsoScale, 0.7 * scale));

  const buildPath = (
    pathData: PathShape['pathData'],
    placement: Placement,
    style: ShapeStyle,
  ): PlainShape => ({
    kind: 'path',
    pathData,
    ...placement,
    ...style,
  });
  const buildLimbPart = (pathData: PathCommand[], fill: string): PlainShape =>
    buildPath(pathData, limbPlacement, { ...outline, fill });

  const buildLeg = (limb: Limb): PlainShape[] => {
    const { root, joint, base, corner, tip } = toLocalChain(skeleton[limb], limbPlacement);
    const shoe = [
      ...buildCapsule(base, tip, RADII.shoeUpper),
      ...buildCapsule(corner, tip, RADII.shoeSole),
      ...buildCapsule(base, corner, RADII.shoeHeel),
    ];
    const cuff = interpolatePoint(joint, base, 0.9);
    const leg = [
      ...buildCapsule(root, joint, RADII.thigh),
      ...buildCapsule(joint, cuff, RADII.shin),
    ];
    const parts = [
      buildLimbPart(shoe, limbColors[limb]),
      buildLimbPart(leg, skeletonColors.trousers),
    ];
    if (limbTechniques[limb] !== 'kneebar') return parts;
    const kneePad = buildCapsule(interpolatePoint(root, joint, 0.65), joint, RADII.kneePad);
    return [...parts, buildLimbPart(kneePad, skeletonColors.hair)];
  };

  const buildArm = (limb: Limb): PathCommand[] => {
    const { root, joint, base, corner, tip } = toLocalChain(skeleton[limb], limbPlacement);
    return [
      ...buildCapsule(root, joint, RADII.upperArm),
      ...buildCapsule(joint, base, RADII.forearm),
      ...buildCapsule(base, tip, RADII.palm),
      ...buildCapsule(base, corner, RADII.thumb),
    ];
  };

  return buildLayer(skeleton, BOUNDS_MARGIN * scale, [
    ...buildLeg('LF'),
    ...buildLeg('RF'),
    buildPath(HIPS_PATH, torsoPlacement, { fill: skeletonColors.trousers }),
    buildPath(SHIRT_PATH, torsoPlacement, outline),
    buildLimbPart(buildArm('LH').concat(buildArm('RH')), skeletonColors.skin),
    buildPath(HEAD_PATH, headPlacement, { ...outline, fill: skeletonColors.skin }),
    buildPath(HAIR_PATH, headPlacement, { fill: skeletonColors.hair }),
    buildPath(SHIRT_PATH, torsoPlacement, { fill: skeletonColors.shirt }),
    buildPath(CHALK_BAG_PATH, torsoPlacement, { fill: skeletonColors.hair }),
  ]);
}
