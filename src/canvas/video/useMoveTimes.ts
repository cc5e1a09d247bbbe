import { useMemo } from 'react';

import { getMoveTimes } from '@/domain/moveTimes';
import type { Move } from '@/domain/types';

import type { Video } from './useVideo';
import { getLastFrameTimeMs } from './videoController';

/** When each move lands in the video. Every time is 0 until the video's track has been read. */
export function useMoveTimes({ track }: Video, moves: Move[]): number[] {
  return useMemo(() => getMoveTimes(moves, track ? getLastFrameTimeMs(track) : 0), [moves, track]);
}
