import type { ClipOp, SkCanvas } from '@shopify/react-native-skia';

import { getUnion } from '@/domain/geometry';
import type { Rect } from '@/domain/types';

import type { SkiaApi } from './DrawingContext';
import type { Checkpoint } from './longTask';

// Skia's enums are values of a module that loads React Native; the compiler checks this copy.
const INTERSECT_CLIP: ClipOp.Intersect = 1;

/** For scaling a photo, which takes several times as long for each pixel as blending a layer. */
const PHOTO_BAND_PIXEL_COUNT = 30_000;
const LAYER_BAND_PIXEL_COUNT = 100_000;

export function drawClipped(
  canvas: SkCanvas,
  clip: Rect,
  draw: () => void,
  clipOperation: ClipOp = INTERSECT_CLIP,
): void {
  canvas.save();
  canvas.clipRect(clip, clipOperation, false);
  draw();
  canvas.restore();
}

/** Drawing on a CPU surface blocks the JS thread, so this draws `area` in horizontal bands. */
export async function drawInBands(
  canvas: SkCanvas,
  area: Rect,
  draw: () => void,
  checkpoint: Checkpoint,
  bandPixelCount = PHOTO_BAND_PIXEL_COUNT,
): Promise<void> {
  const bandHeight = Math.ceil(bandPixelCount / area.width);
  const bottom = area.y + area.height;
  for (let { y } = area; y < bottom; y += bandHeight) {
    drawClipped(canvas, { ...area, y, height: Math.min(bandHeight, bottom - y) }, draw);
    await checkpoint((y - area.y) / area.height);
  }
}

/** `drawInBands` for shapes and layers. Only the pixels inside one of `rects` change or take time. */
export async function drawInRects(
  skia: SkiaApi,
  canvas: SkCanvas,
  rects: Rect[],
  draw: () => void,
  checkpoint: Checkpoint,
): Promise<void> {
  if (rects.length === 0) return;
  const builder = skia.PathBuilder.Make();
  for (const rect of rects) builder.addRect(rect);
  const clip = builder.build();
  canvas.save();
  canvas.clipPath(clip, INTERSECT_CLIP, false);
  clip.dispose();
  builder.dispose();
  try {
    await drawInBands(canvas, getUnion(rects), draw, checkpoint, LAYER_BAND_PIXEL_COUNT);
  } finally {
    canvas.restore();
  }
}
