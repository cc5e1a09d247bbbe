import { clamp } from '@/domain/geometry';

import type { Mask } from './components';
import type { IndexedImage } from './indexedImage';

// In pixels.
const CELL_SIZE = 32;
const WALL_SAMPLE_SPACING = 26;
/** The wall is sampled on a grid of this many steps to each side, wider than the largest hold. */
const WALL_SAMPLE_STEP_COUNT = 3;
/** A pixel must be this much closer to the hold's colour than the wall around it is. */
const WALL_DISTANCE_RATIO = 0.6;

function getWallDistance(
  { width, height, paletteIndices }: IndexedImage,
  distances: Float32Array,
  centerX: number,
  centerY: number,
): number {
  const samples = new Float32Array((2 * WALL_SAMPLE_STEP_COUNT + 1) ** 2);
  let sampleCount = 0;
  for (let row = -WALL_SAMPLE_STEP_COUNT; row <= WALL_SAMPLE_STEP_COUNT; row += 1) {
    const rowOffset = clamp(centerY + row * WALL_SAMPLE_SPACING, 0, height - 1) * width;
    for (let column = -WALL_SAMPLE_STEP_COUNT; column <= WALL_SAMPLE_STEP_COUNT; column += 1) {
      samples[sampleCount] =
        distances[
          paletteIndices[rowOffset + clamp(centerX + column * WALL_SAMPLE_SPACING, 0, width - 1)]
        ];
      sampleCount += 1;
    }
  }
  return samples.sort()[sampleCount >> 1];
}

/**
 * The pixels within a distance of 1 from the hold's colour; `distances` has one for each palette
 * entry. The threshold tightens where the wall is similar, as for blue holds on a blue panel.
 */
export function createColorMask(image: IndexedImage, distances: Float32Array): Mask {
  const { width, height, paletteIndices } = image;
  const bits = new Uint8Array(width * height);
  for (let top = 0; top < height; top += CELL_SIZE) {
    for (let left = 0; left < width; left += CELL_SIZE) {
      const wallDistance = getWallDistance(
        image,
        distances,
        left + CELL_SIZE / 2,
        top + CELL_SIZE / 2,
      );
      const threshold = Math.min(1, wallDistance * WALL_DISTANCE_RATIO);
      const cellWidth = Math.min(CELL_SIZE, width - left);
      for (let y = top; y < Math.min(top + CELL_SIZE, height); y += 1) {
        const rowEnd = y * width + left + cellWidth;
        for (let offset = rowEnd - cellWidth; offset < rowEnd; offset += 1) {
          if (distances[paletteIndices[offset]] < threshold) bits[offset] = 1;
        }
      }
    }
  }
  return { width, height, bits };
}
