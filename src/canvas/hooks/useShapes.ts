import { useMemo } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { clamp } from '@/domain/geometry';
import { getUsedHoldIds } from '@/domain/pose';
import type { Move } from '@/domain/types';
import { useSetting } from '@/store/hooks';

import { useStableScale } from './useStableScale';
import type { ViewportController } from './useViewport';
import { type Annotations, buildAnnotationShapes } from '../shapes/annotationShapes';
import {
  buildPoseSequence,
  getPoseTransition,
  type PoseSequence,
  type PoseTransition,
  type PoseWall,
} from '../shapes/poseFrames';
import { buildPoseShapes } from '../shapes/poseShapes';
import type { Shape } from '../shapes/types';

/** The previous render's `value`, as long as the two are shallowly equal. */
function useStableValue<Value>(value: Value): Value {
  return useShallow((latestValue: Value) => latestValue)(value);
}

/** The static layer's shapes. With a `sequence`, the holds that it does not use fade. */
export function useAnnotationShapes(
  wall: Annotations,
  { isMeasured, canvasPixelsPerScreenPoint }: ViewportController,
  sequence?: PoseSequence,
): Shape[] {
  const scale = useStableScale(canvasPixelsPerScreenPoint);
  const holdIds = useMemo(
    () => getUsedHoldIds(sequence?.steps.map(({ move }) => move) ?? []),
    [sequence],
  );
  // An edit of a beta changes neither, unless it changes which holds are used.
  const usedHoldIds = useStableValue(holdIds);
  const annotations = useStableValue({
    canvasType: wall.canvasType,
    photoUri: wall.photoUri,
    photoWidth: wall.photoWidth,
    photoHeight: wall.photoHeight,
    holds: wall.holds,
    protection: wall.protection,
    labels: wall.labels,
    media: wall.media,
    detailPhotos: wall.detailPhotos,
  });
  return useMemo(
    () => (isMeasured ? buildAnnotationShapes(annotations, scale, usedHoldIds) : []),
    [annotations, isMeasured, scale, usedHoldIds],
  );
}

export function usePoseSequence(wall: PoseWall, moves: Move[]): PoseSequence {
  return useMemo(() => buildPoseSequence(wall, moves), [wall, moves]);
}

export function usePoseTransition(sequence: PoseSequence, moveIndex: number): PoseTransition {
  return useMemo(() => getPoseTransition(sequence, moveIndex), [sequence, moveIndex]);
}

/** The moving layer's shapes. `moveProgress` runs from `moveIndex - 1` to `moveIndex`. */
export function usePoseShapes(
  sequence: PoseSequence,
  moveIndex: number,
  moveProgress: DerivedValue<number>,
  { liveTransform }: ViewportController,
): DerivedValue<Shape[]> {
  const [isSkeletonVisible] = useSetting('isSkeletonVisible');
  const transition = usePoseTransition(sequence, moveIndex);
  return useDerivedValue(() => {
    const progress = clamp(moveProgress.get() - (moveIndex - 1), 0, 1);
    return buildPoseShapes(transition, progress, {
      canvasPixelsPerScreenPoint: 1 / liveTransform.get().scale,
      isSkeletonVisible,
    });
  });
}
