import type { ComponentType } from 'react';

import type { VideoTrack } from './readVideoTrack';

export interface VideoPlayerEvents {
  /** Called once, when the player starts to accept commands. */
  onReady: () => void;
  /** Called about 30 times a second, and only during playback. */
  onTime: (timeMs: number) => void;
  onEnd: () => void;
  /** Called if the file cannot be decoded. */
  onError: () => void;
}

/** It starts paused and muted. */
export interface VideoPlayerHandle {
  /** Fills its parent, and has no controls. Mount it once, for the life of the player. */
  View: ComponentType;
  /** During playback, it only changes the rate. */
  playAtRate(rate: number): void;
  pausePlaying(): void;
  seekToFrame(frameIndex: number): void;
  setIsMuted(isMuted: boolean): void;
  /** Optimises for a rapid series of seeks. The player cannot play meanwhile. */
  setIsScrubbing(isScrubbing: boolean): void;
  releasePlayer(): void;
}

export interface VideoPlayer {
  /** Rejects if the file at the FileStore path is missing or has no video track. */
  readTrack(path: string): Promise<VideoTrack>;
  createPlayer(path: string, track: VideoTrack, events: VideoPlayerEvents): VideoPlayerHandle;
}
