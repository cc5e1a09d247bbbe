import { buildPoseSequence, type PoseSequence } from '@/canvas/shapes/poseFrames';
import { countFallsAtMove, listBetaAttempts } from '@/domain/attempts';
import type { MoveStep } from '@/domain/moveSteps';
import type { Attempt, Beta, Climb } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';

/** One side of a comparison. Its `moveIndex` at a step is null if it has no move there. */
export interface ComparedBeta {
  beta: Beta;
  sequence: PoseSequence;
  attempts: Attempt[];
}

export function buildComparedBeta(climb: Climb, beta: Beta): ComparedBeta {
  const sequence = buildPoseSequence(climb, beta.moves);
  return { beta, sequence, attempts: listBetaAttempts(climb, beta.id) };
}

export function findMoveStep(
  { sequence }: ComparedBeta,
  moveIndex: number | null,
): MoveStep | null {
  return moveIndex === null ? null : sequence.steps[moveIndex];
}

export function countFalls({ beta, attempts }: ComparedBeta, moveIndex: number | null): number {
  return moveIndex === null ? 0 : countFallsAtMove(attempts, beta.moves[moveIndex].id);
}

export function describeSideMove(side: ComparedBeta, moveIndex: number | null): string {
  const step = findMoveStep(side, moveIndex);
  return step ? describeMove(step) : strings.compare.noMove;
}
