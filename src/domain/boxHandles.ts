import type { Point, Rect } from './types';

/** In screen points, on both sides of an edge. */
export const BOX_TOUCH_TOLERANCE = 28;

/** The corners, the edges and the box itself, as fractions of the box. */
export const BOX_HANDLES: Point[] = [0, 0.5, 1].flatMap((y) => [0, 0.5, 1].map((x) => ({ x, y })));

/** On one axis: 0 or 1 near an end of the range, 0.5 between them, and null outside. */
function findHandleFraction(
  start: number,
  length: number,
  value: number,
  tolerance: number,
): number | null {
  'worklet';
  if (value < start - tolerance || value > start + length + tolerance) return null;
  // The middle third of a small box still moves it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (value < start + innerTolerance) return 0;
  return value > start + length - innerTolerance ? 1 : 0.5;
}

/** An index into BOX_HANDLES, or -1. */
export function findBoxHandleIndex(
  pixelBox: Rect,
  pixelPoint: Point,
  canvasPixelsPerScreenPoint: number,
): number {
  'worklet';
  const tolerance = BOX_TOUCH_TOLERANCE * canvasPixelsPerScreenPoint;
  const x = findHandleFraction(pixelBox.x, pixelBox.width, pixelPoint.x, tolerance);
  const y = findHandleFraction(pixelBox.y, pixelBox.height, pixelPoint.y, tolerance);
  return BOX_HANDLES.findIndex((handle) => handle.x === x && handle.y === y);
}
