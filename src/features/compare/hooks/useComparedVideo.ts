import { useMemo, useState } from 'react';

import { useMoveTimes, useVideo, type Video } from '@/canvas/video';
import { findLinkedVideo } from '@/domain/edits/video';
import type { Beta, Climb } from '@/domain/types';

import type { ComparisonStep, Side } from '../rules/alignMoveSequences';
import { getStepTimes } from '../rules/stepTimes';

export interface ComparedVideo {
  video: Video;
  isLinked: boolean;
  /** False if the pane shows the figure: by choice, or for lack of a playable video. */
  isVisible: boolean;
  /** Null unless the video can play. */
  stepTimesMs: number[] | null;
  toggleVisible: () => void;
}

export function useComparedVideo(
  climb: Climb,
  beta: Beta,
  steps: ComparisonStep[],
  { side, hasPane }: { side: Side; hasPane: boolean },
): ComparedVideo {
  const [isEnabled, setIsEnabled] = useState(true);
  const path = findLinkedVideo(climb, beta)?.uri ?? null;
  const video = useVideo(isEnabled && hasPane ? path : null);
  const moveTimesMs = useMoveTimes(video, beta.moves);
  const isReady = video.status === 'ready';
  const stepTimesMs = useMemo(
    () => (isReady ? getStepTimes(steps, side, moveTimesMs) : null),
    [isReady, steps, side, moveTimesMs],
  );

  return {
    video,
    isLinked: path !== null,
    isVisible: path !== null && isEnabled && video.status !== 'failed',
    stepTimesMs,
    toggleVisible: () => setIsEnabled(!isEnabled),
  };
}
