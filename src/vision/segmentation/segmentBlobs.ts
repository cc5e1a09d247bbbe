import type { Rect } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';

import type { Circle } from './components';
import { type IndexedImage, sampleEllipse } from './indexedImage';
import { getMedianColor, type Oklab } from './oklab';

// In pixels.
const WALL_CELL_SIDE = 32;
const WALL_RADII = [40, 80, 120];
const SEED_STEP = 2;
const MIN_AREA = 16;

// Values of getMaterialDifference.
const MIN_WALL_DIFFERENCE = 0.06;
const MAX_BLOB_DIFFERENCE = 0.06;
const MAX_SEED_DIFFERENCE = 0.042;

const LIGHTNESS_WEIGHT = 0.35;
const MAX_AREA_FRACTION = 0.03;
/** The area over that of the bounding circle. Edges, seams and tape have less. */
const MIN_COMPACTNESS = 0.25;

/** A compact area of one colour that differs from the wall around it. */
export interface ColorBlob extends Circle {
  color: Oklab;
}

/** Compares chroma relative to lightness, which shade leaves almost unchanged. */
export function getMaterialDifference(first: Oklab, second: Oklab): number {
  const firstScale = 1 / (first.lightness + 0.2);
  const secondScale = 1 / (second.lightness + 0.2);
  const deltaA = first.a * firstScale - second.a * secondScale;
  const deltaB = first.b * firstScale - second.b * secondScale;
  const deltaLightness = (first.lightness - second.lightness) * LIGHTNESS_WEIGHT;
  return Math.sqrt(deltaA * deltaA + deltaB * deltaB + deltaLightness * deltaLightness);
}

/** Flood fill. Returns the offsets of the pixels that are more like the seed than like the wall. */
function growRegion(
  { width, palette, paletteIndices }: IndexedImage,
  isVisited: Uint8Array,
  seedOffset: number,
  wallColor: Oklab,
): number[] {
  const mean = { ...palette[paletteIndices[seedOffset]] };
  const offsets = [seedOffset];
  const steps = [-1, 1, -width, width];
  isVisited[seedOffset] = 1;
  for (const offset of offsets) {
    for (const step of steps) {
      if (isVisited[offset + step] !== 0) continue;
      const color = palette[paletteIndices[offset + step]];
      const difference = getMaterialDifference(color, mean);
      if (
        difference > MAX_BLOB_DIFFERENCE ||
        difference > getMaterialDifference(color, wallColor)
      ) {
        continue;
      }
      isVisited[offset + step] = 1;
      const count = offsets.push(offset + step);
      mean.lightness += (color.lightness - mean.lightness) / count;
      mean.a += (color.a - mean.a) / count;
      mean.b += (color.b - mean.b) / count;
    }
    if (offsets.length > MAX_AREA_FRACTION * isVisited.length) return [];
  }
  return offsets;
}

function measureBlob(
  { width, palette, paletteIndices }: IndexedImage,
  offsets: number[],
): ColorBlob | null {
  const area = offsets.length;
  if (area < MIN_AREA) return null;
  let [sumX, sumY, sumOfSquares] = [0, 0, 0];
  for (const offset of offsets) {
    const x = (offset % width) + 0.5;
    const y = Math.floor(offset / width) + 0.5;
    sumX += x;
    sumY += y;
    sumOfSquares += x * x + y * y;
  }
  const [x, y] = [sumX / area, sumY / area];
  // The radius of a disc with the same second moment.
  const radius = Math.sqrt(2 * (sumOfSquares / area - x * x - y * y));
  if (area < MIN_COMPACTNESS * Math.PI * radius ** 2) return null;
  return {
    x,
    y,
    radius,
    color: getMedianColor(offsets.map((offset) => palette[paletteIndices[offset]])),
  };
}

/** The holds of every colour in `pixelBounds`, and anything else that looks like one. */
export async function segmentBlobs(
  image: IndexedImage,
  pixelBounds: Rect,
  checkpoint: Checkpoint,
): Promise<ColorBlob[]> {
  const { width, height, palette, paletteIndices } = image;
  const right = Math.min(pixelBounds.x + pixelBounds.width, width - SEED_STEP);
  const bottom = Math.min(pixelBounds.y + pixelBounds.height, height - SEED_STEP);
  const isVisited = new Uint8Array(width * height);
  const blobs: ColorBlob[] = [];

  /** A pixel at an edge has a mixed colour, so a seed must resemble its neighbours. */
  function isSeed(offset: number, wallColor: Oklab): boolean {
    const color = palette[paletteIndices[offset]];
    return (
      getMaterialDifference(color, wallColor) >= MIN_WALL_DIFFERENCE &&
      [-1, 1, -width, width].every(
        (step) =>
          getMaterialDifference(color, palette[paletteIndices[offset + SEED_STEP * step]]) <
          MAX_SEED_DIFFERENCE,
      )
    );
  }

  function segmentCell(left: number, top: number): void {
    const center = { x: left + WALL_CELL_SIDE / 2, y: top + WALL_CELL_SIDE / 2 };
    const wallColor = getMedianColor(
      WALL_RADII.flatMap((radius) => sampleEllipse(image, center, radius, radius, 20)),
    );
    for (let y = top; y < Math.min(top + WALL_CELL_SIDE, bottom); y += SEED_STEP) {
      for (let x = left; x < Math.min(left + WALL_CELL_SIDE, right); x += SEED_STEP) {
        const offset = y * width + x;
        if (isVisited[offset] || !isSeed(offset, wallColor)) continue;
        const blob = measureBlob(image, growRegion(image, isVisited, offset, wallColor));
        if (blob) blobs.push(blob);
      }
    }
  }

  for (
    let top = Math.max(SEED_STEP, Math.floor(pixelBounds.y));
    top < bottom;
    top += WALL_CELL_SIDE
  ) {
    for (
      let left = Math.max(SEED_STEP, Math.floor(pixelBounds.x));
      left < right;
      left += WALL_CELL_SIDE
    ) {
      segmentCell(left, top);
      await checkpoint();
    }
  }
  return blobs;
}
