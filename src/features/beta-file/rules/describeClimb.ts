import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { formatRelativeDate } from '@/strings/formatRelativeDate';

import { countDiscardedAttempts } from './conflictResolution';

export function listContentCounts({ betas, holds, media }: Climb): string[] {
  return [
    strings.climbing.betaCount(betas.length),
    strings.climbing.holdCount(holds.length),
    strings.betaFile.mediaCount(media.length),
  ];
}

/** Describes what is discarded if `climb` replaces `existingClimb`. */
export function describeReplacement(existingClimb: Climb, climb: Climb): string {
  const betaFileStrings = strings.betaFile;
  const description = betaFileStrings.replaceDiscards(
    existingClimb.name,
    listContentCounts(existingClimb).join(', '),
    formatRelativeDate(existingClimb.updatedAt),
  );
  if (existingClimb.attempts.length === 0) return description;
  const discardedCount = countDiscardedAttempts(existingClimb, climb);
  return `${description} ${discardedCount > 0 ? betaFileStrings.attemptsDiscarded(discardedCount) : betaFileStrings.attemptsKept}`;
}
