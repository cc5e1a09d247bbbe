import type { ImageFormat, SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/types';

import type { SkiaApi } from './DrawingContext';

// Skia's enums are values of a module that loads React Native; the compiler checks this copy.
const JPEG_FORMAT: ImageFormat.JPEG = 3;

/** Draws on a CPU surface. The caller disposes the image. */
export function renderImage(
  skia: SkiaApi,
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make(${width}, ${height}) returned null`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** `quality` runs from 0 to 1. */
export function renderJpeg(
  skia: SkiaApi,
  size: Size,
  quality: number,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const image = renderImage(skia, size, draw);
  try {
    return image.encodeToBytes(JPEG_FORMAT, Math.round(quality * 100));
  } finally {
    image.dispose();
  }
}
