import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { type TimerPlayback, usePlayback } from '@/canvas';
import { isInRange, type MoveRange } from '@/domain/sections';
import type { Beta, Climb } from '@/domain/types';

import { type ComparedVideo, useComparedVideo } from './useComparedVideo';
import { useVideoSync } from './useVideoSync';
import type { ComparisonStep, Side } from '../rules/alignMoveSequences';
import { buildComparedBeta, type ComparedBeta } from '../rules/comparedBeta';
import { type BetaDiff, diffBetas } from '../rules/diffBetas';
import type { DiffHunk } from '../rules/diffHunks';
import { getHunkRange } from '../rules/stepNavigation';
import { getStepDurations } from '../rules/stepTimes';

export interface Comparison extends Pick<BetaDiff, 'hunks' | 'isSameTarget'> {
  sides: Record<Side, ComparedBeta>;
  steps: ComparisonStep[];
  /** Plays `steps`, so its `moveIndex` is a step index. */
  playback: TimerPlayback;
  videos: Record<Side, ComparedVideo>;
  isAligned: boolean;
  toggleAligned: () => void;
  isOverlaid: boolean;
  toggleOverlaid: () => void;
  /** The hunk that was played last, while the current step is in it. */
  activeHunk: DiffHunk | null;
  /** Aligns the betas, and plays the steps of the hunk. */
  playHunk: (hunk: DiffHunk) => void;
  /** Choosing the other side's beta swaps the two. */
  chooseBeta: (side: Side, beta: Beta) => void;
}

/** Starts with the first two betas of `climb`, which must not change. */
export function useComparison(climb: Climb): Comparison {
  const [betas, setBetas] = useState({ A: climb.betas[0], B: climb.betas[1] });
  const [isAligned, setIsAligned] = useState(false);
  const [isOverlaid, setIsOverlaid] = useState(false);
  const [hunkRequest, setHunkRequest] = useState<{ hunk: DiffHunk; range: MoveRange } | null>(null);
  const lastToggleRef = useRef<{ side: Side; step: ComparisonStep }>(null);
  const sideA = useMemo(() => buildComparedBeta(climb, betas.A), [climb, betas.A]);
  const sideB = useMemo(() => buildComparedBeta(climb, betas.B), [climb, betas.B]);
  const { indexSteps, alignedSteps, hunks, isSameTarget } = useMemo(
    () => diffBetas(climb, sideA.sequence, sideB.sequence),
    [climb, sideA, sideB],
  );
  const steps = isAligned ? alignedSteps : indexSteps;
  const videoA = useComparedVideo(climb, betas.A, steps, { side: 'A', hasPane: !isOverlaid });
  const videoB = useComparedVideo(climb, betas.B, steps, { side: 'B', hasPane: !isOverlaid });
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

  // In an effect, so that the playback already has the durations of the aligned steps.
  const playRange = useEffectEvent((range: MoveRange) => playback.playRange(range));
  useEffect(() => {
    if (hunkRequest) playRange(hunkRequest.range);
  }, [hunkRequest]);

  function playHunk(hunk: DiffHunk): void {
    setIsAligned(true);
    setHunkRequest({ hunk, range: getHunkRange(alignedSteps, hunk) });
  }

  /** Stays on A's move, or on B's if A has none. A second toggle follows the same side back. */
  function toggleAligned(): void {
    const step = steps[playback.moveIndex];
    const defaultSide = step.A === null ? 'B' : 'A';
    const side = lastToggleRef.current?.step === step ? lastToggleRef.current.side : defaultSide;
    const otherSteps = isAligned ? indexSteps : alignedSteps;
    const stepIndex = otherSteps.findIndex((otherStep) => otherStep[side] === step[side]);
    lastToggleRef.current = { side, step: otherSteps[stepIndex] };
    playback.jumpToMove(stepIndex);
    setIsAligned(!isAligned);
    setHunkRequest(null);
  }

  function chooseBeta(side: Side, beta: Beta): void {
    if (beta === betas[side]) return;
    const isOnOtherSide = beta === betas.A || beta === betas.B;
    setBetas(isOnOtherSide ? { A: betas.B, B: betas.A } : { ...betas, [side]: beta });
    playback.jumpToMove(0);
    setHunkRequest(null);
  }

  return {
    sides: { A: sideA, B: sideB },
    steps,
    playback: { ...playback, togglePlaying },
    videos: { A: videoA, B: videoB },
    isAligned,
    toggleAligned,
    isOverlaid,
    toggleOverlaid: () => setIsOverlaid(!isOverlaid),
    hunks,
    isSameTarget,
    activeHunk:
      hunkRequest && isInRange(playback.moveIndex, hunkRequest.range) ? hunkRequest.hunk : null,
    playHunk,
    chooseBeta,
  };
}
