import type { Climb, MediaItem } from '@/domain/types';
import { getMediaTitle } from '@/features/media';
import { strings } from '@/strings';

export function listContentCounts({ betas, holds, media, attempts }: Climb): string[] {
  return [
    strings.climbing.betaCount(betas.length),
    strings.climbing.holdCount(holds.length),
    ...(media.length > 0 ? [strings.betaFile.mediaCount(media.length)] : []),
    ...(attempts.length > 0 ? [strings.betaFile.attemptCount(attempts.length)] : []),
  ];
}

/** "Video 2", counted among the media of the same owner. */
export function describeMediaItem({ media }: Climb, item: MediaItem): string {
  return getMediaTitle(
    item,
    media.filter(({ ownerId }) => ownerId === item.ownerId),
  );
}

export function describeOmittedFiles(climb: Climb, paths: string[]): string {
  const names = paths.map((path) => {
    const item = climb.media.find(({ uri }) => uri === path);
    if (item) return describeMediaItem(climb, item);
    return path === climb.photoUri ? strings.betaFile.wallPhoto : strings.betaFile.detailPhoto;
  });
  return strings.betaFile.filesOmitted(names);
}
