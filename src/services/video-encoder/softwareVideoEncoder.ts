import type { StreamTargetChunk } from 'mediabunny';

import { withFile } from '../fileHandles';
import type { FileStore, FileWriteHandle } from '../FileStore';
import { createCheckpoint, type TaskContext } from '../longTask';
import type { VideoEncoder, VideoSource } from '../VideoEncoder';
import { createH264Encoder } from './h264Encoder';
import { buildDecoderConfiguration, CODEC_STRING } from './headers';
import { prefixWithLength } from './NalUnitWriter';

const WRITE_CHUNK_BYTE_COUNT = 256 * 1024;

async function writeMp4(
  source: VideoSource,
  file: FileWriteHandle,
  task: TaskContext,
): Promise<void> {
  const { size, frameRate, frameCount } = source;
  const checkpoint = createCheckpoint(task);
  // Imported here, so that starting the app does not evaluate it.
  const mediabunny = await import('mediabunny');

  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => file.write(position, data),
  });
  const output = new mediabunny.Output({
    // Reserving room for the index puts it first without holding the frames in memory.
    format: new mediabunny.Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new mediabunny.StreamTarget(stream, {
      chunked: true,
      chunkSize: WRITE_CHUNK_BYTE_COUNT,
    }),
  });
  const track = new mediabunny.EncodedVideoPacketSource('avc');
  output.addVideoTrack(track, { frameRate, maximumPacketCount: frameCount });
  const decoderConfig: VideoDecoderConfig = {
    codec: CODEC_STRING,
    codedWidth: size.width,
    codedHeight: size.height,
    description: buildDecoderConfiguration(size),
    colorSpace: { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false },
  };

  const encoder = createH264Encoder(size);
  await output.start();
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      const reportProgress = (): Promise<void> => checkpoint(frameIndex / frameCount);
      await reportProgress();
      const frame = await source.renderFrame(frameIndex, reportProgress);
      const { nalUnit, isKeyframe } = await encoder.encodeFrame(frame, reportProgress);
      const packet = new mediabunny.EncodedPacket(
        prefixWithLength(nalUnit),
        isKeyframe ? 'key' : 'delta',
        frameIndex / frameRate,
        1 / frameRate,
      );
      await track.add(packet, { decoderConfig });
    }
  } catch (error) {
    // Waits for queued writes, which must not outlive the file handle.
    await output.cancel();
    throw error;
  }
  await output.finalize();
}

/** Encodes H.264 in TypeScript. See docs/video-encoder.md. */
export function createSoftwareVideoEncoder(files: FileStore): VideoEncoder {
  return {
    encodeVideo: (source, path, task) =>
      withFile(files.openForWriting(path), (file) => writeMp4(source, file, task)),
  };
}
