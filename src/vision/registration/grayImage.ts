import type { SkImage, TileMode } from '@shopify/react-native-skia';

import { createScaling } from '@/domain/projection';
import type { Size } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import type { Checkpoint } from '@/services/longTask';
import { createSurface, readRgbaPixels } from '@/services/offscreen';

import { createCopyPaint, drawProjectedImage } from '../drawProjectedImage';

const BLUR_SIGMA = 1.2;
// Skia's enums are values of a module that loads React Native; the compiler checks this copy.
const DECAL_TILE_MODE: TileMode.Decal = 3;

export interface GrayImage extends Size {
  /** Four bytes for each pixel, of which the first is green: a close estimate of the luma. */
  bytes: Uint8Array;
  /** Pixels of this image for each pixel of its source. */
  scale: number;
}

/** Scales `image` so that its longer side is `side` pixels, and blurs it. */
export async function readGrayImage(
  skia: SkiaApi,
  image: SkImage,
  side: number,
  checkpoint: Checkpoint,
): Promise<GrayImage> {
  const scale = side / Math.max(image.width(), image.height());
  const width = Math.ceil(image.width() * scale);
  const height = Math.ceil(image.height() * scale);
  const bounds = { x: 0, y: 0, width, height };
  const surface = createSurface(skia, bounds);
  const blur = skia.ImageFilter.MakeBlur(BLUR_SIGMA, BLUR_SIGMA, DECAL_TILE_MODE, null);
  const blurPaint = createCopyPaint(skia);
  const imagePaint = createCopyPaint(skia);
  try {
    blurPaint.setImageFilter(blur);
    const canvas = surface.getCanvas();
    canvas.saveLayer(blurPaint);
    drawProjectedImage(canvas, image, createScaling(scale), imagePaint);
    await checkpoint();
    canvas.restore();
    await checkpoint();
    const bytes = readRgbaPixels(canvas, bounds).subarray(1);
    return { bytes, width, height, scale };
  } finally {
    for (const resource of [blurPaint, imagePaint, blur, surface]) resource.dispose();
  }
}
