import { clampToCanvas, getCanvasSize, toNormalizedPoint, toPixelPoint } from '@/domain/geometry';
import { projectPixelPoint, solveProjection } from '@/domain/projection';
import type { ClimbCanvas, PhotoAlignment, Point } from '@/domain/types';

/** Allows for the error of an alignment. A fraction of the canvas's diagonal. */
export const SAME_POINT_DISTANCE = 0.004;

export function getDiagonal({ photoWidth, photoHeight }: ClimbCanvas): number {
  return Math.hypot(photoWidth, photoHeight);
}

/** As a fraction of the canvas's diagonal. */
export function getCanvasDistance(canvas: ClimbCanvas, first: Point, second: Point): number {
  const deltaX = (first.x - second.x) * canvas.photoWidth;
  const deltaY = (first.y - second.y) * canvas.photoHeight;
  return Math.hypot(deltaX, deltaY) / getDiagonal(canvas);
}

/** Returns a test of whether a point of `from`, reprojected, lands on a point of `to`. */
export function createPointTest(
  from: ClimbCanvas,
  to: ClimbCanvas,
  alignment: PhotoAlignment,
): (fromPoint: Point, toPoint: Point) => boolean {
  const [fromSize, toSize] = [getCanvasSize(from), getCanvasSize(to)];
  const projection = solveProjection(alignment, fromSize, toSize);
  return (fromPoint, toPoint) => {
    const pixelPoint = projectPixelPoint(projection, toPixelPoint(fromPoint, fromSize));
    const point = clampToCanvas(toNormalizedPoint(pixelPoint, toSize));
    return getCanvasDistance(to, point, toPoint) <= SAME_POINT_DISTANCE;
  };
}
