import type { Size } from '@/domain/types';

import type { VideoFrame } from '../VideoEncoder';
import * as changeDetection from './changeDetection';
import * as colorConversion from './colorConversion';
import { type Macroblock, MACROBLOCK_SIZE, type Picture } from './picture';

// Read once, as each use of an imported name calls a getter.
const { findChangedBlocks, isSolidColor, markDirtyBlocks } = changeDetection;
const { convertChangedBlocks, convertSolidMacroblock } = colorConversion;

/**
 * Updates the picture's source samples from `frame`, and returns the macroblocks that changed, in
 * raster order. `onRowRead` is awaited after each row of macroblocks.
 */
export type FrameReader = (
  frame: VideoFrame,
  onRowRead: () => Promise<void>,
) => Promise<Macroblock[]>;

/** The lines of pixels of `span` in a row of macroblocks. */
function readLines(frame: VideoFrame, row: number, span: changeDetection.Span): Int32Array[] {
  const height = MACROBLOCK_SIZE;
  const x = span.startColumn * MACROBLOCK_SIZE;
  const width = span.endColumn * MACROBLOCK_SIZE - x;
  const { buffer, byteOffset } = frame.readPixels({ x, y: row * height, width, height });
  const lines: Int32Array[] = [];
  for (let line = 0; line < height; line += 1) {
    lines.push(new Int32Array(buffer, byteOffset + line * width * 4, width));
  }
  return lines;
}

function copyLines(lines: Int32Array[], span: changeDetection.Span, pixelRow: Int32Array): void {
  const x = span.startColumn * MACROBLOCK_SIZE;
  const stride = pixelRow.length / lines.length;
  for (let line = 0; line < lines.length; line += 1) pixelRow.set(lines[line], line * stride + x);
}

export function createFrameReader(picture: Picture, size: Size): FrameReader {
  const columnCount = size.width / MACROBLOCK_SIZE;
  const createPixelRow = (): Int32Array => new Int32Array(size.width * MACROBLOCK_SIZE);
  /** The previous frame, by rows of macroblocks. A pixel is 0xAABBGGRR, so no opaque one is 0. */
  const previousRows = Array.from({ length: size.height / MACROBLOCK_SIZE }, createPixelRow);
  /** The row that is being read. */
  const pixels = createPixelRow();
  let isFirstFrame = true;

  /** Returns true if the macroblock changed. */
  function readMacroblock(macroblock: Macroblock, dirtyMask: number): boolean {
    const previous = previousRows[macroblock.row];
    const x = macroblock.column * 16;
    // This reads half as many pixels as a comparison with the previous frame.
    if (macroblock.isSolid && pixels[x] === previous[x] && isSolidColor(pixels, x)) return false;
    const changedMask = findChangedBlocks(pixels, previous, x, dirtyMask);
    if (!changedMask) return false;
    macroblock.changedMask = changedMask;
    macroblock.isSolid = isSolidColor(pixels, x);
    if (macroblock.isSolid) convertSolidMacroblock(picture, macroblock, pixels[x]);
    else convertChangedBlocks(picture, macroblock, pixels);
    return true;
  }

  return async (frame, onRowRead) => {
    const dirtyRects =
      isFirstFrame || frame.isSceneCut ? [{ x: 0, y: 0, ...size }] : frame.dirtyRects;
    isFirstFrame = false;
    const { dirtyMasks, dirtySpans } = markDirtyBlocks(dirtyRects, size);
    const { macroblocks } = picture;
    const changedMacroblocks: Macroblock[] = [];
    for (let row = 0; row < dirtySpans.length; row += 1) {
      const span = dirtySpans[row];
      if (!span) continue;
      const lines = readLines(frame, row, span);
      copyLines(lines, span, pixels);
      const endAddress = row * columnCount + span.endColumn;
      for (let address = row * columnCount + span.startColumn; address < endAddress; address += 1) {
        const dirtyMask = dirtyMasks[address];
        if (dirtyMask && readMacroblock(macroblocks[address], dirtyMask)) {
          changedMacroblocks.push(macroblocks[address]);
        }
      }
      copyLines(lines, span, previousRows[row]);
      await onRowRead();
    }
    return changedMacroblocks;
  };
}
