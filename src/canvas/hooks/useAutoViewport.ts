import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { getMaxZoom, isOnDetailPhoto } from '@/domain/detailPhotos';
import type { ViewLayout } from '@/domain/viewport';

import { useViewport, type ViewedCanvas, type ViewportController } from './useViewport';
import type { AutoViewport } from '../autoViewport';

export interface AutoViewportController {
  viewport: ViewportController;
  /** Whether the automatic viewport follows the climber, or shows the whole route. */
  isFollowing: boolean;
  /** True once the user has panned or zoomed. */
  isManual: boolean;
  setIsManual: (isManual: boolean) => void;
}

/** A viewport that moves to `getTargetViewport`'s result until the user pans or zooms. */
export function useAutoViewport(
  canvas: ViewedCanvas,
  getTargetViewport: (layout: ViewLayout) => AutoViewport,
  motionDurationMs?: number,
): AutoViewportController {
  const viewport = useViewport(canvas);
  const { layout, detailPhotos, isMeasured, animateViewport } = viewport;
  const [isManual, setIsManual] = useState(false);
  const appliedLayoutRef = useRef<ViewLayout>(null);
  const { x, y, zoom: targetZoom, isFollowing } = getTargetViewport(layout);
  // Beside a detail photo, its higher zoom limit would only enlarge the blur.
  const centeredPhotos = detailPhotos.filter((photo) => isOnDetailPhoto(photo, { x, y }));
  const zoom = Math.min(targetZoom, getMaxZoom(centeredPhotos, layout.canvasSize));

  const applyViewport = useEffectEvent(() => {
    // The first layout and a rotation are not animated.
    animateViewport({ x, y, zoom }, appliedLayoutRef.current === layout ? motionDurationMs : 0);
    appliedLayoutRef.current = layout;
  });
  useLayoutEffect(() => {
    if (isMeasured && !isManual) applyViewport();
  }, [isMeasured, isManual, layout, x, y, zoom]);

  return { viewport, isFollowing, isManual, setIsManual };
}
