import { getBounds, toPixelPoint } from '@/domain/geometry';
import type { Point } from '@/domain/types';
import {
  clampViewport,
  FIT_VIEWPORT,
  fitViewportToBounds,
  getFitScale,
  type ViewLayout,
  type Viewport,
} from '@/domain/viewport';

/** As a fraction of the canvas's width. */
const MARGIN_FRACTION = 0.08;

/** Zooms in until the canvas covers the view, but keeps all of `annotations` in view. */
export function getOverviewViewport(annotations: Point[], layout: ViewLayout): Viewport {
  if (annotations.length === 0) return FIT_VIEWPORT;
  const { canvasSize, viewSize } = layout;
  const pixelPoints = annotations.map((annotation) => toPixelPoint(annotation, canvasSize));
  const viewport = fitViewportToBounds(
    getBounds(pixelPoints, MARGIN_FRACTION * canvasSize.width),
    layout,
  );
  const coverScale = Math.max(
    viewSize.width / canvasSize.width,
    viewSize.height / canvasSize.height,
  );
  const coverZoom = coverScale / getFitScale(canvasSize, viewSize);
  return clampViewport({ ...viewport, zoom: Math.min(viewport.zoom, coverZoom) }, layout);
}
