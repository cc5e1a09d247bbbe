import type { Attempt, Beta, Climb, ClimbProgress, Move } from './types';

export function listBetaAttempts({ attempts }: Climb, betaId: string): Attempt[] {
  return attempts.filter((attempt) => attempt.betaId === betaId);
}

export function findAttemptBeta({ betas }: Climb, attempt: Attempt): Beta | undefined {
  return betas.find(({ id }) => id === attempt.betaId);
}

export function findLastTriedBeta(climb: Climb): Beta | undefined {
  const attempt = climb.attempts.findLast(({ betaId }) => betaId !== null);
  return attempt && findAttemptBeta(climb, attempt);
}

export function countFallsAtMove(attempts: Attempt[], moveId: string): number {
  return attempts.filter((attempt) => attempt.moveId === moveId).length;
}

/** False for a link. */
export function isFromGround({ startMoveId, startPoint }: Attempt): boolean {
  return startMoveId === null && startPoint === null;
}

export function isSend(attempt: Attempt): boolean {
  return attempt.outcome === 'sent' && isFromGround(attempt);
}

export function isSent(attempts: Attempt[]): boolean {
  return attempts.some(isSend);
}

export function isFlash({ attempts }: Climb, attempt: Attempt): boolean {
  return attempt.id === attempts.at(0)?.id && isSend(attempt);
}

function findMoveIndex(moves: Move[], moveId: string | null): number | null {
  return moveId === null ? null : moves.findIndex(({ id }) => id === moveId);
}

/** Null unless the attempt is a fall at a move. */
export function getFallMoveIndex(attempt: Attempt, moves: Move[]): number | null {
  return findMoveIndex(moves, attempt.moveId);
}

/** Null unless the attempt is a link from a move. */
export function getStartMoveIndex(attempt: Attempt, moves: Move[]): number | null {
  return findMoveIndex(moves, attempt.startMoveId);
}

/** The highest move index among the falls from the ground; null if there is none. */
export function getMaxMoveIndex(attempts: Attempt[], moves: Move[]): number | null {
  // Every beta's row calls this, so it does not search `moves` once for each attempt.
  const fallMoveIds = new Set(attempts.filter(isFromGround).map(({ moveId }) => moveId));
  const maxMoveIndex = moves.findLastIndex(({ id }) => fallMoveIds.has(id));
  return maxMoveIndex < 0 ? null : maxMoveIndex;
}

export function getClimbProgress(climb: Climb): ClimbProgress {
  const { attempts } = climb;
  const moves = findLastTriedBeta(climb)?.moves ?? [];
  const noHighPoint = { maxMoveIndex: null, moveCount: 0 };
  if (attempts.length === 0) return { status: 'untried', ...noHighPoint };
  if (isSend(attempts[0])) return { status: 'flashed', ...noHighPoint };
  if (isSent(attempts)) return { status: 'sent', ...noHighPoint };
  return {
    status: 'project',
    maxMoveIndex: getMaxMoveIndex(attempts, moves),
    moveCount: moves.length,
  };
}
