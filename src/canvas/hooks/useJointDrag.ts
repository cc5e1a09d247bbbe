import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { toNormalizedPoint, toPixelPoint } from '@/domain/geometry';
import { mapJoints } from '@/domain/pose';
import { JOINT_NAMES, type Joints } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { type DragController, useDrag } from './useDrag';
import type { ViewportController } from './useViewport';
import type { PoseFrame } from '../shapes/poseFrames';
import { buildPoseShapes } from '../shapes/poseShapes';
import type { Shape } from '../shapes/types';
import { getJoints, moveJoint } from '../skeleton/joints';
import { solveSkeleton } from '../skeleton/solveSkeleton';

/** In screen points. */
const HANDLE_RADIUS = 6;

function buildPosingShapes(frame: PoseFrame, canvasPixelsPerScreenPoint: number): Shape[] {
  'worklet';
  const to = { ...frame, changedLimbs: [] };
  const handles = Object.values(getJoints(frame.skeleton)).map(({ x, y }): Shape => ({
    kind: 'circle',
    x,
    y,
    radius: HANDLE_RADIUS * canvasPixelsPerScreenPoint,
    fill: wallColors.highlight,
    stroke: wallColors.outline,
    strokeWidth: 3 * canvasPixelsPerScreenPoint,
  }));
  const style = { canvasPixelsPerScreenPoint, isSkeletonVisible: true };
  return [...buildPoseShapes({ from: to, to }, 1, style), ...handles];
}

/** Shows the pose with draggable joints, or nothing if `frame` is null. */
export function useJointDrag(
  frame: PoseFrame | null,
  { liveTransform }: ViewportController,
  onChangeJoints: (joints: Joints) => void,
): { drag: DragController; movingShapes: DerivedValue<Shape[]> } {
  const drag = useDrag({
    handles: frame
      ? JOINT_NAMES.map((name) => ({ ...getJoints(frame.skeleton)[name], radius: 0 }))
      : [],
    onDrop: (handleIndex, { point }) => {
      if (!frame) return;
      const { skeleton, canvasSize } = frame;
      const joints = moveJoint(
        frame,
        skeleton,
        JOINT_NAMES[handleIndex],
        toPixelPoint(point, canvasSize),
      );
      onChangeJoints(mapJoints(joints, (joint) => toNormalizedPoint(joint, canvasSize)));
    },
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue(() => {
    if (!frame) return [];
    const canvasPixelsPerScreenPoint = 1 / liveTransform.get().scale;
    const currentDrag = activeDrag.get();
    if (!currentDrag) return buildPosingShapes(frame, canvasPixelsPerScreenPoint);

    const { handleIndex, pixelPoint } = currentDrag;
    const jointHints = moveJoint(frame, frame.skeleton, JOINT_NAMES[handleIndex], pixelPoint);
    const skeleton = solveSkeleton({ ...frame, jointHints }, frame.skeleton);
    return buildPosingShapes({ ...frame, skeleton }, canvasPixelsPerScreenPoint);
  });

  return { drag, movingShapes };
}
