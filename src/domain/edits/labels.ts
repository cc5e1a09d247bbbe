import { mergeChanges, removeById, updateById } from '../collections';
import { clamp } from '../geometry';
import { assertWithinLimit } from '../limits';
import type { WallTouch } from '../snapping';
import type { Climb, TextLabel } from '../types';

const NEW_LABEL_SCREEN_FONT_SIZE = 18;

/** A label's `fontSize` is a whole number of thousandths of the canvas's width. */
export function roundFontSize(fontSize: number): number {
  return clamp(Math.round(fontSize), 1, 1000);
}

export function placeLabel(climb: Climb, id: string, text: string, touch: WallTouch): Climb {
  assertWithinLimit('labelCount', climb.labels.length + 1);
  const pixelFontSize = NEW_LABEL_SCREEN_FONT_SIZE * touch.canvasPixelsPerScreenPoint;
  const fontSize = roundFontSize((1000 * pixelFontSize) / climb.photoWidth);
  return { ...climb, labels: [...climb.labels, { id, text, ...touch.point, fontSize }] };
}

export function updateLabel(
  climb: Climb,
  labelId: string,
  changes: Partial<Omit<TextLabel, 'id'>>,
): Climb {
  return mergeChanges(climb, { labels: updateById(climb.labels, labelId, changes) });
}

export function deleteLabel(climb: Climb, labelId: string): Climb {
  return { ...climb, labels: removeById(climb.labels, labelId) };
}
