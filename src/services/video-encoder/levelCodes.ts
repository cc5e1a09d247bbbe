// The code of every level at every suffixLength: ITU-T H.264, clause 9.2.2.1.

import type { Code } from './cavlcTables';

/** No level is larger from QP 24 upwards. */
export const MAX_LEVEL = 255;
const MAX_SUFFIX_LENGTH = 6;

interface LevelCode extends Code {
  /** The codes at the suffixLength of the level that follows. */
  nextCodes: LevelCode[];
}

/** level_prefix is that many zeros and a one, and level_suffix follows it. */
function joinCode(prefix: number, suffix: number, suffixBitCount: number): Code {
  return { value: (1 << suffixBitCount) | suffix, bitCount: prefix + 1 + suffixBitCount };
}

function encodeLevel(level: number, suffixLength: number): Code {
  const levelCode = (Math.abs(level) - 1) * 2 + (level < 0 ? 1 : 0);
  const firstEscapedCode = suffixLength === 0 ? 30 : 15 << suffixLength;
  if (levelCode >= firstEscapedCode) return joinCode(15, levelCode - firstEscapedCode, 12);
  if (suffixLength === 0 && levelCode >= 14) return joinCode(14, levelCode - 14, 4);
  return joinCode(levelCode >> suffixLength, levelCode & ((1 << suffixLength) - 1), suffixLength);
}

function getNextSuffixLength(level: number, suffixLength: number): number {
  const length = Math.max(1, suffixLength);
  return Math.abs(level) > 3 << (length - 1) ? Math.min(length + 1, MAX_SUFFIX_LENGTH) : length;
}

/** By [suffixLength][level + MAX_LEVEL]. */
export const LEVEL_CODES = Array.from({ length: MAX_SUFFIX_LENGTH + 1 }, (): LevelCode[] => []);

LEVEL_CODES.forEach((codes, suffixLength) => {
  for (let level = -MAX_LEVEL; level <= MAX_LEVEL; level += 1) {
    const { value, bitCount } = encodeLevel(level, suffixLength);
    codes.push({
      value,
      bitCount,
      nextCodes: LEVEL_CODES[getNextSuffixLength(level, suffixLength)],
    });
  }
});
