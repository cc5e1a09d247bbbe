export interface AudioOptions {
  /** Aborting stops the recording or the playback. */
  signal: AbortSignal;
  onProgress: (elapsedMs: number) => void;
}

export interface AudioPlayer {
  /** Resolves when the audio ends or `signal` aborts. Rejects if it cannot be decoded. */
  playAudio(uri: string, options: AudioOptions): Promise<void>;
}
