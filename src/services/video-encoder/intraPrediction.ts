// DC intra prediction: ITU-T H.264, clause 8.3. The prediction is written into the plane, over
// the previous picture, so intra and inter macroblocks code their residual alike.

import * as pairs from './pairs';
import type { Plane } from './picture';

// Read once, as each use of an imported name calls a getter.
const { PAIR_OF_ONES } = pairs;

/** For the edge of a block that is outside the picture or not used. */
const UNAVAILABLE = -1;

function sumBottomEdge(decoded: Int32Array, offset: number): number {
  const sums = decoded[offset + 3] + decoded[offset + 7];
  return (sums & 0xffff) + (sums >> 16);
}

function sumRightEdge(decoded: Int32Array, offset: number): number {
  const sums =
    decoded[offset + 4] + decoded[offset + 5] + decoded[offset + 6] + decoded[offset + 7];
  return sums & 0xffff;
}

/** Fills the block with the mean of the available edges, and returns that mean. */
function fillWithMean(
  decoded: Int32Array,
  offset: number,
  topSum: number,
  leftSum: number,
): number {
  if (topSum === UNAVAILABLE) topSum = leftSum === UNAVAILABLE ? 4 * 128 : leftSum;
  if (leftSum === UNAVAILABLE) leftSum = topSum;
  const mean = (topSum + leftSum + 4) >> 3;
  decoded.fill(mean * PAIR_OF_ONES, offset, offset + 8);
  return mean;
}

/** Intra_4x4_DC (clause 8.3.1.2.3) for the block at `column` and `row`. Returns the prediction. */
export function predictLumaBlock(
  { decoded, columnCount }: Plane,
  column: number,
  row: number,
): number {
  const offset = (row * columnCount + column) * 8;
  const topSum = row ? sumBottomEdge(decoded, offset - columnCount * 8) : UNAVAILABLE;
  const leftSum = column ? sumRightEdge(decoded, offset - 8) : UNAVAILABLE;
  return fillWithMean(decoded, offset, topSum, leftSum);
}

/** Intra_Chroma_DC (clause 8.3.4) for the 2 × 2 blocks from `column` and `row`. */
export function predictChromaBlocks(
  { decoded, columnCount }: Plane,
  column: number,
  row: number,
): void {
  const upper = (row * columnCount + column) * 8;
  const lower = upper + columnCount * 8;
  const above = upper - columnCount * 8;
  const topSum0 = row ? sumBottomEdge(decoded, above) : UNAVAILABLE;
  const topSum1 = row ? sumBottomEdge(decoded, above + 8) : UNAVAILABLE;
  const leftSum0 = column ? sumRightEdge(decoded, upper - 8) : UNAVAILABLE;
  const leftSum1 = column ? sumRightEdge(decoded, lower - 8) : UNAVAILABLE;
  fillWithMean(decoded, upper, topSum0, leftSum0);
  fillWithMean(decoded, lower + 8, topSum1, leftSum1);
  // A block off the diagonal uses only the edge that it touches, if the picture has that edge.
  fillWithMean(decoded, upper + 8, topSum1, row ? UNAVAILABLE : leftSum0);
  fillWithMean(decoded, lower, column ? UNAVAILABLE : topSum0, leftSum1);
}
