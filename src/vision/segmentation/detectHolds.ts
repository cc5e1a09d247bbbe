import { getDistance, toNormalizedPoint, toPixelPoint } from '@/domain/geometry';
import type { Hold, Point } from '@/domain/types';

import { createDistanceMeasure } from './colorDistance';
import type { Circle, Component } from './components';
import { findTappedVolume } from './findTappedVolume';
import { type HoldColor, sampleHoldColor } from './holdColor';
import { findHoldComponents, findTappedComponent } from './holdComponents';
import { contrastsWithWall, removeFragmentsAndTags } from './holdFilters';
import type { IndexedImage } from './indexedImage';
import { isNaturalRock } from './naturalRock';
import { measureColor, measureWall } from './regions';
import { splitComponent } from './splitComponent';

// `edgeAllowance` over a region's diameter is added to `maxDistance`, since the colour of a small
// hold is mixed with the wall's. Shadows, bolt holes and chalk are black or white too, so those
// colours need stricter limits.
const CHROMATIC_LIMITS = { minArea: 20, maxDistance: 0.55, edgeAllowance: 1, maxWallVariation: 1 };
const NEUTRAL_LIMITS = { minArea: 45, maxDistance: 0.4, edgeAllowance: 0, maxWallVariation: 0.6 };

export type DetectedHold = Pick<Hold, 'x' | 'y' | 'size'>;

function getLimits({ family }: HoldColor): typeof CHROMATIC_LIMITS {
  return family === 'chromatic' ? CHROMATIC_LIMITS : NEUTRAL_LIMITS;
}

function findCircles(image: IndexedImage, pixelTap: Point, tolerance: number): Circle[] {
  function listComponents(color: HoldColor): Component[] {
    return findHoldComponents(image, color, getLimits(color).minArea);
  }

  /** `holdColor` is that of a whole hold, which has less variance than the pixels at the tap. */
  function selectHolds(components: Component[], holdColor: HoldColor): Circle[] {
    const { maxDistance, edgeAllowance, maxWallVariation } = getLimits(holdColor);
    const getColorDistance = createDistanceMeasure(holdColor);
    const matches = components.filter((component) => {
      const color = measureColor(component, image, holdColor.family);
      const allowedDistance = tolerance * (maxDistance + edgeAllowance / Math.sqrt(component.area));
      return (
        getColorDistance(color) <= allowedDistance &&
        contrastsWithWall(color, measureWall(component, image), maxWallVariation)
      );
    });
    return removeFragmentsAndTags(matches).flatMap(splitComponent);
  }

  const tapColor = sampleHoldColor(image, pixelTap);
  const tapColorComponents = tapColor ? listComponents(tapColor) : [];
  const tappedComponent = findTappedComponent(tapColorComponents, pixelTap);
  if (tapColor && tappedComponent) {
    return selectHolds(tapColorComponents, measureColor(tappedComponent, image, tapColor.family));
  }

  const volume = findTappedVolume(image, pixelTap);
  if (!volume) return [];
  // A second pass over the whole image would double the wait.
  const otherComponents = (tapColor ? tapColorComponents : listComponents(volume.color)).filter(
    ({ center }) => getDistance(center, volume) > volume.radius,
  );
  return [...volume.parts, ...selectHolds(otherComponents, volume.color)];
}

/**
 * The holds of the tapped hold's colour; none if the tap is not on a gym hold. A `tolerance` above
 * 1 finds more, and one below 1 fewer.
 */
export function detectHolds(image: IndexedImage, tap: Point, tolerance = 1): DetectedHold[] {
  if (isNaturalRock(image)) return [];
  return findCircles(image, toPixelPoint(tap, image), tolerance).map((circle) => ({
    ...toNormalizedPoint(circle, image),
    size: circle.radius / image.width,
  }));
}
