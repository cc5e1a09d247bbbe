import type { Size } from '@/domain/types';

import { withFile } from './fileHandles';
import type { FileStore } from './FileStore';

export interface VideoTrack {
  /** In pixels, after the track's rotation. */
  size: Size;
  durationMs: number;
  frameRate: number;
}

/** Reads the index of a video file. Rejects if the file is missing or has no video track. */
export async function readVideoTrack(files: FileStore, path: string): Promise<VideoTrack> {
  // Imported here, so that starting the app does not evaluate it.
  const { CustomSource, Input, MATROSKA, MP4, QTFF, WEBM } = await import('mediabunny');

  return withFile(files.openForReading(path), async (file) => {
    const source = new CustomSource({
      getSize: () => file.size,
      read: (start, end) => file.read(start, end - start),
    });
    const input = new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM] });
    try {
      const track = await input.getPrimaryVideoTrack();
      const durationSeconds = await track?.computeDuration();
      if (!track || !durationSeconds) throw new Error(`path ${path} has no video frames`);
      return {
        size: { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() },
        durationMs: Math.round(durationSeconds * 1000),
        frameRate: (await track.computeFrameRateMetrics()).bestGuessFrameRate,
      };
    } finally {
      input.dispose();
    }
  });
}
