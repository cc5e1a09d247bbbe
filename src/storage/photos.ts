import type { ClimbCanvas, Size } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import type { ImageOperations } from '@/services/ImageProcessor';

import { createMediaFilePath, createStagingPath } from './mediaFiles';

/** Older Android GPUs cannot draw a larger texture. */
export const MAX_PHOTO_SIDE = 4096;
export const MAX_DETAIL_PHOTO_SIDE = 2048;

export type PhotoServices = Pick<AppServices, 'createId' | 'files' | 'imageProcessor'>;

export interface Photo extends Size {
  /** A FileStore path. */
  path: string;
}

/** Writes an upright JPEG of the image, with no metadata, to the staging directory. */
export async function stagePhoto(
  services: PhotoServices,
  sourcePath: string,
  operations: Partial<ImageOperations> = {},
): Promise<Photo> {
  const { files, imageProcessor } = services;
  const { uri, width, height } = await imageProcessor.encodeJpeg(files.getUri(sourcePath), {
    maxSide: MAX_PHOTO_SIDE,
    ...operations,
  });
  const path = createStagingPath(services, '.jpg');
  await files.moveFromUri(uri, path);
  return { path, width, height };
}

/**
 * Passes a staged copy of the picked photo to `onStaged`, then removes the original, which still has
 * its location. After a failure only the original is left.
 */
export async function stagePickedPhoto(
  services: PhotoServices,
  pickedPath: string,
  onStaged: (photo: Photo) => void | Promise<void>,
  maxSide = MAX_PHOTO_SIDE,
): Promise<void> {
  const photo = await stagePhoto(services, pickedPath, { maxSide });
  try {
    await onStaged(photo);
  } catch (error) {
    await services.files.removePath(photo.path);
    throw error;
  }
  await services.files.removePath(pickedPath);
}

/** Copies the photo into a climb's directory. The source stays, so a failed save can be retried. */
export async function storePhoto(
  services: PhotoServices,
  photo: Photo,
  mediaDirectory: string,
): Promise<Photo> {
  const path = createMediaFilePath(services, mediaDirectory, 'jpg');
  await services.files.copyFile(photo.path, path);
  return { ...photo, path };
}

export function toPhotoCanvas({ path, width, height }: Photo): ClimbCanvas {
  return { canvasType: 'photo', photoUri: path, photoWidth: width, photoHeight: height };
}
