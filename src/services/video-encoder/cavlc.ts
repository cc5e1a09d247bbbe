// Context-adaptive variable-length coding of one block: ITU-T H.264, clauses 7.3.5.3.2 and 9.2.

import {
  type Code,
  type CodeTable,
  COEFF_TOKENS_CHROMA_DC,
  COEFF_TOKENS_NC_0,
  COEFF_TOKENS_NC_2,
  COEFF_TOKENS_NC_4,
  COEFF_TOKENS_NC_8,
  RUNS_BEFORE,
  TOTAL_ZEROS,
  TOTAL_ZEROS_CHROMA_DC,
} from './cavlcTables';
import * as levelCodes from './levelCodes';
import type { NalUnitWriter } from './NalUnitWriter';
import type { Plane } from './picture';
import type { BlockLevels } from './quantization';

// Read once, as each use of an imported name calls a getter.
const { LEVEL_CODES, MAX_LEVEL } = levelCodes;
const { clz32 } = Math;

/** Codes are joined up to this length, which saves calls of `writeBits`. */
const MAX_JOINED_BIT_COUNT = 24;
const MAX_TRAILING_ONE_COUNT = 3;

const TOKEN_TABLES_BY_NC = Array.from({ length: 17 }, (_, nC) => {
  if (nC < 2) return COEFF_TOKENS_NC_0;
  if (nC < 4) return COEFF_TOKENS_NC_2;
  return nC < 8 ? COEFF_TOKENS_NC_4 : COEFF_TOKENS_NC_8;
});

const SET_BIT_COUNTS_BY_BYTE = new Uint8Array(256).map(
  (_, byte) => byte.toString(2).replace(/0/g, '').length,
);

/** Clauses 9.2.1 and 9.2.2: coeff_token, then the levels from the last to the first. */
function writeLevels(
  writer: NalUnitWriter,
  { mask, values }: BlockLevels,
  count: number,
  tokens: CodeTable,
): void {
  let trailingOneCount = 0;
  let bits = 0;
  let position = 31 - clz32(mask);
  let level = values[position];
  while (mask && (level === 1 || level === -1) && trailingOneCount < MAX_TRAILING_ONE_COUNT) {
    bits = (bits << 1) | (level >>> 31);
    trailingOneCount += 1;
    mask ^= 1 << position;
    position = 31 - clz32(mask | 1);
    level = values[position];
  }
  const token = tokens[count][trailingOneCount];
  bits |= token.value << trailingOneCount;
  let bitCount = token.bitCount + trailingOneCount;
  if (!mask) return writer.writeBits(bits, bitCount);

  const zeroIndex = MAX_LEVEL;
  const canBeOne = trailingOneCount === MAX_TRAILING_ONE_COUNT;
  const firstCodes = LEVEL_CODES[count > 10 && !canBeOne ? 1 : 0];
  // A first level that cannot be ±1 has the code of the next one towards zero.
  let code = firstCodes[zeroIndex + (canBeOne ? level : level > 0 ? level - 1 : level + 1)];
  let { nextCodes } = firstCodes[zeroIndex + level];
  for (;;) {
    bitCount += code.bitCount;
    if (bitCount > MAX_JOINED_BIT_COUNT) {
      writer.writeBits(bits, bitCount - code.bitCount);
      bits = 0;
      bitCount = code.bitCount;
    }
    bits = (bits << code.bitCount) | code.value;
    mask ^= 1 << position;
    if (!mask) return writer.writeBits(bits, bitCount);
    position = 31 - clz32(mask);
    code = nextCodes[zeroIndex + values[position]];
    nextCodes = code.nextCodes;
  }
}

/** Clause 9.2.3: total_zeros, then the run of zeros before each level. At most 30 bits. */
function joinZeroRunCodes(mask: number, count: number, totalZeros: CodeTable): Code {
  let position = 31 - clz32(mask);
  let zerosLeft = position + 1 - count;
  let { value, bitCount } = totalZeros[count - 1][zerosLeft];
  for (let index = 1; index < count && zerosLeft > 0; index += 1) {
    mask ^= 1 << position;
    const run = position - (31 - clz32(mask)) - 1;
    const code = RUNS_BEFORE[Math.min(zerosLeft, 7) - 1][run];
    value = (value << code.bitCount) | code.value;
    bitCount += code.bitCount;
    zerosLeft -= run;
    position -= run + 1;
  }
  return { value, bitCount };
}

type ZeroRunWriter = (writer: NalUnitWriter, mask: number, count: number) => void;

/** The codes depend only on the mask, so they are joined once for each. */
function createZeroRunWriter(totalZeros: CodeTable, maskCount: number): ZeroRunWriter {
  const values = new Int32Array(maskCount);
  const bitCounts = new Uint8Array(maskCount);
  return (writer, mask, count) => {
    if (!bitCounts[mask]) {
      const { value, bitCount } = joinZeroRunCodes(mask, count, totalZeros);
      values[mask] = value;
      bitCounts[mask] = bitCount;
    }
    writer.writeBits(values[mask], bitCounts[mask]);
  };
}

const writeZeroRuns = createZeroRunWriter(TOTAL_ZEROS, 2 ** 16);
const writeChromaDcZeroRuns = createZeroRunWriter(TOTAL_ZEROS_CHROMA_DC, 2 ** 4);

/** Writes the block at (x, y) of the plane. `maxCount` is 16 for luma and 15 for chroma AC. */
export function writeResidualBlock(
  writer: NalUnitWriter,
  levels: BlockLevels,
  maxCount: number,
  { levelCounts, width }: Plane,
  x: number,
  y: number,
): void {
  // Clause 9.2.1: nC is the mean level count of the blocks to the left and above.
  const columnCount = width >> 2;
  const index = (y * columnCount + x) >> 2;
  const sum = (x ? levelCounts[index - 1] : 0) + (y ? levelCounts[index - columnCount] : 0);
  const tokens = TOKEN_TABLES_BY_NC[x && y ? (sum + 1) >> 1 : sum];

  const { mask } = levels;
  if (!mask) {
    const { value, bitCount } = tokens[0][0];
    return writer.writeBits(value, bitCount);
  }
  const count = SET_BIT_COUNTS_BY_BYTE[mask & 0xff] + SET_BIT_COUNTS_BY_BYTE[mask >> 8];
  levelCounts[index] = count;
  writeLevels(writer, levels, count, tokens);
  if (count < maxCount) writeZeroRuns(writer, mask, count);
}

export function writeChromaDcBlock(writer: NalUnitWriter, levels: BlockLevels): void {
  if (!levels.mask) {
    const { value, bitCount } = COEFF_TOKENS_CHROMA_DC[0][0];
    return writer.writeBits(value, bitCount);
  }
  const count = SET_BIT_COUNTS_BY_BYTE[levels.mask];
  writeLevels(writer, levels, count, COEFF_TOKENS_CHROMA_DC);
  if (count < 4) writeChromaDcZeroRuns(writer, levels.mask, count);
}
