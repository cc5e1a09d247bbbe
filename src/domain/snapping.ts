import { getCanvasSize, toPixelPoint } from './geometry';
import { visitPositions } from './pose';
import type { Climb, ClimbCanvas, FreePoint, LimbPosition, LimbTarget, Point } from './types';

// In screen points, so zooming in separates close targets.
const SNAP_DISTANCE = 24;
const FREE_POINT_SNAP_DISTANCE = 16;
/** A larger ring takes a limb only near its centre, which allows a smear inside it. */
const MAX_SNAP_RING_RADIUS = 44;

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

/**
 * The index of the nearest target that is within SNAP_DISTANCE, or that contains the point and has
 * a radius of at most `maxRadius`; -1 if there is none.
 */
export function findTargetIndex(
  targets: TouchTarget[],
  pixelPoint: Point,
  canvasPixelsPerScreenPoint: number,
  maxRadius?: number,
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
    const isInRange =
      distance <= SNAP_DISTANCE * canvasPixelsPerScreenPoint ||
      (distance <= radius && radius <= (maxRadius ?? radius));
    if (isInRange && distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** The index of the hold's ring that a limb at `pixelPoint` snaps to, or -1. */
export function findSnapIndex(
  rings: TouchTarget[],
  pixelPoint: Point,
  canvasPixelsPerScreenPoint: number,
): number {
  'worklet';
  const maxRadius = MAX_SNAP_RING_RADIUS * canvasPixelsPerScreenPoint;
  return findTargetIndex(rings, pixelPoint, canvasPixelsPerScreenPoint, maxRadius);
}

/** `size` is a hold's radius; other items are points. */
export function toTouchTarget(
  { photoWidth, photoHeight }: Pick<ClimbCanvas, 'photoWidth' | 'photoHeight'>,
  item: Point & { size?: number },
): TouchTarget {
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

function findFreePointAt(
  { betas, photoWidth, photoHeight }: Climb,
  touch: WallTouch,
): FreePoint | undefined {
  const { x, y } = touch.point;
  let nearestPoint: FreePoint | undefined;
  let nearestDistance = FREE_POINT_SNAP_DISTANCE * touch.canvasPixelsPerScreenPoint;

  function visitPosition(position: LimbPosition): void {
    if (position.state !== 'freePoint') return;
    const distance = Math.hypot((position.x - x) * photoWidth, (position.y - y) * photoHeight);
    if (distance > nearestDistance) return;
    nearestPoint = position;
    nearestDistance = distance;
  }

  for (const { moves } of betas) visitPositions(moves, visitPosition);
  return nearestPoint;
}

/** Snaps to a hold, else to a free point that any beta uses, else makes a free point. */
export function resolveLimbTarget(climb: Climb, touch: WallTouch): LimbTarget {
  const holdIndex = findSnapIndex(
    climb.holds.map((hold) => toTouchTarget(climb, hold)),
    toPixelPoint(touch.point, getCanvasSize(climb)),
    touch.canvasPixelsPerScreenPoint,
  );
  if (holdIndex >= 0) return { state: 'onHold', holdId: climb.holds[holdIndex].id };
  return findFreePointAt(climb, touch) ?? { state: 'freePoint', ...touch.point };
}
