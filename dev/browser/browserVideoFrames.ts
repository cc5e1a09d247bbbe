import { Skia, type SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/domain/errors';
import type { FileStore } from '@/services/FileStore';
import { JPEG_QUALITY, limitSize } from '@/services/ImageProcessor';
import { createOpaqueImage } from '@/services/offscreen';
import type { VideoFrames } from '@/services/VideoFrames';

function waitForEvent(
  video: HTMLVideoElement,
  handlerName: 'onloadeddata' | 'onseeked',
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video[handlerName] = resolve;
    video.onerror = () =>
      reject(
        new AppError('videoUndecodable', `Decoding ${video.src} failed: ${video.error?.message}`),
      );
  });
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  video.src = uri;
  await waitForEvent(video, 'onloadeddata');
  // A browser that cannot decode the video track still loads the audio track.
  if (video.videoWidth === 0) throw new AppError('videoUndecodable', `videoWidth of ${uri} is 0`);
  return video;
}

async function drawFrame(
  video: HTMLVideoElement,
  timeMs: number,
  maxSide: number,
): Promise<OffscreenCanvasRenderingContext2D> {
  // At a frame's exact time, rounding can select the previous frame.
  video.currentTime = (timeMs + 0.1) / 1000;
  await waitForEvent(video, 'onseeked');
  const { width, height } = limitSize(
    { width: video.videoWidth, height: video.videoHeight },
    maxSide,
  );
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(video, 0, 0, width, height);
  return context;
}

export async function createBrowserVideoThumbnail(videoUri: string): Promise<string> {
  const { canvas } = await drawFrame(await loadVideo(videoUri), 0, Infinity);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}

export function createBrowserVideoFrames(files: FileStore): VideoFrames {
  return {
    async openVideo(path) {
      const video = await loadVideo(files.getUri(path));
      return {
        durationMs: video.duration * 1000,

        async readFrames(timesMs, maxSide) {
          const images: SkImage[] = [];
          for (const timeMs of timesMs) {
            const context = await drawFrame(video, timeMs, maxSide);
            const { width, height } = context.canvas;
            const { buffer } = context.getImageData(0, 0, width, height).data;
            images.push(createOpaqueImage(Skia, new Uint8Array(buffer), { width, height }));
          }
          return images;
        },

        async close() {
          video.removeAttribute('src');
          video.load();
        },
      };
    },
  };
}
