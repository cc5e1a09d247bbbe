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

/** The corners, the edges and the box itself, as fractions of the box. */
export const CROP_HANDLES: Point[] = [0, 0.5, 1].flatMap((y) => [0, 0.5, 1].map((x) => ({ x, y })));

export function getCropHandlePoint(crop: Rect, handle: Point): Point {
  return { x: crop.x + handle.x * crop.width, y: crop.y + handle.y * crop.height };
}

/** On one axis: 0 or 1 near an end of the range, 0.5 between them, and null outside. */
function findHandleFraction(
  start: number,
  length: number,
  value: number,
  tolerance: number,
): number | null {
  'worklet';
  if (value < start - tolerance || value > start + length + tolerance) return null;
  // The middle third of a small box still moves it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (value < start + innerTolerance) return 0;
  return value > start + length - innerTolerance ? 1 : 0.5;
}

/** An index into CROP_HANDLES, or -1. `point` and `tolerance` are normalised. */
export function findCropHandleIndex(crop: Rect, point: Point, tolerance: Point): number {
  'worklet';
  const x = findHandleFraction(crop.x, crop.width, point.x, tolerance.x);
  const y = findHandleFraction(crop.y, crop.height, point.y, tolerance.y);
  return CROP_HANDLES.findIndex((handle) => handle.x === x && handle.y === y);
}

/** Returns the start and length of a range whose handle at `fraction` is moved to `value`. */
function moveRange(
  start: number,
  length: number,
  fraction: number,
  value: number,
): [number, number] {
  'worklet';
  if (fraction === 0.5) return [clamp(value - length / 2, 0, 1 - length), length];
  if (fraction === 1) return [start, Math.max(value - start, MIN_CROP_SIDE)];
  const movedStart = Math.min(value, start + length - MIN_CROP_SIDE);
  return [movedStart, start + length - movedStart];
}

/** Moves one of CROP_HANDLES towards `point`. The box stays on the photo and keeps a minimum size. */
export function moveCropHandle(crop: Rect, handle: Point, point: Point): Rect {
  'worklet';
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
