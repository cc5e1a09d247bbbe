import type { SkImage } from '@shopify/react-native-skia';

import { clamp } from '@/domain/geometry';
import type { AppServices } from '@/services/AppServices';
import { withFile } from '@/services/fileHandles';
import { JPEG_QUALITY } from '@/services/ImageProcessor';
import { encodeJpeg } from '@/services/offscreen';

import { createStagingPath, type FileServices } from './mediaFiles';
import { MAX_PHOTO_SIDE, type Photo } from './photos';

/** Writes `image` to the staging directory as a JPEG. */
export async function stageImage(services: FileServices, image: SkImage): Promise<Photo> {
  const photo = {
    path: createStagingPath(services, '.jpg'),
    width: image.width(),
    height: image.height(),
  };
  await services.files.writeBytes(photo.path, encodeJpeg(image, JPEG_QUALITY));
  return photo;
}

/** Writes the frame that is displayed at `timeMs` to the staging directory. */
export function stageVideoFrame(
  services: AppServices,
  videoPath: string,
  timeMs: number,
): Promise<Photo> {
  return withFile(services.videoFrames.openVideo(videoPath), async (video) => {
    const [frame] = await video.readFrames(
      [clamp(timeMs, 0, video.durationMs - 1)],
      MAX_PHOTO_SIDE,
    );
    return stageImage(services, frame).finally(() => frame.dispose());
  });
}
