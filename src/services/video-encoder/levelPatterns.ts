// What CAVLC needs to know of where a block's levels are: ITU-T H.264, clause 9.2.3.

import { type Code, type CodeTable, RUNS_BEFORE } from './cavlcTables';

/** Each array is by a mask of level positions. `addPattern` fills in a mask at its first use. */
export interface LevelPatterns {
  totalZeros: CodeTable;
  /** TotalCoeff, or 0 for a mask that is not filled in. */
  counts: Uint8Array;
  /** The position of the last level in the scan. */
  lastPositions: Uint8Array;
  /** total_zeros, then each level's run_before. At most 30 bits. */
  zeroCodeValues: Int32Array;
  zeroCodeBitCounts: Uint8Array;
  /** How many of those bits are for run_before. */
  runBitCounts: Uint8Array;
}

const EMPTY_CODE: Code = { value: 0, bitCount: 0 };

export function createLevelPatterns(totalZeros: CodeTable, positionCount: number): LevelPatterns {
  const maskCount = 2 ** positionCount;
  return {
    totalZeros,
    counts: new Uint8Array(maskCount),
    lastPositions: new Uint8Array(maskCount),
    zeroCodeValues: new Int32Array(maskCount),
    zeroCodeBitCounts: new Uint8Array(maskCount),
    runBitCounts: new Uint8Array(maskCount),
  };
}

function joinCodes(first: Code, second: Code): Code {
  return {
    value: (first.value << second.bitCount) | second.value,
    bitCount: first.bitCount + second.bitCount,
  };
}

function getRunsCode({ zeroCodeValues, runBitCounts }: LevelPatterns, mask: number): Code {
  const bitCount = runBitCounts[mask];
  return { value: zeroCodeValues[mask] & ((1 << bitCount) - 1), bitCount };
}

/** Fills in a nonzero `mask`, and what is left of it without its last level. Returns its count. */
export function addPattern(patterns: LevelPatterns, mask: number): number {
  const { counts, lastPositions } = patterns;
  const position = 31 - Math.clz32(mask);
  const restMask = mask ^ (1 << position);
  if (restMask && !counts[restMask]) addPattern(patterns, restMask);
  const count = counts[restMask] + 1;
  const zeroCount = position + 1 - count;

  let runsCode = EMPTY_CODE;
  if (restMask && zeroCount > 0) {
    const run = position - lastPositions[restMask] - 1;
    const runCode = RUNS_BEFORE[Math.min(zeroCount, 7) - 1][run];
    runsCode = joinCodes(runCode, getRunsCode(patterns, restMask));
  }
  // The tables have no row for a block that is full.
  const zeroCode = joinCodes(patterns.totalZeros[count - 1]?.[zeroCount] ?? EMPTY_CODE, runsCode);

  counts[mask] = count;
  lastPositions[mask] = position;
  patterns.zeroCodeValues[mask] = zeroCode.value;
  patterns.zeroCodeBitCounts[mask] = zeroCode.bitCount;
  patterns.runBitCounts[mask] = runsCode.bitCount;
  return count;
}
