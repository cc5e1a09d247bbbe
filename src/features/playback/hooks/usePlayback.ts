import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useSetting } from '@/store/hooks';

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
  togglePlaying: () => void;
  pausePlaying: () => void;
}

export function usePlayback(moveCount: number, isLooping = false): Playback {
  const [speed] = useSetting('playbackSpeed');
  const [requestedIndex, setRequestedIndex] = useState(0);
  // A failed write can take moves away while they are shown.
  const moveIndex = Math.min(requestedIndex, moveCount - 1);
  const [isPlaying, setIsPlaying] = useState(false);
  const moveProgress = useSharedValue(0);
  const motionDurationMs = MOTION_DURATION_MS / speed;
  const isAtEnd = moveIndex === moveCount - 1;
  const followingIndex = isAtEnd ? 0 : moveIndex + 1;

  const pausePlaying = useCallback(() => setIsPlaying(false), []);
  useFocusEffect(useCallback(() => pausePlaying, [pausePlaying]));

  function showMove(nextIndex: number): void {
    // With the system's reduced motion setting on, Reanimated skips to the end value.
    const motion = withSequence(
      withTiming(moveIndex, { duration: 0 }),
      withTiming(nextIndex, { duration: motionDurationMs }),
    );
    moveProgress.set(nextIndex === moveIndex + 1 ? motion : nextIndex);
    setRequestedIndex(nextIndex);
  }

  const finishMove = useEffectEvent(() => {
    if (isAtEnd && !isLooping) pausePlaying();
    else showMove(followingIndex);
  });
  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setTimeout(finishMove, MOVE_DURATION_MS / speed);
    return () => clearTimeout(timer);
  }, [isPlaying, moveIndex, speed]);

  function goToMove(nextIndex: number): void {
    pausePlaying();
    showMove(nextIndex);
  }

  function togglePlaying(): void {
    if (!isPlaying) showMove(followingIndex);
    setIsPlaying(!isPlaying);
  }

  return {
    moveIndex,
    moveCount,
    moveProgress,
    motionDurationMs,
    isPlaying,
    goToMove,
    togglePlaying,
    pausePlaying,
  };
}
