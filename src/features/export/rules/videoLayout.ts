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
}

const PORTRAIT_LAYOUT: VideoLayout = {
  size: { width: 720, height: 1280 },
  heading: { x: 0, y: 0, width: 720, height: 112 },
  wall: { x: 0, y: 112, width: 720, height: 960 },
  caption: { x: 0, y: 1072, width: 720, height: 208 },
};

const LANDSCAPE_LAYOUT: VideoLayout = {
  size: { width: 1280, height: 720 },
  heading: { x: 896, y: 0, width: 384, height: 192 },
  wall: { x: 0, y: 0, width: 896, height: 720 },
  caption: { x: 896, y: 192, width: 384, height: 528 },
};

export function getVideoLayout(canvasSize: Size): VideoLayout {
  return canvasSize.width > canvasSize.height ? LANDSCAPE_LAYOUT : PORTRAIT_LAYOUT;
}

/** How far the limbs have travelled in a frame of a move, eased at both ends. */
export function getMotionProgress(frameInMove: number): number {
  const time = Math.min(1, (frameInMove + 1) / MOTION_FRAME_COUNT);
  return time * time * (3 - 2 * time);
}
