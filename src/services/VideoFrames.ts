import type { SkImage } from '@shopify/react-native-skia';

export interface VideoReader {
  readonly durationMs: number;
  /**
   * The upright frames that are displayed at `timesMs`, reduced to at most `maxSide` pixels. The
   * times must be ascending and less than `durationMs`. The caller disposes the images.
   */
  readFrames(timesMs: number[], maxSide: number): Promise<SkImage[]>;
  close(): Promise<void>;
}

export interface VideoFrames {
  /** Opens a FileStore video. Throws an AppError if it cannot be decoded. */
  openVideo(path: string): Promise<VideoReader>;
}
