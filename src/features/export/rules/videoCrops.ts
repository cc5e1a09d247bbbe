import { getPixelBounds } from '@/domain/detailPhotos';
import { getBounds, getUnion } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import { type DetailPhoto, LIMBS, type Rect, type Size } from '@/domain/types';
import { getFitScale } from '@/domain/viewport';

import { getCrop, intersectPixels } from './cropGeometry';
import type { RouteGeometry } from './routeGeometry';

/** In a taller crop, the climber is too small to follow on a phone. */
const MAX_CROP_BODY_HEIGHTS = 3.25;
const CONTACT_MARGIN_BODY_HEIGHTS = 0.16;

type RouteExtent = Pick<
  RouteGeometry,
  'bounds' | 'boundsByMove' | 'bodyHeight' | 'canvasSize' | 'maxZoom'
>;

interface MoveGroup {
  bounds: Rect | null;
  moveCount: number;
}

/** Splits the moves into the longest runs that fit in `maxSize`. */
function groupMoves({ boundsByMove, canvasSize }: RouteExtent, maxSize: Size): MoveGroup[] {
  const groups: MoveGroup[] = [{ bounds: null, moveCount: 0 }];
  for (const moveBounds of boundsByMove) {
    const group = groups[groups.length - 1];
    const bounds = moveBounds && intersectPixels(moveBounds, { x: 0, y: 0, ...canvasSize });
    const union = group.bounds && bounds ? getUnion([group.bounds, bounds]) : null;
    if (
      union &&
      (union.width > Math.ceil(maxSize.width) || union.height > Math.ceil(maxSize.height))
    ) {
      groups.push({ bounds, moveCount: 1 });
    } else {
      group.bounds = union ?? group.bounds ?? bounds;
      group.moveCount += 1;
    }
  }
  return groups;
}

function growToSize(rect: Rect, minSize: Size): Rect {
  const width = Math.max(rect.width, minSize.width);
  const height = Math.max(rect.height, minSize.height);
  return {
    x: rect.x - (width - rect.width) / 2,
    y: rect.y - (height - rect.height) / 2,
    width,
    height,
  };
}

/**
 * The part of the canvas that the video shows during each move. Consecutive moves share one
 * object until the climber would leave it; the video cuts wherever the object changes.
 */
export function getVideoCrops(route: RouteExtent, viewSize: Size): Rect[] {
  const { canvasSize, bodyHeight } = route;
  const tallestBounds = { x: 0, y: 0, width: 1, height: MAX_CROP_BODY_HEIGHTS * bodyHeight };
  const largestCrop = getCrop(tallestBounds, route, viewSize);
  const isShort = groupMoves(route, largestCrop).length === 1;
  // A video that has cuts anyway keeps inside the canvas, so that no bars show beside it.
  const scale = isShort ? 1 : Math.min(1, getFitScale(largestCrop, canvasSize));
  const cropSize = { width: largestCrop.width * scale, height: largestCrop.height * scale };
  return groupMoves(route, cropSize).flatMap(({ bounds, moveCount }) => {
    // Equal crops keep the climber's size the same across cuts.
    const framedBounds = bounds && !isShort ? growToSize(bounds, cropSize) : route.bounds;
    return new Array<Rect>(moveCount).fill(getCrop(framedBounds, route, viewSize));
  });
}

/** Replaces the crops of the moves on each detail photo with one of that photo, if it is closer. */
export function cutToDetailPhotos(crops: Rect[], route: RouteGeometry, viewSize: Size): Rect[] {
  const { steps, detailPhotosByMove, contactsByMove, bodyHeight, canvasSize } = route;
  const detailCrops = new Map<DetailPhoto | undefined, Rect>();
  for (const photo of new Set(detailPhotosByMove)) {
    if (!photo) continue;
    const contactBounds = steps
      .filter(({ moveIndex }) => detailPhotosByMove[moveIndex] === photo)
      .flatMap(({ moveIndex, changedLimbs }) =>
        LIMBS.filter((limb) => isHand(limb) || changedLimbs.includes(limb)).flatMap(
          (limb) => contactsByMove[moveIndex][limb] ?? [],
        ),
      )
      .map((contact) => getBounds([contact], CONTACT_MARGIN_BODY_HEIGHTS * bodyHeight));
    const bounds = getUnion([getPixelBounds(photo, canvasSize), ...contactBounds]);
    detailCrops.set(photo, getCrop(bounds, route, viewSize));
  }
  return crops.map((crop, moveIndex) => {
    const detailCrop = detailCrops.get(detailPhotosByMove[moveIndex]);
    return detailCrop && detailCrop.width < crop.width ? detailCrop : crop;
  });
}
