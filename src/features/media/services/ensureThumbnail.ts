import type { MediaKind } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { getThumbnailPath } from '@/storage/mediaFiles';

/** A card enlarges the part of a wall's thumbnail that has the route. */
const THUMBNAIL_SIDE = 960;

/** Returns the path of a photo's or video's thumbnail, which is made first if the cache lacks it. */
export async function ensureThumbnail(
  { files, imageProcessor, createVideoThumbnail }: AppServices,
  mediaPath: string,
  kind: MediaKind,
): Promise<string> {
  const thumbnailPath = getThumbnailPath(mediaPath);
  if ((await files.getSize(thumbnailPath)) !== null) return thumbnailPath;

  const mediaUri = files.getUri(mediaPath);
  const thumbnailUri =
    kind === 'video'
      ? await createVideoThumbnail(mediaUri)
      : (await imageProcessor.encodeJpeg(mediaUri, { maxSide: THUMBNAIL_SIDE })).uri;
  await files.moveFromUri(thumbnailUri, thumbnailPath);
  return thumbnailPath;
}
