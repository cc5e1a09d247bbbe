import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import type { MoveStep } from '@/domain/moveSteps';
import type { Hold, LimbPosition } from '@/domain/types';

/** A free point this close to another target is that target. In body heights. */
export const SAME_POINT_DISTANCE = 0.1;

export type TargetTest = (first?: LimbPosition, second?: LimbPosition) => boolean;

/** Returns a test of whether two limb positions are the same target. */
export function createTargetTest(
  holds: Hold[],
  { canvasSize, bodyHeight }: Pick<PoseSequence, 'canvasSize' | 'bodyHeight'>,
): TargetTest {
  const holdsById = new Map(holds.map((hold) => [hold.id, hold]));
  const maxSquaredDistance = (SAME_POINT_DISTANCE * bodyHeight) ** 2;
  return (first, second) => {
    if (!first || !second || first.state === 'released' || second.state === 'released') {
      return first?.state === second?.state;
    }
    if (first.state === 'onHold' && second.state === 'onHold') {
      return first.holdId === second.holdId;
    }
    const firstPoint = first.state === 'onHold' ? holdsById.get(first.holdId) : first;
    const secondPoint = second.state === 'onHold' ? holdsById.get(second.holdId) : second;
    if (!firstPoint || !secondPoint) return false;
    const deltaX = (firstPoint.x - secondPoint.x) * canvasSize.width;
    const deltaY = (firstPoint.y - secondPoint.y) * canvasSize.height;
    return deltaX * deltaX + deltaY * deltaY <= maxSquaredDistance;
  };
}

export function isSameStep(first: MoveStep, second: MoveStep, isSameTarget: TargetTest): boolean {
  return (
    first.changedLimbs.length === second.changedLimbs.length &&
    first.move.technique === second.move.technique &&
    first.move.protectionId === second.move.protectionId &&
    first.changedLimbs.every(
      (limb, index) =>
        limb === second.changedLimbs[index] && isSameTarget(first.pose[limb], second.pose[limb]),
    )
  );
}
