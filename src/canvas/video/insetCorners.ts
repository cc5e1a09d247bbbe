import { containsPoint } from '@/domain/geometry';
import type { Point, Size } from '@/domain/types';
import { MIN_TOUCH_SIZE } from '@/theme';

// In screen points.
export const INSET_MARGIN = 8;
/** A limb's badge and the body's outline are drawn within this distance of a joint. */
const JOINT_CLEARANCE = 32;

/** In order of preference. */
const REDUCED_SCALES = [0.85, 0.7, 0.55];
/** The right corners have buttons. */
const LEFT_CORNERS: Point[] = [
  { x: 0, y: 0 },
  { x: 0, y: 1 },
];

interface InsetPlacement {
  corner: Point;
  scale: number;
}

/** The inset's translation in the corner (1, 1). */
export function getMaxTranslation(insetSize: Size, scale: number, parentSize: Size): Point {
  'worklet';
  return {
    x: parentSize.width - insetSize.width * scale - 2 * INSET_MARGIN,
    y: parentSize.height - insetSize.height * scale - 2 * INSET_MARGIN,
  };
}

/**
 * The placement in `currentCorner` or a left corner that covers the fewest of `screenPoints`.
 * Ties go to the larger scale, and then to `currentCorner`.
 */
export function findInsetPlacement(
  currentCorner: Point,
  screenPoints: Point[],
  insetSize: Size,
  parentSize: Size,
): InsetPlacement {
  const { width, height } = insetSize;

  function countCoveredPoints({ corner, scale }: InsetPlacement): number {
    const maxTranslation = getMaxTranslation(insetSize, scale, parentSize);
    const insetRect = {
      x: INSET_MARGIN + corner.x * maxTranslation.x,
      y: INSET_MARGIN + corner.y * maxTranslation.y,
      width: width * scale,
      height: height * scale,
    };
    return screenPoints.filter((point) => containsPoint(insetRect, point, JOINT_CLEARANCE)).length;
  }

  const minScale = MIN_TOUCH_SIZE / Math.min(width, height);
  return [1, ...REDUCED_SCALES.filter((scale) => scale >= minScale)]
    .flatMap((scale) => [currentCorner, ...LEFT_CORNERS].map((corner) => ({ corner, scale })))
    .reduce((best, next) => (countCoveredPoints(next) < countCoveredPoints(best) ? next : best));
}
