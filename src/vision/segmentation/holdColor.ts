import type { Point } from '@/domain/types';

import { type IndexedImage, sampleEllipse } from './indexedImage';
import { getChroma, getColorDifference, getMedianColor, type Oklab } from './oklab';

// In pixels.
const TAP_RADIUS = 8;
const WIDE_TAP_RADIUS = 20;
const WALL_RADII = [40, 60, 80];

/** The fraction of the pixels under the finger that is taken to be bare hold. */
const HOLD_PIXEL_FRACTION = 0.5;
/** With less of the wide disc's chroma than this, the narrow disc is not on bare hold. */
const MIN_CHROMA_RATIO = 0.75;

// With less contrast than both of these, the tap is on bare wall or the photo is too dark.
const MIN_COLOR_CONTRAST = 0.05;
const MIN_LIGHTNESS_CONTRAST = 0.18;

// Daylight and lamps tint a black or white hold blue or yellow, but hardly green or red.
const MAX_NEUTRAL_A = 0.025;
const MAX_NEUTRAL_B = 0.042;
/** Reflections add blue to black holds, and white holds have a yellow tint. */
const TYPICAL_NEUTRAL_B = { black: -0.015, white: 0.02 };
const MAX_BLACK_LIGHTNESS = 0.55;

export interface HoldColor extends Oklab {
  family: 'chromatic' | 'black' | 'white';
}

/** Above 1, a colour is no longer neutral. */
export function getTint(a: number, b: number): number {
  return Math.hypot(a / MAX_NEUTRAL_A, b / MAX_NEUTRAL_B);
}

/** Of the pixels within `radius` of the tap, the colour of those least like the wall. */
function sampleDisc(
  image: IndexedImage,
  tap: Point,
  radius: number,
  wallColor: Oklab,
): HoldColor | null {
  const colors = [0.2, 0.4, 0.6, 0.8, 1]
    .flatMap((fraction) => sampleEllipse(image, tap, fraction * radius, fraction * radius, 16))
    .sort(
      (first, second) =>
        getColorDifference(second, wallColor) - getColorDifference(first, wallColor),
    );
  const color = getMedianColor(colors.slice(0, colors.length * HOLD_PIXEL_FRACTION));
  const hasContrast =
    getColorDifference(color, wallColor) >= MIN_COLOR_CONTRAST ||
    Math.abs(color.lightness - wallColor.lightness) >= MIN_LIGHTNESS_CONTRAST;
  if (!hasContrast) return null;

  const family = color.lightness < MAX_BLACK_LIGHTNESS ? 'black' : 'white';
  const isNeutral = getTint(color.a, color.b - TYPICAL_NEUTRAL_B[family]) <= 1;
  return { ...color, family: isNeutral ? family : 'chromatic' };
}

/** The colour of the tapped hold; null on bare wall. `tap` is in pixels. */
export function sampleHoldColor(image: IndexedImage, tap: Point): HoldColor | null {
  const wallColor = getMedianColor(
    WALL_RADII.flatMap((radius) => sampleEllipse(image, tap, radius, radius, 32)),
  );
  const [narrow, wide] = [TAP_RADIUS, WIDE_TAP_RADIUS].map((radius) =>
    sampleDisc(image, tap, radius, wallColor),
  );
  // The middle of a coloured hold is often a bolt, a pocket or chalk.
  if (wide?.family !== 'chromatic') return narrow;
  const isNarrowReliable =
    narrow?.family === 'chromatic' && getChroma(narrow) >= MIN_CHROMA_RATIO * getChroma(wide);
  return isNarrowReliable ? narrow : wide;
}
