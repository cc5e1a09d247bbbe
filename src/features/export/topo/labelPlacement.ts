import { containsPoint, getRectBetween } from '@/domain/geometry';
import type { Point, Rect, Size } from '@/domain/types';

/** From the preferred direction, in the order in which they are tried. */
const ANGLES = [0, -20, 20, -42, 42, -65, 65, 180, -155, 155, -90, 90, -125, 125].map(
  (degrees) => (degrees * Math.PI) / 180,
);
/** The gaps between a target and its label that are tried in turn, in multiples of `gapUnit`. */
const GAPS = [0.35, 0.9, 1.6, 2.4, 3.3, 4.3, 5.5, 7, 9];

export interface LabelRequest extends Size {
  /** The circle that the label is about. */
  target: Point & { radius: number };
  /** The preferred direction from the target, as a unit vector. */
  direction: Point;
}

export interface PlacementSpace {
  area: Rect;
  /** No label overlaps one of these. */
  obstacles: Rect[];
  gapUnit: number;
}

export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function containsRect(area: Rect, { x, y, width, height }: Rect): boolean {
  return containsPoint(area, { x, y }) && containsPoint(area, { x: x + width, y: y + height });
}

function findFreeRect(
  request: LabelRequest,
  { area, obstacles, gapUnit }: PlacementSpace,
): Rect | null {
  const { target, direction, width, height } = request;
  const angles = ANGLES.map((angle) => angle + Math.atan2(direction.y, direction.x));
  const maxDistance = target.radius + Math.max(...GAPS) * gapUnit;
  const maxReach = getRectBetween(target, target, maxDistance + Math.max(width, height));
  const reachableObstacles = obstacles.filter((obstacle) => hasOverlap(obstacle, maxReach));
  let latestBlocker: Rect | undefined;
  for (const gap of GAPS) {
    const distance = target.radius + gap * gapUnit;
    const reach = getRectBetween(target, target, distance + Math.max(width, height));
    const nearObstacles = reachableObstacles.filter((obstacle) => hasOverlap(obstacle, reach));
    for (const angle of angles) {
      const x = target.x + Math.cos(angle) * (distance + width / 2) - width / 2;
      const y = target.y + Math.sin(angle) * (distance + height / 2) - height / 2;
      const rect = { x, y, width, height };
      // Neighbouring positions are often blocked by the same obstacle.
      if ((latestBlocker && hasOverlap(latestBlocker, rect)) || !containsRect(area, rect)) continue;
      latestBlocker = nearObstacles.find((obstacle) => hasOverlap(obstacle, rect));
      if (!latestBlocker) return rect;
    }
  }
  return null;
}

/** Puts each label beside its target, clear of the earlier labels. Null for one that has no room. */
export function placeLabels(requests: LabelRequest[], space: PlacementSpace): (Rect | null)[] {
  const obstacles = [...space.obstacles];
  return requests.map((request) => {
    const rect = findFreeRect(request, { ...space, obstacles });
    if (rect) obstacles.push(rect);
    return rect;
  });
}
