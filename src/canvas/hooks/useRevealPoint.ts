import { useEffect, useEffectEvent } from 'react';

import type { Point } from '@/domain/types';
import { revealPoint } from '@/domain/viewport';

import type { ViewportController } from './useViewport';

/** Brings `point` into view when it moves or the view is resized. The user can pan away again. */
export function useRevealPoint(viewport: ViewportController, point: Point | undefined): void {
  const { layout, isMeasured, settledViewport, animateViewport } = viewport;

  const bringIntoView = useEffectEvent(() => {
    if (!point || !isMeasured) return;
    const nextViewport = revealPoint(settledViewport, point, layout);
    if (nextViewport !== settledViewport) animateViewport(nextViewport);
  });

  useEffect(() => bringIntoView(), [point?.x, point?.y, layout]);
}
