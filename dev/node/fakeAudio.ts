import { randomUUID } from 'node:crypto';

import type { AudioOptions } from '@/services/AudioPlayer';
import type { AudioRecorder } from '@/services/AudioRecorder';
import { CACHE_PREFIX, type FileStore } from '@/services/FileStore';

const RECORDING_DURATION_MS = 3000;

async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** Always has permission, and reports three seconds of audio whenever it is stopped. */
export function createFakeAudioRecorder(files: FileStore): AudioRecorder {
  return {
    isPermissionDenied: async () => false,
    requestPermission: async () => true,

    async recordAudio(_maxDurationMs, { signal, onProgress }) {
      onProgress(RECORDING_DURATION_MS);
      await waitForAbort(signal);
      const path = `${CACHE_PREFIX}Audio/${randomUUID()}.m4a`;
      await files.writeBytes(path, new Uint8Array(16));
      return { uri: files.getUri(path), extension: 'm4a', durationMs: RECORDING_DURATION_MS };
    },
  };
}

/** Plays until it is stopped. */
export function playFakeAudio(_uri: string, { signal }: AudioOptions): Promise<void> {
  return waitForAbort(signal);
}
