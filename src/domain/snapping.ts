import { getCanvasSize, toPixelPoint } from './geometry';
import { listFreePoints } from './pose';
import type { Beta, ClimbCanvas, Hold, LimbTarget, Point } from './types';

/** In screen points, so zooming in separates close targets. */
const SNAP_DISTANCE = 24;

export interface WallTouch {
  point: Point;
  /** Canvas pixels per screen point at the current zoom. */
  canvasPixelsPerScreenPoint: number;
}

/** A circle in canvas pixels, or a horizontal capsule if it has a `halfLength`. */
export interface TouchTarget extends Point {
  radius: number;
  halfLength?: number;
}

/** The index of the nearest target that contains the point or is within SNAP_DISTANCE, or -1. */
export function findTargetIndex(
  targets: TouchTarget[],
  pixelPoint: Point,
  canvasPixelsPerScreenPoint: number,
): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  for (let index = 0; index < targets.length; index += 1) {
    const { x, y, radius, halfLength = 0 } = targets[index];
    const distance = Math.hypot(
      Math.max(0, Math.abs(pixelPoint.x - x) - halfLength),
      pixelPoint.y - y,
    );
    if (
      distance < nearestDistance &&
      distance <= Math.max(radius, SNAP_DISTANCE * canvasPixelsPerScreenPoint)
    ) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** `size` is a hold's radius; other items are points. */
export function toTouchTarget(canvas: ClimbCanvas, item: Point & { size?: number }): TouchTarget {
  const { photoWidth, photoHeight } = canvas;
  return { x: item.x * photoWidth, y: item.y * photoHeight, radius: (item.size ?? 0) * photoWidth };
}

export function findItemAt<Item extends Point>(
  canvas: ClimbCanvas,
  items: Item[],
  touch: WallTouch,
): Item | undefined {
  const targets = items.map((item) => toTouchTarget(canvas, item));
  const pixelPoint = toPixelPoint(touch.point, getCanvasSize(canvas));
  return items[findTargetIndex(targets, pixelPoint, touch.canvasPixelsPerScreenPoint)];
}

/** Snaps to a hold, else to a free point that the beta already uses, else makes a free point. */
export function resolveLimbTarget(
  wall: ClimbCanvas & { holds: Hold[] },
  beta: Beta,
  touch: WallTouch,
): LimbTarget {
  const hold = findItemAt(wall, wall.holds, touch);
  if (hold) return { state: 'onHold', holdId: hold.id };

  const freePoints = listFreePoints(beta.moves);
  return findItemAt(wall, freePoints, touch) ?? { state: 'freePoint', ...touch.point };
}
