// Context-adaptive variable-length coding of one block: ITU-T H.264, clauses 7.3.5.3.2 and 9.2.

import {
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
import { LEVEL_CODES, MAX_LEVEL } from './levelCodes';
import type { NalUnitWriter } from './NalUnitWriter';
import type { Plane } from './picture';
import type { BlockLevels } from './quantization';

const MAX_TRAILING_ONE_COUNT = 3;

const TOKEN_TABLES_BY_NC = Array.from({ length: 17 }, (_, nC) => {
  if (nC < 2) return COEFF_TOKENS_NC_0;
  if (nC < 4) return COEFF_TOKENS_NC_2;
  return nC < 8 ? COEFF_TOKENS_NC_4 : COEFF_TOKENS_NC_8;
});

const SET_BIT_COUNTS_BY_BYTE = new Uint8Array(256).map(
  (_, byte) => byte.toString(2).replace(/0/g, '').length,
);

/** A block's run_before codes depend only on its mask, so they are joined once for each mask. */
const runValuesByMask = new Int32Array(2 ** 16);
const runBitCountsByMask = new Uint8Array(2 ** 16);

const { clz32 } = Math;

/** Clause 9.2.2.1: the levels at the positions in `mask`, from the last to the first. */
function writeLevelCodes(
  writer: NalUnitWriter,
  values: Int32Array,
  mask: number,
  suffixLength: number,
  canBeOne: boolean,
): void {
  const levelCodes = LEVEL_CODES;
  const zeroIndex = MAX_LEVEL;
  while (mask) {
    const position = 31 - clz32(mask);
    mask ^= 1 << position;
    const index = zeroIndex + values[position];
    const codes = levelCodes[suffixLength];
    let code = codes[index];
    suffixLength = code.nextSuffixLength;
    // A level that cannot be ±1 has the code of the next one towards zero.
    if (!canBeOne) code = codes[index > zeroIndex ? index - 1 : index + 1];
    canBeOne = true;
    writer.writeBits(code.value, code.bitCount);
  }
}

/** Clauses 9.2.1 and 9.2.2: coeff_token, the signs of the trailing ones, then the other levels. */
function writeLevels(
  writer: NalUnitWriter,
  { mask, values }: BlockLevels,
  count: number,
  tokens: CodeTable,
): void {
  let trailingOneCount = 0;
  let signBits = 0;
  while (mask && trailingOneCount < MAX_TRAILING_ONE_COUNT) {
    const position = 31 - clz32(mask);
    const level = values[position];
    if (level === 1) signBits <<= 1;
    else if (level === -1) signBits = (signBits << 1) | 1;
    else break;
    mask ^= 1 << position;
    trailingOneCount += 1;
  }
  const token = tokens[count][trailingOneCount];
  writer.writeBits((token.value << trailingOneCount) | signBits, token.bitCount + trailingOneCount);
  if (!mask) return;
  const canBeOne = trailingOneCount === MAX_TRAILING_ONE_COUNT;
  writeLevelCodes(writer, values, mask, count > 10 && !canBeOne ? 1 : 0, canBeOne);
}

function cacheRunCodes(mask: number, zerosLeft: number): void {
  let position = 31 - clz32(mask);
  let remainingMask = mask ^ (1 << position);
  while (remainingMask !== 0 && zerosLeft > 0) {
    const nextPosition = 31 - clz32(remainingMask);
    const run = position - nextPosition - 1;
    const { value, bitCount } = RUNS_BEFORE[Math.min(zerosLeft, 7) - 1][run];
    runValuesByMask[mask] = (runValuesByMask[mask] << bitCount) | value;
    runBitCountsByMask[mask] += bitCount;
    zerosLeft -= run;
    position = nextPosition;
    remainingMask ^= 1 << position;
  }
}

/** Clause 9.2.3: total_zeros, then the run of zeros before each level. */
function writeZeroRuns(
  writer: NalUnitWriter,
  mask: number,
  count: number,
  totalZeros: CodeTable,
): void {
  const zeroCount = 32 - clz32(mask) - count;
  const totalCode = totalZeros[count - 1][zeroCount];
  writer.writeBits(totalCode.value, totalCode.bitCount);
  if (zeroCount === 0 || count === 1) return;
  if (runBitCountsByMask[mask] === 0) cacheRunCodes(mask, zeroCount);
  writer.writeBits(runValuesByMask[mask], runBitCountsByMask[mask]);
}

/** Writes the block at (x, y) of the plane. `maxCount` is 16 for luma and 15 for chroma AC. */
export function writeResidualBlock(
  writer: NalUnitWriter,
  levels: BlockLevels,
  maxCount: number,
  { levelCounts, width }: Plane,
  x: number,
  y: number,
): void {
  const { mask } = levels;
  const count = SET_BIT_COUNTS_BY_BYTE[mask & 0xff] + SET_BIT_COUNTS_BY_BYTE[mask >> 8];
  const columnCount = width >> 2;
  const index = (y >> 2) * columnCount + (x >> 2);
  levelCounts[index] = count;

  // Clause 9.2.1: nC is the mean level count of the blocks to the left and above.
  const left = x ? levelCounts[index - 1] : 0;
  const above = y ? levelCounts[index - columnCount] : 0;
  const nC = x && y ? (left + above + 1) >> 1 : left + above;
  writeLevels(writer, levels, count, TOKEN_TABLES_BY_NC[nC]);
  if (mask && count < maxCount) writeZeroRuns(writer, mask, count, TOTAL_ZEROS);
}

export function writeChromaDcBlock(writer: NalUnitWriter, levels: BlockLevels): void {
  const count = SET_BIT_COUNTS_BY_BYTE[levels.mask];
  writeLevels(writer, levels, count, COEFF_TOKENS_CHROMA_DC);
  if (count > 0 && count < 4) writeZeroRuns(writer, levels.mask, count, TOTAL_ZEROS_CHROMA_DC);
}
