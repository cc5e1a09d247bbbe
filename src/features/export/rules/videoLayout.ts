import type { Rect, Size } from '@/domain/types';

/** A move lasts one second, so this is also the frame count of a move. */
export const FRAME_RATE = 24;
export const MOTION_FRAME_COUNT = 11;

/** In frame pixels. */
export interface VideoLayout {
  size: Size;
  heading: Rect;
  wall: Rect;
  caption: Rect;
  moveList?: Rect;
}

const PORTRAIT_LAYOUT: VideoLayout = {
  size: { width: 720, height: 1280 },
  heading: { x: 0, y: 0, width: 720, height: 112 },
  wall: { x: 0, y: 112, width: 720, height: 960 },
  caption: { x: 0, y: 1072, width: 720, height: 208 },
};

const LANDSCAPE_LAYOUT: VideoLayout = {
  size: { width: 1280, height: 720 },
  heading: { x: 896, y: 0, width: 384, height: 144 },
  wall: { x: 0, y: 0, width: 896, height: 720 },
  caption: { x: 896, y: 144, width: 384, height: 240 },
  moveList: { x: 896, y: 384, width: 384, height: 336 },
};

/** From this ratio of width to height, a route is larger in the traverse layout. */
const MIN_TRAVERSE_ASPECT_RATIO = 1.6;

const TRAVERSE_LAYOUT: VideoLayout = {
  size: { width: 1280, height: 720 },
  heading: { x: 0, y: 560, width: 416, height: 160 },
  wall: { x: 0, y: 0, width: 1280, height: 560 },
  caption: { x: 416, y: 560, width: 864, height: 160 },
};

/** `aspectRatio` is the route's width over its height. */
export function getVideoLayout(aspectRatio: number): VideoLayout {
  if (aspectRatio >= MIN_TRAVERSE_ASPECT_RATIO) return TRAVERSE_LAYOUT;
  return aspectRatio > 1 ? LANDSCAPE_LAYOUT : PORTRAIT_LAYOUT;
}

/** How far the limbs have travelled in a frame of a move, eased at both ends. */
export function getMotionProgress(frameInMove: number): number {
  const time = Math.min(1, (frameInMove + 1) / MOTION_FRAME_COUNT);
  return time * time * (3 - 2 * time);
}
