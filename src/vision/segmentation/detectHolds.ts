import { containsPoint, toNormalizedPoint, toPixelPoint } from '@/domain/geometry';
import type { Hold, Point } from '@/domain/types';

import { createDistanceMeasure } from './colorDistance';
import { createColorMask } from './colorMask';
import { findComponents } from './components';
import { type HoldColor, sampleHoldColor } from './holdColor';
import { contrastsWithWall, hasHoldShape, removeFragmentsAndTags } from './holdFilters';
import type { IndexedImage } from './indexedImage';
import { isNaturalRock } from './naturalRock';
import { measureRegion, type Region } from './regions';
import { splitComponent } from './splitComponent';

/** In pixels: how far the tap may miss its hold. */
const TAP_MARGIN = 6;

// `edgeAllowance` over a region's diameter is added to `maxDistance`, since the colour of a small
// hold is mixed with the wall's. Shadows, bolt holes and chalk are black or white too, so those
// colours need stricter limits.
const CHROMATIC_LIMITS = { minArea: 20, maxDistance: 0.55, edgeAllowance: 1, maxWallVariation: 1 };
const NEUTRAL_LIMITS = { minArea: 45, maxDistance: 0.4, edgeAllowance: 0, maxWallVariation: 0.6 };

export type DetectedHold = Pick<Hold, 'x' | 'y' | 'size'>;

function findRegions(image: IndexedImage, color: HoldColor, minArea: number): Region[] {
  const distances = new Float32Array(image.palette.map(createDistanceMeasure(color)));
  return findComponents(createColorMask(image, distances), minArea)
    .filter(hasHoldShape)
    .map((component) => measureRegion(component, image, color.family));
}

/**
 * The holds of the tapped hold's colour; none if the tap is not on a gym hold. A `tolerance` above
 * 1 finds more, and one below 1 fewer.
 */
export function detectHolds(image: IndexedImage, tap: Point, tolerance = 1): DetectedHold[] {
  const pixelTap = toPixelPoint(tap, image);
  const tapColor = sampleHoldColor(image, pixelTap);
  if (!tapColor || isNaturalRock(image)) return [];

  const { minArea, maxDistance, edgeAllowance, maxWallVariation } =
    tapColor.family === 'chromatic' ? CHROMATIC_LIMITS : NEUTRAL_LIMITS;
  const regions = findRegions(image, tapColor, minArea);
  const [tappedRegion] = regions
    .filter(({ bounds }) => containsPoint(bounds, pixelTap, TAP_MARGIN))
    .sort((a, b) => b.area - a.area);
  if (!tappedRegion) return [];

  // The whole tapped hold gives a colour with less variance than the pixels at the tap.
  const getDistance = createDistanceMeasure({ ...tappedRegion.color, family: tapColor.family });
  const matches = regions
    .filter(
      ({ color, area }) =>
        getDistance(color) <= tolerance * (maxDistance + edgeAllowance / Math.sqrt(area)),
    )
    .filter((region) => contrastsWithWall(region, maxWallVariation));
  return removeFragmentsAndTags(matches)
    .flatMap(splitComponent)
    .map((circle) => ({ ...toNormalizedPoint(circle, image), size: circle.radius / image.width }));
}
