import { Skia, type SkImage } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';

import { rejectAfterTimeout, systemClock } from '../Clock';
import type { VideoFrames } from '../VideoFrames';
import { deviceFileStore } from './deviceFileStore';

const LOAD_TIMEOUT_MS = 20_000;
const FRAME_JPEG_QUALITY = 0.95;

/** iOS generates no thumbnail until the source has loaded. */
function loadSource(player: VideoPlayer, path: string): Promise<void> {
  const file = new File(deviceFileStore.getUri(path));
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(error?.message));
    });
    // Android does not percent-decode a file:// URI when it generates thumbnails.
    player.replaceAsync(Platform.OS === 'android' ? file.contentUri : file.uri).catch(reject);
  });
}

/** A thumbnail's pixels can be read only through a file. */
async function convertThumbnail(thumbnail: VideoThumbnail): Promise<SkImage> {
  const context = ImageManipulator.manipulate(thumbnail);
  let imageRef: ImageRef | undefined;
  let file: File | undefined;
  try {
    imageRef = await context.renderAsync();
    const { uri } = await imageRef.saveAsync({
      format: SaveFormat.JPEG,
      compress: FRAME_JPEG_QUALITY,
    });
    file = new File(uri);
    const data = Skia.Data.fromBytes(await file.bytes());
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) throw new AppError('videoUndecodable', `Skia could not decode the frame ${uri}`);
    return image;
  } finally {
    file?.delete();
    imageRef?.release();
    context.release();
  }
}

async function readFrames(
  player: VideoPlayer,
  timesMs: number[],
  maxSide: number,
): Promise<SkImage[]> {
  const timesSeconds = timesMs.map((timeMs) => timeMs / 1000);
  const thumbnails = await player
    .generateThumbnailsAsync(timesSeconds, { maxWidth: maxSide, maxHeight: maxSide })
    .catch((cause: unknown) => {
      throw new AppError('videoUndecodable', `No frames for timesMs ${timesMs.join()}`, { cause });
    });
  try {
    const images: SkImage[] = [];
    for (const thumbnail of thumbnails.sort((a, b) => a.requestedTime - b.requestedTime)) {
      images.push(await convertThumbnail(thumbnail));
    }
    return images;
  } finally {
    for (const thumbnail of thumbnails) thumbnail.release();
  }
}

export const deviceVideoFrames: VideoFrames = {
  async openVideo(path) {
    const player = createVideoPlayer(null);
    // Otherwise iOS interrupts the audio of other apps.
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
    try {
      await rejectAfterTimeout(systemClock, loadSource(player, path), LOAD_TIMEOUT_MS);
    } catch (cause) {
      player.release();
      throw new AppError('videoUndecodable', `Loading path ${path} failed`, { cause });
    }
    return {
      durationMs: player.duration * 1000,
      readFrames: (timesMs, maxSide) => readFrames(player, timesMs, maxSide),
      close: async () => player.release(),
    };
  },
};
