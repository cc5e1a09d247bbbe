import type { ClimbFile } from '@/domain/climbFiles';
import type { AppServices } from '@/services/AppServices';
import { MAX_PHOTO_SIDE } from '@/storage/photos';
import { removeVideoLocation } from '@/storage/videoLocation';

import { hasLocationMetadata } from '../rules/hasLocationMetadata';

/** A file from another writer can contain location metadata, which a later share would include. */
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
