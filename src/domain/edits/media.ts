import { mapChanged, mergeChanges, removeById, updateById } from '../collections';
import { assertWithinLimit } from '../limits';
import type { Beta, Climb, MediaItem } from '../types';

export type UnownedMediaItem = Omit<MediaItem, 'ownerType' | 'ownerId'>;

/**
 * Adds the item to the hold. It goes to the climb if `holdId` is undefined, or if that hold was
 * deleted while the item was being recorded.
 */
export function addMediaItem(climb: Climb, item: UnownedMediaItem, holdId?: string): Climb {
  assertWithinLimit('mediaCount', climb.media.length + 1);
  const hold = climb.holds.find(({ id }) => id === holdId);
  const ownedItem: MediaItem = hold
    ? { ...item, ownerType: 'hold', ownerId: hold.id }
    : { ...item, ownerType: 'climb', ownerId: climb.id };
  return { ...climb, media: [...climb.media, ownedItem] };
}

export function renameMediaItem(climb: Climb, mediaId: string, title: string): Climb {
  return mergeChanges(climb, { media: updateById(climb.media, mediaId, { title }) });
}

/** Removes the beta's reference to its video, and each move's position in it. */
export function unlinkVideo(beta: Beta): Beta {
  const moves = mapChanged(beta.moves, (move) =>
    mergeChanges(move, { videoTimeMs: null, videoRect: null }),
  );
  return mergeChanges(beta, { videoId: null, moves });
}

export function deleteMediaItem(climb: Climb, mediaId: string): Climb {
  const betas = mapChanged(climb.betas, (beta) =>
    beta.videoId === mediaId ? unlinkVideo(beta) : beta,
  );
  return { ...climb, betas, media: removeById(climb.media, mediaId) };
}

export function listHoldMedia({ media }: Climb, holdIds: string[]): MediaItem[] {
  return media.filter(
    ({ ownerType, ownerId }) => ownerType === 'hold' && holdIds.includes(ownerId),
  );
}
