import type { FilterMode, MipmapMode, SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import type { FileStore } from '@/services/FileStore';
import { limitSize } from '@/services/ImageProcessor';
import { renderImage } from '@/services/offscreen';

import { MAX_PHOTO_SIDE } from './photos';

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const LINEAR_FILTER: FilterMode.Linear = 1;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;

/** Draws the whole image into `destination`. Plain drawImageRect aliases when it scales down. */
export function drawImage(canvas: SkCanvas, image: SkImage, destination: Rect): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, source, destination, LINEAR_FILTER, LINEAR_MIPMAP);
}

/**
 * Decodes a stored photo, scaled down to `maxSide` if it is larger. The caller disposes the image.
 * Returns null if the file is missing or is not an image.
 */
export async function loadImage(
  skia: SkiaApi,
  files: FileStore,
  path: string,
  maxSide = MAX_PHOTO_SIDE,
): Promise<SkImage | null> {
  if (!(await files.getSize(path))) return null;
  // On Android, Data.fromURI never settles for a file that it cannot read.
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(await files.readBytes(path)));
  if (!image || Math.max(image.width(), image.height()) <= maxSide) return image;
  try {
    const size = limitSize({ width: image.width(), height: image.height() }, maxSide);
    return renderImage(skia, size, (canvas) => drawImage(canvas, image, { x: 0, y: 0, ...size }));
  } finally {
    image.dispose();
  }
}
