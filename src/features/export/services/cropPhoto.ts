import type { SkImage } from '@shopify/react-native-skia';

import { getCanvasSize, toNormalizedPoint } from '@/domain/geometry';
import type { ClimbCanvas, Rect } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { toJpegDataUri } from '@/services/base64';
import { encodeJpegIfDecodable } from '@/services/ImageProcessor';
import { loadImage } from '@/storage/loadImage';
import { createStagingPath } from '@/storage/mediaFiles';

import { intersectPixels } from '../rules/cropGeometry';
import type { ExportRuntime } from '../types';
import { waitForNativeCall } from './waitForNativeCall';

export interface CropRequest {
  climb: ClimbCanvas;
  /** In canvas pixels. It may reach past the canvas. */
  crop: Rect;
  /** The most pixels that the result has on its longer side. */
  maxSide: number;
}

export interface CroppedPhoto<Content> {
  content: Content;
  /** The canvas pixels that it shows. */
  area: Rect;
}

/** The image processor works off the JS thread, where decoding a whole photo would block Cancel. */
async function cropPhoto<Content>(
  services: AppServices,
  { climb, crop, maxSide }: CropRequest,
  readContent: (path: string) => Promise<Content | null>,
): Promise<CroppedPhoto<Content> | null> {
  const { files, imageProcessor } = services;
  if (!climb.photoUri || !(await files.getSize(climb.photoUri))) return null;

  const canvasSize = getCanvasSize(climb);
  const area = intersectPixels(crop, { x: 0, y: 0, ...canvasSize });
  const image = await encodeJpegIfDecodable(imageProcessor, files.getUri(climb.photoUri), {
    crop: {
      ...toNormalizedPoint(area, canvasSize),
      width: area.width / canvasSize.width,
      height: area.height / canvasSize.height,
    },
    maxSide,
  });
  if (!image) return null;
  const path = createStagingPath(services, '.jpg');
  try {
    await files.moveFromUri(image.uri, path);
    const content = await readContent(path);
    return content === null ? null : { content, area };
  } finally {
    await files.removePath(path);
  }
}

/** Null for a blank canvas or a missing or damaged photo. */
export function cropPhotoToDataUri(
  services: AppServices,
  request: CropRequest,
  signal: AbortSignal,
): Promise<CroppedPhoto<string> | null> {
  const call = cropPhoto(services, request, async (path) =>
    toJpegDataUri(await services.files.readBytes(path)),
  );
  return waitForNativeCall(services.clock, call, signal);
}

/** Null for a blank canvas or a missing or damaged photo. The caller disposes the image. */
export function cropPhotoToImage(
  { services, drawing }: ExportRuntime,
  request: CropRequest,
  signal: AbortSignal,
): Promise<CroppedPhoto<SkImage> | null> {
  const call = cropPhoto(services, request, (path) =>
    loadImage(drawing.skia, services.files, path),
  );
  return waitForNativeCall(services.clock, call, signal, (photo) => photo?.content.dispose());
}
