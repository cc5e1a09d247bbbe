import { getMean } from '@/domain/statistics';

import type { Component } from './components';
import type { HoldColor } from './holdColor';
import { type IndexedImage, sampleEllipse } from './indexedImage';
import { getChroma, getColorDifference, getMedianColor, type Oklab } from './oklab';

const MAX_SAMPLE_COUNT = 80;
/** The fraction of a hold that is taken to be free of chalk, glare and shadow. */
const CLEAN_PIXEL_FRACTION = 0.5;
const WALL_SAMPLE_COUNT = 24;
/** In pixels, between a region and the wall samples around it. */
const WALL_GAP = 5;

export interface SurroundingWall {
  color: Oklab;
  /** The mean difference of the surrounding pixels from `color`. */
  variation: number;
}

const PURITY_MEASURES: Record<HoldColor['family'], (color: Oklab) => number> = {
  chromatic: getChroma,
  black: ({ lightness }) => -lightness,
  white: ({ lightness }) => lightness,
};

function sampleComponent(
  { runs, area }: Component,
  { width, palette, paletteIndices }: IndexedImage,
): Oklab[] {
  const step = Math.ceil(area / MAX_SAMPLE_COUNT);
  const colors: Oklab[] = [];
  let skippedCount = 0;
  for (const { y, left, right } of runs) {
    let x = left + skippedCount;
    for (; x < right; x += step) colors.push(palette[paletteIndices[y * width + x]]);
    skippedCount = x - right;
  }
  return colors;
}

export function measureColor(
  component: Component,
  image: IndexedImage,
  family: HoldColor['family'],
): HoldColor {
  const getPurity = PURITY_MEASURES[family];
  const colors = sampleComponent(component, image)
    .map((color) => ({ color, purity: getPurity(color) }))
    .sort((first, second) => second.purity - first.purity)
    .map(({ color }) => color);
  const cleanColors = colors.slice(0, Math.ceil(colors.length * CLEAN_PIXEL_FRACTION));
  return { ...getMedianColor(cleanColors), family };
}

export function measureWall({ center, bounds }: Component, image: IndexedImage): SurroundingWall {
  const samples = sampleEllipse(
    image,
    center,
    bounds.width * Math.SQRT1_2 + WALL_GAP,
    bounds.height * Math.SQRT1_2 + WALL_GAP,
    WALL_SAMPLE_COUNT,
  );
  const color = getMedianColor(samples);
  return { color, variation: getMean(samples.map((sample) => getColorDifference(sample, color))) };
}
