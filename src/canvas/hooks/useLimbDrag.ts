import { useMemo } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { interpolatePoint } from '@/domain/geometry';
import { toTouchTarget, type TouchTarget, type WallTouch } from '@/domain/snapping';
import type { Limb } from '@/domain/types';
import { useSetting } from '@/store/hooks';

import { type DragController, useDrag } from './useDrag';
import { usePoseTransition } from './useShapes';
import type { ViewportController } from './useViewport';
import { offsetOverlappingMarkers } from '../shapes/markerLayout';
import {
  type Contact,
  type PoseFrame,
  type PoseSequence,
  type PoseWall,
} from '../shapes/poseFrames';
import { buildPoseShapes } from '../shapes/poseShapes';
import type { Shape } from '../shapes/types';
import { solveSkeleton } from '../skeleton/solveSkeleton';

interface LimbDragOptions {
  wall: PoseWall;
  sequence: PoseSequence;
  moveIndex: number;
  viewport: ViewportController;
  selectedLimb?: Limb;
  onDropLimb: (limb: Limb, touch: WallTouch) => void;
}

function moveContact(frame: PoseFrame, limb: Limb, contact: Contact): PoseFrame {
  'worklet';
  const stance = {
    ...frame,
    contacts: { ...frame.contacts, [limb]: contact },
    technique: null,
    limbTechniques: { ...frame.limbTechniques, [limb]: undefined },
    jointHints: {},
  };
  return { ...stance, changedLimbs: [limb], skeleton: solveSkeleton(stance, frame.skeleton) };
}

/** For each set limb, its tag; then, in the same order, its hand or foot. */
function listHandles(frame: PoseFrame, canvasPixelsPerScreenPoint: number): TouchTarget[] {
  const tagPoints = Object.values(offsetOverlappingMarkers(frame, canvasPixelsPerScreenPoint));
  // The shift towards the tag divides a shared hold between its limbs.
  const endPoints = frame.setLimbs.map((limb, index) =>
    interpolatePoint(frame.skeleton[limb].end, tagPoints[index], 0.05),
  );
  return [...tagPoints, ...endPoints].map(({ x, y }) => ({ x, y, radius: 0 }));
}

/** Shows the pose after a move with draggable limbs. The skeleton follows the dragged one. */
export function useLimbDrag({
  wall: { holds, photoWidth, photoHeight },
  sequence,
  moveIndex,
  viewport,
  selectedLimb,
  onDropLimb,
}: LimbDragOptions): { drag: DragController; movingShapes: DerivedValue<Shape[]> } {
  const { liveTransform } = viewport;
  const [isSkeletonVisible] = useSetting('isSkeletonVisible');
  const transition = usePoseTransition(sequence, moveIndex);
  const snapTargets = useMemo(
    () => holds.map((hold) => toTouchTarget({ photoWidth, photoHeight }, hold)),
    [holds, photoWidth, photoHeight],
  );
  const frame = transition.to;
  const { setLimbs } = frame;

  const drag = useDrag({
    isCenteredOnFinger: true,
    snapTargets,
    handles: listHandles(frame, viewport.canvasPixelsPerScreenPoint),
    onDrop: (handleIndex, touch) => onDropLimb(setLimbs[handleIndex % setLimbs.length], touch),
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue(() => {
    const style = {
      canvasPixelsPerScreenPoint: 1 / liveTransform.get().scale,
      isSkeletonVisible,
      selectedLimb,
    };
    const currentDrag = activeDrag.get();
    const limb = currentDrag && setLimbs[currentDrag.handleIndex % setLimbs.length];
    if (!limb) return buildPoseShapes(transition, 1, style);

    const { x, y } = currentDrag.snapTarget ?? currentDrag.pixelPoint;
    const to = moveContact(frame, limb, { x, y, holdRadius: currentDrag.snapTarget?.radius ?? 0 });
    return buildPoseShapes({ from: frame, to }, 1, { ...style, selectedLimb: limb });
  });

  return { drag, movingShapes };
}
