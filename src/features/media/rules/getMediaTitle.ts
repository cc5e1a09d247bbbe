import { getById, mapChanged, mergeChanges } from '@/domain/collections';
import type { Climb, MediaItem } from '@/domain/types';
import { strings } from '@/strings';

/** The title of each item that has the kind and the owner of `item`, by id. */
function getSiblingTitles(item: MediaItem, items: MediaItem[]): Map<string, string> {
  const kindName = strings.media.kinds[item.kind];
  const numberedTitlePattern = new RegExp(`^${kindName} (\\d{1,6})$`);
  const titlesById = new Map<string, string>();
  let itemNumber = 0;
  for (const { id, kind, ownerId, title } of items) {
    if (kind !== item.kind || ownerId !== item.ownerId) continue;
    itemNumber = Math.max(itemNumber + 1, Number(numberedTitlePattern.exec(title)?.[1] ?? 0));
    titlesById.set(id, title || `${kindName} ${itemNumber}`);
  }
  return titlesById;
}

/** The item's own title, or its kind and its number among its owner's `items`: "Video 2". */
export function getMediaTitle(item: MediaItem, items: MediaItem[]): string {
  return (
    item.title || (getSiblingTitles(item, items).get(item.id) ?? strings.media.kinds[item.kind])
  );
}

/** Stores the numbered titles that deleting or renaming the item would otherwise change. */
export function storeSiblingTitles(climb: Climb, mediaId: string): Climb {
  const titlesById = getSiblingTitles(getById(climb.media, mediaId), climb.media);
  const media = mapChanged(climb.media, (item) =>
    mergeChanges(item, { title: titlesById.get(item.id) ?? item.title }),
  );
  return mergeChanges(climb, { media });
}
