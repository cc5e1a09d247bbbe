import { clamp, toNormalizedPoint, toPixelPoint } from './geometry';
import type { Point, Rect, Size } from './types';

export const MAX_ZOOM = 8;
/** In screen points. */
const MIN_EDGE_DISTANCE = 8;

/** What is in view. It is independent of the view's size, so it survives a rotation. */
export type Viewport = {
  /** 1 fits the whole canvas in the view. */
  zoom: number;
  /** The normalised canvas point at the centre of the view. */
  x: number;
  y: number;
};

export const FIT_VIEWPORT: Viewport = { zoom: 1, x: 0.5, y: 0.5 };

export interface ViewLayout {
  /** In pixels. */
  canvasSize: Size;
  /** In screen points. */
  viewSize: Size;
  /** MAX_ZOOM by default. Detail photos raise it. */
  maxZoom?: number;
  /** The screen points that stay free around the canvas. */
  margin?: number;
}

/** screenPoint = pixelPoint × scale + (x, y) */
export interface ViewTransform extends Point {
  scale: number;
}

export function getFitScale(contentSize: Size, viewSize: Size): number {
  'worklet';
  return Math.min(viewSize.width / contentSize.width, viewSize.height / contentSize.height);
}

function getInnerSize({ viewSize, margin }: ViewLayout): Size {
  'worklet';
  if (!margin) return viewSize;
  return {
    width: Math.max(1, viewSize.width - 2 * margin),
    height: Math.max(1, viewSize.height - 2 * margin),
  };
}

function clampZoom(zoom: number, { maxZoom }: ViewLayout): number {
  'worklet';
  return clamp(zoom, 1, maxZoom ?? MAX_ZOOM);
}

function clampCenter(center: number, visibleFraction: number): number {
  'worklet';
  return visibleFraction >= 1 ? 0.5 : clamp(center, visibleFraction / 2, 1 - visibleFraction / 2);
}

/** Limits the zoom, and keeps the canvas against the view's edges or centred between them. */
export function clampViewport(viewport: Viewport, layout: ViewLayout): Viewport {
  'worklet';
  const { canvasSize } = layout;
  const viewSize = getInnerSize(layout);
  const zoom = clampZoom(viewport.zoom, layout);
  const scale = zoom * getFitScale(canvasSize, viewSize);
  return {
    zoom,
    x: clampCenter(viewport.x, viewSize.width / (canvasSize.width * scale)),
    y: clampCenter(viewport.y, viewSize.height / (canvasSize.height * scale)),
  };
}

export function getViewTransform(viewport: Viewport, layout: ViewLayout): ViewTransform {
  'worklet';
  const { canvasSize, viewSize } = layout;
  const { zoom, x, y } = clampViewport(viewport, layout);
  const scale = zoom * getFitScale(canvasSize, getInnerSize(layout));
  return {
    scale,
    x: viewSize.width / 2 - x * canvasSize.width * scale,
    y: viewSize.height / 2 - y * canvasSize.height * scale,
  };
}

export function toScreenPoint(pixelPoint: Point, { scale, x, y }: ViewTransform): Point {
  'worklet';
  return { x: pixelPoint.x * scale + x, y: pixelPoint.y * scale + y };
}

/** Returns the canvas pixel under `screenPoint`. */
export function fromScreenPoint(screenPoint: Point, { scale, x, y }: ViewTransform): Point {
  'worklet';
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** The canvas pixels in view. The area can reach past the canvas. */
export function getVisibleArea(viewport: Viewport, layout: ViewLayout): Rect {
  const transform = getViewTransform(viewport, layout);
  return {
    ...fromScreenPoint({ x: 0, y: 0 }, transform),
    width: layout.viewSize.width / transform.scale,
    height: layout.viewSize.height / transform.scale,
  };
}

export function panViewport(viewport: Viewport, screenDelta: Point, layout: ViewLayout): Viewport {
  'worklet';
  const { canvasSize, viewSize } = layout;
  const screenCenter = {
    x: viewSize.width / 2 - screenDelta.x,
    y: viewSize.height / 2 - screenDelta.y,
  };
  const center = toNormalizedPoint(
    fromScreenPoint(screenCenter, getViewTransform(viewport, layout)),
    canvasSize,
  );
  return clampViewport({ zoom: viewport.zoom, x: center.x, y: center.y }, layout);
}

/** Zooms by `factor`, keeping the canvas point under `focalScreenPoint` in position. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalScreenPoint: Point,
  layout: ViewLayout,
): Viewport {
  'worklet';
  const current = clampViewport(viewport, layout);
  const focus = toNormalizedPoint(
    fromScreenPoint(focalScreenPoint, getViewTransform(current, layout)),
    layout.canvasSize,
  );
  const zoom = clampZoom(current.zoom * factor, layout);
  const ratio = current.zoom / zoom;
  return clampViewport(
    {
      zoom,
      x: focus.x + (current.x - focus.x) * ratio,
      y: focus.y + (current.y - focus.y) * ratio,
    },
    layout,
  );
}

export function fitViewportToBounds(pixelBounds: Rect, layout: ViewLayout): Viewport {
  const { canvasSize, viewSize } = layout;
  const zoom = getFitScale(pixelBounds, viewSize) / getFitScale(canvasSize, viewSize);
  const pixelCenter = {
    x: pixelBounds.x + pixelBounds.width / 2,
    y: pixelBounds.y + pixelBounds.height / 2,
  };
  return clampViewport({ zoom, ...toNormalizedPoint(pixelCenter, canvasSize) }, layout);
}

/** If `point` is out of view or at its very edge, centres the view on it. */
export function revealPoint(viewport: Viewport, point: Point, layout: ViewLayout): Viewport {
  const { canvasSize, viewSize } = layout;
  const { x, y } = toScreenPoint(
    toPixelPoint(point, canvasSize),
    getViewTransform(viewport, layout),
  );
  const edgeDistance = Math.min(x, y, viewSize.width - x, viewSize.height - y);
  return edgeDistance >= MIN_EDGE_DISTANCE
    ? viewport
    : clampViewport({ zoom: viewport.zoom, x: point.x, y: point.y }, layout);
}
