import { createH264Encoder } from '@/services/video-encoder/h264Encoder';
import type { Picture, Plane } from '@/services/video-encoder/picture';
import type { VideoSource } from '@/services/VideoEncoder';

/** By a sample's column in its block: its index among the block's 16-bit values, in the first row. */
const VALUE_INDICES = [0, 1, 9, 8];

function readSamples({ decoded, columnCount }: Plane): Uint8Array {
  const values = new Uint16Array(decoded.buffer);
  const width = columnCount * 4;
  return new Uint8Array(values.length).map((_, index) => {
    const x = index % width;
    const y = (index - x) / width;
    const blockIndex = (y >> 2) * columnCount + (x >> 2);
    return values[blockIndex * 16 + (y & 3) * 2 + VALUE_INDICES[x & 3]];
  });
}

/** The decoded samples of Y′, Cb and Cr, each in raster order. */
export function readDecodedPlanes({ luma, blue, red }: Picture): Uint8Array[] {
  return [luma, blue, red].map(readSamples);
}

/** Encodes `source` without writing it, and reports the planes that each frame decodes to. */
export async function reconstructVideo(
  source: VideoSource,
  onFrame: (planes: Uint8Array[]) => void,
): Promise<void> {
  const encoder = createH264Encoder(source.size);
  const skipCheckpoint = async (): Promise<void> => undefined;
  for (let frameIndex = 0; frameIndex < source.frameCount; frameIndex += 1) {
    const frame = await source.renderFrame(frameIndex, skipCheckpoint);
    await encoder.encodeFrame(frame, skipCheckpoint);
    onFrame(readDecodedPlanes(encoder.picture));
  }
}
