import type { ComparisonStep, Side } from './alignMoveSequences';

const MIN_STEP_DURATION_MS = 600;

/** The side's video time at the end of each step. It stays where the side has no move. */
export function getStepTimes(steps: ComparisonStep[], side: Side, moveTimesMs: number[]): number[] {
  let moveIndex = 0;
  return steps.map((step) => {
    moveIndex = step[side] ?? moveIndex;
    return moveTimesMs[moveIndex];
  });
}

/** For each step, the mean of its durations in the videos; null if it takes no time in any. */
export function getStepDurations(
  stepCount: number,
  stepTimesByVideo: number[][],
): (number | null)[] {
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const durationsMs = stepTimesByVideo
      .map((timesMs) => timesMs[stepIndex] - timesMs[Math.max(0, stepIndex - 1)])
      .filter((durationMs) => durationMs > 0);
    if (durationsMs.length === 0) return null;
    const totalMs = durationsMs.reduce((sum, durationMs) => sum + durationMs);
    return Math.max(MIN_STEP_DURATION_MS, totalMs / durationsMs.length);
  });
}
