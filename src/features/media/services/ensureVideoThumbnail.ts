import type { AppServices } from '@/services/AppServices';
import { getThumbnailPath } from '@/storage/mediaFiles';

/** Returns the path of the video's thumbnail, which is made first if the cache lacks it. */
export async function ensureVideoThumbnail(
  { files, captureVideoFrame }: AppServices,
  videoPath: string,
): Promise<string> {
  const thumbnailPath = getThumbnailPath(videoPath);
  if ((await files.getSize(thumbnailPath)) === null) {
    await files.moveFromUri(await captureVideoFrame(files.getUri(videoPath)), thumbnailPath);
  }
  return thumbnailPath;
}
