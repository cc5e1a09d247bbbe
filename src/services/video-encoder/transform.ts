// The 4 × 4 integer transform of ITU-T H.264, clause 8.5.12, and its inverse. Each is a pass over
// the columns and a pass over the rows. The two row passes share a function with the quantization
// between them, so that no coefficient is stored.

import { type Block, createBlock, type Plane, type Vector } from './picture';
import {
  type BlockLevels,
  type CoefficientQuantizer,
  MAX_COEFFICIENT,
  type Quantizer,
} from './quantization';

const ZERO_COEFFICIENT_INDEX = MAX_COEFFICIENT;

/** Holds the result of the first pass. */
const columns = createBlock();

function transformColumn(output: Vector, a: number, b: number, c: number, d: number): Vector {
  const outerSum = a + d;
  const innerSum = b + c;
  const outerDifference = a - d;
  const innerDifference = b - c;
  output.a = outerSum + innerSum;
  output.b = outerDifference * 2 + innerDifference;
  output.c = outerSum - innerSum;
  output.d = outerDifference - innerDifference * 2;
  return output;
}

/**
 * Transforms and quantizes the row (a, b, c, d), and sets `output` to the inverse transform of the
 * scaled levels. Returns a mask of the positions that it set in `levels`.
 */
function codeRow(
  output: Vector,
  a: number,
  b: number,
  c: number,
  d: number,
  quantizers: Vector<CoefficientQuantizer>,
  levels: Int32Array,
): number {
  const { a: first, b: second, c: third, d: fourth } = quantizers;
  const zeroIndex = ZERO_COEFFICIENT_INDEX;
  const outerSum = a + d;
  const innerSum = b + c;
  const outerDifference = a - d;
  const innerDifference = b - c;
  a = first.levelTable[zeroIndex + outerSum + innerSum];
  b = second.levelTable[zeroIndex + outerDifference * 2 + innerDifference];
  c = third.levelTable[zeroIndex + outerSum - innerSum];
  d = fourth.levelTable[zeroIndex + outerDifference - innerDifference * 2];

  let mask = 0;
  if (a) {
    levels[first.position] = a;
    mask |= 1 << first.position;
    a *= first.scale;
  }
  if (b) {
    levels[second.position] = b;
    mask |= 1 << second.position;
    b *= second.scale;
  }
  if (c) {
    levels[third.position] = c;
    mask |= 1 << third.position;
    c *= third.scale;
  }
  if (d) {
    levels[fourth.position] = d;
    mask |= 1 << fourth.position;
    d *= fourth.scale;
  }
  if (!mask) {
    output.a = output.b = output.c = output.d = 0;
    return 0;
  }

  const sum = a + c;
  const difference = a - c;
  const outer = b + (d >> 1);
  const inner = (b >> 1) - d;
  output.a = sum + outer;
  output.b = difference + inner;
  output.c = difference - inner;
  output.d = sum - outer;
  return mask;
}

/** Sets `levels` from the residual in `block`, and leaves `block` ready for `reconstructBlock`. */
export function quantizeBlock(block: Block, { rows }: Quantizer, levels: BlockLevels): void {
  const row0 = block[0];
  const row1 = block[1];
  const row2 = block[2];
  const row3 = block[3];
  const column0 = transformColumn(columns[0], row0.a, row1.a, row2.a, row3.a);
  const column1 = transformColumn(columns[1], row0.b, row1.b, row2.b, row3.b);
  const column2 = transformColumn(columns[2], row0.c, row1.c, row2.c, row3.c);
  const column3 = transformColumn(columns[3], row0.d, row1.d, row2.d, row3.d);
  const { values } = levels;
  levels.mask =
    codeRow(row0, column0.a, column1.a, column2.a, column3.a, rows[0], values) |
    codeRow(row1, column0.b, column1.b, column2.b, column3.b, rows[1], values) |
    codeRow(row2, column0.c, column1.c, column2.c, column3.c, rows[2], values) |
    codeRow(row3, column0.d, column1.d, column2.d, column3.d, rows[3], values);
}

function addInverseColumn(
  { samples, width }: Plane,
  offset: number,
  a: number,
  b: number,
  c: number,
  d: number,
): void {
  const sum = a + c;
  const difference = a - c;
  const outer = b + (d >> 1);
  const inner = (b >> 1) - d;
  samples[offset] += (sum + outer) >> 6;
  offset += width;
  samples[offset] += (difference + inner) >> 6;
  offset += width;
  samples[offset] += (difference - inner) >> 6;
  offset += width;
  samples[offset] += (sum - outer) >> 6;
}

/**
 * Clause 8.5.14: adds the decoded residual to the samples from `offset`. `chromaDc` is the scaled
 * DC coefficient of a chroma block, and 0 for luma.
 */
export function reconstructBlock(
  block: Block,
  chromaDc: number,
  plane: Plane,
  offset: number,
): void {
  const row0 = block[0];
  const row1 = block[1];
  const row2 = block[2];
  const row3 = block[3];
  const bias = chromaDc + 32; // Rounds the division by 64.
  addInverseColumn(plane, offset, row0.a + bias, row1.a, row2.a, row3.a);
  addInverseColumn(plane, offset + 1, row0.b + bias, row1.b, row2.b, row3.b);
  addInverseColumn(plane, offset + 2, row0.c + bias, row1.c, row2.c, row3.c);
  addInverseColumn(plane, offset + 3, row0.d + bias, row1.d, row2.d, row3.d);
}

/** `reconstructBlock` for a chroma block with no AC level. */
export function reconstructFlatBlock(
  chromaDc: number,
  { samples, width }: Plane,
  offset: number,
): void {
  const difference = (chromaDc + 32) >> 6;
  const end = offset + width * 4;
  for (let line = offset; line < end; line += width) {
    samples[line] += difference;
    samples[line + 1] += difference;
    samples[line + 2] += difference;
    samples[line + 3] += difference;
  }
}
