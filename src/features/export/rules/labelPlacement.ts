import { clamp } from '@/domain/geometry';
import type { Point, Rect } from '@/domain/types';

/** Labels are centred on the nodes of a grid that has this many steps to a label's side. */
const STEPS_PER_LABEL = 8;

export interface LabelPlacement {
  /** The side of the square reserved for each label. */
  labelSize: number;
  centers: Point[];
}

interface Grid {
  columnCount: number;
  rowCount: number;
  /** 1 for a node where a label would overlap one that is placed. */
  blockedFlags: Uint8Array;
}

/** Searches square rings of growing radius, and returns the nearest free node of the first. */
function findFreeNode({ columnCount, rowCount, blockedFlags }: Grid, target: Point): Point {
  for (let radius = 0; radius < Math.max(columnCount, rowCount); radius += 1) {
    let nearest: (Point & { distance: number }) | undefined;
    const lastRow = Math.min(rowCount - 1, target.y + radius);
    for (let y = Math.max(0, target.y - radius); y <= lastRow; y += 1) {
      const step = Math.abs(y - target.y) === radius ? 1 : 2 * radius;
      // From the right, so that the numbers on one hold read in order.
      for (let x = target.x + radius; x >= target.x - radius; x -= step) {
        if (x < 0 || x >= columnCount || blockedFlags[y * columnCount + x] === 1) continue;
        // The weight prefers a neighbour at the side to one above or below.
        const distance = Math.hypot(x - target.x, 1.1 * (y - target.y));
        if (!nearest || distance < nearest.distance) nearest = { x, y, distance };
      }
    }
    if (nearest) return nearest;
  }
  throw new Error(`A grid of ${columnCount} × ${rowCount} has no free node`);
}

function blockNodesAround({ columnCount, rowCount, blockedFlags }: Grid, node: Point): void {
  const startColumn = Math.max(0, node.x - STEPS_PER_LABEL + 1);
  const endColumn = Math.min(columnCount, node.x + STEPS_PER_LABEL);
  const endRow = Math.min(rowCount, node.y + STEPS_PER_LABEL);
  for (let row = Math.max(0, node.y - STEPS_PER_LABEL + 1); row < endRow; row += 1) {
    blockedFlags.fill(1, row * columnCount + startColumn, row * columnCount + endColumn);
  }
}

/** Puts a square label on or near each target, inside `area`, so that no two overlap. */
export function placeLabels(targets: Point[], area: Rect, maxLabelSize: number): LabelPlacement {
  // A label blocks less than four times its own area, so at this size a node always remains free.
  const fittingSize = Math.sqrt((area.width * area.height) / (4 * (targets.length + 4)));
  const labelSize = Math.min(maxLabelSize, fittingSize);
  const step = labelSize / STEPS_PER_LABEL;
  const origin = { x: area.x + labelSize / 2, y: area.y + labelSize / 2 };
  const columnCount = Math.floor((area.width - labelSize) / step) + 1;
  const rowCount = Math.floor((area.height - labelSize) / step) + 1;
  const grid = { columnCount, rowCount, blockedFlags: new Uint8Array(columnCount * rowCount) };

  const centers = targets.map((target) => {
    const node = findFreeNode(grid, {
      x: clamp(Math.round((target.x - origin.x) / step), 0, columnCount - 1),
      y: clamp(Math.round((target.y - origin.y) / step), 0, rowCount - 1),
    });
    blockNodesAround(grid, node);
    return { x: origin.x + node.x * step, y: origin.y + node.y * step };
  });
  return { labelSize, centers };
}
