import { containsPoint } from '@/domain/geometry';
import type { Point, Size } from '@/domain/types';

// In screen points.
export const INSET_MARGIN = 8;
/** A limb's badge is drawn within this distance of the limb. */
const LIMB_CLEARANCE = 32;

/** The right corners have buttons. */
const LEFT_CORNERS: Point[] = [
  { x: 0, y: 0 },
  { x: 0, y: 1 },
];

/** The inset's translation in the corner (1, 1). */
export function getMaxTranslation(insetSize: Size, parentSize: Size): Point {
  return {
    x: parentSize.width - insetSize.width - 2 * INSET_MARGIN,
    y: parentSize.height - insetSize.height - 2 * INSET_MARGIN,
  };
}

/** `corner`, unless the inset covers one of `screenPoints` there and none in a left corner. */
export function findClearCorner(
  corner: Point,
  screenPoints: Point[],
  insetSize: Size,
  parentSize: Size,
): Point {
  const maxTranslation = getMaxTranslation(insetSize, parentSize);

  function isClear({ x, y }: Point): boolean {
    const insetRect = {
      x: INSET_MARGIN + x * maxTranslation.x,
      y: INSET_MARGIN + y * maxTranslation.y,
      ...insetSize,
    };
    return !screenPoints.some((point) => containsPoint(insetRect, point, LIMB_CLEARANCE));
  }

  return [corner, ...LEFT_CORNERS].find(isClear) ?? corner;
}
