import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { MediaItem } from '@/domain/types';
import { useServices } from '@/store/hooks';

export interface VoiceNotePlayer {
  playingId: string | null;
  positionMs: number;
  /** The notes whose latest playback failed. */
  failedIds: string[];
  playNote: (note: MediaItem) => Promise<void>;
  stopPlaying: () => void;
}

/** Plays one note at a time. It stops on blur, on unmount and when the note leaves `items`. */
export function useVoiceNotePlayer(items: MediaItem[]): VoiceNotePlayer {
  const { files, audioPlayer } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [playingId, setPlayingId] = useState<string | null>(null);
  const [positionMs, setPositionMs] = useState(0);
  const [failedIds, setFailedIds] = useState<string[]>([]);

  const stopPlaying = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopPlaying, [stopPlaying]));

  const isNoteRemoved = playingId !== null && items.every(({ id }) => id !== playingId);
  useEffect(() => {
    if (isNoteRemoved) stopPlaying();
  }, [isNoteRemoved, stopPlaying]);

  async function playNote({ id, uri }: MediaItem): Promise<void> {
    stopPlaying();
    const controller = new AbortController();
    controllerRef.current = controller;
    setPlayingId(id);
    setPositionMs(0);
    setFailedIds((ids) => ids.filter((failedId) => failedId !== id));
    try {
      await audioPlayer.playAudio(files.getUri(uri), {
        signal: controller.signal,
        onProgress: setPositionMs,
      });
    } catch {
      setFailedIds((ids) => [...ids, id]);
    }
    if (controllerRef.current === controller) setPlayingId(null);
  }

  return { playingId, positionMs, failedIds, playNote, stopPlaying };
}
