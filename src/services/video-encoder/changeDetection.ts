import type { Rect, Size } from '@/domain/types';

import { BLOCK_OFFSETS, MACROBLOCK_SIZE } from './picture';

/** A flag for each macroblock, row by row: 1 if one of `dirtyRects` touches it. */
export function markDirtyMacroblocks(dirtyRects: Rect[], size: Size): Uint8Array {
  const columnCount = size.width / MACROBLOCK_SIZE;
  const rowCount = size.height / MACROBLOCK_SIZE;
  const flags = new Uint8Array(columnCount * rowCount);
  for (const { x, y, width, height } of dirtyRects) {
    const startColumn = Math.max(0, Math.floor(x / MACROBLOCK_SIZE));
    const endColumn = Math.min(columnCount, Math.ceil((x + width) / MACROBLOCK_SIZE));
    const startRow = Math.max(0, Math.floor(y / MACROBLOCK_SIZE));
    const endRow = Math.min(rowCount, Math.ceil((y + height) / MACROBLOCK_SIZE));
    for (let row = startRow; row < endRow; row += 1) {
      for (let column = startColumn; column < endColumn; column += 1) {
        flags[row * columnCount + column] = 1;
      }
    }
  }
  return flags;
}

/** Compares the macroblock at `x` in two rows. Bit N of the result is set if block N differs. */
export function findChangedBlocks(pixels: Int32Array, previous: Int32Array, x: number): number {
  const stride = pixels.length / MACROBLOCK_SIZE;
  const blockOffsets = BLOCK_OFFSETS;
  let blockMask = 0;
  for (let blockIndex = 0; blockIndex < 16; blockIndex += 1) {
    const { left, top } = blockOffsets[blockIndex];
    const start = top * stride + x + left;
    const end = start + stride * 4;
    for (let line = start; line < end; line += stride) {
      if (
        pixels[line] !== previous[line] ||
        pixels[line + 1] !== previous[line + 1] ||
        pixels[line + 2] !== previous[line + 2] ||
        pixels[line + 3] !== previous[line + 3]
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
  const size = MACROBLOCK_SIZE;
  const color = pixels[x];
  for (let line = x; line < pixels.length; line += pixels.length / size) {
    for (let index = line; index < line + size; index += 1) {
      if (pixels[index] !== color) return false;
    }
  }
  return true;
}
