import type { Point, Rect, Size } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';

/** From the preferred direction, in the order in which they are tried. */
const ANGLES = [0, -20, 20, -42, 42, -65, 65, 180, -155, 155, -90, 90, -125, 125].map(
  (degrees) => (degrees * Math.PI) / 180,
);
/** The gaps between a target and its label that are tried in turn, in multiples of `gapUnit`. */
const GAPS = [0.35, 0.9, 1.6, 2.4, 3.3, 4.3, 5.5, 7, 9];
/** In cells. */
const GRID_SIDE = 32;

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
  return (
    x >= area.x &&
    y >= area.y &&
    x + width <= area.x + area.width &&
    y + height <= area.y + area.height
  );
}

interface ObstacleGrid {
  addObstacle(obstacle: Rect): void;
  findOverlap(rect: Rect): Rect | undefined;
}

/** Lists each obstacle in the cells that it touches, so that a search reads only those nearby. */
function createObstacleGrid(area: Rect): ObstacleGrid {
  const cellSize = Math.max(area.width, area.height) / GRID_SIDE;
  const cells = Array.from({ length: GRID_SIDE ** 2 }, (): Rect[] => []);

  function getCellIndex(distance: number): number {
    return Math.min(Math.max(Math.floor(distance / cellSize), 0), GRID_SIDE - 1);
  }

  function listCells({ x, y, width, height }: Rect): Rect[][] {
    const firstColumn = getCellIndex(x - area.x);
    const lastColumn = getCellIndex(x + width - area.x);
    const lastRow = getCellIndex(y + height - area.y);
    const touchedCells = [];
    for (let row = getCellIndex(y - area.y); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        touchedCells.push(cells[row * GRID_SIDE + column]);
      }
    }
    return touchedCells;
  }

  return {
    addObstacle: (obstacle) => listCells(obstacle).forEach((cell) => cell.push(obstacle)),
    findOverlap(rect) {
      for (const cell of listCells(rect)) {
        for (const obstacle of cell) if (hasOverlap(obstacle, rect)) return obstacle;
      }
      return undefined;
    },
  };
}

function findFreeRect(
  { target, direction, width, height }: LabelRequest,
  { area, gapUnit }: PlacementSpace,
  grid: ObstacleGrid,
): Rect | null {
  const angles = ANGLES.map((angle) => angle + Math.atan2(direction.y, direction.x));
  let latestBlocker: Rect | undefined;
  for (const gap of GAPS) {
    const distance = target.radius + gap * gapUnit;
    for (const angle of angles) {
      const x = target.x + Math.cos(angle) * (distance + width / 2) - width / 2;
      const y = target.y + Math.sin(angle) * (distance + height / 2) - height / 2;
      const rect = { x, y, width, height };
      // Neighbouring positions are often blocked by the same obstacle.
      if ((latestBlocker && hasOverlap(latestBlocker, rect)) || !containsRect(area, rect)) continue;
      latestBlocker = grid.findOverlap(rect);
      if (!latestBlocker) return rect;
    }
  }
  return null;
}

/** Puts each label beside its target, clear of the earlier labels. Null for one that has no room. */
export async function placeLabels(
  requests: LabelRequest[],
  space: PlacementSpace,
  checkpoint: Checkpoint,
): Promise<(Rect | null)[]> {
  const grid = createObstacleGrid(space.area);
  space.obstacles.forEach(grid.addObstacle);
  const rects: (Rect | null)[] = [];
  for (const request of requests) {
    await checkpoint();
    const rect = findFreeRect(request, space, grid);
    if (rect) grid.addObstacle(rect);
    rects.push(rect);
  }
  return rects;
}
