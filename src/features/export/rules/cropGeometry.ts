// Every rectangle and point here is in canvas pixels.

import { clamp } from '@/domain/geometry';
import type { Rect, Size } from '@/domain/types';
import { fitViewportToBounds, getVisibleArea, type ViewLayout } from '@/domain/viewport';

/** The whole pixels of `limits` that `rect` touches. */
export function intersectPixels(rect: Rect, limits: Rect): Rect {
  const clampX = (value: number): number => clamp(value, limits.x, limits.x + limits.width);
  const clampY = (value: number): number => clamp(value, limits.y, limits.y + limits.height);
  const x = clampX(Math.floor(rect.x));
  const y = clampY(Math.floor(rect.y));
  return {
    x,
    y,
    width: clampX(Math.ceil(rect.x + rect.width)) - x,
    height: clampY(Math.ceil(rect.y + rect.height)) - y,
  };
}

/** What a view shows when it is fitted to `bounds`. It can reach past a canvas of another shape. */
export function getCrop(
  bounds: Rect,
  { canvasSize, maxZoom }: Omit<ViewLayout, 'viewSize'>,
  viewSize: Size,
): Rect {
  const layout = { canvasSize, viewSize, maxZoom };
  return getVisibleArea(fitViewportToBounds(bounds, layout), layout);
}

/** Output pixels per canvas pixel in the closest of `crops`, each drawn `pixelWidth` wide. */
export function getMaxScale(crops: Rect[], pixelWidth: number): number {
  return pixelWidth / Math.min(...crops.map(({ width }) => width));
}
