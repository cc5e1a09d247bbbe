import { mergeChanges, removeById, updateById } from '../collections';
import type { Climb, MediaItem } from '../types';

export type UnownedMediaItem = Omit<MediaItem, 'ownerType' | 'ownerId'>;

/**
 * Adds the item to the hold. It goes to the climb if `holdId` is undefined, or if that hold was
 * deleted while the item was being recorded.
 */
export function addMediaItem(climb: Climb, item: UnownedMediaItem, holdId?: string): Climb {
  const hold = climb.holds.find(({ id }) => id === holdId);
  const ownedItem: MediaItem = hold
    ? { ...item, ownerType: 'hold', ownerId: hold.id }
    : { ...item, ownerType: 'climb', ownerId: climb.id };
  return { ...climb, media: [...climb.media, ownedItem] };
}

export function renameMediaItem(climb: Climb, mediaId: string, title: string): Climb {
  return mergeChanges(climb, { media: updateById(climb.media, mediaId, { title }) });
}

export function deleteMediaItem(climb: Climb, mediaId: string): Climb {
  return { ...climb, media: removeById(climb.media, mediaId) };
}

export function listHoldMedia({ media }: Climb, holdIds: string[]): MediaItem[] {
  return media.filter(
    ({ ownerType, ownerId }) => ownerType === 'hold' && holdIds.includes(ownerId),
  );
}
