import type { AudioOptions } from './AudioPlayer';

export interface RecordedAudio {
  /** A temporary file for FileStore.moveFromUri. */
  uri: string;
  extension: string;
  durationMs: number;
}

export interface AudioRecorder {
  /** True if only the system settings can allow the microphone. */
  isPermissionDenied(): Promise<boolean>;
  /** Resolves to whether the microphone is allowed. */
  requestPermission(): Promise<boolean>;
  /** Records until `signal` aborts, `maxDurationMs` is reached or the system interrupts. */
  recordAudio(maxDurationMs: number, options: AudioOptions): Promise<RecordedAudio>;
}
