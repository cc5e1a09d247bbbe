// The syntax of one macroblock: ITU-T H.264, clause 7.3.5.

import * as cavlc from './cavlc';
import type { NalUnitWriter } from './NalUnitWriter';
import type { Macroblock } from './picture';
import { CHROMA_PATTERNS, type ResidualCoder } from './residual';

// Read once, as each use of an imported name calls a getter.
const { writeChromaDcBlock, writeResidualBlocks } = cavlc;
const { none: NO_CHROMA, dcOnly: CHROMA_DC_ONLY } = CHROMA_PATTERNS;

// Table 9-4 (a): coded_block_pattern by codeNum.
const INTRA_PATTERNS = [
  47, 31, 15, 0, 23, 27, 29, 30, 7, 11, 13, 14, 39, 43, 45, 46, 16, 3, 5, 10, 12, 19, 21, 26, 28,
  35, 37, 42, 44, 1, 2, 4, 8, 17, 18, 20, 24, 6, 9, 22, 25, 32, 33, 34, 36, 40, 38, 41,
];
const INTER_PATTERNS = [
  0, 16, 1, 2, 4, 8, 32, 3, 5, 10, 12, 15, 47, 7, 11, 13, 14, 6, 9, 31, 35, 37, 42, 44, 33, 34, 36,
  40, 39, 43, 45, 46, 17, 18, 20, 24, 19, 21, 26, 28, 23, 27, 29, 30, 22, 25, 38, 41,
];

/** Clause 7.3.5.3. */
function writeResidual(
  writer: NalUnitWriter,
  { luma, blue, red }: ResidualCoder,
  { column, row }: Macroblock,
  codedBlockPattern: number,
): void {
  writeResidualBlocks(writer, luma, codedBlockPattern & 0xf, 16, column * 4, row * 4);
  const chromaPattern = codedBlockPattern >> 4;
  if (chromaPattern === NO_CHROMA) return;
  writeChromaDcBlock(writer, blue.dcLevels);
  writeChromaDcBlock(writer, red.dcLevels);
  if (chromaPattern === CHROMA_DC_ONLY) return;
  writeResidualBlocks(writer, blue, 1, 15, column * 2, row * 2);
  writeResidualBlocks(writer, red, 1, 15, column * 2, row * 2);
}

/** Writes a macroblock whose levels are in `coder`. */
export function writeMacroblock(
  writer: NalUnitWriter,
  coder: ResidualCoder,
  macroblock: Macroblock,
  codedBlockPattern: number,
  isIntra: boolean,
  isKeyframe: boolean,
): void {
  if (isIntra) {
    writer.writeUnsignedGolomb(isKeyframe ? 0 : 5); // mb_type: I_NxN
    // The predicted mode is DC wherever the neighbours use DC or do not exist (clause 8.3.1.1).
    writer.writeBits(0xffff, 16); // prev_intra4x4_pred_mode_flag of each block
    writer.writeBits(1, 1); // intra_chroma_pred_mode: ue(0) is DC
  } else {
    writer.writeBits(0b111, 3); // mb_type: ue(0) is P_L0_16x16; mvd_l0: se(0) on each axis
  }
  const patterns = isIntra ? INTRA_PATTERNS : INTER_PATTERNS;
  writer.writeUnsignedGolomb(patterns.indexOf(codedBlockPattern));
  if (codedBlockPattern === 0) return;
  writer.writeBits(1, 1); // mb_qp_delta: se(0)
  writeResidual(writer, coder, macroblock, codedBlockPattern);
}
