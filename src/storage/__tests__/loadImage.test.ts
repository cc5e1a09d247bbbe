import { Skia } from '@shopify/react-native-skia';

import { createSurface, readRgbaPixels, renderImage } from '@/services/offscreen';

import { drawImage } from '../loadImage';

test('drawImage averages the pixels of an image that it reduces', () => {
  const blackEdgeOnWhite = renderImage(Skia, { width: 8, height: 8 }, (canvas) => {
    canvas.clear(Skia.Color('white'));
    canvas.drawRect({ x: 0, y: 0, width: 2, height: 8 }, Skia.Paint());
  });
  const pixel = { x: 0, y: 0, width: 1, height: 1 };
  const canvas = createSurface(Skia, pixel).getCanvas();

  drawImage(canvas, blackEdgeOnWhite, pixel);

  expect(readRgbaPixels(canvas, pixel)[0]).toBe(191);
});
