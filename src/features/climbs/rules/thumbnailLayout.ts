import { clamp, getBounds } from '@/domain/geometry';
import { toTouchTarget, type TouchTarget } from '@/domain/snapping';
import { unpackRing } from '@/domain/summarizeClimb';
import type { ClimbSummary, Rect } from '@/domain/types';

/** Of the route's size on each side, which keeps most rings clear of the card's badges. */
const MARGIN_FRACTION = 0.14;
/** Of the canvas's longer side. A smaller frame would show the thumbnail's pixels. */
const MIN_FRAME_FRACTION = 0.35;
/** Of the frame's width. */
const MIN_RADIUS_FRACTION = 0.018;

export interface ThumbnailLayout {
  /** The part of the canvas to show, in canvas pixels. */
  frame: Rect;
  /** SVG path data for all rings, in canvas pixels. */
  ringPathData: string;
}

/** Centred on the rings. It never leaves the canvas, so it cuts the ends of a very long route. */
function getFrame(
  { photoWidth, photoHeight }: ClimbSummary,
  rings: TouchTarget[],
  aspectRatio: number,
): Rect {
  const bounds =
    rings.length > 0
      ? getBounds(rings, Math.max(...rings.map(({ radius }) => radius)))
      : { x: 0, y: 0, width: photoWidth, height: photoHeight };
  const width = clamp(
    (1 + 2 * MARGIN_FRACTION) * Math.max(bounds.width, bounds.height * aspectRatio),
    MIN_FRAME_FRACTION * Math.max(photoWidth, photoHeight),
    Math.min(photoWidth, photoHeight * aspectRatio),
  );
  const height = width / aspectRatio;
  return {
    x: clamp(bounds.x + (bounds.width - width) / 2, 0, photoWidth - width),
    y: clamp(bounds.y + (bounds.height - height) / 2, 0, photoHeight - height),
    width,
    height,
  };
}

export function getThumbnailLayout(summary: ClimbSummary, aspectRatio: number): ThumbnailLayout {
  const rings = summary.rings.map((ring) => toTouchTarget(summary, unpackRing(ring)));
  const frame = getFrame(summary, rings, aspectRatio);
  const circles = rings.map((ring) => {
    const radius = Math.max(ring.radius, MIN_RADIUS_FRACTION * frame.width);
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${ring.x - radius} ${ring.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  });
  return { frame, ringPathData: circles.join('') };
}
