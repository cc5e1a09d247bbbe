import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import type { LimbKind } from '@/domain/moveSteps';
import type { Climb } from '@/domain/types';

import { alignMoveSequences, type ComparisonStep, pairMovesByIndex } from './alignMoveSequences';
import { type DiffHunk, findDiffHunks } from './diffHunks';
import type { TargetTest } from './stepEquality';
import { createTargetMatcher } from './targetMatcher';

export interface BetaDiff {
  isSameTarget: TargetTest;
  hunks: Record<LimbKind, DiffHunk[]>;
  indexSteps: ComparisonStep[];
  alignedSteps: ComparisonStep[];
}

export function diffBetas(
  climb: Climb,
  sequenceA: PoseSequence,
  sequenceB: PoseSequence,
): BetaDiff {
  const bodyHeight = (sequenceA.bodyHeight + sequenceB.bodyHeight) / 2;
  const matcher = createTargetMatcher(climb.holds, { ...sequenceA, bodyHeight });
  const { isSameTarget } = matcher;
  const steps = { A: sequenceA.steps, B: sequenceB.steps };
  return {
    isSameTarget,
    indexSteps: pairMovesByIndex(steps.A, steps.B, isSameTarget),
    alignedSteps: alignMoveSequences(steps.A, steps.B, matcher),
    hunks: {
      hand: findDiffHunks(steps, 'hand', matcher),
      foot: findDiffHunks(steps, 'foot', matcher),
    },
  };
}
