import type { MediaItem } from '@/domain/types';
import { strings } from '@/strings';

/** The item's own title, or its kind and its number among `items` of that kind: "Video 2". */
export function getMediaTitle(item: MediaItem, items: MediaItem[]): string {
  if (item.title) return item.title;
  const itemNumber = items.filter(({ kind }) => kind === item.kind).indexOf(item) + 1;
  return `${strings.media.kinds[item.kind]} ${itemNumber}`;
}
