// The 4 × 4 integer transform of ITU-T H.264, clause 8.5.12, and its inverse. Each is a pass over
// the rows and a pass over the columns. The two column passes share a function with the
// quantization between them, so that no coefficient is stored. The standard's inverse has the row
// pass first, which gives the same result from QP 12 upwards, where no shift loses a bit.

import { type Block, createBlock, type Plane, type Vector } from './picture';
import {
  type BlockLevels,
  type CoefficientQuantizer,
  MAX_COEFFICIENT,
  type Quantizer,
} from './quantization';

const ZERO_COEFFICIENT_INDEX = MAX_COEFFICIENT;

const chromaRows = createBlock();

/**
 * Transforms and quantizes the column (a, b, c, d), and sets `output` to the inverse transform of the
 * scaled levels. Returns a mask of the positions that it set in `levels`.
 */
function codeColumn(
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
    mask |= first.positionMask;
    a *= first.scale;
  }
  if (b) {
    levels[second.position] = b;
    mask |= second.positionMask;
    b *= second.scale;
  }
  if (c) {
    levels[third.position] = c;
    mask |= third.positionMask;
    c *= third.scale;
  }
  if (d) {
    levels[fourth.position] = d;
    mask |= fourth.positionMask;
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

/** Sets `levels` from the transformed `rows` of a residual, and `columns` for `reconstructBlock`. */
export function quantizeBlock(
  rows: Block,
  quantizer: Quantizer,
  levels: BlockLevels,
  columns: Block,
): void {
  const { a: row0, b: row1, c: row2, d: row3 } = rows;
  const quantizers = quantizer.columns;
  const { values } = levels;
  levels.mask =
    codeColumn(columns.a, row0.a, row1.a, row2.a, row3.a, quantizers.a, values) |
    codeColumn(columns.b, row0.b, row1.b, row2.b, row3.b, quantizers.b, values) |
    codeColumn(columns.c, row0.c, row1.c, row2.c, row3.c, quantizers.c, values) |
    codeColumn(columns.d, row0.d, row1.d, row2.d, row3.d, quantizers.d, values);
}

function transformRow({ a, b, c, d }: Vector, output: Vector): void {
  output.a = a + b + c + d;
  output.b = (a - d) * 2 + b - c;
  output.c = a - b - c + d;
  output.d = (c - b) * 2 + a - d;
}

/**
 * Transforms and quantizes a chroma residual, and returns its DC coefficient. Most chroma has too
 * little energy for any AC level, and then `levels` and `columns` stay as they are.
 */
export function quantizeChromaAc(
  residual: Vector[],
  quantizer: Quantizer,
  levels: BlockLevels,
  columns: Block,
): number {
  let sum = 0;
  let energy = 0;
  for (let rowIndex = 0; rowIndex < 4; rowIndex += 1) {
    const { a, b, c, d } = residual[rowIndex];
    sum += a + b + c + d;
    energy += a * a + b * b + c * c + d * d;
  }
  if (energy - ((sum * sum) >> 4) < quantizer.minAcEnergy) return sum;
  transformRow(residual[0], chromaRows.a);
  transformRow(residual[1], chromaRows.b);
  transformRow(residual[2], chromaRows.c);
  transformRow(residual[3], chromaRows.d);
  quantizeBlock(chromaRows, quantizer, levels, columns);
  return sum;
}

function addInverseRow(
  samples: Uint8ClampedArray,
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
  samples[offset + 1] += (difference + inner) >> 6;
  samples[offset + 2] += (difference - inner) >> 6;
  samples[offset + 3] += (sum - outer) >> 6;
}

/**
 * Clause 8.5.14: adds the decoded residual to the samples from `offset`. `chromaDc` is the scaled
 * DC coefficient of a chroma block, and 0 for luma.
 */
export function reconstructBlock(
  { a: column0, b: column1, c: column2, d: column3 }: Block,
  chromaDc: number,
  { samples, width }: Plane,
  offset: number,
): void {
  const bias = chromaDc + 32; // Rounds the division by 64.
  addInverseRow(samples, offset, column0.a + bias, column1.a, column2.a, column3.a);
  addInverseRow(samples, offset + width, column0.b + bias, column1.b, column2.b, column3.b);
  addInverseRow(samples, offset + width * 2, column0.c + bias, column1.c, column2.c, column3.c);
  addInverseRow(samples, offset + width * 3, column0.d + bias, column1.d, column2.d, column3.d);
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
