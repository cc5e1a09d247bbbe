import type { MoveRange } from '@/domain/sections';

import { type ComparisonStep, type Side, SIDES } from './alignMoveSequences';
import type { DiffHunk } from './diffHunks';

/** The side's move at the step or, if it has none there, its latest earlier move. */
export function getDisplayedMoveIndex(
  steps: ComparisonStep[],
  stepIndex: number,
  side: Side,
): number {
  return steps.slice(0, stepIndex + 1).findLast((step) => step[side] !== null)?.[side] ?? 0;
}

/** The next step that differs, wrapping round to the first. -1 if no step differs. */
export function findNextDifference(steps: ComparisonStep[], stepIndex: number): number {
  const laterIndex = steps.findIndex(({ isDifferent }, index) => isDifferent && index > stepIndex);
  return laterIndex >= 0 ? laterIndex : steps.findIndex(({ isDifferent }) => isDifferent);
}

/** The steps that cover a hunk's moves on both sides. */
export function getHunkRange(steps: ComparisonStep[], hunk: DiffHunk): MoveRange {
  const isInHunk = (step: ComparisonStep): boolean =>
    SIDES.some((side) => hunk[side].some(({ moveIndex }) => moveIndex === step[side]));
  return {
    firstMoveIndex: steps.findIndex(isInHunk),
    lastMoveIndex: steps.findLastIndex(isInHunk),
  };
}
