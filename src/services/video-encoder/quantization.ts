// Quantization, and the scaling that reverses it: ITU-T H.264, clauses 8.5.8 to 8.5.12.1.

import { createVector, type Vector } from './picture';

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

/** The sum of the squared weights of the forward transform, by position class. */
const SQUARED_NORMS = [16, 100, 40];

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

export interface CoefficientQuantizer {
  /** By coefficient + MAX_COEFFICIENT. */
  levelTable: Int16Array;
  /** The factor from a level to the decoder's coefficient. */
  scale: number;
  /** In the scan, counted from the block's first coded position. */
  position: number;
  positionMask: number;
}

export interface Quantizer {
  columns: Vector<Vector<CoefficientQuantizer>>;
  /** The fixed-point factor from a DC coefficient to its level. */
  dcMultiplier: number;
  /** A residual has no AC level if its squared deviations from its mean sum to less than this. */
  minAcEnergy: number;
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

/** Coefficients before `firstPosition` of the scan get the level zero. */
function createQuantizer(qp: number, firstPosition: number): Quantizer {
  const scales = SCALES[qp % 6].map((scale) => scale << Math.floor(qp / 6));
  const multipliers = scales.map((scale, positionClass) =>
    Math.round(2 ** FRACTION_BIT_COUNT / (scale * TRANSFORM_GAINS[positionClass])),
  );
  const coefficients = POSITION_CLASSES.map((positionClass, index) => {
    const position = ZIGZAG_SCAN.indexOf(index) - firstPosition;
    const levelTable = getLevelTable(position < 0 ? 0 : multipliers[positionClass]);
    return { levelTable, scale: scales[positionClass], position, positionMask: 1 << position };
  });
  const columns = createVector((column) => createVector((row) => coefficients[row * 4 + column]));
  const minProduct = 2 ** FRACTION_BIT_COUNT - FIXED_POINT_ROUNDING;
  const minEnergies = multipliers.map(
    (multiplier, positionClass) => (minProduct / multiplier) ** 2 / SQUARED_NORMS[positionClass],
  );
  return {
    columns,
    dcMultiplier: multipliers[0],
    minAcEnergy: Math.floor(Math.min(...minEnergies)),
  };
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
  { dcMultiplier, columns }: Quantizer,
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
  const { scale } = columns.a.a;
  for (let index = 0; index < 4; index += 1) {
    coefficients[index] = (coefficients[index] * scale) >> 1;
  }
}
