import { useMemo, useState } from 'react';

import { type TimerPlayback, usePlayback } from '@/canvas';
import type { Beta, Climb } from '@/domain/types';

import { type ComparedVideo, useComparedVideo } from './useComparedVideo';
import { useVideoSync } from './useVideoSync';
import {
  alignMoveSequences,
  type ComparisonStep,
  pairMovesByIndex,
  type Side,
} from '../rules/alignMoveSequences';
import { buildComparedBeta, type ComparedBeta } from '../rules/comparedBeta';
import { getDisplayedMoveIndex } from '../rules/stepNavigation';
import { getStepDurations } from '../rules/stepTimes';

export interface Comparison {
  sides: Record<Side, ComparedBeta>;
  steps: ComparisonStep[];
  /** Plays `steps`, so its `moveIndex` is a step index. */
  playback: TimerPlayback;
  videos: Record<Side, ComparedVideo>;
  isAligned: boolean;
  toggleAligned: () => void;
  /** Choosing the other side's beta swaps the two. */
  chooseBeta: (side: Side, beta: Beta) => void;
}

function buildSteps(
  sideA: ComparedBeta,
  sideB: ComparedBeta,
  isAligned: boolean,
): ComparisonStep[] {
  const pairMoves = isAligned ? alignMoveSequences : pairMovesByIndex;
  return pairMoves(sideA.sequence.steps, sideB.sequence.steps, sideA.sequence.canvasSize);
}

/** Starts with the first two betas of `climb`, which must not change. */
export function useComparison(climb: Climb): Comparison {
  const [betas, setBetas] = useState({ A: climb.betas[0], B: climb.betas[1] });
  const [isAligned, setIsAligned] = useState(false);
  const sideA = useMemo(() => buildComparedBeta(climb, betas.A), [climb, betas.A]);
  const sideB = useMemo(() => buildComparedBeta(climb, betas.B), [climb, betas.B]);
  const indexSteps = useMemo(() => buildSteps(sideA, sideB, false), [sideA, sideB]);
  const alignedSteps = useMemo(() => buildSteps(sideA, sideB, true), [sideA, sideB]);
  const steps = isAligned ? alignedSteps : indexSteps;
  const videoA = useComparedVideo(climb, betas.A, steps, 'A');
  const videoB = useComparedVideo(climb, betas.B, steps, 'B');
  const moveDurationsMs = useMemo(() => {
    const stepTimesByVideo = [videoA.stepTimesMs, videoB.stepTimesMs].filter(
      (times) => times !== null,
    );
    return getStepDurations(steps.length, stepTimesByVideo);
  }, [steps.length, videoA.stepTimesMs, videoB.stepTimesMs]);
  const playback = usePlayback(steps.length, { moveDurationsMs });
  useVideoSync(videoA, playback.request);
  useVideoSync(videoB, playback.request);

  // A step can last many seconds in a video, so a pause does not wait for its end.
  function togglePlaying(): void {
    if (playback.isPlaying) playback.jumpToMove(playback.moveIndex);
    else playback.togglePlaying();
  }

  function toggleAligned(): void {
    const moveIndexA = getDisplayedMoveIndex(steps, playback.moveIndex, 'A');
    const otherSteps = isAligned ? indexSteps : alignedSteps;
    playback.jumpToMove(otherSteps.findIndex((step) => step.A === moveIndexA));
    setIsAligned(!isAligned);
  }

  function chooseBeta(side: Side, beta: Beta): void {
    if (beta === betas[side]) return;
    const isOnOtherSide = beta === betas.A || beta === betas.B;
    setBetas(isOnOtherSide ? { A: betas.B, B: betas.A } : { ...betas, [side]: beta });
    playback.jumpToMove(0);
  }

  return {
    sides: { A: sideA, B: sideB },
    steps,
    playback: { ...playback, togglePlaying },
    videos: { A: videoA, B: videoB },
    isAligned,
    toggleAligned,
    chooseBeta,
  };
}
