import { getBounds, getRectBetween, getUnion, toPixelPoint } from '@/domain/geometry';
import { listFreePoints } from '@/domain/pose';
import type { Climb } from '@/domain/types';
import {
  clampViewport,
  FIT_VIEWPORT,
  fitViewportToBounds,
  getFitScale,
  type ViewLayout,
  type Viewport,
} from '@/domain/viewport';

/** As a fraction of the canvas's shorter side. */
const MARGIN = 0.1;

/** Frames what is marked on the wall, at no more than the zoom at which the canvas fills the view. */
export function getAnnotationViewport(climb: Climb, layout: ViewLayout): Viewport {
  const { canvasSize, viewSize } = layout;
  const freePointLists = climb.betas.map(({ moves }) => listFreePoints(moves));
  const rects = [climb.holds, climb.protection, climb.labels, ...freePointLists]
    .filter((points) => points.length > 0)
    .map((points) => getBounds(points, 0));
  if (rects.length === 0) return FIT_VIEWPORT;

  const { x, y, width, height } = getUnion(rects);
  const bounds = getRectBetween(
    toPixelPoint({ x, y }, canvasSize),
    toPixelPoint({ x: x + width, y: y + height }, canvasSize),
    MARGIN * Math.min(canvasSize.width, canvasSize.height),
  );
  const viewport = fitViewportToBounds(bounds, layout);
  const fillZoom = 1 / (getFitScale(viewSize, canvasSize) * getFitScale(canvasSize, viewSize));
  return clampViewport({ ...viewport, zoom: Math.min(viewport.zoom, fillZoom) }, layout);
}
