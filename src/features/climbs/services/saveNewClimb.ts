import { BLANK_CANVAS, createClimb } from '@/domain/edits/climb';
import type { ClimbDetails } from '@/domain/types';
import { createMediaDirectoryPath, removeMediaDirectory } from '@/storage/mediaFiles';
import { type Photo, storePhoto, toPhotoCanvas } from '@/storage/photos';
import type { AppRuntime } from '@/store/appRuntime';

/** Stores a climb on a copy of `photo`, or on a blank canvas, and returns its id. */
export async function saveNewClimb(
  { services, repository }: Pick<AppRuntime, 'services' | 'repository'>,
  details: ClimbDetails,
  photo: Photo | null,
): Promise<string> {
  const id = services.createId();
  const mediaDirectory = createMediaDirectoryPath(services);
  try {
    const canvas = photo
      ? toPhotoCanvas(await storePhoto(services, photo, mediaDirectory))
      : BLANK_CANVAS;
    await repository.putClimb(
      createClimb({
        ...details,
        ...canvas,
        id,
        mediaDirectory,
        createdAt: new Date().toISOString(),
      }),
    );
    return id;
  } catch (error) {
    await removeMediaDirectory(services.files, mediaDirectory);
    throw error;
  }
}
