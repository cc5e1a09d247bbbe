import { getPixelBounds, getPlacedLength, sortDetailPhotos } from '@/domain/detailPhotos';
import { doRectsOverlap, getCenter, getDistance } from '@/domain/geometry';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { DetailPhoto, Rect, Size } from '@/domain/types';
import { MAX_DETAIL_PHOTO_SIDE } from '@/storage/photos';

const MIN_DECODED_SIDE = 128;
const BYTES_PER_PIXEL = 4;
/** Mipmaps add a third, and an image stays in memory until its replacement is decoded. */
const MAX_PLANNED_BYTES = 36 * BYTES_PER_MEGABYTE;

export interface PlannedPhoto {
  photo: DetailPhoto;
  /** The most pixels to decode on the photo's longer side. A power of two. */
  maxSide: number;
  isVisible: boolean;
}

/** An upper bound for any aspect ratio. */
function getByteCount(plan: PlannedPhoto[]): number {
  return plan.reduce((sum, { maxSide }) => sum + maxSide ** 2 * BYTES_PER_PIXEL, 0);
}

/**
 * The decoded size of each photo, in drawing order, for a view of `visibleArea` (in canvas pixels)
 * at `scale` output pixels per canvas pixel. Photos near the view's centre get their memory first.
 */
export function planDecoding(
  photos: DetailPhoto[],
  canvasSize: Size,
  visibleArea: Rect,
  scale: number,
): PlannedPhoto[] {
  const plan = sortDetailPhotos(photos, canvasSize).map((photo) => ({
    photo,
    maxSide: MIN_DECODED_SIDE,
    isVisible: doRectsOverlap(getPixelBounds(photo, canvasSize), visibleArea),
  }));
  const getCenterDistance = ({ photo }: PlannedPhoto): number =>
    getDistance(getCenter(getPixelBounds(photo, canvasSize)), getCenter(visibleArea));
  const visibleItems = plan
    .filter(({ isVisible }) => isVisible)
    .sort((a, b) => getCenterDistance(a) - getCenterDistance(b));

  for (let side = MIN_DECODED_SIDE; side < MAX_DETAIL_PHOTO_SIDE; side *= 2) {
    const addedByteCount = 3 * side ** 2 * BYTES_PER_PIXEL;
    for (const item of visibleItems) {
      const { photo, maxSide } = item;
      const neededSide = Math.min(
        getPlacedLength(photo, canvasSize) * scale,
        Math.max(photo.width, photo.height),
      );
      const isAffordable = getByteCount(plan) + addedByteCount <= MAX_PLANNED_BYTES;
      if (maxSide === side && side < neededSide && isAffordable) item.maxSide = 2 * side;
    }
  }
  return plan;
}
