// One slice, which is a whole frame: ITU-T H.264, clause 7.3.4.

import type { Size } from '@/domain/types';

import type { VideoFrame } from '../VideoEncoder';
import * as changeDetection from './changeDetection';
import * as colorConversion from './colorConversion';
import { type SliceHeader, startSlice } from './headers';
import * as macroblockLayer from './macroblockLayer';
import { createPicture, MACROBLOCK_SIZE, type Picture } from './picture';
import * as residual from './residual';

// Read once, as each use of an imported name calls a getter.
const { ALL_BLOCKS, findChangedBlocks, isSolidColor, markDirtyBlocks } = changeDetection;
const { convertMacroblock } = colorConversion;
const { writeMacroblock } = macroblockLayer;
const { codeResidual, createResidualCoder } = residual;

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
  codersByQp: Map<number, residual.ResidualCoder>;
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
  for (const plane of Object.values(picture)) plane.levelCounts.fill(0);

  /** The address after the latest macroblock that was written. */
  let nextAddress = 0;

  function encodeMacroblock(row: number, column: number): void {
    const address = row * columnCount + column;
    const x = column * 16;
    const changedBlocks = isKeyframe
      ? ALL_BLOCKS
      : findChangedBlocks(pixels, pixelRows[row], x, dirtyMasks[address]);
    if (changedBlocks === 0) return;
    const isSolid = isSolidColor(pixels, x);
    // Predicting a solid area from the previous picture would leave a faint copy of what was there.
    const isIntra = isKeyframe || isSolid;
    const blockMask = isIntra ? ALL_BLOCKS : changedBlocks;
    const macroblock = { column, row, pixels, blockMask, isIntra, isSolid };
    convertMacroblock(picture, macroblock);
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
    const lines = readLines(frame, row, span);
    copyLines(lines, span, pixels);
    for (let column = span.startColumn; column < span.endColumn; column += 1) {
      if (dirtyMasks[row * columnCount + column] === 0) continue;
      encodeMacroblock(row, column);
      dirtyCount += 1;
      if (dirtyCount % BATCH_SIZE === 0) await onBatchEncoded();
    }
    copyLines(lines, span, pixelRows[row]);
  }
  const skippedCount = dirtyMasks.length - nextAddress;
  if (skippedCount > 0) writer.writeUnsignedGolomb(skippedCount); // mb_skip_run
  return writer.finishUnit();
}
