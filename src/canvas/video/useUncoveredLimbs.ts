import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import { LIMBS, type Point } from '@/domain/types';
import { getViewTransform, toScreenPoint } from '@/domain/viewport';

import type { ViewportController } from '../hooks/useViewport';
import type { PoseFrame } from '../shapes/poseFrames';

/** Moves the video inset off the screen points. Null where the wall has no inset. */
export const UncoverPointsContext = createContext<((screenPoints: Point[]) => void) | null>(null);

/** Moves the video inset of the enclosing WallWithVideo off the hands and feet of `frame`. */
export function useUncoveredLimbs(
  frame: PoseFrame,
  { settledViewport, layout }: ViewportController,
): void {
  const uncoverPoints = useContext(UncoverPointsContext);
  const hasInset = uncoverPoints !== null;
  const uncoverLimbs = useEffectEvent(() => {
    const transform = getViewTransform(settledViewport, layout);
    uncoverPoints?.(LIMBS.map((limb) => toScreenPoint(frame.skeleton[limb].end, transform)));
  });
  useEffect(() => {
    if (hasInset) uncoverLimbs();
  }, [hasInset, frame, settledViewport, layout]);
}
