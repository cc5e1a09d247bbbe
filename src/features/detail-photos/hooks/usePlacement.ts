import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useViewport, type ViewportController } from '@/canvas';
import { getPixelCorners, getPlacedLength } from '@/domain/detailPhotos';
import { getBounds } from '@/domain/geometry';
import type { Climb, Point } from '@/domain/types';
import { fitViewportToBounds } from '@/domain/viewport';

/** Of the photo's length. The wall around the photo shows where it belongs. */
const VIEW_MARGIN_FRACTION = 0.5;

export interface Placement {
  viewport: ViewportController;
  /** Changes on every frame of a gesture, without a React render. */
  liveCorners: SharedValue<Point[]>;
  /** Moves the photo, and fits the view around it. */
  setCorners: (corners: Point[]) => void;
}

/** `wall` must not contain the photo that is being placed. */
export function usePlacement(wall: Climb, initialCorners: Point[]): Placement {
  const viewport = useViewport(wall);
  const { layout, isMeasured, animateViewport } = viewport;
  const liveCorners = useSharedValue(initialCorners);
  const [framedCorners, setFramedCorners] = useState(initialCorners);

  const fitViewport = useEffectEvent((corners: Point[]) => {
    const margin = VIEW_MARGIN_FRACTION * getPlacedLength({ corners }, layout.canvasSize);
    const bounds = getBounds(getPixelCorners({ corners }, layout.canvasSize), margin);
    animateViewport(fitViewportToBounds(bounds, layout), 0);
  });
  useLayoutEffect(() => {
    if (isMeasured) fitViewport(framedCorners);
  }, [isMeasured, framedCorners]);

  function setCorners(corners: Point[]): void {
    liveCorners.set(corners);
    setFramedCorners(corners);
  }

  return { viewport, liveCorners, setCorners };
}
