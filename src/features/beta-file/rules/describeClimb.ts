import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { formatRelativeDate } from '@/strings/formatRelativeDate';

import { countDiscardedAttempts, listAttempts } from './conflictResolution';

export function listContentCounts({ betas, holds, media }: Climb): string[] {
  return [
    strings.climbing.betaCount(betas.length),
    strings.climbing.holdCount(holds.length),
    strings.betaFile.mediaCount(media.length),
  ];
}

/** Says what is lost if `climb` replaces `existingClimb`. */
export function describeReplacement(existingClimb: Climb, climb: Climb): string {
  const text = strings.betaFile;
  const description = text.replaceDiscards(
    existingClimb.name,
    listContentCounts(existingClimb).join(', '),
    formatRelativeDate(existingClimb.updatedAt),
  );
  if (listAttempts(existingClimb).length === 0) return description;
  const discardedCount = countDiscardedAttempts(existingClimb, climb);
  return `${description} ${discardedCount > 0 ? text.attemptsDiscarded(discardedCount) : text.attemptsKept}`;
}
