// Quantization, and the scaling that reverses it: ITU-T H.264, clauses 8.5.8 to 8.5.12.1.

import { transformChromaDc } from './transform';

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

/** Table 8-15 from qPI = 30. Below that, chroma has the QP of luma. */
const CHROMA_QPS = [
  29, 30, 31, 32, 32, 33, 34, 34, 35, 35, 36, 36, 37, 37, 37, 38, 38, 38, 39, 39, 39, 39,
];

/** Below one half, so that more levels become zero, which costs no bits. */
const ROUNDING_OFFSET = 1 / 3;
const FRACTION_BIT_COUNT = 16;
const FIXED_POINT_ROUNDING = Math.round(ROUNDING_OFFSET * 2 ** FRACTION_BIT_COUNT);

/** Both arrays are by block index. */
export interface Quantizer {
  /** Fixed-point factors from a coefficient to its level. */
  multipliers: Int32Array;
  /** Factors from a level to the decoder's coefficient. */
  scales: Int32Array;
}

/** The nonzero levels of one block, in scan order. */
export interface LevelList {
  count: number;
  levels: Int32Array;
  /** The position of each level in the scan, counted from the block's first coded position. */
  positions: Int32Array;
}

export function createLevelList(): LevelList {
  return { count: 0, levels: new Int32Array(16), positions: new Int32Array(16) };
}

export function getChromaQp(lumaQp: number): number {
  return lumaQp < 30 ? lumaQp : CHROMA_QPS[lumaQp - 30];
}

export function createQuantizer(qp: number): Quantizer {
  const scales = Int32Array.from(
    POSITION_CLASSES,
    (positionClass) => SCALES[qp % 6][positionClass] << Math.floor(qp / 6),
  );
  const multipliers = scales.map((scale, index) =>
    Math.round(2 ** FRACTION_BIT_COUNT / (scale * TRANSFORM_GAINS[POSITION_CLASSES[index]])),
  );
  return { multipliers, scales };
}

/**
 * Fills `list` with the levels of the coefficients from `firstPosition` of the scan, and replaces
 * those coefficients with the ones that a decoder derives from the levels.
 */
export function quantizeBlock(
  block: Int32Array,
  firstPosition: number,
  { multipliers, scales }: Quantizer,
  list: LevelList,
): void {
  const { levels, positions } = list;
  let count = 0;
  for (let position = firstPosition; position < 16; position += 1) {
    const index = ZIGZAG_SCAN[position];
    const product = block[index] * multipliers[index];
    const magnitude =
      ((product < 0 ? -product : product) + FIXED_POINT_ROUNDING) >> FRACTION_BIT_COUNT;
    if (magnitude === 0) {
      block[index] = 0;
      continue;
    }
    const level = product < 0 ? -magnitude : magnitude;
    block[index] = level * scales[index];
    levels[count] = level;
    positions[count] = position - firstPosition;
    count += 1;
  }
  list.count = count;
}

/** As `quantizeBlock`, for the DC coefficients of four chroma blocks (clause 8.5.11). */
export function quantizeChromaDc(
  values: Int32Array,
  { multipliers, scales }: Quantizer,
  list: LevelList,
): void {
  transformChromaDc(values);
  list.count = 0;
  for (let position = 0; position < 4; position += 1) {
    const product = (values[position] * multipliers[0]) >> 1;
    const magnitude = (Math.abs(product) + FIXED_POINT_ROUNDING) >> FRACTION_BIT_COUNT;
    values[position] = product < 0 ? -magnitude : magnitude;
    if (magnitude === 0) continue;
    list.levels[list.count] = values[position];
    list.positions[list.count] = position;
    list.count += 1;
  }
  if (list.count === 0) return;
  transformChromaDc(values);
  for (let index = 0; index < 4; index += 1) values[index] = (values[index] * scales[0]) >> 1;
}
