import type { Point, Size } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import type { Shape } from './types';

const LONG_SIDE_CELL_COUNT = 15;

/** The background of a blank canvas, and of a photo that is missing. */
export function buildGridShapes(
  { width, height }: Size,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const cellSize = Math.max(width, height) / LONG_SIDE_CELL_COUNT;
  const lines: Point[][] = [];
  for (let x = cellSize; x < width - 1; x += cellSize) {
    lines.push([
      { x, y: 0 },
      { x, y: height },
    ]);
  }
  for (let y = cellSize; y < height - 1; y += cellSize) {
    lines.push([
      { x: 0, y },
      { x: width, y },
    ]);
  }
  return [
    { kind: 'rect', x: 0, y: 0, width, height, cornerRadius: 0, fill: wallColors.blankCanvas },
    {
      kind: 'polylines',
      lines,
      stroke: wallColors.grid,
      strokeWidth: 0.75 * canvasPixelsPerScreenPoint,
    },
  ];
}
