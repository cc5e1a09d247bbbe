import {
  getPlacementMatrix,
  getSymbolBounds,
  getSymbolKey,
  resolveSymbolShapes,
} from '@/canvas/shapes/symbols';
import type { PlainShape, SymbolShape } from '@/canvas/shapes/types';
import { getBounds, getUnion } from '@/domain/geometry';
import type { Point, Rect } from '@/domain/types';

/** The bounding box of `rect` after the affine `matrix`. */
function transformRect(rect: Rect, matrix: number[], padding: number): Rect {
  const [scaleX, skewX, shiftX, skewY, scaleY, shiftY] = matrix;
  const centerX = rect.x + rect.width / 2;
  const centerY = rect.y + rect.height / 2;
  const width = Math.abs(scaleX * rect.width) + Math.abs(skewX * rect.height) + 2 * padding;
  const height = Math.abs(skewY * rect.width) + Math.abs(scaleY * rect.height) + 2 * padding;
  return {
    x: scaleX * centerX + skewX * centerY + shiftX - width / 2,
    y: skewY * centerX + scaleY * centerY + shiftY - height / 2,
    width,
    height,
  };
}

/** For absolute commands other than arcs and smooth curves. */
function listControlPoints(pathData: string): Point[] {
  const points: Point[] = [];
  for (const command of pathData.match(/[A-Z][^A-Z]*/g) ?? []) {
    const values = (command.match(/-?[\d.]+/g) ?? []).map(Number);
    values.forEach((value, index) => {
      if (command[0] === 'H') points.push({ ...points[points.length - 1], x: value });
      else if (command[0] === 'V') points.push({ ...points[points.length - 1], y: value });
      else if (index % 2 === 1) points.push({ x: values[index - 1], y: value });
    });
  }
  return points;
}

/** A curve stays within its control points. Null for a shape that is not such a path. */
export function findPathBounds(shape: PlainShape, padding: number): Rect | null {
  if (shape.kind !== 'path' || /[ASTa-z]/.test(shape.pathData)) return null;
  return transformRect(
    getBounds(listControlPoints(shape.pathData), 0),
    getPlacementMatrix(shape, shape.scale, shape.rotation),
    (shape.strokeWidth ?? 1) / 2 + padding,
  );
}

/** Roughly square parts cover a diagonal limb with far less area than its bounding box does. */
function splitRect(rect: Rect): Rect[] {
  const partCount = Math.max(1, Math.round(rect.width / rect.height));
  const width = rect.width / partCount;
  return Array.from({ length: partCount }, (_, index) => ({
    ...rect,
    x: rect.x + index * width,
    width,
  }));
}

/** In the definition's units. Empty unless `findPathBounds` knows each of its shapes. */
function measureDefinition(symbol: SymbolShape): Rect[] {
  const rects = resolveSymbolShapes(symbol).map((shape) => findPathBounds(shape, 0));
  return rects.every((rect) => rect !== null) ? splitRect(getUnion(rects)) : [];
}

const rectsBySymbolKey = new Map<string, Rect[]>();

/** Rectangles that together cover what `symbol` draws, more closely than `getSymbolBounds`. */
export function getSymbolRects(symbol: SymbolShape, padding: number): Rect[] {
  const key = getSymbolKey({ ...symbol, opacity: undefined });
  const rects = rectsBySymbolKey.get(key) ?? measureDefinition(symbol);
  rectsBySymbolKey.set(key, rects);
  return rects.length > 0
    ? rects.map((rect) => transformRect(rect, symbol.matrix, padding))
    : [getSymbolBounds(symbol, padding)];
}
