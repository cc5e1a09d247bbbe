import type { SkPicture } from '@shopify/react-native-skia';

import type { DrawingContext } from '@/services/DrawingContext';

import { recordPicture } from './renderers/recordPicture';
import { recordShapes } from './renderers/recordShapes';
import type { Shape } from './shapes/types';

const MAX_CHUNK_SIZE = 40;

interface Chunk {
  shapes: Shape[];
  picture: SkPicture;
}

const chunksByFirstShape = new WeakMap<Shape, Chunk>();

function findUnchangedChunk(shapes: Shape[], startIndex: number): Chunk | undefined {
  const chunk = chunksByFirstShape.get(shapes[startIndex]);
  const isUnchanged = chunk?.shapes.every((shape, index) => shape === shapes[startIndex + index]);
  return isUnchanged ? chunk : undefined;
}

/** It ends where a recorded chunk starts, so an insertion or deletion shifts no later chunk. */
function recordChunk(drawing: DrawingContext, shapes: Shape[], startIndex: number): Chunk {
  const maxEndIndex = Math.min(startIndex + MAX_CHUNK_SIZE, shapes.length);
  let endIndex = startIndex + 1;
  while (endIndex < maxEndIndex && !findUnchangedChunk(shapes, endIndex)) endIndex += 1;
  const chunkShapes = shapes.slice(startIndex, endIndex);
  const chunk = { shapes: chunkShapes, picture: recordShapes(drawing, chunkShapes) };
  chunksByFirstShape.set(shapes[startIndex], chunk);
  return chunk;
}

/** Records `shapes` in chunks, so that changing one of 300 holds records one chunk again. */
export function recordStaticLayer(drawing: DrawingContext, shapes: Shape[]): SkPicture {
  return recordPicture(drawing, (canvas) => {
    let index = 0;
    while (index < shapes.length) {
      const chunk = findUnchangedChunk(shapes, index) ?? recordChunk(drawing, shapes, index);
      canvas.drawPicture(chunk.picture);
      index += chunk.shapes.length;
    }
  });
}
