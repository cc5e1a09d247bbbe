import { findBoxHandleIndex } from '@/domain/boxHandles';
import { clamp } from '@/domain/geometry';
import { findSnapIndex, findTargetIndex, type TouchTarget } from '@/domain/snapping';
import type { Point, Size } from '@/domain/types';
import { fromScreenPoint, type ViewTransform } from '@/domain/viewport';

import type { ActiveDrag, DragTargets } from './useDrag';

/** Null if no handle is under `screenPoint`. */
export function startDrag(
  { handles, pixelBox, isCenteredOnFinger }: DragTargets,
  screenPoint: Point,
  transform: ViewTransform,
): ActiveDrag | null {
  'worklet';
  const finger = fromScreenPoint(screenPoint, transform);
  const handleIndex = pixelBox
    ? findBoxHandleIndex(pixelBox, finger, 1 / transform.scale)
    : findTargetIndex(handles, finger, 1 / transform.scale);
  if (handleIndex < 0) return null;
  const handle = handles[handleIndex];
  const { x, y } = isCenteredOnFinger ? finger : handle;
  return {
    handleIndex,
    handle,
    startPixelPoint: finger,
    pixelPoint: { x, y },
    pixelOffset: { x: x - finger.x, y: y - finger.y },
    isDropped: false,
  };
}

export function moveDrag(
  drag: ActiveDrag,
  screenPoint: Point,
  transform: ViewTransform,
  canvasSize: Size,
  snapTargets: TouchTarget[],
): ActiveDrag {
  'worklet';
  const finger = fromScreenPoint(screenPoint, transform);
  const pixelPoint = {
    x: clamp(finger.x + drag.pixelOffset.x, 0, canvasSize.width),
    y: clamp(finger.y + drag.pixelOffset.y, 0, canvasSize.height),
  };
  return {
    ...drag,
    pixelPoint,
    snapTarget: snapTargets[findSnapIndex(snapTargets, pixelPoint, 1 / transform.scale)],
  };
}
