import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getFullRange, isInRange, type MoveRange } from '@/domain/sections';
import { useServices, useSetting } from '@/store/hooks';

import { usePauseOnLeave } from './usePauseOnLeave';

/** At 1× speed. The limbs move for the first part of each move, then rest. */
const MOVE_DURATION_MS = 1000;
const MOTION_DURATION_MS = 550;

export interface Playback {
  moveIndex: number;
  moveCount: number;
  /** Runs from `moveIndex - 1` to `moveIndex` while the limbs move. */
  moveProgress: SharedValue<number>;
  motionDurationMs: number;
  isPlaying: boolean;
  /** Pauses at the end of that move. */
  jumpToMove: (moveIndex: number) => void;
  /** Like `jumpToMove`, but the move after the current one is animated. */
  goToMove: (moveIndex: number) => void;
  playFromMove: (moveIndex: number) => void;
  /** Repeats the current move before it goes on. At the last move it restarts instead. */
  playFromCurrentMove: () => void;
  togglePlaying: () => void;
  pausePlaying: () => void;
}

/** A new object for each request, even one for the current move. */
export interface MoveRequest {
  moveIndex: number;
  /** The clock's time at which an animated move ends; 0 for a jump. */
  endClockTimeMs: number;
}

export interface TimerPlayback extends Playback {
  request: MoveRequest;
  /** Animates that move, and stays paused on it. Its identity is stable from move to move. */
  playSingleMove: (moveIndex: number) => void;
  /** Plays those moves once, and pauses on the last. */
  playRange: (range: MoveRange) => void;
}

export interface PlaybackOptions {
  loopRange?: MoveRange | null;
  /** Called for each displayed move. The move's duration starts once it resolves; it never rejects. */
  narrateMove?: (moveIndex: number, signal: AbortSignal) => Promise<void>;
}

interface TimerPlaybackOptions extends PlaybackOptions {
  /** At 1× speed. In a move that has a duration here, the limbs move last. Memoise it. */
  moveDurationsMs?: (number | null)[];
}

export function usePlayback(
  moveCount: number,
  { loopRange, narrateMove, moveDurationsMs }: TimerPlaybackOptions = {},
): TimerPlayback {
  const { clock } = useServices();
  const [speed] = useSetting('playbackSpeed');
  // An object, so that a request for the current move restarts the effects, as a one-move loop needs.
  const [request, setRequest] = useState<MoveRequest>({ moveIndex: 0, endClockTimeMs: 0 });
  // A failed write can remove moves while they are displayed.
  const moveIndex = Math.min(request.moveIndex, moveCount - 1);
  const [isPlaying, setIsPlaying] = useState(false);
  const [pauseIndex, setPauseIndex] = useState<number | null>(null);
  const [isNarrationPending, setIsNarrationPending] = useState(false);
  const isNarrating = isNarrationPending && narrateMove !== undefined;
  const moveProgress = useSharedValue(0);
  const motionDurationMs = MOTION_DURATION_MS / speed;
  const range = loopRange ?? getFullRange(moveCount);
  const hasNextMove = isInRange(moveIndex + 1, range);
  const followingIndex = hasNextMove ? moveIndex + 1 : range.firstMoveIndex;

  const pausePlaying = useCallback(() => {
    setIsPlaying(false);
    setIsNarrationPending(false);
  }, []);
  usePauseOnLeave(pausePlaying);

  const showMove = useCallback(
    (nextIndex: number, isAnimated: boolean) => {
      const durationMs = (moveDurationsMs?.[nextIndex] ?? MOTION_DURATION_MS) / speed;
      // With the system's reduced motion setting on, Reanimated skips to the end value.
      const motion = withSequence(
        withTiming(nextIndex - 1, { duration: 0 }),
        withDelay(
          durationMs - motionDurationMs,
          withTiming(nextIndex, { duration: motionDurationMs }),
        ),
      );
      moveProgress.set(isAnimated ? motion : nextIndex);
      const endClockTimeMs = isAnimated ? clock.getDate().getTime() + durationMs : 0;
      setRequest({ moveIndex: nextIndex, endClockTimeMs });
      setIsNarrationPending(true);
    },
    [clock, moveProgress, moveDurationsMs, motionDurationMs, speed],
  );

  const playSingleMove = useCallback(
    (nextIndex: number) => {
      setIsPlaying(false);
      showMove(nextIndex, nextIndex > 0);
    },
    [showMove],
  );

  function jumpToMove(nextIndex: number): void {
    setIsPlaying(false);
    showMove(nextIndex, false);
  }

  function goToMove(nextIndex: number): void {
    if (nextIndex === moveIndex + 1) playSingleMove(nextIndex);
    else jumpToMove(nextIndex);
  }

  function playFromMove(nextIndex: number, nextPauseIndex: number | null = null): void {
    setPauseIndex(nextPauseIndex);
    setIsPlaying(true);
    showMove(nextIndex, nextIndex > 0);
  }

  function playFromCurrentMove(): void {
    playFromMove(hasNextMove ? moveIndex : range.firstMoveIndex);
  }

  function togglePlaying(): void {
    if (isPlaying) pausePlaying();
    // The pause may have cut the narration of the current move.
    else if (narrateMove) playFromCurrentMove();
    else playFromMove(followingIndex);
  }

  const narrateCurrentMove = useEffectEvent(async (signal: AbortSignal) => {
    await narrateMove?.(moveIndex, signal);
  });
  useEffect(() => {
    if (!isNarrating) return undefined;
    const controller = new AbortController();
    void narrateCurrentMove(controller.signal).then(() => {
      if (!controller.signal.aborted) setIsNarrationPending(false);
    });
    return () => controller.abort();
  }, [isNarrating, request]);

  const finishMove = useEffectEvent(() => {
    if ((hasNextMove || loopRange) && moveIndex !== pauseIndex) {
      playFromMove(followingIndex, pauseIndex);
    } else pausePlaying();
  });
  const moveDurationMs = (moveDurationsMs?.[moveIndex] ?? MOVE_DURATION_MS) / speed;
  useEffect(() => {
    if (!isPlaying || isNarrating) return undefined;
    return clock.startTimer(() => finishMove(), moveDurationMs);
  }, [clock, isPlaying, isNarrating, request, moveDurationMs]);

  return {
    moveIndex,
    moveCount,
    moveProgress,
    motionDurationMs,
    isPlaying,
    request,
    jumpToMove,
    goToMove,
    playSingleMove,
    playRange: ({ firstMoveIndex, lastMoveIndex }) => playFromMove(firstMoveIndex, lastMoveIndex),
    playFromMove,
    playFromCurrentMove,
    togglePlaying,
    pausePlaying,
  };
}
