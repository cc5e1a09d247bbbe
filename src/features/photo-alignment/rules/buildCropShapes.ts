import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Shape } from '@/canvas/shapes/types';
import { getCorners, getDirection, toPixelPoint, translatePoint } from '@/domain/geometry';
import type { Rect, Size } from '@/domain/types';
import { wallColors } from '@/theme/colors';

/** In screen points. */
const CORNER_LENGTH = 22;

/** Dims what is cropped away, and marks the corners. */
export function buildCropShapes(
  crop: Rect,
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const corners = getCorners(crop).map((corner) => toPixelPoint(corner, canvasSize));
  // Opposite windings leave the inner contour unfilled.
  const canvasOutline = getCorners({ x: 0, y: 0, ...canvasSize }).reverse();
  const brackets = corners.map((corner, index) => {
    const [start, end] = [corners[(index + 3) % 4], corners[(index + 1) % 4]].map((neighbor) =>
      translatePoint(
        corner,
        getDirection(corner, neighbor),
        CORNER_LENGTH * canvasPixelsPerScreenPoint,
      ),
    );
    return [start, corner, end];
  });
  return [
    { kind: 'polylines', lines: [canvasOutline, corners], fill: wallColors.outline, opacity: 0.65 },
    {
      kind: 'polylines',
      lines: [[...corners, corners[0]]],
      stroke: wallColors.foreground,
      strokeWidth: canvasPixelsPerScreenPoint,
    },
    ...strokeWithOutline(
      { kind: 'polylines', lines: brackets },
      wallColors.highlight,
      7,
      canvasPixelsPerScreenPoint,
    ),
  ];
}
