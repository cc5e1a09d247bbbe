// Context-adaptive variable-length coding of one block: ITU-T H.264, clauses 7.3.5.3.2 and 9.2.

import {
  type CodeTable,
  COEFF_TOKENS_CHROMA_DC,
  COEFF_TOKENS_NC_0,
  COEFF_TOKENS_NC_2,
  COEFF_TOKENS_NC_4,
  COEFF_TOKENS_NC_8,
  TOTAL_ZEROS,
  TOTAL_ZEROS_CHROMA_DC,
} from './cavlcTables';
import * as levelCodes from './levelCodes';
import { addPattern, createLevelPatterns, type LevelPatterns } from './levelPatterns';
import type { NalUnitWriter } from './NalUnitWriter';
import type { BlockPosition, Plane } from './picture';
import type { BlockLevels } from './quantization';

// Read once, as each use of an imported name calls a getter.
const { LEVEL_CODES, MAX_LEVEL } = levelCodes;

/** Codes are joined up to this length, which saves calls of `writeBits`. */
const MAX_JOINED_BIT_COUNT = 31;
const MAX_TRAILING_ONE_COUNT = 3;

const TOKEN_TABLES_BY_DOUBLED_NC = Array.from({ length: 33 }, (_, doubledNc) => {
  const nC = Math.ceil(doubledNc / 2);
  if (nC < 2) return COEFF_TOKENS_NC_0;
  if (nC < 4) return COEFF_TOKENS_NC_2;
  return nC < 8 ? COEFF_TOKENS_NC_4 : COEFF_TOKENS_NC_8;
});

const blockPatterns = createLevelPatterns(TOTAL_ZEROS, 16);
const chromaDcPatterns = createLevelPatterns(TOTAL_ZEROS_CHROMA_DC, 4);

/** Clauses 9.2.1 to 9.2.3: coeff_token, the levels from the last to the first, then the zeros. */
function writeLevels(
  writer: NalUnitWriter,
  { mask, values }: BlockLevels,
  patterns: LevelPatterns,
  count: number,
  maxCount: number,
  tokens: CodeTable,
): void {
  const { lastPositions } = patterns;
  let restMask = mask;
  let position: number;
  let trailingOneCount = 0;
  let bits = 0;
  let level: number;
  do {
    position = lastPositions[restMask];
    level = values[position];
    if (level * level !== 1 || trailingOneCount === MAX_TRAILING_ONE_COUNT) break;
    bits = (bits << 1) | (level >>> 31);
    trailingOneCount += 1;
    restMask ^= 1 << position;
  } while (restMask);
  const token = tokens[count][trailingOneCount];
  bits |= token.value << trailingOneCount;
  let bitCount = token.bitCount + trailingOneCount;

  if (restMask) {
    const zeroIndex = MAX_LEVEL;
    const maxBitCount = MAX_JOINED_BIT_COUNT;
    const canBeOne = trailingOneCount === MAX_TRAILING_ONE_COUNT;
    const firstCodes = LEVEL_CODES[count > 10 && !canBeOne ? 1 : 0];
    let code = firstCodes[zeroIndex + level];
    let { nextCodes } = code;
    // A first level that cannot be ±1 has the code of the next one towards zero.
    if (!canBeOne) code = firstCodes[zeroIndex + (level > 0 ? level - 1 : level + 1)];
    for (;;) {
      const codeBitCount = code.bitCount;
      bitCount += codeBitCount;
      if (bitCount > maxBitCount) {
        writer.writeBits(bits, bitCount - codeBitCount);
        bits = 0;
        bitCount = codeBitCount;
      }
      bits = (bits << codeBitCount) | code.value;
      restMask ^= 1 << position;
      if (!restMask) break;
      position = lastPositions[restMask];
      code = nextCodes[values[position] + zeroIndex];
      nextCodes = code.nextCodes;
    }
  }

  if (count === maxCount) return writer.writeBits(bits, bitCount);
  const zerosBits = patterns.zeroCodeValues[mask];
  const zerosBitCount = patterns.zeroCodeBitCounts[mask];
  const totalBitCount = bitCount + zerosBitCount;
  if (totalBitCount > MAX_JOINED_BIT_COUNT) {
    writer.writeBits(bits, bitCount);
    writer.writeBits(zerosBits, zerosBitCount);
  } else {
    writer.writeBits((bits << zerosBitCount) | zerosBits, totalBitCount);
  }
}

interface CodedBlocks {
  plane: Plane;
  /** In coding order. */
  blocks: (BlockPosition & { levels: BlockLevels })[];
}

/**
 * Writes each group of four blocks that has a bit in `groupMask`. The first block is at
 * `firstColumn` and `firstRow` of the plane. `maxCount` is 16 for luma and 15 for chroma AC.
 */
export function writeResidualBlocks(
  writer: NalUnitWriter,
  { plane, blocks }: CodedBlocks,
  groupMask: number,
  maxCount: number,
  firstColumn: number,
  firstRow: number,
): void {
  const { levelCounts, columnCount } = plane;
  const { counts } = blockPatterns;
  for (let groupEnd = 4; groupMask; groupEnd += 4, groupMask >>= 1) {
    if (!(groupMask & 1)) continue;
    for (let blockIndex = groupEnd - 4; blockIndex < groupEnd; blockIndex += 1) {
      const block = blocks[blockIndex];
      const column = firstColumn + block.column;
      const row = firstRow + block.row;
      const index = row * columnCount + column;
      // Clause 9.2.1: nC is the mean level count of the blocks to the left and above.
      const sum =
        (column ? levelCounts[index - 1] : 0) + (row ? levelCounts[index - columnCount] : 0);
      const tokens = TOKEN_TABLES_BY_DOUBLED_NC[column && row ? sum : sum * 2];
      const { levels } = block;
      const { mask } = levels;
      if (mask) {
        const count = counts[mask] || addPattern(blockPatterns, mask);
        levelCounts[index] = count;
        writeLevels(writer, levels, blockPatterns, count, maxCount, tokens);
      } else {
        const { value, bitCount } = tokens[0][0];
        writer.writeBits(value, bitCount);
      }
    }
  }
}

export function writeChromaDcBlock(writer: NalUnitWriter, levels: BlockLevels): void {
  if (!levels.mask) {
    const { value, bitCount } = COEFF_TOKENS_CHROMA_DC[0][0];
    return writer.writeBits(value, bitCount);
  }
  const count = chromaDcPatterns.counts[levels.mask] || addPattern(chromaDcPatterns, levels.mask);
  writeLevels(writer, levels, chromaDcPatterns, count, 4, COEFF_TOKENS_CHROMA_DC);
}
