import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useMoveTimes, type Video } from '@/canvas/video';
import type { Beta } from '@/domain/types';

import { type MoveEditor, useMoveEditor } from './useMoveEditor';

/** `useMoveEditor`, where an added move takes the video's time and a selected one shows its frame. */
export function useVideoMoveEditor(
  initialBeta: Beta,
  draft: Beta | undefined,
  video: Video,
): MoveEditor {
  const { stateStore, getDisplayedTimeMs } = video;
  const getVideoTimeMs = useCallback(
    () => (stateStore.getState().status === 'ready' ? getDisplayedTimeMs() : null),
    [stateStore, getDisplayedTimeMs],
  );
  const { editingStore, actions } = useMoveEditor(initialBeta, draft, getVideoTimeMs);
  const { beta, selection } = useStore(editingStore);
  const moveTimesMs = useMoveTimes(video, beta.moves);
  const hasTrack = video.track !== null;
  // Counts selections, so that a tap on the selected move returns to its frame.
  const [selectionCount, setSelectionCount] = useState(0);
  const previousMovesRef = useRef(beta.moves);

  const showSelectedFrame = useEffectEvent(() => {
    const { id, videoTimeMs } = beta.moves[selection.moveIndex];
    const isNewMove = !previousMovesRef.current.some((move) => move.id === id);
    // Adding a move must not stop the video. A move that Redo restores lies ahead of it.
    if (isNewMove && (videoTimeMs ?? 0) <= getDisplayedTimeMs()) return;
    video.seekToTime(moveTimesMs[selection.moveIndex]);
  });
  useEffect(() => {
    if (hasTrack) showSelectedFrame();
  }, [hasTrack, selection.moveId, selection.moveIndex, selectionCount]);
  useEffect(() => {
    previousMovesRef.current = beta.moves;
  }, [beta.moves]);

  function selectMove(moveIndex: number): void {
    actions.selectMove(moveIndex);
    setSelectionCount((count) => count + 1);
  }
  return { editingStore, actions: { ...actions, selectMove } };
}
