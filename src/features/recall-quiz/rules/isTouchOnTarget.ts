import { getCanvasSize, getDistance, toPixelPoint } from '@/domain/geometry';
import { getTargetPoint } from '@/domain/pose';
import { findItemAt, type WallTouch } from '@/domain/snapping';
import type { Climb, LimbPosition } from '@/domain/types';

/** About 25 cm. A free point has no annotation to aim at. */
const TOLERANCE_BODY_HEIGHTS = 0.15;

/** Whether `touch` means `position`. A touch that snaps to another hold never means a hold. */
export function isTouchOnTarget(
  climb: Climb,
  touch: WallTouch,
  position: LimbPosition | undefined,
  bodyHeight: number,
): boolean {
  const target = getTargetPoint(climb.holds, position);
  if (!target) return false;

  const touchedHold = findItemAt(climb, climb.holds, touch);
  if (touchedHold && position?.state === 'onHold') return touchedHold.id === position.holdId;
  if (findItemAt(climb, [target], touch)) return true;

  const canvasSize = getCanvasSize(climb);
  const distance = getDistance(
    toPixelPoint(target, canvasSize),
    toPixelPoint(touch.point, canvasSize),
  );
  return distance <= TOLERANCE_BODY_HEIGHTS * bodyHeight;
}
