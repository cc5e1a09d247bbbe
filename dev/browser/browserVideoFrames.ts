import { Skia, type SkImage } from '@shopify/react-native-skia';
import { BlobSource, CanvasSink, Input, type InputVideoTrack, MP4, QTFF, WEBM } from 'mediabunny';

import { AppError } from '@/domain/errors';
import { withFile } from '@/services/fileHandles';
import type { FileStore } from '@/services/FileStore';
import { JPEG_QUALITY, limitSize } from '@/services/ImageProcessor';
import { createOpaqueImage, encodeJpeg } from '@/services/offscreen';
import type { VideoFrames, VideoReader } from '@/services/VideoFrames';

const THUMBNAIL_SIDE = 1024;

function throwDecodingError(cause: unknown): never {
  throw new AppError('videoUndecodable', `Decoding failed: ${String(cause)}`, { cause });
}

async function readFrames(
  track: InputVideoTrack,
  timesMs: number[],
  maxSide: number,
): Promise<SkImage[]> {
  const size = limitSize({ width: track.displayWidth, height: track.displayHeight }, maxSide);
  const context = new OffscreenCanvas(size.width, size.height).getContext('2d', {
    willReadFrequently: true,
  });
  const firstSeconds = await track.getFirstTimestamp();
  // At a frame's exact time, rounding can select the previous frame.
  const timesSeconds = timesMs.map((timeMs) => Math.max(firstSeconds, (timeMs + 0.1) / 1000));
  const images: SkImage[] = [];
  for await (const frame of new CanvasSink(track, { ...size, fit: 'fill' }).canvasesAtTimestamps(
    timesSeconds,
  )) {
    if (!frame || !context) throw new Error(`No frame for one of timesMs ${timesMs.join()}`);
    context.drawImage(frame.canvas, 0, 0);
    const { buffer } = context.getImageData(0, 0, size.width, size.height).data;
    images.push(createOpaqueImage(Skia, new Uint8Array(buffer), size));
  }
  return images;
}

/** Uses WebCodecs, since a `<video>` decodes from the previous key frame for every seek. */
async function openVideoUri(uri: string): Promise<VideoReader> {
  const input = new Input({
    source: new BlobSource(await (await fetch(uri)).blob()),
    formats: [MP4, QTFF, WEBM],
  });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error(`${uri} has no video track`);
  return {
    durationMs: (await track.computeDuration()) * 1000,
    readFrames: (timesMs, maxSide) => readFrames(track, timesMs, maxSide).catch(throwDecodingError),
    close: async () => input.dispose(),
  };
}

export function createBrowserVideoThumbnail(videoUri: string): Promise<string> {
  return withFile(openVideoUri(videoUri), async (video) => {
    const [frame] = await video.readFrames([0], THUMBNAIL_SIDE);
    const bytes = encodeJpeg(frame, JPEG_QUALITY).slice();
    frame.dispose();
    return URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  });
}

export function createBrowserVideoFrames(files: FileStore): VideoFrames {
  return { openVideo: (path) => openVideoUri(files.getUri(path)).catch(throwDecodingError) };
}
