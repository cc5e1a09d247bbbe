import { getFallMoveIndex, getMaxMoveIndex, isSent } from '@/domain/attempts';
import type { Attempt, Beta, Move } from '@/domain/types';

import { attempts } from './attempts';
import { formatRelativeDate } from './formatRelativeDate';

/** "Fell at move 16 · Yesterday" or "Sent · Today" */
export function describeAttempt(attempt: Attempt, moves: Move[]): string {
  const moveIndex = getFallMoveIndex(attempt, moves);
  const outcome = moveIndex === null ? attempts.sent : attempts.fellAtMove(moveIndex + 1);
  return `${outcome} · ${formatRelativeDate(attempt.createdAt)}`;
}

/** "3 attempts · High point: move 16" or "6 attempts · Sent". `beta` must have an attempt. */
export function summarizeAttempts(beta: Beta, separator = ' · '): string {
  const maxMoveIndex = isSent(beta) ? null : getMaxMoveIndex(beta);
  const bestResult = maxMoveIndex === null ? attempts.sent : attempts.maxMove(maxMoveIndex + 1);
  return attempts.attemptCount(beta.attempts.length) + separator + bestResult;
}
