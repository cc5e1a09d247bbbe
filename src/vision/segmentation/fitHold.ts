import type { SkImage } from '@shopify/react-native-skia';

import { getDistance } from '@/domain/geometry';
import type { Point, Rect } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { createSurface, readRgbaPixels } from '@/services/offscreen';

import { convertToOklab, getColorDifference, getMedianColor, type Oklab } from './oklab';

// In pixels of the square patch around the tap.
export const PATCH_SIZE = 72;
const CENTER = PATCH_SIZE / 2;
const TAP_RADIUS = 3;
const WALL_SAMPLE_STEP = 6;
const MIN_AREA = 4;

const MIN_COLOR_CONTRAST = 0.035;
/** The fraction of its enclosing circle that a hold fills. Cracks and streaks fill less. */
const MIN_COMPACTNESS = 0.3;

export interface Circle extends Point {
  radius: number;
}

/** The RGBA bytes of the photo's normalised `area`, resampled to PATCH_SIZE. */
export function readPatch(skia: SkiaApi, photo: SkImage, area: Rect): Uint8Array {
  const bounds = { x: 0, y: 0, width: PATCH_SIZE, height: PATCH_SIZE };
  const surface = createSurface(skia, bounds);
  try {
    const canvas = surface.getCanvas();
    canvas.scale(
      PATCH_SIZE / (area.width * photo.width()),
      PATCH_SIZE / (area.height * photo.height()),
    );
    canvas.drawImage(photo, -area.x * photo.width(), -area.y * photo.height());
    return readRgbaPixels(canvas, bounds);
  } finally {
    surface.dispose();
  }
}

function getColor(patch: Uint8Array, x: number, y: number): Oklab {
  const offset = 4 * (y * PATCH_SIZE + x);
  return convertToOklab(patch[offset], patch[offset + 1], patch[offset + 2]);
}

function sampleSquare(patch: Uint8Array, first: number, last: number, step: number): Oklab[] {
  const colors: Oklab[] = [];
  for (let y = first; y <= last; y += step) {
    for (let x = first; x <= last; x += step) colors.push(getColor(patch, x, y));
  }
  return colors;
}

/** The connected pixels from the tap that pass `isHoldPixel`; null if they reach the patch's edge. */
function growRegion(isHoldPixel: (x: number, y: number) => boolean): Point[] | null {
  const isVisited = new Uint8Array(PATCH_SIZE * PATCH_SIZE);
  const region: Point[] = [];
  function visitPixel(x: number, y: number): void {
    if (isVisited[y * PATCH_SIZE + x]) return;
    isVisited[y * PATCH_SIZE + x] = 1;
    if (isHoldPixel(x, y)) region.push({ x, y });
  }

  for (let offset = -TAP_RADIUS; offset <= TAP_RADIUS; offset += 1) {
    visitPixel(CENTER + offset, CENTER);
    visitPixel(CENTER, CENTER + offset);
  }
  for (const { x, y } of region) {
    if (Math.min(x, y) === 0 || Math.max(x, y) === PATCH_SIZE - 1) return null;
    visitPixel(x - 1, y);
    visitPixel(x + 1, y);
    visitPixel(x, y - 1);
    visitPixel(x, y + 1);
  }
  return region;
}

/** The circle around the hold at the patch's centre; null if no colour stands out from the wall. */
export function fitHold(patch: Uint8Array): Circle | null {
  const wallColor = getMedianColor(sampleSquare(patch, 0, PATCH_SIZE - 1, WALL_SAMPLE_STEP));
  // The tap also covers the wall, a bolt or chalk, so only the most distinct colours count.
  const tapColors = sampleSquare(patch, CENTER - TAP_RADIUS, CENTER + TAP_RADIUS, 1).sort(
    (a, b) => getColorDifference(b, wallColor) - getColorDifference(a, wallColor),
  );
  const holdColor = getMedianColor(tapColors.slice(0, tapColors.length / 4));
  if (getColorDifference(holdColor, wallColor) < MIN_COLOR_CONTRAST) return null;

  const region = growRegion((x, y) => {
    const color = getColor(patch, x, y);
    return getColorDifference(color, holdColor) < getColorDifference(color, wallColor);
  });
  if (!region || region.length < MIN_AREA) return null;

  const center = {
    x: region.reduce((sum, { x }) => sum + x, 0) / region.length,
    y: region.reduce((sum, { y }) => sum + y, 0) / region.length,
  };
  const radius = 0.5 + region.reduce((max, pixel) => Math.max(max, getDistance(center, pixel)), 0);
  const isCompact = region.length >= MIN_COMPACTNESS * Math.PI * radius ** 2;
  return isCompact ? { x: center.x + 0.5, y: center.y + 0.5, radius } : null;
}
