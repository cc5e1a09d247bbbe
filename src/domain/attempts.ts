import type { Attempt, Climb, Move } from './types';

export function listBetaAttempts({ attempts }: Climb, betaId: string): Attempt[] {
  return attempts.filter((attempt) => attempt.betaId === betaId);
}

export function countFallsAtMove(attempts: Attempt[], moveId: string): number {
  return attempts.filter((attempt) => attempt.moveId === moveId).length;
}

export function isSent(attempts: Attempt[]): boolean {
  return attempts.some(({ outcome }) => outcome === 'sent');
}

/** Null for a send. A fall whose move was deleted keeps that move's index, within `moves`. */
export function getFallMoveIndex(attempt: Attempt, moves: Move[]): number | null {
  if (attempt.outcome === 'sent') return null;
  if (attempt.moveId === null) return Math.min(attempt.deletedMoveIndex ?? 0, moves.length - 1);
  return moves.findIndex(({ id }) => id === attempt.moveId);
}

/** The highest move index among the falls; null if there is no fall. */
export function getMaxMoveIndex(attempts: Attempt[], moves: Move[]): number | null {
  // Every beta's row calls this, so it does not search `moves` once for each attempt.
  const fallMoveIds = new Set(attempts.map(({ moveId }) => moveId));
  const maxMoveIndex = attempts.reduce(
    (maximum, { deletedMoveIndex }) => Math.max(maximum, deletedMoveIndex ?? 0),
    moves.findLastIndex(({ id }) => fallMoveIds.has(id)),
  );
  const hasFall = attempts.some(({ outcome }) => outcome === 'fell');
  return hasFall ? Math.min(maxMoveIndex, moves.length - 1) : null;
}

/** Null if there is no fall. */
export function getLatestFallMoveIndex(attempts: Attempt[], moves: Move[]): number | null {
  const latestFall = attempts.findLast(({ outcome }) => outcome === 'fell');
  return latestFall ? getFallMoveIndex(latestFall, moves) : null;
}
