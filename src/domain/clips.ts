import { getDistance } from './geometry';
import type { Point, Protection } from './types';

/** Descending costs this much extra per unit of height, so a zigzag of bolts counts upwards. */
const DESCENT_PENALTY = 2;

export interface Clip {
  protection: Protection;
  /** Cams and nuts are placed; other protection is already on the wall. */
  action: 'clip' | 'place';
  /** The number of a bolt or quickdraw along the route; null for other protection. */
  clipNumber: number | null;
}

/** Zero at either end of the path, where a point is undefined. */
function getSegmentCost(from: Point | undefined, to: Point | undefined): number {
  return from && to ? getDistance(from, to) + DESCENT_PENALTY * Math.max(0, to.y - from.y) : 0;
}

/** Cheapest insertion: from the ground up, each point goes where it adds least to the path. */
function sortAlongRoute(protection: Protection[]): Protection[] {
  const path: Protection[] = [];
  for (const item of [...protection].sort((a, b) => b.y - a.y)) {
    let best = { index: 0, cost: Infinity };
    for (let index = path.length; index >= 0; index -= 1) {
      const previous = path[index - 1];
      const next = path[index];
      const cost =
        getSegmentCost(previous, item) +
        getSegmentCost(item, next) -
        getSegmentCost(previous, next);
      if (cost < best.cost) best = { index, cost };
    }
    path.splice(best.index, 0, item);
    // No earlier point is higher, so the route ends at this one.
    if (best.index === 0) path.reverse();
  }
  return path;
}

const clipNumbersByList = new WeakMap<Protection[], ReadonlyMap<string, number>>();

/** By id. Bolts and quickdraws share one sequence, which starts at 1. */
export function getClipNumbers(allProtection: Protection[]): ReadonlyMap<string, number> {
  let clipNumbers = clipNumbersByList.get(allProtection);
  if (!clipNumbers) {
    const numbered = allProtection.filter(({ kind }) => kind === 'bolt' || kind === 'quickdraw');
    clipNumbers = new Map(sortAlongRoute(numbered).map(({ id }, index) => [id, index + 1]));
    clipNumbersByList.set(allProtection, clipNumbers);
  }
  return clipNumbers;
}

export function getClip(allProtection: Protection[], protection: Protection): Clip {
  const { id, kind } = protection;
  return {
    protection,
    action: kind === 'cam' || kind === 'nut' ? 'place' : 'clip',
    clipNumber: getClipNumbers(allProtection).get(id) ?? null,
  };
}
