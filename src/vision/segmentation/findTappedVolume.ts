import type { Point } from '@/domain/types';

import { type Circle, getCircle, scaleCircle } from './components';
import { type HoldColor, sampleHoldColor } from './holdColor';
import { findHoldComponents, findTappedComponent } from './holdComponents';
import { contrastsWithWall } from './holdFilters';
import { type IndexedImage, subsampleImage } from './indexedImage';
import { measureColor, measureWall } from './regions';
import { splitComponent } from './splitComponent';

const SUBSAMPLING_STEP = 3;
/** In pixels of the full image. */
const MIN_AREA = 5000;
/** In pixels of the full image. A larger black or white area is a panel. */
const MAX_AREAS = { chromatic: 70_000, black: 24_000, white: 24_000 };
/** A panel borders on areas of several colours, and a volume mostly on one. */
const MAX_WALL_VARIATION = 0.52;

export interface Volume extends Circle {
  color: HoldColor;
  /** More than one if it consists of volumes that touch. */
  parts: Circle[];
}

/**
 * A volume covers the pixels that are sampled as the wall around a hold. In a subsampled image, it
 * has the size of a hold.
 */
export function findTappedVolume(image: IndexedImage, pixelTap: Point): Volume | null {
  const smallImage = subsampleImage(image, SUBSAMPLING_STEP);
  const tap = { x: pixelTap.x / SUBSAMPLING_STEP, y: pixelTap.y / SUBSAMPLING_STEP };
  const tapColor = sampleHoldColor(smallImage, tap);
  if (!tapColor) return null;
  const pixelArea = SUBSAMPLING_STEP ** 2;
  const components = findHoldComponents(smallImage, tapColor, MIN_AREA / pixelArea);
  const component = findTappedComponent(components, tap);
  if (!component || component.area > MAX_AREAS[tapColor.family] / pixelArea) return null;
  const color = measureColor(component, smallImage, tapColor.family);
  const wall = measureWall(component, smallImage);
  if (!contrastsWithWall(color, wall, MAX_WALL_VARIATION)) return null;
  const parts = splitComponent(component).map((part) => scaleCircle(part, SUBSAMPLING_STEP));
  return { ...scaleCircle(getCircle(component), SUBSAMPLING_STEP), color, parts };
}
