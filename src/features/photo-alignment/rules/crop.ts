import { clamp, clampToCanvas, getCorners, getRectBetween, UNIT_RECT } from '@/domain/geometry';
import type { PhotoAlignment, Point, Rect } from '@/domain/types';

/** Normalised. */
const MIN_CROP_SIDE = 0.1;

/** The photo is rotated clockwise first; `crop` is normalised against the rotated photo. */
export interface PhotoCrop {
  quarterTurns: number;
  crop: Rect;
}

export const NO_CROP: PhotoCrop = { quarterTurns: 0, crop: UNIT_RECT };

export function getCropHandlePoint(crop: Rect, handle: Point): Point {
  return { x: crop.x + handle.x * crop.width, y: crop.y + handle.y * crop.height };
}

/** Returns the start and length of a range whose end at `fraction` 0 or 1 is moved to `value`. */
function moveRange(
  start: number,
  length: number,
  fraction: number,
  value: number,
): [number, number] {
  'worklet';
  if (fraction === 0.5) return [start, length];
  if (fraction === 1) return [start, Math.max(value - start, MIN_CROP_SIDE)];
  const movedStart = Math.min(value, start + length - MIN_CROP_SIDE);
  return [movedStart, start + length - movedStart];
}

/** Moves one of BOX_HANDLES towards `point`. The box stays on the photo and keeps a minimum size. */
export function moveCropHandle(crop: Rect, handle: Point, point: Point): Rect {
  'worklet';
  if (handle.x === 0.5 && handle.y === 0.5) {
    const { width, height } = crop;
    return {
      x: clamp(point.x - width / 2, 0, 1 - width),
      y: clamp(point.y - height / 2, 0, 1 - height),
      width,
      height,
    };
  }
  const [x, width] = moveRange(crop.x, crop.width, handle.x, point.x);
  const [y, height] = moveRange(crop.y, crop.height, handle.y, point.y);
  return { x, y, width, height };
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
