import { getThumbnailAsync } from 'expo-video-thumbnails';

import { JPEG_QUALITY } from '../ImageProcessor';

export async function createDeviceVideoThumbnail(videoUri: string): Promise<string> {
  const { uri } = await getThumbnailAsync(videoUri, { quality: JPEG_QUALITY });
  return uri;
}
