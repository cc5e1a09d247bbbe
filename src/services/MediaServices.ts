import type { ComponentType } from 'react';

import type { PickResult } from './MediaPicker';

export interface AudioOptions {
  /** Aborting stops the recording or the playback. */
  signal: AbortSignal;
  onProgress: (elapsedMs: number) => void;
}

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

export interface Speech {
  /** Whether the phone has a voice for `language`, an ISO 639-1 code. */
  hasVoice(language: string): Promise<boolean>;
  /** Resolves when the utterance ends or `signal` aborts. A faulty engine may never end it. */
  speakText(text: string, language: string, signal: AbortSignal): Promise<void>;
}

export interface VideoPlayerProps {
  uri: string;
  /** Called if the file cannot be decoded. */
  onError: () => void;
}

export interface MediaServices {
  audioRecorder: AudioRecorder;
  speech: Speech;
  /** Resolves when the audio ends or `signal` aborts. Rejects if it cannot be decoded. */
  playAudio: (uri: string, options: AudioOptions) => Promise<void>;
  /** Returns the first frame as a temporary JPEG for FileStore.moveFromUri. */
  captureVideoFrame: (videoUri: string) => Promise<string>;
  /** Fills its parent, and plays with the system's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  takePendingPick: () => Promise<PickResult>;
  openLink: (url: string) => Promise<void>;
}
