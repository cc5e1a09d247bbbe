import { getCanvasSize, getDistance, toPixelPoint } from './geometry';
import type { Climb, ClimbCanvas, Point, Protection } from './types';

/** Descending costs this much extra per unit of height, so a zigzag of bolts counts upwards. */
const DESCENT_PENALTY = 2;

export type ProtectionWall = ClimbCanvas & Pick<Climb, 'protection'>;

export interface Clip {
  protection: Protection;
  /** Cams and nuts are placed; other protection is already on the wall. */
  action: 'clip' | 'place';
  /** The number of a bolt or quickdraw along the route; null for other protection. */
  clipNumber: number | null;
}

/** Zero at the end of the path, where `to` is undefined. */
function getSegmentCost(from: Point, to: Point | undefined): number {
  return to ? getDistance(from, to) + DESCENT_PENALTY * Math.max(0, to.y - from.y) : 0;
}

/** What it adds to reverse `path`, which turns its net rise into a descent, and end at `point`. */
function getReversalCost(path: Point[], point: Point): number {
  if (path.length === 0) return 0;
  return DESCENT_PENALTY * (path[0].y - path[path.length - 1].y) + getSegmentCost(path[0], point);
}

/** Cheapest insertion: from the ground up, each point goes where it adds least to the path. */
function sortAlongRoute(protection: Protection[]): Protection[] {
  const path: Protection[] = [];
  for (const item of [...protection].sort((a, b) => b.y - a.y)) {
    let best = { index: 0, cost: Infinity };
    for (let index = path.length; index > 0; index -= 1) {
      const previous = path[index - 1];
      const next = path[index];
      // The added descent alone is a lower bound of the cost, and rules out most of a long route.
      if (next && DESCENT_PENALTY * (Math.min(previous.y, next.y) - item.y) > best.cost) continue;
      const cost =
        getSegmentCost(previous, item) +
        getSegmentCost(item, next) -
        getSegmentCost(previous, next);
      if (cost < best.cost) best = { index, cost };
    }
    if (getReversalCost(path, item) < best.cost) path.reverse().push(item);
    else path.splice(best.index, 0, item);
  }
  return path;
}

const numberingByList = new WeakMap<
  Protection[],
  { aspectRatio: number; clipNumbers: ReadonlyMap<string, number> }
>();

/** By id. Bolts and quickdraws share one sequence, which starts at 1. */
export function getClipNumbers(wall: ProtectionWall): ReadonlyMap<string, number> {
  const canvasSize = getCanvasSize(wall);
  const aspectRatio = canvasSize.width / canvasSize.height;
  const numbering = numberingByList.get(wall.protection);
  if (numbering?.aspectRatio === aspectRatio) return numbering.clipNumbers;

  // In pixels, since a crop changes normalised distances and would renumber the route.
  const numbered = wall.protection
    .filter(({ kind }) => kind === 'bolt' || kind === 'quickdraw')
    .map((item) => ({ ...item, ...toPixelPoint(item, canvasSize) }));
  const clipNumbers = new Map(sortAlongRoute(numbered).map(({ id }, index) => [id, index + 1]));
  numberingByList.set(wall.protection, { aspectRatio, clipNumbers });
  return clipNumbers;
}

export function getClip(wall: ProtectionWall, protection: Protection): Clip {
  const { id, kind } = protection;
  return {
    protection,
    action: kind === 'cam' || kind === 'nut' ? 'place' : 'clip',
    clipNumber: getClipNumbers(wall).get(id) ?? null,
  };
}
