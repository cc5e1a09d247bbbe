import type { Shape } from '@/canvas/shapes/types';
import { getBounds, getDistance, getRectBetween, interpolatePoint } from '@/domain/geometry';
import type { Point, Rect } from '@/domain/types';

import { findPathBounds, getSymbolRects } from './symbolRects';

/** Short segments cover a diagonal line with far less area than its bounding box does. */
function getLineRects(line: Point[], padding: number, maxSegmentLength: number): Rect[] {
  const rects: Rect[] = [];
  for (let index = 1; index < line.length; index += 1) {
    const length = getDistance(line[index - 1], line[index]);
    const segmentCount = Math.max(1, Math.ceil(length / maxSegmentLength));
    let start = line[index - 1];
    for (let segment = 1; segment <= segmentCount; segment += 1) {
      const end = interpolatePoint(line[index - 1], line[index], segment / segmentCount);
      rects.push(getRectBetween(start, end, padding));
      start = end;
    }
  }
  return rects;
}

// In frame pixels.
const ANTIALIASING_MARGIN = 2;
const MAX_SEGMENT_LENGTH = 48;

/**
 * Rectangles that together cover everything that `shape` draws inside `crop`. `pixelSize` is the
 * length of one frame pixel on the canvas.
 */
export function getCoveredRects(shape: Shape, crop: Rect, pixelSize: number): Rect[] {
  if (shape.kind === 'layer') {
    return shape.shapes.flatMap((part) => getCoveredRects(part, shape.bounds, pixelSize));
  }
  const margin = ANTIALIASING_MARGIN * pixelSize;
  if (shape.kind === 'symbol') return getSymbolRects(shape, margin);
  const padding = (shape.strokeWidth ?? 1) / 2 + margin;
  switch (shape.kind) {
    case 'circle':
      return [getRectBetween(shape, shape, shape.radius + padding)];
    case 'rect': {
      const corner = { x: shape.x + shape.width, y: shape.y + shape.height };
      return [getRectBetween(shape, corner, padding)];
    }
    case 'text':
      // No Latin letter is wider than the font size.
      return [getRectBetween(shape, shape, (shape.text.length * shape.fontSize) / 2 + padding)];
    case 'polylines':
      return shape.lines.flatMap((line) =>
        shape.fill
          ? getBounds(line, padding)
          : getLineRects(line, padding, MAX_SEGMENT_LENGTH * pixelSize),
      );
    case 'path':
      return [findPathBounds(shape, margin) ?? crop];
    case 'paragraph':
      // Only a renderer knows its extent.
      return [crop];
  }
}
