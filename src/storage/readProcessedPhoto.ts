import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/services/DrawingContext';
import { encodeJpegIfDecodable, type ImageOperations } from '@/services/ImageProcessor';

import { loadImage } from './loadImage';
import { createStagingPath } from './mediaFiles';
import type { PhotoServices } from './photos';

/**
 * Has the image processor apply `operations` off the JS thread, and passes the temporary result to
 * `readContent`. Null if the file at `path` is missing or damaged.
 */
export async function readProcessedPhoto<Content>(
  services: PhotoServices,
  path: string,
  operations: ImageOperations,
  readContent: (processedPath: string) => Promise<Content | null>,
): Promise<Content | null> {
  const { files, imageProcessor } = services;
  if (!(await files.getSize(path))) return null;
  const image = await encodeJpegIfDecodable(imageProcessor, files.getUri(path), operations);
  if (!image) return null;
  const processedPath = createStagingPath(services, '.jpg');
  try {
    await files.moveFromUri(image.uri, processedPath);
    return await readContent(processedPath);
  } finally {
    await files.removePath(processedPath);
  }
}

/** Like `loadImage`, but the JS thread decodes only the reduced photo. */
export function loadReducedImage(
  skia: SkiaApi,
  services: PhotoServices,
  path: string,
  maxSide: number,
): Promise<SkImage | null> {
  return readProcessedPhoto(services, path, { maxSide }, (reducedPath) =>
    loadImage(skia, services.files, reducedPath),
  );
}
