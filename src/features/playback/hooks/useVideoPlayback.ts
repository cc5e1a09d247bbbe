import { useEffect, useEffectEvent, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Playback, PlaybackOptions } from '@/canvas';
import { usePauseOnLeave } from '@/canvas/hooks/usePauseOnLeave';
import type { Video } from '@/canvas/video';
import { clamp } from '@/domain/geometry';
import { getMoveIndexAtTime } from '@/domain/moveTimes';
import { getFullRange, isInRange } from '@/domain/sections';

/** In video time. The limbs move for this long before a move lands. */
const MOTION_DURATION_MS = 700;

interface PlayRequest {
  /** `single` plays one move, and `continuous` goes on to the following ones. */
  mode: 'paused' | 'single' | 'continuous';
  moveIndex: number;
}

/** Playback with the video as its clock. `moveTimesMs` has the time at which each move lands. */
export function useVideoPlayback(
  video: Video,
  moveTimesMs: number[],
  { loopRange, narrateMove }: PlaybackOptions,
): Playback {
  const { timeStore, liveTimeMs, seekToTime, playUntilTime } = video;
  const moveCount = moveTimesMs.length;
  const range = loopRange ?? getFullRange(moveCount);
  const [request, setRequest] = useState<PlayRequest>({ mode: 'paused', moveIndex: 0 });
  const isPlaying = request.mode === 'continuous';
  const isNarrated = narrateMove !== undefined;

  // The video plays these moves without a pause. With narration, it waits after each move.
  const firstIndex = Math.min(request.moveIndex, moveCount - 1);
  const lastIndex =
    isPlaying && !isNarrated ? clamp(range.lastMoveIndex, firstIndex, moveCount - 1) : firstIndex;
  const moveIndex = useStore(timeStore, (timeMs) =>
    clamp(getMoveIndexAtTime(moveTimesMs, timeMs), firstIndex, lastIndex),
  );

  const getStartTimeMs = (index: number): number => moveTimesMs[Math.max(0, index - 1)];
  const landingTimeMs = moveTimesMs[moveIndex];
  const motionDurationMs = clamp(landingTimeMs - getStartTimeMs(moveIndex), 1, MOTION_DURATION_MS);
  const moveProgress = useDerivedValue(
    () => moveIndex - clamp((landingTimeMs - liveTimeMs.get()) / motionDurationMs, 0, 1),
  );

  function playMove(index: number, mode: PlayRequest['mode']): void {
    seekToTime(getStartTimeMs(index));
    setRequest({ mode, moveIndex: index });
  }

  function jumpToMove(index: number): void {
    seekToTime(moveTimesMs[index]);
    setRequest({ mode: 'single', moveIndex: index });
  }

  function pausePlaying(): void {
    video.pausePlaying();
    // A request from earlier in the same event has not been rendered, so its index is the later one.
    setRequest((latest) => ({
      mode: 'paused',
      moveIndex: latest === request ? moveIndex : latest.moveIndex,
    }));
  }
  usePauseOnLeave(pausePlaying);

  function playFromCurrentMove(): void {
    playMove(isInRange(moveIndex + 1, range) ? moveIndex : range.firstMoveIndex, 'continuous');
  }

  function playAfterMove(index: number): void {
    playMove(isInRange(index + 1, range) ? index + 1 : range.firstMoveIndex, 'continuous');
  }

  function togglePlaying(): void {
    const isMidMove = timeStore.getState() < landingTimeMs && isInRange(moveIndex, range);
    if (isPlaying) pausePlaying();
    else if (isMidMove) setRequest({ mode: 'continuous', moveIndex });
    else if (isNarrated) playFromCurrentMove();
    else playAfterMove(moveIndex);
  }

  const finishRequest = useEffectEvent(() => {
    // A loop that takes no time would never yield.
    const canLoop =
      loopRange && moveTimesMs[loopRange.lastMoveIndex] > getStartTimeMs(loopRange.firstMoveIndex);
    if (isPlaying && (isInRange(lastIndex + 1, range) || canLoop)) playAfterMove(lastIndex);
    else setRequest({ mode: 'paused', moveIndex: lastIndex });
  });
  const runRequest = useEffectEvent((signal: AbortSignal) =>
    Promise.all([
      new Promise<void>((resolve) => playUntilTime(moveTimesMs[lastIndex], resolve)),
      narrateMove?.(firstIndex, signal),
    ]),
  );
  useEffect(() => {
    if (request.mode === 'paused') return undefined;
    const controller = new AbortController();
    void runRequest(controller.signal).then(() => {
      if (!controller.signal.aborted) finishRequest();
    });
    return () => controller.abort();
  }, [request, lastIndex, isNarrated]);

  return {
    moveIndex,
    moveCount,
    moveProgress,
    motionDurationMs: MOTION_DURATION_MS,
    isPlaying,
    jumpToMove,
    goToMove: (index) => (index === moveIndex + 1 ? playMove(index, 'single') : jumpToMove(index)),
    playFromMove: (index) => playMove(index, 'continuous'),
    playFromCurrentMove,
    togglePlaying,
    pausePlaying,
  };
}
