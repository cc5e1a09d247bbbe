import type {
  FilterMode,
  MipmapMode,
  SkCanvas,
  SkImage,
  SkPaint,
} from '@shopify/react-native-skia';

import type { Projection } from '@/domain/projection';

// Skia's enums are values of a module that loads React Native; the compiler checks these copies.
const LINEAR_FILTER: FilterMode.Linear = 1;
/** On a CPU surface, blending two mipmap levels is several times slower than reading one. */
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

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
