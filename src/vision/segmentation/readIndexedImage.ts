import type { SkImage } from '@shopify/react-native-skia';

import { drawInBands } from '@/services/drawInBands';
import type { SkiaApi } from '@/services/DrawingContext';
import { createCheckpoint, createTaskContext } from '@/services/longTask';
import { createSurface, readRgbaPixels } from '@/services/offscreen';

import { createCopyPaint, drawProjectedImage } from '../drawProjectedImage';
import { createImageIndexer, type IndexedImage } from './indexedImage';

/** The rules' lengths in pixels assume an image of this area. */
const ANALYSIS_PIXEL_COUNT = 768 * 1024;
const BAND_HEIGHT = 128;

export async function readIndexedImage(
  skia: SkiaApi,
  photo: SkImage,
  checkpoint = createCheckpoint(createTaskContext()),
): Promise<IndexedImage> {
  const scale = Math.sqrt(ANALYSIS_PIXEL_COUNT / (photo.width() * photo.height()));
  const size = {
    width: Math.round(photo.width() * scale),
    height: Math.round(photo.height() * scale),
  };
  const surface = createSurface(skia, size);
  const paint = createCopyPaint(skia);
  try {
    const bounds = { x: 0, y: 0, ...size };
    const scaling = [size.width / photo.width(), 0, 0, 0, size.height / photo.height(), 0, 0, 0, 1];
    const canvas = surface.getCanvas();
    await drawInBands(
      canvas,
      bounds,
      () => drawProjectedImage(canvas, photo, scaling, paint),
      checkpoint,
    );
    const { image, addRows } = createImageIndexer(size);
    for (let y = 0; y < size.height; y += BAND_HEIGHT) {
      const height = Math.min(BAND_HEIGHT, size.height - y);
      addRows(readRgbaPixels(canvas, { ...bounds, y, height }), y);
      await checkpoint();
    }
    return image;
  } finally {
    paint.dispose();
    surface.dispose();
  }
}
