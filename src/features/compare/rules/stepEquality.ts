import type { MoveStep } from '@/domain/moveSteps';
import { isSamePosition } from '@/domain/pose';
import type { LimbPosition, Size } from '@/domain/types';

/** Free points this close are one target. A fraction of the canvas's width. */
const SAME_POINT_DISTANCE = 0.01;

export function isSameTarget(
  first: LimbPosition | undefined,
  second: LimbPosition | undefined,
  canvasSize: Size,
): boolean {
  if (first?.state !== 'freePoint' || second?.state !== 'freePoint') {
    return isSamePosition(first, second);
  }
  const deltaX = first.x - second.x;
  const deltaY = ((first.y - second.y) * canvasSize.height) / canvasSize.width;
  return deltaX * deltaX + deltaY * deltaY <= SAME_POINT_DISTANCE * SAME_POINT_DISTANCE;
}

export function isSameStep(first: MoveStep, second: MoveStep, canvasSize: Size): boolean {
  return (
    first.changedLimbs.length === second.changedLimbs.length &&
    first.move.technique === second.move.technique &&
    first.move.protectionId === second.move.protectionId &&
    first.changedLimbs.every(
      (limb, index) =>
        limb === second.changedLimbs[index] &&
        isSameTarget(first.pose[limb], second.pose[limb], canvasSize),
    )
  );
}
