import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { useStableCallback } from '@/components/ui';
import { getMaxZoom, isOnDetailPhoto } from '@/domain/detailPhotos';
import type { DetailPhoto, Point, Size } from '@/domain/types';
import { getViewTransform, type ViewLayout } from '@/domain/viewport';

import {
  createViewportAnimation,
  useViewport,
  type ViewedCanvas,
  type ViewportController,
} from './useViewport';
import type { AutoViewport } from '../autoViewport';

export interface AutoViewportController {
  viewport: ViewportController;
  /** Whether the automatic viewport follows the climber, or shows the whole route. */
  isFollowing: boolean;
  /** True once the user has panned or zoomed. */
  isManual: boolean;
  setIsManual: (isManual: boolean) => void;
}

/** Beside a detail photo, its higher zoom limit would only enlarge the blur. */
function getZoomLimit(center: Point, detailPhotos: DetailPhoto[], canvasSize: Size): number {
  return getMaxZoom(
    detailPhotos.filter((photo) => isOnDetailPhoto(photo, center)),
    canvasSize,
  );
}

/** A viewport that moves to `getTargetViewport`'s result until the user pans or zooms. */
export function useAutoViewport(
  canvas: ViewedCanvas,
  getTargetViewport: (layout: ViewLayout) => AutoViewport,
  motionDurationMs?: number,
): AutoViewportController {
  const manualViewport = useViewport(canvas);
  const { layout, detailPhotos, isMeasured, liveViewport, setSettledViewport } = manualViewport;
  const [isManual, setIsManual] = useState(false);
  const appliedLayoutRef = useRef<ViewLayout>(null);
  const autoViewport = getTargetViewport(layout);
  const { x, y, isFollowing } = autoViewport;
  const zoomLimit = getZoomLimit({ x, y }, detailPhotos, layout.canvasSize);
  const zoom = Math.min(autoViewport.zoom, zoomLimit);
  const annotationZoom = Math.min(autoViewport.annotationZoom ?? zoom, zoomLimit);
  const target = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);

  const animateToTarget = useEffectEvent(() => {
    // The first layout and a rotation are not animated.
    const durationMs = appliedLayoutRef.current === layout ? motionDurationMs : 0;
    liveViewport.set(createViewportAnimation({ ...target }, durationMs));
    appliedLayoutRef.current = layout;
  });
  useLayoutEffect(() => {
    if (isMeasured && !isManual) animateToTarget();
  }, [isMeasured, isManual, layout, target]);

  const switchMode = useStableCallback((nextIsManual: boolean) => {
    if (nextIsManual && !isManual) setSettledViewport(target);
    setIsManual(nextIsManual);
  });

  // Derived and not stored, so that following a move takes no second render.
  const targetViewport = {
    ...manualViewport,
    settledViewport: target,
    canvasPixelsPerScreenPoint: 1 / getViewTransform({ x, y, zoom: annotationZoom }, layout).scale,
  };
  return {
    viewport: isManual ? manualViewport : targetViewport,
    isFollowing,
    isManual,
    setIsManual: switchMode,
  };
}
