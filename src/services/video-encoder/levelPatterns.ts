// What CAVLC needs to know of where a block's levels are: ITU-T H.264, clause 9.2.3.

import { type Code, type CodeTable, RUNS_BEFORE } from './cavlcTables';

/** A linked list of a block's nonzero levels, from the last in the scan to the first. */
export interface LevelPattern {
  position: number;
  /** The levels before `position`. */
  rest: LevelPattern | null;
  /** TotalCoeff: the length of the list. */
  count: number;
  /** Each level's run_before. */
  runsCode: Code;
  /** total_zeros, then `runsCode`. At most 30 bits. */
  zerosCode: Code;
}

const EMPTY_CODE: Code = { value: 0, bitCount: 0 };

function joinCodes(first: Code, second: Code): Code {
  return {
    value: (first.value << second.bitCount) | second.value,
    bitCount: first.bitCount + second.bitCount,
  };
}

function createPattern(
  position: number,
  rest: LevelPattern | null,
  totalZeros: CodeTable,
): LevelPattern {
  const count = (rest?.count ?? 0) + 1;
  const zeroCount = position + 1 - count;
  const runsCode =
    rest && zeroCount > 0
      ? joinCodes(
          RUNS_BEFORE[Math.min(zeroCount, 7) - 1][position - rest.position - 1],
          rest.runsCode,
        )
      : EMPTY_CODE;
  // The tables have no row for a block that is full.
  const zerosCode = joinCodes(totalZeros[count - 1]?.[zeroCount] ?? EMPTY_CODE, runsCode);
  return { position, rest, count, runsCode, zerosCode };
}

/** Returns a memoised function from a nonzero mask of level positions to its pattern. */
export function createPatternLookup(
  totalZeros: CodeTable,
  positionCount: number,
): (mask: number) => LevelPattern {
  const patterns = new Array<LevelPattern | null>(2 ** positionCount).fill(null);
  return function getPattern(mask) {
    const knownPattern = patterns[mask];
    if (knownPattern) return knownPattern;
    const position = 31 - Math.clz32(mask);
    const restMask = mask ^ (1 << position);
    const pattern: LevelPattern = createPattern(
      position,
      restMask ? getPattern(restMask) : null,
      totalZeros,
    );
    patterns[mask] = pattern;
    return pattern;
  };
}
