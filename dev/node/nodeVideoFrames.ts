import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type { SkImage } from '@shopify/react-native-skia';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import type { FileStore } from '@/services/FileStore';
import { limitSize } from '@/services/ImageProcessor';
import { createOpaqueImage } from '@/services/offscreen';
import type { VideoFrames } from '@/services/VideoFrames';

interface VideoInfo {
  filePath: string;
  durationMs: number;
  /** After rotation. */
  size: Size;
  frameTimesMs: number[];
}

async function runTool(name: string, toolArguments: string[][]): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  return (await promisify(execFile)(name, ['-v', 'error', ...toolArguments.flat()], options))
    .stdout;
}

async function probeVideo(filePath: string): Promise<VideoInfo> {
  const entries =
    'format=start_time,duration:stream=width,height:stream_side_data=rotation:packet=pts_time,flags';
  const output = await runTool('ffprobe', [
    ['-select_streams', 'v:0'],
    ['-show_entries', entries],
    ['-of', 'json', filePath],
  ]);
  const probeSchema = z.object({
    format: z.object({ start_time: z.coerce.number(), duration: z.coerce.number() }),
    packets: z.array(z.object({ pts_time: z.coerce.number(), flags: z.string() })),
    streams: z.tuple([
      z.object({
        width: z.int().positive(),
        height: z.int().positive(),
        side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
      }),
    ]),
  });
  const { format, packets, streams } = probeSchema.parse(JSON.parse(output.toString()));
  const [{ width, height, side_data_list: sideData }] = streams;
  const isSideways = sideData.some(({ rotation }) => rotation % 180 !== 0);
  return {
    filePath,
    durationMs: format.duration * 1000,
    size: isSideways ? { width: height, height: width } : { width, height },
    frameTimesMs: packets
      // D marks a packet that the edit list discards.
      .filter(({ flags }) => !flags.includes('D'))
      .map((packet) => (packet.pts_time - format.start_time) * 1000)
      .sort((a, b) => a - b),
  };
}

async function readFrames(
  skia: SkiaApi,
  info: VideoInfo,
  timesMs: number[],
  maxSide: number,
): Promise<SkImage[]> {
  const { filePath, frameTimesMs } = info;
  const size = limitSize(info.size, maxSide);
  const frameIndices = timesMs.map((timeMs) =>
    Math.max(
      0,
      frameTimesMs.findLastIndex((frameTimeMs) => frameTimeMs <= timeMs + 0.1),
    ),
  );
  const distinctIndices = [...new Set(frameIndices)];
  const selection = distinctIndices.map((index) => `eq(n,${index - frameIndices[0]})`).join('+');
  const bytes = await runTool('ffmpeg', [
    ['-ss', `${Math.max(0, frameTimesMs[frameIndices[0]] - 1).toFixed(3)}ms`, '-i', filePath],
    ['-vf', `select='${selection}',scale=${size.width}:${size.height}`, '-vsync', 'passthrough'],
    ['-frames:v', String(distinctIndices.length), '-f', 'rawvideo', '-pix_fmt', 'rgba', '-'],
  ]);
  const frameByteCount = size.width * size.height * 4;
  return frameIndices.map((frameIndex) => {
    const offset = distinctIndices.indexOf(frameIndex) * frameByteCount;
    return createOpaqueImage(skia, bytes.subarray(offset, offset + frameByteCount), size);
  });
}

function throwDecodingError(cause: NodeJS.ErrnoException): never {
  if (cause.code === 'ENOENT') throw new Error('ffmpeg and ffprobe must be on PATH', { cause });
  throw new AppError('videoUndecodable', `ffmpeg failed: ${cause.message}`, { cause });
}

export function createNodeVideoFrames(skia: SkiaApi, files: FileStore): VideoFrames {
  return {
    async openVideo(path) {
      const info = await probeVideo(fileURLToPath(files.getUri(path))).catch(throwDecodingError);
      return {
        durationMs: info.durationMs,
        readFrames: (timesMs, maxSide) =>
          readFrames(skia, info, timesMs, maxSide).catch(throwDecodingError),
        close: async () => undefined,
      };
    },
  };
}
