import type { Climb } from '@/domain/types';
import { getMediaTitle } from '@/features/media';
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

export function describeOmittedFiles({ media }: Climb, paths: string[]): string {
  const names = paths.map((path) => {
    const item = media.find(({ uri }) => uri === path);
    if (!item) return strings.betaFile.wallPhoto;
    return getMediaTitle(
      item,
      media.filter(({ ownerId }) => ownerId === item.ownerId),
    );
  });
  return strings.betaFile.filesOmitted(names);
}
