import { clampToCanvas, getCorners, getRectBetween, UNIT_RECT } from '@/domain/geometry';
import type { PhotoAlignment, Point, Rect } from '@/domain/types';

/** Normalised. */
const MIN_CROP_SIDE = 0.1;

/** The photo is rotated clockwise first; `crop` is normalised against the rotated photo. */
export interface PhotoCrop {
  quarterTurns: number;
  crop: Rect;
}

export const NO_CROP: PhotoCrop = { quarterTurns: 0, crop: UNIT_RECT };

/** Moves one corner towards `point`, stopping short of the opposite one. */
export function moveCorner(crop: Rect, cornerIndex: number, point: Point): Rect {
  'worklet';
  const corners = getCorners(crop);
  const corner = corners[cornerIndex];
  const opposite = corners[(cornerIndex + 2) % 4];
  const limitCoordinate = (axis: keyof Point): number =>
    corner[axis] < opposite[axis]
      ? Math.min(point[axis], opposite[axis] - MIN_CROP_SIDE)
      : Math.max(point[axis], opposite[axis] + MIN_CROP_SIDE);
  return getRectBetween(opposite, { x: limitCoordinate('x'), y: limitCoordinate('y') });
}

/** Where a normalised point goes when its photo is rotated clockwise. */
function rotatePoint(point: Point, quarterTurns: number): Point {
  return quarterTurns === 0 ? point : rotatePoint({ x: 1 - point.y, y: point.x }, quarterTurns - 1);
}

/** Rotates the photo further. The crop keeps the same image content. */
export function rotateCrop({ quarterTurns, crop }: PhotoCrop, addedTurns: number): PhotoCrop {
  const [topLeft, , bottomRight] = getCorners(crop).map((corner) =>
    rotatePoint(corner, addedTurns),
  );
  return {
    quarterTurns: (quarterTurns + addedTurns) % 4,
    crop: getRectBetween(topLeft, bottomRight),
  };
}

/** A crop as a photo replacement: two of its corners become the new photo's corners. */
export function getCropAlignment({ quarterTurns, crop }: PhotoCrop): PhotoAlignment {
  const [topLeft, , bottomRight] = getCorners(crop).map((corner) =>
    clampToCanvas(rotatePoint(corner, (4 - quarterTurns) % 4)),
  );
  return {
    fromPoints: [topLeft, bottomRight],
    toPoints: [
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ],
  };
}
