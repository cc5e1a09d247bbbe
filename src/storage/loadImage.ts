import type { FilterMode, MipmapMode, SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Rect, Size } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import type { FileStore } from '@/services/FileStore';
import { limitSize } from '@/services/ImageProcessor';
import { renderImage } from '@/services/offscreen';

import { MAX_PHOTO_SIDE } from './photos';

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const LINEAR_FILTER: FilterMode.Linear = 1;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;

/** Draws the whole image into `destination`. drawImageRectOptions ignores mipmaps, and aliases. */
export function drawImage(canvas: SkCanvas, image: SkImage, destination: Rect): void {
  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / image.width(), destination.height / image.height());
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP);
  canvas.restore();
}

/** Passes an image of which only the header is decoded to `readImage`. Null if there is none. */
function withLazyImage<Result>(
  skia: SkiaApi,
  bytes: Uint8Array,
  readImage: (image: SkImage, size: Size) => Result,
): Result | null {
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  try {
    return image && readImage(image, { width: image.width(), height: image.height() });
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** The upright size in the image's header. Null unless Skia knows the format. */
export function readImageSize(skia: SkiaApi, bytes: Uint8Array): Size | null {
  return bytes.length > 0 ? withLazyImage(skia, bytes, (_image, size) => size) : null;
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
  return withLazyImage(skia, await files.readBytes(path), (image, fullSize) => {
    // Drawing decodes it now. Otherwise the UI thread would, at its first draw.
    const size = limitSize(fullSize, maxSide);
    return renderImage(skia, size, (canvas) => drawImage(canvas, image, { x: 0, y: 0, ...size }));
  });
}
