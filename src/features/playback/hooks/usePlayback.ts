import { useCallback, useEffect, useState } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const MOVE_DURATION_MS = 1000;
const MOTION_DURATION_MS = 550;

export interface Playback {
  moveIndex: number;
  moveCount: number;
  /** Runs from `moveIndex - 1` to `moveIndex` while the limbs move. */
  moveProgress: SharedValue<number>;
  isPlaying: boolean;
  goToMove: (moveIndex: number) => void;
  togglePlaying: () => void;
}

export function usePlayback(moveCount: number): Playback {
  const [moveIndex, setMoveIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const moveProgress = useSharedValue(0);
  const isAtEnd = moveIndex === moveCount - 1;

  const showMove = useCallback(
    (nextIndex: number) => {
      const motion = withSequence(
        withTiming(moveIndex, { duration: 0 }),
        withTiming(nextIndex, { duration: MOTION_DURATION_MS }),
      );
      moveProgress.set(nextIndex === moveIndex + 1 ? motion : nextIndex);
      setMoveIndex(nextIndex);
    },
    [moveIndex, moveProgress],
  );

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setTimeout(
      () => (isAtEnd ? setIsPlaying(false) : showMove(moveIndex + 1)),
      MOVE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, isAtEnd, moveIndex, showMove]);

  function goToMove(nextIndex: number): void {
    setIsPlaying(false);
    showMove(nextIndex);
  }

  function togglePlaying(): void {
    if (!isPlaying) showMove(isAtEnd ? 0 : moveIndex + 1);
    setIsPlaying(!isPlaying);
  }

  return { moveIndex, moveCount, moveProgress, isPlaying, goToMove, togglePlaying };
}
