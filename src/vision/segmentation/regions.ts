import type { Component } from './components';
import type { HoldColor } from './holdColor';
import { getColorAt, type IndexedImage, sampleEllipse } from './indexedImage';
import { getChroma, getColorDifference, getMedianColor, type Oklab } from './oklab';

const MAX_SAMPLE_COUNT = 80;
/** The fraction of a hold that is taken to be free of chalk, glare and shadow. */
const CLEAN_PIXEL_FRACTION = 0.5;
const WALL_SAMPLE_COUNT = 24;
/** In pixels, between a region and the wall samples around it. */
const WALL_GAP = 5;

export interface Region extends Component {
  color: Oklab;
  wallColor: Oklab;
  /** The mean difference of the surrounding pixels from `wallColor`. */
  wallVariation: number;
}

const PURITY_MEASURES: Record<HoldColor['family'], (color: Oklab) => number> = {
  chromatic: getChroma,
  black: ({ lightness }) => -lightness,
  white: ({ lightness }) => lightness,
};

function sampleComponent({ runs, area }: Component, image: IndexedImage): Oklab[] {
  const step = Math.ceil(area / MAX_SAMPLE_COUNT);
  const colors: Oklab[] = [];
  let skippedCount = 0;
  for (const { y, left, right } of runs) {
    let x = left + skippedCount;
    for (; x < right; x += step) colors.push(getColorAt(image, x, y));
    skippedCount = x - right;
  }
  return colors;
}

export function measureRegion(
  component: Component,
  image: IndexedImage,
  family: HoldColor['family'],
): Region {
  const { center, bounds } = component;
  const getPurity = PURITY_MEASURES[family];
  const colors = sampleComponent(component, image).sort(
    (first, second) => getPurity(second) - getPurity(first),
  );
  const wallColors = sampleEllipse(
    image,
    center,
    bounds.width * Math.SQRT1_2 + WALL_GAP,
    bounds.height * Math.SQRT1_2 + WALL_GAP,
    WALL_SAMPLE_COUNT,
  );
  const wallColor = getMedianColor(wallColors);
  const wallVariation =
    wallColors.reduce((sum, color) => sum + getColorDifference(color, wallColor), 0) /
    wallColors.length;
  return {
    ...component,
    color: getMedianColor(colors.slice(0, Math.ceil(colors.length * CLEAN_PIXEL_FRACTION))),
    wallColor,
    wallVariation,
  };
}
