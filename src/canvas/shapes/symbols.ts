import { getRectBetween } from '@/domain/geometry';
import type { Point, Rect } from '@/domain/types';

import { CURRENT_COLOR, type PlainShape, type SymbolShape } from './types';

/** The matrix that scales, rotates clockwise by `degrees`, then moves the origin to (x, y). */
export function getPlacementMatrix({ x, y }: Point, scale: number, degrees: number): number[] {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const cosine = scale * Math.cos(radians);
  const sine = scale * Math.sin(radians);
  return [cosine, -sine, x, sine, cosine, y, 0, 0, 1];
}

/** Equal for symbols that differ only in `matrix`. */
export function getSymbolKey({ definition, color, outlineWidth, opacity }: SymbolShape): string {
  'worklet';
  return `${definition.id},${color ?? ''},${outlineWidth ?? ''},${opacity ?? ''}`;
}

/** The definition's shapes in the symbol's style. */
export function resolveSymbolShapes(symbol: SymbolShape): PlainShape[] {
  'worklet';
  const { definition, color, outlineWidth, opacity } = symbol;
  return definition.shapes.map((shape) => ({
    ...shape,
    fill: shape.fill === CURRENT_COLOR ? color : shape.fill,
    stroke: shape.stroke === CURRENT_COLOR ? color : shape.stroke,
    strokeWidth: shape.strokeWidth ?? outlineWidth,
    opacity: opacity === undefined ? shape.opacity : opacity * (shape.opacity ?? 1),
  }));
}

export function getSymbolBounds(
  { definition, matrix, outlineWidth = 0 }: SymbolShape,
  padding: number,
): Rect {
  const [scaleX, skewX, x, skewY, scaleY, y] = matrix;
  const scale = Math.max(Math.hypot(scaleX, skewY), Math.hypot(skewX, scaleY));
  return getRectBetween(
    { x, y },
    { x, y },
    (definition.radius + outlineWidth / 2) * scale + padding,
  );
}
