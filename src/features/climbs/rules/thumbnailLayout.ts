import { clamp, getBounds, getCenter } from '@/domain/geometry';
import { toTouchTarget, type TouchTarget } from '@/domain/snapping';
import { unpackRing } from '@/domain/summarizeClimb';
import type { ClimbSummary, Rect } from '@/domain/types';

/** Of the route's size on each side, which keeps most rings clear of the card's badges. */
const MARGIN_FRACTION = 0.14;
/** The same for a route that is too long for a frame within the canvas. */
const MIN_MARGIN_FRACTION = 0.025;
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

/** Along one axis. A frame that is longer than the canvas is centred on the canvas. */
function getFrameStart(center: number, frameLength: number, canvasLength: number): number {
  const maxStart = canvasLength - frameLength;
  return maxStart < 0 ? maxStart / 2 : clamp(center - frameLength / 2, 0, maxStart);
}

/** Centred on the rings. It extends beyond the canvas only as far as it must to hold them all. */
function getFrame(
  { photoWidth, photoHeight }: ClimbSummary,
  rings: TouchTarget[],
  aspectRatio: number,
): Rect {
  const hasRoute = rings.length > 0;
  const bounds = hasRoute
    ? getBounds(rings, Math.max(...rings.map(({ radius }) => radius)))
    : { x: 0, y: 0, width: photoWidth, height: photoHeight };
  const routeWidth = Math.max(bounds.width, bounds.height * aspectRatio);
  const widthWithinCanvas = clamp(
    (1 + 2 * MARGIN_FRACTION) * routeWidth,
    MIN_FRAME_FRACTION * Math.max(photoWidth, photoHeight),
    Math.min(photoWidth, photoHeight * aspectRatio),
  );
  const minWidth = hasRoute ? (1 + 2 * MIN_MARGIN_FRACTION) * routeWidth : 0;
  const width = Math.max(widthWithinCanvas, minWidth);
  const height = width / aspectRatio;
  const center = getCenter(bounds);
  return {
    x: getFrameStart(center.x, width, photoWidth),
    y: getFrameStart(center.y, height, photoHeight),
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
