import { type MediaPickerController, useMediaPicker } from '@/components/ui';
import { BYTES_PER_MEGABYTE, MAX_VIDEO_MEGABYTES } from '@/domain/limits';
import { createStagingPath } from '@/storage/mediaFiles';
import { removeVideoLocation } from '@/storage/videoLocation';
import { readVideoInfo } from '@/storage/videoMetadata';
import { useServices, useToast } from '@/store/hooks';
import { strings } from '@/strings';

import { useAttachMedia } from './useAttachMedia';

/** Picks a video, removes its location and attaches it to the open climb. */
export function useVideoPicker(): MediaPickerController {
  const services = useServices();
  const { showToast } = useToast();
  const { attachFile } = useAttachMedia();
  const { files } = services;

  async function attachStagedVideo(path: string): Promise<void> {
    const megabytes = Math.ceil(((await files.getSize(path)) ?? 0) / BYTES_PER_MEGABYTE);
    if (megabytes > MAX_VIDEO_MEGABYTES) {
      return showToast(strings.media.videoTooLarge(megabytes, MAX_VIDEO_MEGABYTES), 'error');
    }
    // The location cannot be removed from any other container format.
    const videoInfo = await readVideoInfo(files, path);
    if (!videoInfo) return showToast(strings.media.videoUnreadable, 'error');

    await removeVideoLocation(files, path);
    await attachFile({ kind: 'video', uri: files.getUri(path), ...videoInfo });
  }

  return useMediaPicker('video', async (pickedUri) => {
    const stagingPath = createStagingPath(services);
    try {
      await files.moveFromUri(pickedUri, stagingPath);
      await attachStagedVideo(stagingPath);
    } finally {
      await files.removePath(stagingPath);
    }
  });
}
