import { containsPoint } from '@/domain/geometry';
import {
  getLocalSimilarity,
  invertProjection,
  type Projection,
  projectPixelPoint,
} from '@/domain/projection';
import type { Point, Rect } from '@/domain/types';

import type { HomographyEstimate } from './estimateHomography';

export const ROTATIONS_DEGREES = [0, 18, -18];
const CLOSE_UP_ZOOM = 1.5;
/** Of the other image's longer side. It allows for the error of a coarse estimate. */
const OVERLAP_MARGIN_FRACTION = 0.2;

export interface ImagePlan {
  /** A close-up's full size has details that no size of the other image shows. */
  isCloseUp: boolean;
  /** Whether the other image can show `point`, which is in pixels of this one. */
  isInOverlap: (point: Point) => boolean;
}

interface SearchPlan {
  first: ImagePlan;
  second: ImagePlan;
  /** The rotations of the first image's patches, the likeliest first. */
  rotationsDegrees: number[];
}

const WHOLE_IMAGE: ImagePlan = { isCloseUp: false, isInOverlap: () => true };

function getLongSide({ width, height }: Rect): number {
  return Math.max(width, height);
}

function createImagePlan(zoom: number, toOtherImage: Projection, otherBounds: Rect): ImagePlan {
  const margin = OVERLAP_MARGIN_FRACTION * getLongSide(otherBounds);
  return {
    isCloseUp: zoom > CLOSE_UP_ZOOM,
    isInOverlap: (point) =>
      containsPoint(otherBounds, projectPixelPoint(toOtherImage, point), margin),
  };
}

/** Narrows the search at full size to what the `coarse` estimate leaves possible. */
export function planSearch(
  coarse: HomographyEstimate | null,
  firstBounds: Rect,
  secondBounds: Rect,
): SearchPlan {
  if (!coarse) {
    return { first: WHOLE_IMAGE, second: WHOLE_IMAGE, rotationsDegrees: ROTATIONS_DEGREES };
  }
  const { projection, inliers } = coarse;
  const { scale, degrees } = getLocalSimilarity(projection, inliers[0].from);
  const secondZoom = (scale * getLongSide(firstBounds)) / getLongSide(secondBounds);
  return {
    first: createImagePlan(1 / secondZoom, projection, secondBounds),
    second: createImagePlan(secondZoom, invertProjection(projection), firstBounds),
    rotationsDegrees: [...ROTATIONS_DEGREES].sort(
      (a, b) => Math.abs(a + degrees) - Math.abs(b + degrees),
    ),
  };
}
