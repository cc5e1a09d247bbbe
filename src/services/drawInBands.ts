import type { ClipOp, SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '@/domain/types';

import type { Checkpoint } from './longTask';

// Skia's enums are values of a module that loads React Native; the compiler checks this copy.
const INTERSECT_CLIP: ClipOp.Intersect = 1;

const BAND_PIXEL_COUNT = 30_000;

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
): Promise<void> {
  const bandHeight = Math.ceil(BAND_PIXEL_COUNT / area.width);
  const bottom = area.y + area.height;
  for (let { y } = area; y < bottom; y += bandHeight) {
    drawClipped(canvas, { ...area, y, height: Math.min(bandHeight, bottom - y) }, draw);
    await checkpoint((y - area.y) / area.height);
  }
}
