import type { Rect, Size } from '@/domain/types';

import type { Checkpoint, TaskContext } from './longTask';

/** Valid until the next frame is rendered. */
export interface VideoFrame {
  /** True if the frame has little in common with the previous one. */
  isSceneCut: boolean;
  /** Unless `isSceneCut`, every pixel outside these areas is the same as in the previous frame. */
  dirtyRects: Rect[];
  /** Returns a new array of RGBA bytes. `area` is in whole pixels. */
  readPixels(area: Rect): Uint8Array;
}

export interface VideoSource {
  size: Size;
  frameRate: number;
  frameCount: number;
  /** Called once for each index, in order. It awaits `checkpoint` during a slow frame. */
  renderFrame(frameIndex: number, checkpoint: Checkpoint): Promise<VideoFrame>;
}

export interface VideoEncoder {
  /** Writes an H.264 MP4 to a FileStore path. If it throws, the caller removes the partial file. */
  encodeVideo(source: VideoSource, path: string, task: TaskContext): Promise<void>;
}
