import type { AppServices } from '@/services/AppServices';
import { MAX_PHOTO_SIDE } from '@/storage/photos';
import { removeVideoLocation } from '@/storage/videoLocation';

import type { ClimbFile } from '../rules/climbFiles';
import { hasLocationMetadata } from '../rules/hasLocationMetadata';

/** A file from another writer may say where it was taken, and could be shared on from here. */
export async function removeLocation(
  { files, imageProcessor }: AppServices,
  { kind, path }: ClimbFile,
): Promise<void> {
  if (kind === 'video') {
    await removeVideoLocation(files, path);
  } else if (kind === 'photo' && hasLocationMetadata(await files.readBytes(path))) {
    const { uri } = await imageProcessor.encodeJpeg(files.getUri(path), {
      maxSide: MAX_PHOTO_SIDE,
    });
    await files.removePath(path);
    await files.moveFromUri(uri, path);
  }
}
