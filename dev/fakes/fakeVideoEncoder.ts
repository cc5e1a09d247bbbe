import type { FileStore } from '@/services/FileStore';
import { createCheckpoint } from '@/services/longTask';
import type { VideoEncoder } from '@/services/VideoEncoder';

/** For screen tests: writes the video's parameters as JSON, and renders no frame. */
export function createFakeVideoEncoder(files: FileStore): VideoEncoder {
  return {
    async encodeVideo({ size, frameRate, frameCount }, path, task) {
      const parameters = JSON.stringify({ size, frameRate, frameCount });
      await files.writeBytes(path, new TextEncoder().encode(parameters));
      await createCheckpoint(task)(1);
    },
  };
}
