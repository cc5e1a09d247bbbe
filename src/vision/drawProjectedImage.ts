import type {
  BlendMode,
  FilterMode,
  MipmapMode,
  SkCanvas,
  SkImage,
  SkPaint,
} from '@shopify/react-native-skia';

import type { Projection } from '@/domain/projection';
import type { SkiaApi } from '@/services/DrawingContext';

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const COPY_BLEND_MODE: BlendMode.Src = 1;
const LINEAR_FILTER: FilterMode.Linear = 1;
/** On a CPU surface, blending two mipmap levels is several times slower than reading one. */
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

/** On a CPU surface, copying pixels is much faster than blending them with an empty canvas. */
export function createCopyPaint(skia: SkiaApi): SkPaint {
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(COPY_BLEND_MODE);
  return paint;
}

/** `projection` maps the pixels of `image` to those of `canvas`. */
export function drawProjectedImage(
  canvas: SkCanvas,
  image: SkImage,
  projection: Projection,
  paint: SkPaint | null = null,
): void {
  canvas.save();
  canvas.concat(projection);
  // Native Skia accepts a null `paint`, but throws for an undefined one.
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP, paint);
  canvas.restore();
}
