import type { SkCanvas } from '@shopify/react-native-skia';

import { createRandom } from '@/domain/random';
import type { Size } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';

const DISC_COUNT = 900;

/** Grey discs of many sizes, which give image registration its features. */
export function drawTexturedWall(
  skia: SkiaApi,
  canvas: SkCanvas,
  { width, height }: Size,
  seed: number,
): void {
  const random = createRandom(seed);
  const paint = skia.Paint();
  canvas.clear(skia.Color('#909090'));
  for (let index = 0; index < DISC_COUNT; index += 1) {
    const gray = random(0.2, 0.85);
    paint.setColor(Float32Array.of(gray, gray, gray, 1));
    canvas.drawCircle(
      random(0, width),
      random(0, height),
      width * (0.005 + 0.02 * random() ** 3),
      paint,
    );
  }
  paint.dispose();
}
