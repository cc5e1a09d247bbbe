import { getBounds, toPixelPoint } from '@/domain/geometry';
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
  const freePoints = climb.betas.flatMap(({ moves }) => listFreePoints(moves));
  const points = [...climb.holds, ...climb.protection, ...climb.labels, ...freePoints];
  if (points.length === 0) return FIT_VIEWPORT;

  const bounds = getBounds(
    points.map((point) => toPixelPoint(point, canvasSize)),
    MARGIN * Math.min(canvasSize.width, canvasSize.height),
  );
  const viewport = fitViewportToBounds(bounds, layout);
  const fillZoom = 1 / (getFitScale(viewSize, canvasSize) * getFitScale(canvasSize, viewSize));
  return clampViewport({ ...viewport, zoom: Math.min(viewport.zoom, fillZoom) }, layout);
}
