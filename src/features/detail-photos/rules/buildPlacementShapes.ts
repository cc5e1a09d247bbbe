import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Shape } from '@/canvas/shapes/types';
import type { Point } from '@/domain/types';
import { wallColors } from '@/theme/colors';

// In screen points.
const EDGE_WIDTH = 2;
const HANDLE_RADIUS = 7;

/** The edge of the photo that is being placed, with a handle at each corner. */
export function buildPlacementShapes(
  pixelCorners: Point[],
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const handles = pixelCorners.map(({ x, y }): Shape => ({
    kind: 'circle',
    x,
    y,
    radius: HANDLE_RADIUS * canvasPixelsPerScreenPoint,
    fill: wallColors.highlight,
    stroke: wallColors.outline,
    strokeWidth: EDGE_WIDTH * canvasPixelsPerScreenPoint,
  }));
  const lines = [[...pixelCorners, pixelCorners[0]]];
  return [
    ...strokeWithOutline(
      { kind: 'polylines', lines },
      wallColors.highlight,
      EDGE_WIDTH,
      canvasPixelsPerScreenPoint,
    ),
    ...handles,
  ];
}
