import { JPEG_QUALITY } from '@/services/ImageProcessor';

export async function captureBrowserVideoFrame(videoUri: string): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // A frame can be read only after a seek has completed.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = resolve;
    video.onerror = () =>
      reject(new Error(`Decoding videoUri ${videoUri} failed: ${video.error?.message}`));
    video.src = videoUri;
  });

  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}
