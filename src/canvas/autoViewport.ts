import { clamp } from '@/domain/geometry';
import type { Rect } from '@/domain/types';
import {
  FIT_VIEWPORT,
  fitViewportToBounds,
  getViewTransform,
  panViewport,
  type ViewLayout,
  type Viewport,
} from '@/domain/viewport';

import type { PoseSequence } from './shapes/poseFrames';
import { combineBounds, getStepBounds } from './stepBounds';

/** In screen points. The limb markers hide the body of a smaller climber. */
const MIN_CLIMBER_SCREEN_HEIGHT = 170;
/** The area around a followed climber, in body heights. It holds most poses at one zoom. */
const FOLLOW_AREA = { width: 1.1, height: 1.8 };
/** Following must enlarge the climber by at least this factor; otherwise the viewport is static. */
const MIN_FOLLOW_GAIN = 1.25;
/** When a wide move zooms out, the annotations shrink to this scale before they are drawn again. */
const MIN_ANNOTATION_SCALE = 0.5;
/** Of the view's width. It centres a followed climber in the area to the right of an inset. */
const INSET_OFFSET_FRACTION = 0.17;

export interface ClimberPosition {
  sequence: PoseSequence;
  moveIndex: number;
}

export interface AutoViewport extends Viewport {
  isFollowing: boolean;
  /** The zoom for which the annotations are drawn, if it is not `zoom`. */
  annotationZoom?: number;
}

/** Pans `pixelBounds` to the right, but not out of view. */
function offsetForInset(viewport: Viewport, pixelBounds: Rect, layout: ViewLayout): Viewport {
  const viewWidth = layout.viewSize.width;
  const { x, scale } = getViewTransform(viewport, layout);
  const rightMargin = viewWidth - x - (pixelBounds.x + pixelBounds.width) * scale;
  const offset = clamp(rightMargin, 0, INSET_OFFSET_FRACTION * viewWidth);
  return panViewport(viewport, { x: offset, y: 0 }, layout);
}

/** Shows the whole route, or follows the climbers' current moves where they would be too small. */
export function getAutoViewport(
  routeBounds: Rect | null,
  climbers: ClimberPosition[],
  layout: ViewLayout,
  hasInset = false,
): AutoViewport {
  if (!routeBounds) return { ...FIT_VIEWPORT, isFollowing: false };
  const routeViewport = fitViewportToBounds(routeBounds, layout);
  const bodyHeight = Math.max(...climbers.map(({ sequence }) => sequence.bodyHeight));
  const followSize = {
    width: FOLLOW_AREA.width * bodyHeight,
    height: FOLLOW_AREA.height * bodyHeight,
  };
  const followZoom = fitViewportToBounds({ x: 0, y: 0, ...followSize }, layout).zoom;
  const isFollowing =
    bodyHeight * getViewTransform(routeViewport, layout).scale < MIN_CLIMBER_SCREEN_HEIGHT &&
    followZoom > routeViewport.zoom * MIN_FOLLOW_GAIN;

  const moveBounds =
    isFollowing &&
    combineBounds(climbers.map(({ sequence, moveIndex }) => getStepBounds(sequence, moveIndex)));
  if (!moveBounds) return { ...routeViewport, isFollowing };
  const { x, y, zoom } = fitViewportToBounds(moveBounds, layout);
  const viewport = { x, y, zoom: Math.min(zoom, followZoom) };
  return {
    ...(hasInset ? offsetForInset(viewport, moveBounds, layout) : viewport),
    isFollowing,
    annotationZoom: Math.min(followZoom, zoom / MIN_ANNOTATION_SCALE),
  };
}
