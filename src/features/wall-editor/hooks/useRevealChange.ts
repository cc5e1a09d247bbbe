import { useEffect, useEffectEvent } from 'react';

import type { ViewportController } from '@/canvas';
import type { Point } from '@/domain/types';
import { revealPoint } from '@/domain/viewport';

/** Brings each new `changedPoint` into view once, unlike `useRevealPoint` not again on a resize. */
export function useRevealChange(
  viewport: ViewportController,
  changedPoint: Point | undefined,
): void {
  const { layout, isMeasured, settledViewport, animateViewport } = viewport;
  const bringIntoView = useEffectEvent((point: Point) =>
    animateViewport(revealPoint(settledViewport, point, layout)),
  );
  useEffect(() => {
    if (changedPoint && isMeasured) bringIntoView(changedPoint);
  }, [changedPoint, isMeasured]);
}
