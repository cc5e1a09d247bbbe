import { getCanvasSize, getDistance, toPixelPoint } from '@/domain/geometry';
import { getTargetPoint } from '@/domain/pose';
import { findItemAt, type WallTouch } from '@/domain/snapping';
import {
  type Climb,
  type Limb,
  type LimbPosition,
  type LimbPositions,
  LIMBS,
  type Point,
} from '@/domain/types';

/** About 25 cm. A free point has no annotation to aim at. */
const TOLERANCE_BODY_HEIGHTS = 0.15;

interface LimbMovement {
  from: LimbPosition | undefined;
  to: LimbPosition | undefined;
}

type TapTarget = { limb: Limb } | { protectionId: string };

function getPixelDistance(climb: Climb, point: Point, otherPoint: Point): number {
  const canvasSize = getCanvasSize(climb);
  return getDistance(toPixelPoint(point, canvasSize), toPixelPoint(otherPoint, canvasSize));
}

/**
 * Whether `touch` means the end of the movement. Unless it is on that hold, it has to be near, past
 * halfway from the start, and nearer than to any hold that it snaps to.
 */
export function isTouchOnTarget(
  climb: Climb,
  touch: WallTouch,
  { from, to }: LimbMovement,
  bodyHeight: number,
): boolean {
  const target = getTargetPoint(climb.holds, to);
  if (!target) return false;
  const touchedHold = findItemAt(climb, climb.holds, touch);
  if (touchedHold && to?.state === 'onHold') return touchedHold.id === to.holdId;

  const distance = getPixelDistance(climb, touch.point, target);
  if (touchedHold && getPixelDistance(climb, touch.point, touchedHold) < distance) return false;
  const origin = getTargetPoint(climb.holds, from);
  if (origin && getPixelDistance(climb, touch.point, origin) < distance) return false;
  if (origin && getPixelDistance(climb, origin, target) < distance) return false;
  return (
    distance <= TOLERANCE_BODY_HEIGHTS * bodyHeight ||
    findItemAt(climb, [target], touch) !== undefined
  );
}

/** Whether `touch` snaps to a limb at `position`. */
export function isTouchOnLimb(
  climb: Climb,
  touch: WallTouch,
  position: LimbPosition | undefined,
): boolean {
  const point = getTargetPoint(climb.holds, position);
  return Boolean(point && findItemAt(climb, [point], touch));
}

/** The nearest of the limbs and the expected protection; otherwise any protection at `touch`. */
export function findTapTarget(
  climb: Climb,
  touch: WallTouch,
  pose: LimbPositions,
  expectedProtectionId: string | null,
): TapTarget | undefined {
  const limbs = LIMBS.flatMap((limb) => {
    const point = getTargetPoint(climb.holds, pose[limb]);
    return point ? [{ ...point, target: { limb } }] : [];
  });
  const protection = climb.protection.map(({ id, x, y }) => ({
    x,
    y,
    target: { protectionId: id },
  }));
  const expected = protection.filter(({ target }) => target.protectionId === expectedProtectionId);
  return (findItemAt(climb, [...expected, ...limbs], touch) ?? findItemAt(climb, protection, touch))
    ?.target;
}
