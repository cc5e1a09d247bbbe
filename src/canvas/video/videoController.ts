import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFrameIndex } from '@/domain/frameTimes';
import { clamp } from '@/domain/geometry';
import type { VideoTrack } from '@/services/readVideoTrack';
import type { VideoPlayer, VideoPlayerHandle } from '@/services/VideoPlayer';

export interface VideoState {
  status: 'closed' | 'loading' | 'ready' | 'failed';
  /** It stays after the player is released. */
  track: VideoTrack | null;
  player: VideoPlayerHandle | null;
  isPlaying: boolean;
}

/** The position, rate and sound outlive a player, and are applied to the next one. */
export interface VideoController {
  stateStore: StoreApi<VideoState>;
  /** The position in milliseconds. It changes on every frame, so render nothing from it. */
  timeStore: StoreApi<number>;
  /** Creates a player, and returns a function that releases it. */
  openPlayer: (path: string) => () => void;
  /** The start of the displayed frame, in whole milliseconds. */
  getDisplayedTimeMs: () => number;
  /** Also pauses. */
  seekToTime: (timeMs: number) => void;
  stepFrames: (frameCount: number) => void;
  /** Plays from the position, pauses on the frame at `endTimeMs`, and then calls `onEnd`. */
  playUntilTime: (endTimeMs: number, onEnd?: () => void) => void;
  pausePlaying: () => void;
  /** At the last frame it restarts. */
  togglePlaying: () => void;
  setRate: (rate: number) => void;
  setIsMuted: (isMuted: boolean) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
}

export function getLastFrameTimeMs({ frameTimesMs }: VideoTrack): number {
  return frameTimesMs[frameTimesMs.length - 1];
}

export function createVideoController(videoPlayer: VideoPlayer): VideoController {
  const stateStore = createStore<VideoState>(() => ({
    status: 'closed',
    track: null,
    player: null,
    isPlaying: false,
  }));
  const timeStore = createStore(() => 0);
  const { getState, setState } = stateStore;
  const settings = { rate: 1, isMuted: true };
  let playbackEnd: { timeMs: number; onEnd?: () => void } = { timeMs: Infinity };

  function getReadyPlayer(): VideoPlayerHandle | null {
    const { status, player } = getState();
    return status === 'ready' ? player : null;
  }

  function clampTime(timeMs: number): number {
    const { track } = getState();
    return clamp(timeMs, 0, track ? getLastFrameTimeMs(track) : Infinity);
  }

  function getNearbyFrameTimeMs(frameOffset: number): number {
    const { track } = getState();
    if (!track) return Math.round(timeStore.getState());
    const { frameTimesMs } = track;
    const frameIndex = getFrameIndex(frameTimesMs, timeStore.getState()) + frameOffset;
    return frameTimesMs[clamp(frameIndex, 0, frameTimesMs.length - 1)];
  }

  function seekPlayer(timeMs: number): void {
    const { track } = getState();
    timeStore.setState(clampTime(timeMs));
    if (track) getReadyPlayer()?.seekToFrame(getFrameIndex(track.frameTimesMs, clampTime(timeMs)));
  }

  function seekToTime(timeMs: number): void {
    if (getState().isPlaying) {
      getReadyPlayer()?.pausePlaying();
      setState({ isPlaying: false });
    }
    seekPlayer(timeMs);
  }

  // The player is a little past its last time event, so the seek makes the two agree.
  function pausePlaying(): void {
    if (getState().isPlaying) seekToTime(timeStore.getState());
  }

  function finishPlaying(): void {
    const { timeMs, onEnd } = playbackEnd;
    seekToTime(timeMs);
    onEnd?.();
  }

  function playUntilTime(endTimeMs: number, onEnd?: () => void): void {
    if (getState().status === 'failed') return;
    playbackEnd = { timeMs: endTimeMs, onEnd };
    if (timeStore.getState() >= clampTime(endTimeMs)) return finishPlaying();
    getReadyPlayer()?.playAtRate(settings.rate);
    if (!getState().isPlaying) setState({ isPlaying: true });
  }

  function handleReady(): void {
    setState({ status: 'ready' });
    getReadyPlayer()?.setIsMuted(settings.isMuted);
    seekPlayer(timeStore.getState());
    if (getState().isPlaying) getReadyPlayer()?.playAtRate(settings.rate);
  }

  function handleTime(timeMs: number): void {
    if (timeMs >= clampTime(playbackEnd.timeMs)) finishPlaying();
    // A seek puts the player at the start of a frame, which can be before the position.
    else if (timeMs > timeStore.getState()) timeStore.setState(timeMs);
  }

  function closePlayer(status: 'closed' | 'failed'): void {
    const { player } = getState();
    setState({ status, player: null, isPlaying: false });
    player?.releasePlayer();
  }

  async function loadPlayer(path: string, signal: AbortSignal): Promise<void> {
    setState({ status: 'loading' });
    const track = await videoPlayer.readTrack(path);
    if (signal.aborted) return;
    const player = videoPlayer.createPlayer(path, track, {
      onReady: handleReady,
      onTime: handleTime,
      onEnd: finishPlaying,
      onError: () => closePlayer('failed'),
    });
    setState({ track, player });
  }

  return {
    stateStore,
    timeStore,
    seekToTime,
    playUntilTime,
    pausePlaying,
    getDisplayedTimeMs: () => getNearbyFrameTimeMs(0),
    stepFrames: (frameCount) => seekToTime(getNearbyFrameTimeMs(frameCount)),
    setIsScrubbing: (isScrubbing) => getReadyPlayer()?.setIsScrubbing(isScrubbing),

    openPlayer(path) {
      const controller = new AbortController();
      loadPlayer(path, controller.signal).catch(() => {
        if (!controller.signal.aborted) closePlayer('failed');
      });
      return () => {
        controller.abort();
        closePlayer('closed');
      };
    },

    togglePlaying() {
      if (getState().isPlaying) return pausePlaying();
      if (timeStore.getState() >= clampTime(Infinity)) seekToTime(0);
      playUntilTime(Infinity);
    },

    setRate(rate) {
      settings.rate = rate;
      if (getState().isPlaying) getReadyPlayer()?.playAtRate(rate);
    },

    setIsMuted(isMuted) {
      settings.isMuted = isMuted;
      getReadyPlayer()?.setIsMuted(isMuted);
    },
  };
}
