import type { SkImage } from '@shopify/react-native-skia';

import { mapChanged } from '@/domain/collections';
import { getDetailProjection } from '@/domain/detailPhotos';
import { addHolds } from '@/domain/edits/holds';
import {
  clamp,
  clampToCanvas,
  getCanvasSize,
  getDistance,
  toNormalizedPoint,
  toPixelPoint,
} from '@/domain/geometry';
import { getLocalSimilarity, invertProjection, projectPixelPoint } from '@/domain/projection';
import { toTouchTarget, type WallTouch } from '@/domain/snapping';
import type { Climb, ClimbCanvas, DetailPhoto, Hold, Point } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { toPhotoCanvas } from '@/storage/photos';
import { fitHold, PATCH_SIZE, readPatch } from '@/vision/segmentation/fitHold';

// In screen points.
const DEFAULT_RADIUS = 18;
const MIN_RADIUS = 5;
/** Between a hold and its ring, and between adjacent rings. */
const RING_GAP = 2;
/** A larger ring was sized on purpose, as a volume's is, and can contain other holds. */
const MAX_SHRINKABLE_RADIUS = 24;

export type Ring = Pick<Hold, 'x' | 'y' | 'size'>;

/** The ring of the hold that the photo's colours show under the touch; null if they show none. */
export function findRingInPhoto(
  skia: SkiaApi,
  photo: SkImage,
  canvas: ClimbCanvas,
  { point, canvasPixelsPerScreenPoint }: WallTouch,
): Ring | null {
  // One pixel of the patch is one screen point.
  const pixelWidth = canvasPixelsPerScreenPoint / canvas.photoWidth;
  const pixelHeight = canvasPixelsPerScreenPoint / canvas.photoHeight;
  const [width, height] = [PATCH_SIZE * pixelWidth, PATCH_SIZE * pixelHeight];
  const area = { x: point.x - width / 2, y: point.y - height / 2, width, height };
  const circle = fitHold(readPatch(skia, photo, area));
  return (
    circle && {
      ...clampToCanvas({ x: area.x + circle.x * pixelWidth, y: area.y + circle.y * pixelHeight }),
      size: Math.max(circle.radius + RING_GAP, MIN_RADIUS) * pixelWidth,
    }
  );
}

/** `findRingInPhoto` in the pixels of a detail photo. The touch and the ring are on `canvas`. */
export function findRingInDetailPhoto(
  skia: SkiaApi,
  image: SkImage,
  photo: DetailPhoto,
  canvas: ClimbCanvas,
  touch: WallTouch,
): Ring | null {
  const canvasSize = getCanvasSize(canvas);
  const projection = getDetailProjection(photo, photo, canvasSize);
  const photoPoint = projectPixelPoint(
    invertProjection(projection),
    toPixelPoint(touch.point, canvasSize),
  );
  const { scale } = getLocalSimilarity(projection, photoPoint);
  const ring = findRingInPhoto(skia, image, toPhotoCanvas({ ...photo, path: photo.uri }), {
    point: toNormalizedPoint(photoPoint, photo),
    canvasPixelsPerScreenPoint: touch.canvasPixelsPerScreenPoint / scale,
  });
  if (!ring) return null;
  const pixelCenter = projectPixelPoint(projection, toPixelPoint(ring, photo));
  return {
    ...clampToCanvas(toNormalizedPoint(pixelCenter, canvasSize)),
    size: (ring.size * photo.width * scale) / canvasSize.width,
  };
}

/** In the unit of a hold's `size`. */
function getSeparation(canvas: ClimbCanvas, first: Point, second: Point): number {
  return (
    getDistance(toTouchTarget(canvas, first), toTouchTarget(canvas, second)) / canvas.photoWidth
  );
}

/** The hold that already has about this ring. */
export function findHoldWithRing(climb: Climb, ring: Ring): Hold | undefined {
  return climb.holds.find(
    (hold) => getSeparation(climb, hold, ring) < Math.min(hold.size, ring.size) / 3,
  );
}

/**
 * Adds a hold with `fittedRing`, or else with the size of its nearest neighbour. Rings that would
 * overlap shrink in proportion.
 */
export function placeHold(
  climb: Climb,
  fields: Pick<Hold, 'id' | 'type'>,
  touch: WallTouch,
  fittedRing: Ring | null,
): Climb {
  const pointSize = touch.canvasPixelsPerScreenPoint / climb.photoWidth;
  const { x, y } = fittedRing ?? touch.point;
  const neighbors = climb.holds
    .filter(({ size }) => size <= MAX_SHRINKABLE_RADIUS * pointSize)
    .map((hold) => ({ hold, space: getSeparation(climb, hold, { x, y }) - RING_GAP * pointSize }))
    .filter(({ space }) => space > 0)
    .sort((a, b) => a.space - b.space);
  const preferredSize =
    fittedRing?.size ??
    clamp(
      neighbors.at(0)?.hold.size ?? Infinity,
      2 * MIN_RADIUS * pointSize,
      DEFAULT_RADIUS * pointSize,
    );

  let size = Math.min(preferredSize, 1);
  const shrunkHolds = new Map<Hold, Hold>();
  for (const { hold, space } of neighbors) {
    const factor = space / (hold.size + size);
    if (factor >= 1) continue;
    size *= factor;
    shrunkHolds.set(hold, { ...hold, size: hold.size * factor });
  }
  const holds = mapChanged(climb.holds, (hold) => shrunkHolds.get(hold) ?? hold);
  return addHolds({ ...climb, holds }, [
    { ...fields, role: null, x, y, size, rotation: 0, label: '' },
  ]);
}
