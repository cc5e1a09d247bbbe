import { getDistance, toPixelPoint } from '@/domain/geometry';
import type { Hold, Point, Size } from '@/domain/types';

import { createItemCache } from './itemCache';
import { RING_GAP, ROLE_TAG_SIZE } from './roleTags';
import { layOutText } from './textLayout';
import { HOLD_LABEL_FONT_SIZE } from './textShapes';

/** Bounds the cost of a frame on a wall with many labels. */
const MAX_NEARBY_COUNT = 6;
const NO_SIZE = { width: 0, height: 0 };

/** The area of a hold's start tag and label. (x, y) is the bottom of its ring, in canvas pixels. */
export interface HoldCaption extends Point {
  // In screen points; `top` and `bottom` are offsets from y.
  width: number;
  top: number;
  bottom: number;
}

function toCaption(hold: Hold, canvasSize: Size): HoldCaption {
  const center = toPixelPoint(hold, canvasSize);
  const tagSize = hold.role === 'start' ? ROLE_TAG_SIZE : NO_SIZE;
  const labelSize = hold.label
    ? layOutText(hold.label, center, HOLD_LABEL_FONT_SIZE, canvasSize)
    : NO_SIZE;
  return {
    x: center.x,
    y: center.y + hold.size * canvasSize.width,
    width: Math.max(tagSize.width, labelSize.width),
    top: RING_GAP,
    bottom: RING_GAP + tagSize.height + labelSize.height,
  };
}

const getCachedCaptions = createItemCache<HoldCaption[]>();

/** The nearest captions within `maxDistance` pixels of `pixelPoint`. */
export function listNearbyCaptions(
  holds: Hold[],
  canvasSize: Size,
  pixelPoint: Point,
  maxDistance: number,
): HoldCaption[] {
  const captions = getCachedCaptions(holds, `${canvasSize.width},${canvasSize.height}`, () =>
    holds
      .filter(({ label, role }) => label || role === 'start')
      .map((hold) => toCaption(hold, canvasSize)),
  );
  const nearby: { caption: HoldCaption; distance: number }[] = [];
  for (const caption of captions) {
    const distance = getDistance(caption, pixelPoint);
    if (distance <= maxDistance) nearby.push({ caption, distance });
  }
  if (nearby.length > MAX_NEARBY_COUNT) nearby.sort((a, b) => a.distance - b.distance);
  return nearby.slice(0, MAX_NEARBY_COUNT).map(({ caption }) => caption);
}
