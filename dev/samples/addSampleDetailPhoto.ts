import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { addDetailPhoto } from '@/domain/edits/detailPhotos';
import { getCorners } from '@/domain/geometry';
import type { Climb, Rect } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { JPEG_QUALITY } from '@/services/ImageProcessor';
import { renderJpeg } from '@/services/offscreen';
import { createMediaFilePath } from '@/storage/mediaFiles';

import { drawGrain } from './drawCrag';

const MAGNIFICATION = 2;

/** Draws the normalised `area` of the wall again, larger and with a finer grain. */
export async function addSampleDetailPhoto(
  services: AppServices,
  climb: Climb,
  area: Rect,
  drawWall: (canvas: SkCanvas) => void,
): Promise<Climb> {
  const size = {
    width: Math.round(MAGNIFICATION * area.width * climb.photoWidth),
    height: Math.round(MAGNIFICATION * area.height * climb.photoHeight),
  };
  const bytes = renderJpeg(Skia, size, JPEG_QUALITY, (canvas) => {
    canvas.scale(MAGNIFICATION, MAGNIFICATION);
    canvas.translate(-area.x * climb.photoWidth, -area.y * climb.photoHeight);
    drawWall(canvas);
    drawGrain(canvas, 0.12, 0.16);
  });
  const uri = createMediaFilePath(services, climb.mediaDirectory, 'jpg');
  await services.files.writeBytes(uri, bytes);
  return addDetailPhoto(climb, { id: 'detail', uri, ...size, corners: getCorners(area) });
}
