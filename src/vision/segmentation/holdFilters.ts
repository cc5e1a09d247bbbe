import { containsPoint } from '@/domain/geometry';

import type { Component } from './components';
import { getColorDifference, type Oklab } from './oklab';
import type { SurroundingWall } from './regions';

// Lengths and areas are in pixels.

/** 3% of the image. Anything larger is a panel, a mat or the ceiling. */
const MAX_AREA = 24_000;
/** Area over the squared longer side. Tape, seams and beams have less. */
const MIN_COMPACTNESS = 0.15;
const MIN_CONTRAST = 0.035;

// Gyms mark a start or a finish with a tag or tape of the route's colour just below the hold.
const MAX_TAG_AREA = 200;
const MAX_TAG_GAP = 14;
/** A tag is either slimmer or much smaller than a hold. A disc has a compactness of 0.79. */
const MAX_TAG_COMPACTNESS = 0.6;
const MAX_TAG_AREA_FRACTION = 0.35;

export function hasHoldShape({ area, bounds }: Component): boolean {
  return area <= MAX_AREA && area >= MIN_COMPACTNESS * Math.max(bounds.width, bounds.height) ** 2;
}

/** `maxWallVariation` limits how much the surrounding wall varies, as a fraction of the contrast. */
export function contrastsWithWall(
  color: Oklab,
  wall: SurroundingWall,
  maxWallVariation: number,
): boolean {
  const contrast = getColorDifference(color, wall.color);
  return contrast >= MIN_CONTRAST && wall.variation <= maxWallVariation * contrast;
}

/** Chalk and glare split a hold into several components. */
function isFragmentOf(part: Component, hold: Component): boolean {
  return part.area < hold.area / 2 && containsPoint(hold.bounds, part.center, 2);
}

function isTagOf({ area, bounds, center }: Component, hold: Component): boolean {
  const isTagShaped =
    area <= MAX_TAG_COMPACTNESS * bounds.height ** 2 || area <= MAX_TAG_AREA_FRACTION * hold.area;
  const top = { x: center.x, y: bounds.y };
  return (
    area <= MAX_TAG_AREA &&
    isTagShaped &&
    top.y > hold.center.y &&
    containsPoint(hold.bounds, top, MAX_TAG_GAP)
  );
}

export function removeFragmentsAndTags(components: Component[]): Component[] {
  return components.filter(
    (component) =>
      !components.some((other) => isFragmentOf(component, other) || isTagOf(component, other)),
  );
}
