import { clamp } from '@/domain/geometry';

export const STRIP_ITEM_WIDTH = 54;
export const STRIP_HEIGHT = 44;
export const SECTION_HEADING_HEIGHT = 15;
export const STRIP_LONG_PRESS_MS = 300;

/** The drop index, after the start, of an item whose left edge is at `contentX` in the list. */
export function getDropIndex(contentX: number, moveCount: number): number {
  'worklet';
  return clamp(Math.round(contentX / STRIP_ITEM_WIDTH), 1, moveCount - 1);
}

/** How far a dragged item overflows the strip: negative on the left, 0 while it is inside. */
export function getOverflow(itemX: number, stripWidth: number): number {
  return itemX - clamp(itemX, 0, stripWidth - STRIP_ITEM_WIDTH);
}
