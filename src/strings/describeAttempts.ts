import { getFallMoveIndex, getMaxMoveIndex, isSent } from '@/domain/attempts';
import type { Attempt, Move } from '@/domain/types';

import { attempts as attemptStrings } from './attempts';
import { formatRelativeDate } from './formatRelativeDate';

/** "Fell at move 16 · Yesterday" or "Sent · Today" */
export function describeAttempt(attempt: Attempt, moves: Move[]): string {
  const moveIndex = getFallMoveIndex(attempt, moves);
  const outcome =
    moveIndex === null ? attemptStrings.sent : attemptStrings.fellAtMove(moveIndex + 1);
  return `${outcome} · ${formatRelativeDate(attempt.createdAt)}`;
}

/** "3 attempts · High point: move 16" or "6 attempts · Sent". `attempts` must not be empty. */
export function summarizeAttempts(attempts: Attempt[], moves: Move[], separator = ' · '): string {
  const maxMoveIndex = isSent(attempts) ? null : getMaxMoveIndex(attempts, moves);
  const bestResult =
    maxMoveIndex === null ? attemptStrings.sent : attemptStrings.maxMove(maxMoveIndex + 1);
  return attemptStrings.attemptCount(attempts.length) + separator + bestResult;
}
