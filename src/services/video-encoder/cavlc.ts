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
import type { NalUnitWriter } from './NalUnitWriter';
import type { Plane } from './picture';
import type { LevelList } from './quantization';

const MAX_TRAILING_ONE_COUNT = 3;
const MAX_SUFFIX_LENGTH = 6;

const TOKEN_TABLES_BY_NC = Array.from({ length: 17 }, (_, nC) => {
  if (nC < 2) return COEFF_TOKENS_NC_0;
  if (nC < 4) return COEFF_TOKENS_NC_2;
  return nC < 8 ? COEFF_TOKENS_NC_4 : COEFF_TOKENS_NC_8;
});

/** Clause 9.2.1: nC is the mean level count of the blocks to the left and above. */
function selectTokenTable({ levelCounts, width }: Plane, x: number, y: number): CodeTable {
  const index = (y >> 2) * (width >> 2) + (x >> 2);
  const left = x > 0 ? levelCounts[index - 1] : 0;
  const above = y > 0 ? levelCounts[index - (width >> 2)] : 0;
  const nC = x > 0 && y > 0 ? (left + above + 1) >> 1 : left + above;
  return TOKEN_TABLES_BY_NC[nC];
}

/** Clause 9.2.2.1: level_prefix is that many zeros and a one, and level_suffix follows it. */
function writeLevelCode(writer: NalUnitWriter, levelCode: number, suffixLength: number): void {
  const firstEscapedCode = suffixLength === 0 ? 30 : 15 << suffixLength;
  if (levelCode >= firstEscapedCode) {
    writer.writeBits(1, 16);
    writer.writeBits(levelCode - firstEscapedCode, 12);
  } else if (suffixLength === 0 && levelCode >= 14) {
    writer.writeBits(1, 15);
    writer.writeBits(levelCode - 14, 4);
  } else {
    const stopBit = 1 << suffixLength;
    const prefix = levelCode >> suffixLength;
    writer.writeBits(stopBit | (levelCode & (stopBit - 1)), prefix + 1 + suffixLength);
  }
}

/** Clauses 9.2.1 and 9.2.2: coeff_token, then the levels from the last to the first. */
function writeLevels(writer: NalUnitWriter, { count, levels }: LevelList, tokens: CodeTable): void {
  let trailingOneCount = 0;
  let signBits = 0;
  while (trailingOneCount < count && trailingOneCount < MAX_TRAILING_ONE_COUNT) {
    const level = levels[count - 1 - trailingOneCount];
    if (level !== 1 && level !== -1) break;
    signBits = (signBits << 1) | (level < 0 ? 1 : 0);
    trailingOneCount += 1;
  }
  const token = tokens[count][trailingOneCount];
  writer.writeBits((token.value << trailingOneCount) | signBits, token.bitCount + trailingOneCount);

  const firstIndex = count - 1 - trailingOneCount;
  const canFirstBeOne = trailingOneCount === MAX_TRAILING_ONE_COUNT;
  let suffixLength = count > 10 && !canFirstBeOne ? 1 : 0;
  for (let index = firstIndex; index >= 0; index -= 1) {
    const level = levels[index];
    const magnitude = level < 0 ? -level : level;
    const minMagnitude = index === firstIndex && !canFirstBeOne ? 2 : 1;
    writeLevelCode(writer, (magnitude - minMagnitude) * 2 + (level < 0 ? 1 : 0), suffixLength);
    if (suffixLength === 0) suffixLength = 1;
    if (magnitude > 3 << (suffixLength - 1) && suffixLength < MAX_SUFFIX_LENGTH) suffixLength += 1;
  }
}

/** Clause 9.2.3: total_zeros, then the run of zeros before each level. */
function writeZeroRuns(writer: NalUnitWriter, list: LevelList, totalZeros: CodeTable): void {
  const { count, positions } = list;
  let zerosLeft = positions[count - 1] + 1 - count;
  const totalCode = totalZeros[count - 1][zerosLeft];
  writer.writeBits(totalCode.value, totalCode.bitCount);
  for (let index = count - 1; index > 0 && zerosLeft > 0; index -= 1) {
    const run = positions[index] - positions[index - 1] - 1;
    const runCode = RUNS_BEFORE[zerosLeft < 7 ? zerosLeft - 1 : 6][run];
    writer.writeBits(runCode.value, runCode.bitCount);
    zerosLeft -= run;
  }
}

/** Writes the block at (x, y) of `plane`. `maxCount` is 16 for luma and 15 for chroma AC. */
export function writeResidualBlock(
  writer: NalUnitWriter,
  list: LevelList,
  maxCount: number,
  plane: Plane,
  x: number,
  y: number,
): void {
  writeLevels(writer, list, selectTokenTable(plane, x, y));
  if (list.count === 0) return;
  plane.levelCounts[(y >> 2) * (plane.width >> 2) + (x >> 2)] = list.count;
  if (list.count < maxCount) writeZeroRuns(writer, list, TOTAL_ZEROS);
}

export function writeChromaDcBlock(writer: NalUnitWriter, list: LevelList): void {
  writeLevels(writer, list, COEFF_TOKENS_CHROMA_DC);
  if (list.count > 0 && list.count < 4) writeZeroRuns(writer, list, TOTAL_ZEROS_CHROMA_DC);
}
