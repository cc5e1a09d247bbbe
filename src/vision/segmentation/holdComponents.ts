import { containsPoint } from '@/domain/geometry';
import type { Point } from '@/domain/types';

import { createDistanceMeasure } from './colorDistance';
import { createColorMask } from './colorMask';
import { type Component, findComponents } from './components';
import type { HoldColor } from './holdColor';
import { hasHoldShape } from './holdFilters';
import type { IndexedImage } from './indexedImage';

/** In pixels: how far the tap may miss its hold. */
const TAP_MARGIN = 6;

/** The areas of `color` that have the shape of a hold. */
export function findHoldComponents(
  image: IndexedImage,
  color: HoldColor,
  minArea: number,
): Component[] {
  const distances = new Float32Array(image.palette.map(createDistanceMeasure(color)));
  return findComponents(createColorMask(image, distances), minArea).filter(hasHoldShape);
}

export function findTappedComponent(
  components: Component[],
  pixelTap: Point,
): Component | undefined {
  return components
    .filter(({ bounds }) => containsPoint(bounds, pixelTap, TAP_MARGIN))
    .sort((a, b) => b.area - a.area)
    .at(0);
}
