import {
  findAttemptBeta,
  getFallMoveIndex,
  getMaxMoveIndex,
  getStartMoveIndex,
  isFlash,
  isFromGround,
  isSend,
  isSent,
} from '@/domain/attempts';
import type { Attempt, Climb, ClimbProgress, Move } from '@/domain/types';

import { attempts as attemptStrings } from './attempts';

/** "Flashed", "Fell at move 16" or "Link from move 9 to the top" */
export function describeAttempt(climb: Climb, attempt: Attempt): string {
  if (isSend(attempt)) return attemptStrings.statuses[isFlash(climb, attempt) ? 'flashed' : 'sent'];
  const moves = findAttemptBeta(climb, attempt)?.moves ?? [];
  const fallIndex = getFallMoveIndex(attempt, moves);
  const fall = fallIndex === null ? attemptStrings.fell : attemptStrings.fellAtMove(fallIndex + 1);
  if (isFromGround(attempt)) return fall;

  const startIndex = getStartMoveIndex(attempt, moves);
  const link =
    startIndex === null ? attemptStrings.link : attemptStrings.linkFromMove(startIndex + 1);
  return attempt.outcome === 'sent'
    ? attemptStrings.linkToTop(link)
    : attemptStrings.linkToFall(link, fall);
}

/** "3 attempts · High point: move 16", "6 attempts · Sent" or, with only links, "2 attempts" */
export function summarizeAttempts(attempts: Attempt[], moves: Move[], separator = ' · '): string {
  const count = attemptStrings.attemptCount(attempts.length);
  if (isSent(attempts)) return count + separator + attemptStrings.sent;
  const maxMoveIndex = getMaxMoveIndex(attempts, moves);
  return maxMoveIndex === null
    ? count
    : count + separator + attemptStrings.maxMove(maxMoveIndex + 1);
}

/** The high point of a project, or else the status. */
export function describeProgress({ status, maxMoveIndex }: ClimbProgress): string {
  return maxMoveIndex === null
    ? attemptStrings.statuses[status]
    : attemptStrings.maxMove(maxMoveIndex + 1);
}
