import type { ClimbCanvas, Point, Rect, Size } from './types';

/** The whole of a canvas or photo, normalised. */
export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, progress: number): Point {
  'worklet';
  return {
    x: from.x * (1 - progress) + to.x * progress,
    y: from.y * (1 - progress) + to.y * progress,
  };
}

/** The unit vector from `from` to `to`; straight up if they coincide. */
export function getDirection(from: Point, to: Point): Point {
  'worklet';
  const distance = getDistance(from, to);
  if (distance === 0) return { x: 0, y: -1 };
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

export function translatePoint(point: Point, direction: Point, distance: number): Point {
  'worklet';
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function clampToCircle(point: Point, center: Point, radius: number): Point {
  'worklet';
  return getDistance(center, point) <= radius
    ? point
    : translatePoint(center, getDirection(center, point), radius);
}

export function toPixelPoint(point: Point, canvasSize: Size): Point {
  'worklet';
  return { x: point.x * canvasSize.width, y: point.y * canvasSize.height };
}

export function toNormalizedPoint(pixelPoint: Point, canvasSize: Size): Point {
  'worklet';
  return { x: pixelPoint.x / canvasSize.width, y: pixelPoint.y / canvasSize.height };
}

export function clampToCanvas(point: Point): Point {
  'worklet';
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

export function isOnCanvas(point: Point): boolean {
  'worklet';
  return point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1;
}

export function getCanvasSize(canvas: ClimbCanvas): Size {
  return { width: canvas.photoWidth, height: canvas.photoHeight };
}

/** The bounding box of one or more points, grown by `padding` on each side. */
export function getBounds(points: Point[], padding: number): Rect {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues) - padding;
  const y = Math.min(...yValues) - padding;
  return {
    x,
    y,
    width: Math.max(...xValues) + padding - x,
    height: Math.max(...yValues) + padding - y,
  };
}

/** The bounding box of one or more rectangles. */
export function getUnion(rects: Rect[]): Rect {
  const corners = rects.flatMap(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y: y + height },
  ]);
  return getBounds(corners, 0);
}

/** The rectangle with these opposite corners, grown by `padding` on each side. */
export function getRectBetween(first: Point, second: Point, padding = 0): Rect {
  'worklet';
  return {
    x: Math.min(first.x, second.x) - padding,
    y: Math.min(first.y, second.y) - padding,
    width: Math.abs(second.x - first.x) + 2 * padding,
    height: Math.abs(second.y - first.y) + 2 * padding,
  };
}

/** Clockwise from the top left. */
export function getCorners({ x, y, width, height }: Rect): Point[] {
  'worklet';
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Twice the triangle's area, negative if its corners run anticlockwise. */
export function getSignedArea(a: Point, b: Point, c: Point): number {
  'worklet';
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

export function doRectsOverlap(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function containsPoint({ x, y, width, height }: Rect, point: Point, margin = 0): boolean {
  return (
    point.x >= x - margin &&
    point.x <= x + width + margin &&
    point.y >= y - margin &&
    point.y <= y + height + margin
  );
}
