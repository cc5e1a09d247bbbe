import { getDistance, interpolatePoint } from '@/domain/geometry';
import type { Limb, Point } from '@/domain/types';
import { limbColors, skeletonColors, wallColors } from '@/theme/colors';

import { buildCapsule, parsePathData } from './contours';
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
const SHIRT_PATH = parsePathData(
  'M-34 -38Q0 -26 34 -38Q62 -32 92 -22Q116 20 96 90Q74 160 74 200Q76 230 86 262Q0 282 -86 262Q-76 230 -74 200Q-74 160 -96 90Q-116 20 -92 -22Q-62 -32 -34 -38Z',
);
const HIPS_PATH = parsePathData(
  'M-80 240L80 240Q102 290 92 322Q60 362 0 350Q-60 362 -92 322Q-102 290 -80 240Z',
);
const CHALK_BAG_PATH = parsePathData('M-25 258Q0 250 25 258L22 308Q0 324 -22 308Z');
/** The origin is the head's centre. */
const HEAD_PATH = parsePathData(
  'M0 -62C32 -62 50 -40 49 -8Q60 -8 56 8Q53 22 44 24Q38 42 25 52L29 96L-29 96L-25 52Q-38 42 -44 24Q-53 22 -56 8Q-60 -8 -49 -8C-50 -40 -32 -62 0 -62Z',
);
const HAIR_PATH = parsePathData(
  'M0 -65C35 -65 54 -40 49 -6Q42 22 24 38Q0 46 -24 38Q-42 22 -49 -6C-54 -40 -35 -65 0 -65Z',
);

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
    pathData: PathCommand[],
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
