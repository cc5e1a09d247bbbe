import type { Shape, SymbolDefinition } from '@/canvas/shapes/types';

/** Equal for shapes that draw the same pixels. Skia has single precision. */
function getShapeKey(shape: Shape): string {
  return JSON.stringify(shape, (name, value: number | SymbolDefinition) => {
    if (typeof value === 'number') return Math.fround(value);
    return name === 'definition' ? value.id : value;
  });
}

/** Takes each frame's shapes, and returns those that are in only that frame or the one before. */
export type ShapeChangeTracker = (shapes: Shape[]) => Shape[];

export function createShapeChangeTracker(): ShapeChangeTracker {
  let latestShapes = new Map<string, Shape>();
  return (shapes) => {
    const previousShapes = latestShapes;
    latestShapes = new Map(shapes.map((shape) => [getShapeKey(shape), shape]));
    return [...previousShapes, ...latestShapes]
      .filter(([key]) => !previousShapes.has(key) || !latestShapes.has(key))
      .map(([, shape]) => shape);
  };
}
