import { getThumbnailAsync } from 'expo-video-thumbnails';

import { JPEG_QUALITY } from '../ImageProcessor';
import { deviceImageProcessor } from './deviceImageProcessor';

const THUMBNAIL_SIDE = 1280;

export async function createDeviceVideoThumbnail(videoUri: string): Promise<string> {
  const { uri } = await getThumbnailAsync(videoUri, { quality: JPEG_QUALITY });
  // Android's Expo Go writes the frame to a directory from which the app may not move it.
  return (await deviceImageProcessor.encodeJpeg(uri, { maxSide: THUMBNAIL_SIDE })).uri;
}
