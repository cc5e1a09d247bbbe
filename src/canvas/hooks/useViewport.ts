import { useCallback, useMemo, useState } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { useStableCallback } from '@/components/ui';
import { getMaxZoom } from '@/domain/detailPhotos';
import type { ClimbCanvas, DetailPhoto, Size } from '@/domain/types';
import {
  FIT_VIEWPORT,
  getViewTransform,
  type ViewLayout,
  type Viewport,
  type ViewTransform,
} from '@/domain/viewport';

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };
const NO_DETAIL_PHOTOS: DetailPhoto[] = [];
const DEFAULT_DURATION_MS = 250;

export type ViewedCanvas = ClimbCanvas & { detailPhotos?: DetailPhoto[] };

/** Pan and zoom for one WallCanvas, or for several of the same size. */
export interface ViewportController {
  layout: ViewLayout;
  /** They set the zoom limit, and a WallCanvas draws them at the size that the view needs. */
  detailPhotos: DetailPhoto[];
  isMeasured: boolean;
  /** Changes on every frame of a gesture, without a React render. */
  liveViewport: SharedValue<Viewport>;
  liveTransform: DerivedValue<ViewTransform>;
  /** Changes when a gesture ends. */
  settledViewport: Viewport;
  /** The scale for static shapes: canvas pixels per screen point, in or near `settledViewport`. */
  canvasPixelsPerScreenPoint: number;
  setViewSize: (viewSize: Size) => void;
  setSettledViewport: (viewport: Viewport) => void;
  animateViewport: (viewport: Viewport, durationMs?: number) => void;
}

export function createViewportAnimation(
  viewport: Viewport,
  durationMs = DEFAULT_DURATION_MS,
): Viewport {
  return durationMs > 0 ? withTiming(viewport, { duration: durationMs }) : viewport;
}

export function useViewport(
  { photoWidth, photoHeight, detailPhotos = NO_DETAIL_PHOTOS }: ViewedCanvas,
  initialViewport = FIT_VIEWPORT,
  margin = 0,
): ViewportController {
  const [viewSize, setViewSize] = useState(UNMEASURED_SIZE);
  const [settledViewport, storeSettledViewport] = useState(initialViewport);
  // The end of a pinch also ends its pan, and both report the viewport.
  const setSettledViewport = useStableCallback((viewport: Viewport) =>
    storeSettledViewport((previous) => (shallow(previous, viewport) ? previous : viewport)),
  );
  const canvasSize = useMemo(
    () => ({ width: photoWidth, height: photoHeight }),
    [photoWidth, photoHeight],
  );
  const maxZoom = useMemo(() => getMaxZoom(detailPhotos, canvasSize), [detailPhotos, canvasSize]);
  const layout = useMemo(
    () => ({ canvasSize, viewSize, maxZoom, margin }),
    [canvasSize, viewSize, maxZoom, margin],
  );
  const liveViewport = useSharedValue(initialViewport);
  const liveTransform = useDerivedValue(() => getViewTransform(liveViewport.get(), layout));

  const animateViewport = useCallback(
    (viewport: Viewport, durationMs?: number) => {
      liveViewport.set(createViewportAnimation(viewport, durationMs));
      setSettledViewport(viewport);
    },
    [liveViewport, setSettledViewport],
  );

  return {
    layout,
    detailPhotos,
    isMeasured: viewSize !== UNMEASURED_SIZE,
    liveViewport,
    liveTransform,
    settledViewport,
    canvasPixelsPerScreenPoint: 1 / getViewTransform(settledViewport, layout).scale,
    setViewSize,
    setSettledViewport,
    animateViewport,
  };
}
