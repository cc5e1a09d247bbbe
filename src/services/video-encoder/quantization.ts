// Quantization, and the scaling that reverses it: ITU-T H.264, clauses 8.5.8 to 8.5.12.1.

import { createPair } from './pairs';

/** Table 8-13: the block index of each position in the zigzag scan. */
const ZIGZAG_SCAN = [0, 1, 4, 8, 5, 2, 3, 6, 9, 12, 13, 10, 7, 11, 14, 15];

/** By block index: 0 for an even row and column, 1 for an odd row and column, 2 otherwise. */
const POSITION_CLASSES = [0, 2, 0, 2, 2, 1, 2, 1, 0, 2, 0, 2, 2, 1, 2, 1];

/** normAdjust4x4 of clause 8.5.9, by [qp % 6][position class]. */
const SCALES = [
  [10, 16, 13],
  [11, 18, 14],
  [13, 20, 16],
  [14, 23, 18],
  [16, 25, 20],
  [18, 29, 23],
];

/** The gain of the forward and the inverse transform together, by position class. */
const TRANSFORM_GAINS = [16 / 64, 25 / 64, 20 / 64];

/** By column: twice the inverse transform's weights for the first two samples of a row. */
const DOUBLED_INVERSE_WEIGHTS = [
  [2, 2],
  [2, 1],
  [2, -2],
  [1, -2],
];

/** Table 8-15 from qPI = 30. Below that, chroma has the QP of luma. */
const CHROMA_QPS = [
  29, 30, 31, 32, 32, 33, 34, 34, 35, 35, 36, 36, 37, 37, 37, 38, 38, 38, 39, 39, 39, 39,
];

/** Below one half, so that more levels become zero, which costs no bits. */
const ROUNDING_OFFSET = 1 / 3;
const FRACTION_BIT_COUNT = 16;
const FIXED_POINT_ROUNDING = Math.round(ROUNDING_OFFSET * 2 ** FRACTION_BIT_COUNT);

/** The largest magnitude that the transform of 8-bit differences can have. */
export const MAX_COEFFICIENT = 36 * 255;

interface CoefficientQuantizer {
  /** In the scan, counted from the block's first coded position. */
  position: number;
  positionMask: number;
  /** The pair that a level of 1 adds to the left half of its row in the inverse transform. */
  basis: number;
}

/** For the DC of a chroma block. Its level goes after the 15 that are coded, and has no effect. */
const UNCODED_COEFFICIENT: CoefficientQuantizer = { position: 15, positionMask: 0, basis: 0 };

/** `a` to `d` are its columns. Without a JIT, a field costs half as much as an array element. */
interface RowQuantizer extends Record<'a' | 'b' | 'c' | 'd', CoefficientQuantizer> {
  /** For the even and the odd columns: levels by coefficient + MAX_COEFFICIENT. */
  evenLevelTable: Int16Array;
  oddLevelTable: Int16Array;
}

export interface Quantizer {
  rows: RowQuantizer[];
  /** The fixed-point factor from a DC coefficient to its level. */
  dcMultiplier: number;
  /** The factor from a DC level to the decoder's coefficient. */
  dcScale: number;
}

export interface BlockLevels {
  /** Bit N is set if position N of the scan has a nonzero level. */
  mask: number;
  /** By position. Only those in `mask` are valid. */
  values: Int32Array;
}

export function createBlockLevels(): BlockLevels {
  return { mask: 0, values: new Int32Array(16) };
}

function roundToLevel(product: number): number {
  return product < 0
    ? 0 - ((FIXED_POINT_ROUNDING - product) >> FRACTION_BIT_COUNT)
    : (FIXED_POINT_ROUNDING + product) >> FRACTION_BIT_COUNT;
}

const levelTablesByMultiplier = new Map<number, Int16Array>();

function getLevelTable(multiplier: number): Int16Array {
  const table =
    levelTablesByMultiplier.get(multiplier) ??
    new Int16Array(2 * MAX_COEFFICIENT + 1).map((_, index) =>
      roundToLevel((index - MAX_COEFFICIENT) * multiplier),
    );
  levelTablesByMultiplier.set(multiplier, table);
  return table;
}

/** A coefficient before `firstPosition` of the scan is not coded. */
function createQuantizer(qp: number, firstPosition: number): Quantizer {
  const scales = SCALES[qp % 6].map((scale) => scale << Math.floor(qp / 6));
  const multipliers = scales.map((scale, positionClass) =>
    Math.round(2 ** FRACTION_BIT_COUNT / (scale * TRANSFORM_GAINS[positionClass])),
  );
  const rows = [0, 1, 2, 3].map((row): RowQuantizer => {
    const classes = POSITION_CLASSES.slice(row * 4);
    const [a, b, c, d] = DOUBLED_INVERSE_WEIGHTS.map(([outer, inner], column) => {
      const position = ZIGZAG_SCAN.indexOf(row * 4 + column) - firstPosition;
      if (position < 0) return UNCODED_COEFFICIENT;
      const basis = createPair(outer, inner) * (scales[classes[column]] >> 1);
      return { position, positionMask: 1 << position, basis };
    });
    const evenLevelTable = getLevelTable(multipliers[classes[0]]);
    return { a, b, c, d, evenLevelTable, oddLevelTable: getLevelTable(multipliers[classes[1]]) };
  });
  return { rows, dcMultiplier: multipliers[0], dcScale: scales[0] };
}

export function createLumaQuantizer(qp: number): Quantizer {
  return createQuantizer(qp, 0);
}

/** It leaves the DC coefficients to `quantizeChromaDc`. */
export function createChromaQuantizer(lumaQp: number): Quantizer {
  return createQuantizer(lumaQp < 30 ? lumaQp : CHROMA_QPS[lumaQp - 30], 1);
}

/** The 2 × 2 transform of clause 8.5.11.1, which serves in both directions. */
function transformChromaDc(values: Int32Array): void {
  const a = values[0];
  const b = values[1];
  const c = values[2];
  const d = values[3];
  values[0] = a + b + c + d;
  values[1] = a - b + c - d;
  values[2] = a + b - c - d;
  values[3] = a - b - c + d;
}

/**
 * Clause 8.5.11. Sets `levels` from the DC coefficients of four chroma blocks, and replaces those
 * with the ones that a decoder derives from the levels.
 */
export function quantizeChromaDc(
  coefficients: Int32Array,
  { dcMultiplier, dcScale }: Quantizer,
  levels: BlockLevels,
): void {
  transformChromaDc(coefficients);
  levels.mask = 0;
  for (let position = 0; position < 4; position += 1) {
    const level = roundToLevel((coefficients[position] * dcMultiplier) >> 1);
    coefficients[position] = level;
    if (level === 0) continue;
    levels.values[position] = level;
    levels.mask |= 1 << position;
  }
  if (levels.mask === 0) return;
  transformChromaDc(coefficients);
  for (let index = 0; index < 4; index += 1) {
    coefficients[index] = (coefficients[index] * dcScale) >> 1;
  }
}
