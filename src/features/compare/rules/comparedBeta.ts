import { buildPoseSequence, type PoseSequence } from '@/canvas/shapes/poseFrames';
import { countFallsAtMove } from '@/domain/attempts';
import type { Beta, Climb } from '@/domain/types';

import { getMoveChanges, type MoveChange } from './moveChanges';

/** One side of a comparison. Its `moveIndex` at a step is null if it has no move there. */
export interface ComparedBeta {
  beta: Beta;
  sequence: PoseSequence;
  changes: MoveChange[];
}

export function buildComparedBeta(climb: Climb, beta: Beta): ComparedBeta {
  const sequence = buildPoseSequence(climb, beta.moves);
  return { beta, sequence, changes: getMoveChanges(beta.moves, sequence.poses) };
}

export function findChange({ changes }: ComparedBeta, moveIndex: number | null): MoveChange | null {
  return moveIndex === null ? null : changes[moveIndex];
}

export function countFalls({ beta }: ComparedBeta, moveIndex: number | null): number {
  return moveIndex === null ? 0 : countFallsAtMove(beta.attempts, beta.moves[moveIndex].id);
}
