import type { Rect, Size } from '@/domain/types';

import { ALL_BLOCKS, BLOCK_POSITIONS } from './picture';

/** By N: the mask of the first N columns of blocks, and of the first N rows. */
const LEADING_COLUMN_MASKS = [0, 0x0505, 0x0f0f, 0x5f5f, ALL_BLOCKS];
const LEADING_ROW_MASKS = [0, 0x0033, 0x00ff, 0x33ff, ALL_BLOCKS];

/** The blocks from `start` to before `end` on one axis, counted from the macroblock's first. */
function getRangeMask(leadingMasks: number[], start: number, end: number): number {
  return leadingMasks[end < 4 ? end : 4] & ~leadingMasks[start > 0 ? start : 0];
}

/** The macroblocks of one row from `startColumn` to before `endColumn`. */
export interface Span {
  startColumn: number;
  endColumn: number;
}

interface DirtyBlocks {
  /** A block mask for each macroblock, row by row. */
  dirtyMasks: Uint16Array;
  /** For each row of macroblocks that has a dirty block. */
  dirtySpans: (Span | undefined)[];
}

/** Marks the blocks that one of `dirtyRects` touches. */
export function markDirtyBlocks(dirtyRects: Rect[], size: Size): DirtyBlocks {
  const columnCount = size.width >> 4;
  const dirtySpans: Span[] = [];
  const dirtyMasks = new Uint16Array(columnCount * (size.height >> 4));
  for (const { x, y, width, height } of dirtyRects) {
    // In blocks.
    const left = Math.max(0, x) >> 2;
    const top = Math.max(0, y) >> 2;
    const right = Math.ceil(Math.min(size.width, x + width) / 4);
    const bottom = Math.ceil(Math.min(size.height, y + height) / 4);
    if (right <= left) continue;
    const startColumn = left >> 2;
    const endColumn = (right + 3) >> 2;
    for (let row = top >> 2; row * 4 < bottom; row += 1) {
      dirtySpans[row] ??= { startColumn, endColumn };
      const span = dirtySpans[row];
      if (startColumn < span.startColumn) span.startColumn = startColumn;
      if (endColumn > span.endColumn) span.endColumn = endColumn;
      const rowMask = getRangeMask(LEADING_ROW_MASKS, top - row * 4, bottom - row * 4);
      for (let column = startColumn; column < endColumn; column += 1) {
        dirtyMasks[row * columnCount + column] |=
          rowMask & getRangeMask(LEADING_COLUMN_MASKS, left - column * 4, right - column * 4);
      }
    }
  }
  return { dirtyMasks, dirtySpans };
}

/** Compares the macroblock at `x` in two rows, and returns the blocks of `dirtyMask` that differ. */
export function findChangedBlocks(
  pixels: Int32Array,
  previous: Int32Array,
  x: number,
  dirtyMask: number,
): number {
  const stride = pixels.length >> 4;
  const lineGap = stride - 3;
  const positions = BLOCK_POSITIONS;
  let blockMask = 0;
  for (let blockIndex = 0; dirtyMask; blockIndex += 1, dirtyMask >>= 1) {
    if (!(dirtyMask & 1)) continue;
    const { column, row } = positions[blockIndex];
    let index = x + (row * stride + column) * 4;
    for (let lineCount = 4; lineCount; lineCount -= 1, index += lineGap) {
      if (
        pixels[index] !== previous[index] ||
        pixels[++index] !== previous[index] ||
        pixels[++index] !== previous[index] ||
        pixels[++index] !== previous[index]
      ) {
        blockMask |= 1 << blockIndex;
        break;
      }
    }
  }
  return blockMask;
}

/** True if every pixel of the macroblock at `x` in a row is the same. */
export function isSolidColor(pixels: Int32Array, x: number): boolean {
  const color = pixels[x];
  const { length } = pixels;
  for (let line = x; line < length; line += length >> 4) {
    for (let index = line, groupCount = 4; groupCount; groupCount -= 1, index += 1) {
      if (
        pixels[index] !== color ||
        pixels[++index] !== color ||
        pixels[++index] !== color ||
        pixels[++index] !== color
      ) {
        return false;
      }
    }
  }
  return true;
}
