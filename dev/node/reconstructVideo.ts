import { createH264Encoder } from '@/services/video-encoder/h264Encoder';
import type { Picture } from '@/services/video-encoder/picture';
import type { VideoFrame, VideoSource } from '@/services/VideoEncoder';

/** Encodes `source` without writing it, and reports the picture that each frame decodes to. */
export async function reconstructVideo(
  source: VideoSource,
  onFrame: (picture: Picture, frame: VideoFrame, frameIndex: number) => void,
): Promise<void> {
  const encoder = createH264Encoder(source.size);
  const skipCheckpoint = async (): Promise<void> => undefined;
  for (let frameIndex = 0; frameIndex < source.frameCount; frameIndex += 1) {
    const frame = await source.renderFrame(frameIndex, skipCheckpoint);
    await encoder.encodeFrame(frame, skipCheckpoint);
    onFrame(encoder.picture, frame, frameIndex);
  }
}
