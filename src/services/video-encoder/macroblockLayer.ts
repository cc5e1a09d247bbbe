// The syntax of one macroblock: ITU-T H.264, clause 7.3.5.

import * as cavlc from './cavlc';
import type { NalUnitWriter } from './NalUnitWriter';
import type { SourceMacroblock } from './picture';
import { CHROMA_PATTERNS, type ResidualCoder } from './residual';

// Read once, as each use of an imported name calls a getter.
const { writeChromaDcBlock, writeResidualBlock } = cavlc;

// Table 9-4 (a): coded_block_pattern by codeNum.
const INTRA_PATTERNS = [
  47, 31, 15, 0, 23, 27, 29, 30, 7, 11, 13, 14, 39, 43, 45, 46, 16, 3, 5, 10, 12, 19, 21, 26, 28,
  35, 37, 42, 44, 1, 2, 4, 8, 17, 18, 20, 24, 6, 9, 22, 25, 32, 33, 34, 36, 40, 38, 41,
];
const INTER_PATTERNS = [
  0, 16, 1, 2, 4, 8, 32, 3, 5, 10, 12, 15, 47, 7, 11, 13, 14, 6, 9, 31, 35, 37, 42, 44, 33, 34, 36,
  40, 39, 43, 45, 46, 17, 18, 20, 24, 19, 21, 26, 28, 23, 27, 29, 30, 22, 25, 38, 41,
];

function writeChromaAc(
  writer: NalUnitWriter,
  { plane, blocks }: ResidualCoder['blue'],
  macroblock: SourceMacroblock,
): void {
  const firstColumn = macroblock.column * 2;
  const firstRow = macroblock.row * 2;
  for (let index = 0; index < 4; index += 1) {
    const { column, row, levels } = blocks[index];
    writeResidualBlock(writer, levels, 15, plane, firstColumn + column, firstRow + row);
  }
}

/** Clause 7.3.5.3. */
function writeResidual(
  writer: NalUnitWriter,
  { luma, blue, red }: ResidualCoder,
  macroblock: SourceMacroblock,
  codedBlockPattern: number,
): void {
  const firstColumn = macroblock.column * 4;
  const firstRow = macroblock.row * 4;
  const { plane, blocks } = luma;
  for (let index = 0; index < 16; index += 1) {
    if (!((codedBlockPattern >> (index >> 2)) & 1)) continue;
    const { column, row, levels } = blocks[index];
    writeResidualBlock(writer, levels, 16, plane, firstColumn + column, firstRow + row);
  }

  const chromaPattern = codedBlockPattern >> 4;
  if (chromaPattern === CHROMA_PATTERNS.none) return;
  writeChromaDcBlock(writer, blue.dcLevels);
  writeChromaDcBlock(writer, red.dcLevels);
  if (chromaPattern === CHROMA_PATTERNS.dcOnly) return;
  writeChromaAc(writer, blue, macroblock);
  writeChromaAc(writer, red, macroblock);
}

/** Writes a macroblock whose levels are in `coder`. */
export function writeMacroblock(
  writer: NalUnitWriter,
  coder: ResidualCoder,
  macroblock: SourceMacroblock,
  codedBlockPattern: number,
  isKeyframe: boolean,
): void {
  // mb_type: 0 is I_NxN in an I slice. In a P slice, 0 is P_L0_16x16 and 5 is I_NxN.
  writer.writeUnsignedGolomb(macroblock.isIntra && !isKeyframe ? 5 : 0);
  if (macroblock.isIntra) {
    // The predicted mode is DC wherever the neighbours use DC or do not exist (clause 8.3.1.1).
    writer.writeBits(0xffff, 16); // prev_intra4x4_pred_mode_flag of each block
    writer.writeUnsignedGolomb(0); // intra_chroma_pred_mode: DC
  } else {
    writer.writeBits(0b11, 2); // mvd_l0: se(0) horizontally and vertically
  }
  const patterns = macroblock.isIntra ? INTRA_PATTERNS : INTER_PATTERNS;
  writer.writeUnsignedGolomb(patterns.indexOf(codedBlockPattern));
  if (codedBlockPattern === 0) return;
  writer.writeSignedGolomb(0); // mb_qp_delta
  writeResidual(writer, coder, macroblock, codedBlockPattern);
}
