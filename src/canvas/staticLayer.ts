import type { SkPicture } from '@shopify/react-native-skia';

import type { DrawingContext } from '@/services/DrawingContext';

import { recordShapes } from './renderers/recordShapes';
import type { Shape } from './shapes/types';

const CHUNK_SIZE = 100;

/** Keyed by the chunk's first shape. */
const recordedChunks = new WeakMap<Shape, { shapes: Shape[]; picture: SkPicture }>();

function recordChunk(drawing: DrawingContext, shapes: Shape[]): SkPicture {
  const cached = recordedChunks.get(shapes[0]);
  const isUnchanged =
    cached?.shapes.length === shapes.length &&
    cached.shapes.every((shape, index) => shape === shapes[index]);
  if (isUnchanged) return cached.picture;
  const picture = recordShapes(drawing, shapes);
  recordedChunks.set(shapes[0], { shapes, picture });
  return picture;
}

/** Records `shapes` in chunks, so that changing one of 300 holds records one chunk again. */
export function recordStaticLayer(drawing: DrawingContext, shapes: Shape[]): SkPicture[] {
  const pictures: SkPicture[] = [];
  for (let start = 0; start < shapes.length; start += CHUNK_SIZE) {
    pictures.push(recordChunk(drawing, shapes.slice(start, start + CHUNK_SIZE)));
  }
  return pictures;
}
