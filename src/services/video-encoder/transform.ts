// The 4 × 4 integer transform of ITU-T H.264, clause 8.5.12, and its inverse. Both work on the
// pairs of a block's left and right half. They share a function with the quantization between
// them, so that no coefficient is stored.

import type { Plane } from './picture';
import { MAX_COEFFICIENT, type Quantizer } from './quantization';
import * as reconstruction from './reconstruction';

// Read once, as each use of an imported name calls a getter.
const { reconstructHalf } = reconstruction;
const ZERO_COEFFICIENT_INDEX = MAX_COEFFICIENT;

/**
 * Codes the block at `offset`, and returns a mask of the positions that it set in `levels`. Unless
 * that is 0, it also reconstructs the block. `chromaDcPair` has the scaled DC coefficient of a
 * chroma block twice, and is 0 for luma.
 */
export function codeBlock(
  { source, decoded }: Plane,
  offset: number,
  { rows }: Quantizer,
  levels: Int32Array,
  chromaDcPair: number,
): number {
  let index = offset;
  let left0 = source[index] - decoded[index];
  let left1 = source[++index] - decoded[index];
  let left2 = source[++index] - decoded[index];
  let left3 = source[++index] - decoded[index];
  let right0 = source[++index] - decoded[index];
  let right1 = source[++index] - decoded[index];
  let right2 = source[++index] - decoded[index];
  let right3 = source[++index] - decoded[index];

  // The column pass of the forward transform.
  let outerSum = left0 + left3;
  let innerSum = left1 + left2;
  let outerDifference = left0 - left3;
  let innerDifference = left1 - left2;
  left0 = outerSum + innerSum;
  left1 = outerDifference * 2 + innerDifference;
  left2 = outerSum - innerSum;
  left3 = outerDifference - innerDifference * 2;
  outerSum = right0 + right3;
  innerSum = right1 + right2;
  outerDifference = right0 - right3;
  innerDifference = right1 - right2;
  right0 = outerSum + innerSum;
  right1 = outerDifference * 2 + innerDifference;
  right2 = outerSum - innerSum;
  right3 = outerDifference - innerDifference * 2;

  const zeroIndex = ZERO_COEFFICIENT_INDEX;
  let mask = 0;
  for (let rowIndex = 0; rowIndex < 4; rowIndex += 1) {
    // The row pass. The outer terms include `zeroIndex`, so they are positive and can be masked.
    left0 += zeroIndex;
    const sums = left0 + right0;
    const differences = left0 - right0;
    outerSum = sums & 0xffff;
    innerSum = sums >> 16;
    outerDifference = differences & 0xffff;
    innerDifference = differences >> 16;
    const row = rows[rowIndex];
    const { evenLevelTable, oddLevelTable } = row;
    const a = evenLevelTable[outerSum + innerSum];
    const b = oddLevelTable[outerDifference * 2 + innerDifference - zeroIndex];
    const c = evenLevelTable[outerSum - innerSum];
    const d = oddLevelTable[outerDifference - innerDifference * 2];

    // The row pass of the inverse transform.
    let evenPart = 0;
    let oddPart = 0;
    if (a) {
      const { position, positionMask, basis } = row.a;
      levels[position] = a;
      mask |= positionMask;
      evenPart = a * basis;
    }
    if (b) {
      const { position, positionMask, basis } = row.b;
      levels[position] = b;
      mask |= positionMask;
      oddPart = b * basis;
    }
    if (c) {
      const { position, positionMask, basis } = row.c;
      levels[position] = c;
      mask |= positionMask;
      evenPart += c * basis;
    }
    if (d) {
      const { position, positionMask, basis } = row.d;
      levels[position] = d;
      mask |= positionMask;
      oddPart += d * basis;
    }

    // The rows are a queue: the next one moves to the front, and this one's result to the back.
    left0 = left1;
    left1 = left2;
    left2 = left3;
    left3 = evenPart + oddPart;
    right0 = right1;
    right1 = right2;
    right2 = right3;
    right3 = evenPart - oddPart;
  }

  if (mask) {
    reconstructHalf(decoded, offset, left0 + chromaDcPair, left1, left2, left3);
    reconstructHalf(decoded, offset + 4, right0 + chromaDcPair, right1, right2, right3);
  }
  return mask;
}
