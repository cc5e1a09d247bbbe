// One slice, which is a whole frame: ITU-T H.264, clause 7.3.4.

import type { Size } from '@/domain/types';

import type { VideoFrame } from '../VideoEncoder';
import { ALL_BLOCKS, findChangedBlocks, isSolidColor, markDirtyBlocks } from './changeDetection';
import { type SliceHeader, startSlice } from './headers';
import { writeMacroblock } from './macroblockLayer';
import { MACROBLOCK_SIZE, type Picture } from './picture';
import { codeResidual, createResidualCoder, type ResidualCoder } from './residual';

/** This many macroblocks of a keyframe take about 8 ms without a JIT. */
const BATCH_SIZE = 64;

/** What the encoder keeps of the previous frame. Encoding a slice updates it in place. */
export interface ReferenceFrame {
  size: Size;
  picture: Picture;
  /** The source pixels of each row of macroblocks. */
  pixelRows: Int32Array[];
  codersByQp: Map<number, ResidualCoder>;
}

function readMacroblockRow(frame: VideoFrame, y: number, width: number): Int32Array {
  const bytes = frame.readPixels({ x: 0, y, width, height: MACROBLOCK_SIZE });
  return new Int32Array(bytes.buffer, bytes.byteOffset, width * MACROBLOCK_SIZE);
}

/** Returns the slice's NAL unit. `onBatchEncoded` is awaited between batches of macroblocks. */
export async function encodeSlice(
  { size, picture, pixelRows, codersByQp }: ReferenceFrame,
  frame: VideoFrame,
  header: SliceHeader,
  onBatchEncoded: () => Promise<void>,
): Promise<Uint8Array> {
  const isKeyframe = header.frameNumber === 0;
  const columnCount = size.width / MACROBLOCK_SIZE;
  const dirtyRects = isKeyframe ? [{ x: 0, y: 0, ...size }] : frame.dirtyRects;
  const { dirtyMasks, dirtyRows } = markDirtyBlocks(dirtyRects, size);
  const coder = codersByQp.get(header.qp) ?? createResidualCoder(picture, header.qp);
  codersByQp.set(header.qp, coder);
  const writer = startSlice(header);
  for (const plane of picture) plane.levelCounts.fill(0);

  /** The address after the latest macroblock that was written. */
  let nextAddress = 0;

  function encodeMacroblock(row: number, column: number, pixels: Int32Array): void {
    const address = row * columnCount + column;
    const x = column * MACROBLOCK_SIZE;
    const y = row * MACROBLOCK_SIZE;
    const changedBlocks = isKeyframe
      ? ALL_BLOCKS
      : findChangedBlocks(pixels, pixelRows[row], x, dirtyMasks[address]);
    if (changedBlocks === 0) return;
    // Predicting a solid area from the previous picture would leave a faint copy of what was there.
    const isIntra = isKeyframe || isSolidColor(pixels, x);
    const macroblock = { x, y, pixels, blockMask: isIntra ? ALL_BLOCKS : changedBlocks, isIntra };
    const codedBlockPattern = codeResidual(coder, macroblock);
    if (!isKeyframe) {
      if (codedBlockPattern === 0 && !isIntra) return;
      writer.writeUnsignedGolomb(address - nextAddress); // mb_skip_run
    }
    writeMacroblock(writer, coder, macroblock, codedBlockPattern, isKeyframe);
    nextAddress = address + 1;
  }

  let dirtyCount = 0;
  for (let row = 0; row < size.height / MACROBLOCK_SIZE; row += 1) {
    if (!dirtyRows[row]) continue;
    const pixels = readMacroblockRow(frame, row * MACROBLOCK_SIZE, size.width);
    for (let column = 0; column < columnCount; column += 1) {
      if (dirtyMasks[row * columnCount + column] === 0) continue;
      encodeMacroblock(row, column, pixels);
      dirtyCount += 1;
      if (dirtyCount % BATCH_SIZE === 0) await onBatchEncoded();
    }
    pixelRows[row] = pixels;
  }
  const skippedCount = dirtyMasks.length - nextAddress;
  if (skippedCount > 0) writer.writeUnsignedGolomb(skippedCount); // mb_skip_run
  return writer.finishUnit();
}
