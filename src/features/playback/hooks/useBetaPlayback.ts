import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { type Playback, type PlaybackOptions, usePlayback } from '@/canvas';
import { useMoveTimes, type Video } from '@/canvas/video';
import type { Move } from '@/domain/types';

import { useVideoPlayback } from './useVideoPlayback';

/** The video is the clock while it can play, and a timer otherwise. Each continues from the other. */
export function useBetaPlayback(moves: Move[], video: Video, options: PlaybackOptions): Playback {
  const timerPlayback = usePlayback(moves.length, options);
  const videoPlayback = useVideoPlayback(video, useMoveTimes(video, moves), options);
  const isFocused = useIsFocused();
  const isVideoReady = video.status === 'ready';
  const wasVideoReadyRef = useRef(isVideoReady);
  const activePlayback = isVideoReady ? videoPlayback : timerPlayback;

  const transferPosition = useEffectEvent(() => {
    const { moveIndex, isPlaying, pausePlaying } = isVideoReady ? timerPlayback : videoPlayback;
    pausePlaying();
    if (isPlaying && isFocused) return activePlayback.playFromMove(moveIndex);
    activePlayback.jumpToMove(moveIndex);
    // Cancels the narration that the jump requested.
    activePlayback.pausePlaying();
  });
  useLayoutEffect(() => {
    if (isVideoReady !== wasVideoReadyRef.current) transferPosition();
    wasVideoReadyRef.current = isVideoReady;
  }, [isVideoReady]);

  return activePlayback;
}
