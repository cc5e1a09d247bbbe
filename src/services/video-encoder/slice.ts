// One slice, which is a whole frame: ITU-T H.264, clause 7.3.4.

import { type SliceHeader, startSlice } from './headers';
import * as macroblockLayer from './macroblockLayer';
import type { Macroblock, Picture } from './picture';
import * as residual from './residual';

// Read once, as each use of an imported name calls a getter.
const { writeMacroblock } = macroblockLayer;
const { codeResidual } = residual;

/** This many macroblocks of a keyframe take about 6 ms without a JIT. */
const BATCH_SIZE = 64;

/** Returns the slice's NAL unit. `onBatchEncoded` is awaited between batches of macroblocks. */
export async function encodeSlice(
  picture: Picture,
  changedMacroblocks: Macroblock[],
  coder: residual.ResidualCoder,
  header: SliceHeader,
  onBatchEncoded: () => Promise<void>,
): Promise<Uint8Array> {
  const isKeyframe = header.frameNumber === 0;
  const macroblocks = isKeyframe ? picture.macroblocks : changedMacroblocks;
  const writer = startSlice(header);
  for (const plane of [picture.luma, picture.blue, picture.red]) plane.levelCounts.fill(0);

  /** The address after the latest macroblock that was written. */
  let nextAddress = 0;
  for (let index = 0; index < macroblocks.length; index += 1) {
    if (index % BATCH_SIZE === 0) await onBatchEncoded();
    const macroblock = macroblocks[index];
    // Predicting a solid area from the previous picture would leave a faint copy of what was there.
    const isIntra = isKeyframe || macroblock.isSolid;
    const codedBlockPattern = codeResidual(coder, macroblock, isIntra);
    if (!codedBlockPattern && !isIntra) continue;
    if (!isKeyframe) writer.writeUnsignedGolomb(macroblock.address - nextAddress); // mb_skip_run
    writeMacroblock(writer, coder, macroblock, codedBlockPattern, isIntra, isKeyframe);
    nextAddress = macroblock.address + 1;
  }
  const skippedCount = picture.macroblocks.length - nextAddress;
  if (skippedCount > 0) writer.writeUnsignedGolomb(skippedCount); // mb_skip_run
  return writer.finishUnit();
}
