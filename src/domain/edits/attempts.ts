import { getById, mapChanged, mergeChanges, removeById } from '../collections';
import type { Attempt, Beta, Climb } from '../types';

export function addAttempt(climb: Climb, attempt: Attempt): Climb {
  return { ...climb, attempts: [...climb.attempts, attempt] };
}

export function deleteAttempt(climb: Climb, attemptId: string): Climb {
  return { ...climb, attempts: removeById(climb.attempts, attemptId) };
}

/** The attempts of `climb`, with no reference to a beta or a move that `betas` lacks. */
export function rebaseAttempts(climb: Climb, betas: Beta[]): Attempt[] {
  return mapChanged(climb.attempts, (attempt) => {
    const { betaId, startMoveId, moveId } = attempt;
    if (betaId === null) return attempt;
    const previousMoves = getById(climb.betas, betaId).moves;
    const moves = betas.find(({ id }) => id === betaId)?.moves;
    if (moves === previousMoves) return attempt;
    if (!moves) {
      return { ...attempt, betaId: null, startMoveId: null, moveId: null, deletedMoveIndex: null };
    }

    const isDeleted = (id: string | null): boolean =>
      id !== null && !moves.some((move) => move.id === id);
    return mergeChanges(attempt, {
      ...(isDeleted(startMoveId) && { startMoveId: null }),
      ...(isDeleted(moveId) && {
        moveId: null,
        deletedMoveIndex: previousMoves.findIndex(({ id }) => id === moveId),
      }),
    });
  });
}
