import { useMemo } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { toTouchTarget, type WallTouch } from '@/domain/snapping';
import type { Limb } from '@/domain/types';
import { useSetting } from '@/store/hooks';

import { type DragController, useDrag } from './useDrag';
import type { ViewportController } from './useViewport';
import { offsetOverlappingMarkers } from '../shapes/markerLayout';
import {
  type Contact,
  getPoseTransition,
  type PoseFrame,
  type PoseSequence,
  type PoseWall,
} from '../shapes/poseFrames';
import { buildPoseShapes } from '../shapes/poseShapes';
import type { Shape } from '../shapes/types';
import { solveSkeleton } from '../skeleton/solveSkeleton';
import { solveTorso } from '../skeleton/solveTorso';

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
  const contacts = { ...frame.contacts, [limb]: contact };
  const torso = solveTorso(contacts, frame.bodyHeight) ?? frame.skeleton;
  return {
    ...frame,
    contacts,
    changedLimbs: [limb],
    skeleton: solveSkeleton(torso, contacts, frame.bodyHeight, frame.canvasSize),
  };
}

/** Shows the pose after a move with draggable limbs. The skeleton follows the dragged one. */
export function useLimbDrag({
  wall,
  sequence,
  moveIndex,
  viewport,
  selectedLimb,
  onDropLimb,
}: LimbDragOptions): { drag: DragController; movingShapes: DerivedValue<Shape[]> } {
  const { liveTransform } = viewport;
  const [isSkeletonVisible] = useSetting('isSkeletonVisible');
  const transition = useMemo(() => getPoseTransition(sequence, moveIndex), [sequence, moveIndex]);
  const snapTargets = useMemo(() => wall.holds.map((hold) => toTouchTarget(wall, hold)), [wall]);
  const frame = transition.to;
  const markerPoints = offsetOverlappingMarkers(frame, viewport.canvasPixelsPerScreenPoint);

  const drag = useDrag({
    isCenteredOnFinger: true,
    snapTargets,
    handles: Object.values(markerPoints).map(({ x, y }) => ({ x, y, radius: 0 })),
    onDrop: (handleIndex, touch) => onDropLimb(frame.setLimbs[handleIndex], touch),
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue(() => {
    const style = {
      canvasPixelsPerScreenPoint: 1 / liveTransform.get().scale,
      isSkeletonVisible,
      selectedLimb,
    };
    const currentDrag = activeDrag.get();
    const limb = currentDrag && frame.setLimbs[currentDrag.handleIndex];
    if (!limb) return buildPoseShapes(transition, 1, style);

    const { x, y } = currentDrag.snapTarget ?? currentDrag.pixelPoint;
    const to = moveContact(frame, limb, { x, y, holdRadius: currentDrag.snapTarget?.radius ?? 0 });
    return buildPoseShapes({ from: frame, to }, 1, { ...style, selectedLimb: limb });
  });

  return { drag, movingShapes };
}
