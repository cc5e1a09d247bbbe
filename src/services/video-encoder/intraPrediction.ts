// DC intra prediction: ITU-T H.264, clause 8.3. The prediction is written into the plane, over
// the previous picture, so intra and inter macroblocks code their residual alike.

import type { Plane } from './picture';

/** The offset of neighbouring samples that are outside the picture or not used. */
const UNAVAILABLE = -1;

function sumFourSamples(samples: Uint8ClampedArray, offset: number, step: number): number {
  return (
    samples[offset] +
    samples[offset + step] +
    samples[offset + 2 * step] +
    samples[offset + 3 * step]
  );
}

/** The mean of a row of four samples from `topOffset` and a column of four from `leftOffset`. */
function getNeighborMean({ samples, width }: Plane, topOffset: number, leftOffset: number): number {
  if (topOffset === UNAVAILABLE) {
    return leftOffset === UNAVAILABLE ? 128 : (sumFourSamples(samples, leftOffset, width) + 2) >> 2;
  }
  const topSum = sumFourSamples(samples, topOffset, 1);
  if (leftOffset === UNAVAILABLE) return (topSum + 2) >> 2;
  return (topSum + sumFourSamples(samples, leftOffset, width) + 4) >> 3;
}

function fillBlock({ samples, width }: Plane, offset: number, value: number): void {
  const end = offset + 4 * width;
  for (let line = offset; line < end; line += width) {
    samples[line] = value;
    samples[line + 1] = value;
    samples[line + 2] = value;
    samples[line + 3] = value;
  }
}

/** Intra_4x4_DC (clause 8.3.1.2.3) for the block at (x, y). Returns the predicted value. */
export function predictLumaBlock(plane: Plane, x: number, y: number): number {
  const offset = y * plane.width + x;
  const topOffset = y > 0 ? offset - plane.width : UNAVAILABLE;
  const leftOffset = x > 0 ? offset - 1 : UNAVAILABLE;
  const mean = getNeighborMean(plane, topOffset, leftOffset);
  fillBlock(plane, offset, mean);
  return mean;
}

/** Intra_Chroma_DC (clause 8.3.4) for the 8 × 8 samples at (x, y). */
export function predictChromaBlocks(plane: Plane, x: number, y: number): void {
  const { width } = plane;
  for (let blockY = 0; blockY < 8; blockY += 4) {
    for (let blockX = 0; blockX < 8; blockX += 4) {
      // A block off the diagonal uses only the edge that it touches, if the picture has that edge.
      const usesTop = y > 0 && (blockX >= blockY || x === 0);
      const usesLeft = x > 0 && (blockY >= blockX || y === 0);
      const topOffset = usesTop ? (y - 1) * width + x + blockX : UNAVAILABLE;
      const leftOffset = usesLeft ? (y + blockY) * width + x - 1 : UNAVAILABLE;
      const mean = getNeighborMean(plane, topOffset, leftOffset);
      fillBlock(plane, (y + blockY) * width + x + blockX, mean);
    }
  }
}
