import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { getDetailProjection } from '@/domain/detailPhotos';
import type { DetailPhoto, Size } from '@/domain/types';
import { drawClipped } from '@/services/drawInBands';
import { drawImage } from '@/storage/loadImage';

/** Draws in canvas pixels, and leaves out what lies beside the canvas. */
export function drawDetailPhoto(
  canvas: SkCanvas,
  image: SkImage,
  photo: DetailPhoto,
  canvasSize: Size,
): void {
  const size = { width: image.width(), height: image.height() };
  drawClipped(canvas, { x: 0, y: 0, ...canvasSize }, () => {
    canvas.concat(getDetailProjection(photo, size, canvasSize));
    drawImage(canvas, image, { x: 0, y: 0, ...size });
  });
}
