import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import { LIMBS, type Point } from '@/domain/types';
import { getViewTransform, toScreenPoint } from '@/domain/viewport';

import type { ViewportController } from '../hooks/useViewport';
import type { PoseFrame } from '../shapes/poseFrames';

/** Moves the video inset off the screen points. Null where the wall has no inset. */
export const UncoverPointsContext = createContext<((screenPoints: Point[]) => void) | null>(null);

/** Moves the video inset of the enclosing WallWithVideo off the figure of `frame`. */
export function useUncoveredFigure(
  frame: PoseFrame,
  { settledViewport, layout }: ViewportController,
): void {
  const uncoverPoints = useContext(UncoverPointsContext);
  const hasInset = uncoverPoints !== null;
  const uncoverFigure = useEffectEvent(() => {
    const transform = getViewTransform(settledViewport, layout);
    const { skeleton } = frame;
    const limbPoints = LIMBS.flatMap((limb) => [skeleton[limb].joint, skeleton[limb].end]);
    const points = [skeleton.head, skeleton.neck, skeleton.pelvis, ...limbPoints];
    uncoverPoints?.(points.map((point) => toScreenPoint(point, transform)));
  });
  useEffect(() => {
    if (hasInset) uncoverFigure();
  }, [hasInset, frame, settledViewport, layout]);
}
