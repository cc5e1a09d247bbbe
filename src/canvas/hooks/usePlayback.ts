import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  type SharedValue,
  useSharedValue,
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
  /** Also pauses. */
  goToMove: (moveIndex: number) => void;
  /** Animates that move, and stays paused on it. Its identity is stable from move to move. */
  playSingleMove: (moveIndex: number) => void;
  playFromMove: (moveIndex: number) => void;
  /** Repeats the current move before it goes on. At the last move it restarts instead. */
  playFromCurrentMove: () => void;
  togglePlaying: () => void;
  pausePlaying: () => void;
}

export interface PlaybackOptions {
  loopRange?: MoveRange | null;
  /** Called for each displayed move. The move's duration starts once it resolves; it never rejects. */
  narrateMove?: (moveIndex: number, signal: AbortSignal) => Promise<void>;
}

export function usePlayback(
  moveCount: number,
  { loopRange, narrateMove }: PlaybackOptions = {},
): Playback {
  const { clock } = useServices();
  const [speed] = useSetting('playbackSpeed');
  // An object, so that a request for the current move restarts the effects, as a one-move loop needs.
  const [request, setRequest] = useState({ moveIndex: 0 });
  // A failed write can remove moves while they are displayed.
  const moveIndex = Math.min(request.moveIndex, moveCount - 1);
  const [isPlaying, setIsPlaying] = useState(false);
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
      // With the system's reduced motion setting on, Reanimated skips to the end value.
      const motion = withSequence(
        withTiming(nextIndex - 1, { duration: 0 }),
        withTiming(nextIndex, { duration: motionDurationMs }),
      );
      moveProgress.set(isAnimated ? motion : nextIndex);
      setRequest({ moveIndex: nextIndex });
      setIsNarrationPending(true);
    },
    [moveProgress, motionDurationMs],
  );

  const playSingleMove = useCallback(
    (nextIndex: number) => {
      setIsPlaying(false);
      showMove(nextIndex, nextIndex > 0);
    },
    [showMove],
  );

  function goToMove(nextIndex: number): void {
    setIsPlaying(false);
    showMove(nextIndex, nextIndex === moveIndex + 1);
  }

  function playFromMove(nextIndex: number): void {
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
    if (hasNextMove || loopRange) playFromMove(followingIndex);
    else pausePlaying();
  });
  useEffect(() => {
    if (!isPlaying || isNarrating) return undefined;
    return clock.startTimer(() => finishMove(), MOVE_DURATION_MS / speed);
  }, [clock, isPlaying, isNarrating, request, speed]);

  return {
    moveIndex,
    moveCount,
    moveProgress,
    motionDurationMs,
    isPlaying,
    goToMove,
    playSingleMove,
    playFromMove,
    playFromCurrentMove,
    togglePlaying,
    pausePlaying,
  };
}
