// One slice, which is a whole frame: ITU-T H.264, clause 7.3.4.

import type { Size } from '@/domain/types';

import type { VideoFrame } from '../VideoEncoder';
import {
  ALL_BLOCKS,
  findChangedBlocks,
  isSolidColor,
  markDirtyBlocks,
  type Span,
} from './changeDetection';
import { type SliceHeader, startSlice } from './headers';
import { writeMacroblock } from './macroblockLayer';
import { createPicture, MACROBLOCK_SIZE, type Picture } from './picture';
import { codeResidual, createResidualCoder, type ResidualCoder } from './residual';

/** This many macroblocks of a keyframe take about 8 ms without a JIT. */
const BATCH_SIZE = 64;

/** What the encoder keeps of the previous frame. Encoding a slice updates it in place. */
export interface ReferenceFrame {
  size: Size;
  picture: Picture;
  /** The source pixels of each row of macroblocks. */
  pixelRows: Int32Array[];
  /** The source pixels of the row that is being encoded. */
  rowBuffer: Int32Array;
  codersByQp: Map<number, ResidualCoder>;
}

export function createReferenceFrame(size: Size): ReferenceFrame {
  const createRow = (): Int32Array => new Int32Array(size.width * MACROBLOCK_SIZE);
  return {
    size,
    picture: createPicture(size),
    pixelRows: Array.from({ length: size.height / MACROBLOCK_SIZE }, createRow),
    rowBuffer: createRow(),
    codersByQp: new Map(),
  };
}

/** Copies the pixels of `span` in the row of macroblocks at `y` into that row's `pixels`. */
function readSpan(frame: VideoFrame, y: number, span: Span, pixels: Int32Array): void {
  const height = MACROBLOCK_SIZE;
  const x = span.startColumn * MACROBLOCK_SIZE;
  const width = span.endColumn * MACROBLOCK_SIZE - x;
  const { buffer, byteOffset } = frame.readPixels({ x, y, width, height });
  const stride = pixels.length / height;
  for (let line = 0; line < height; line += 1) {
    pixels.set(new Int32Array(buffer, byteOffset + line * width * 4, width), line * stride + x);
  }
}

/** Returns the slice's NAL unit. `onBatchEncoded` is awaited between batches of macroblocks. */
export async function encodeSlice(
  { size, picture, pixelRows, rowBuffer: pixels, codersByQp }: ReferenceFrame,
  frame: VideoFrame,
  header: SliceHeader,
  onBatchEncoded: () => Promise<void>,
): Promise<Uint8Array> {
  const isKeyframe = header.frameNumber === 0;
  const columnCount = size.width / MACROBLOCK_SIZE;
  const dirtyRects = isKeyframe ? [{ x: 0, y: 0, ...size }] : frame.dirtyRects;
  const { dirtyMasks, dirtySpans } = markDirtyBlocks(dirtyRects, size);
  const coder = codersByQp.get(header.qp) ?? createResidualCoder(picture, header.qp);
  codersByQp.set(header.qp, coder);
  const writer = startSlice(header);
  for (const plane of picture) plane.levelCounts.fill(0);

  /** The address after the latest macroblock that was written. */
  let nextAddress = 0;

  function encodeMacroblock(row: number, column: number): void {
    const address = row * columnCount + column;
    const x = column * MACROBLOCK_SIZE;
    const y = row * MACROBLOCK_SIZE;
    const changedBlocks = isKeyframe
      ? ALL_BLOCKS
      : findChangedBlocks(pixels, pixelRows[row], x, dirtyMasks[address]);
    if (changedBlocks === 0) return;
    const isSolid = isSolidColor(pixels, x);
    // Predicting a solid area from the previous picture would leave a faint copy of what was there.
    const isIntra = isKeyframe || isSolid;
    const blockMask = isIntra ? ALL_BLOCKS : changedBlocks;
    const macroblock = { pixels, x, y, blockMask, isIntra, isSolid };
    const codedBlockPattern = codeResidual(coder, macroblock);
    if (!isKeyframe) {
      if (codedBlockPattern === 0 && !isIntra) return;
      writer.writeUnsignedGolomb(address - nextAddress); // mb_skip_run
    }
    writeMacroblock(writer, coder, macroblock, codedBlockPattern, isKeyframe);
    nextAddress = address + 1;
  }

  const rowCount = size.height / MACROBLOCK_SIZE;
  let dirtyCount = 0;
  for (let row = 0; row < rowCount; row += 1) {
    const span = dirtySpans[row];
    if (!span) continue;
    pixels.set(pixelRows[row]);
    readSpan(frame, row * MACROBLOCK_SIZE, span, pixels);
    for (let column = span.startColumn; column < span.endColumn; column += 1) {
      if (dirtyMasks[row * columnCount + column] === 0) continue;
      encodeMacroblock(row, column);
      dirtyCount += 1;
      if (dirtyCount % BATCH_SIZE === 0) await onBatchEncoded();
    }
    pixelRows[row].set(pixels);
  }
  const skippedCount = dirtyMasks.length - nextAddress;
  if (skippedCount > 0) writer.writeUnsignedGolomb(skippedCount); // mb_skip_run
  return writer.finishUnit();
}
