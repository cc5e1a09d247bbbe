import { getTargetPoint, isHand } from './pose';
import { type Hold, LIMBS, type Move, type Point } from './types';

export interface MovePoint {
  point: Point;
  isHandMove: boolean;
}

/**
 * Where each move goes: its hand's target, or else its foot's. A move that places no limb has the
 * point of the latest hand move, or null before the first one.
 */
export function getMovePoints(holds: Hold[], moves: Move[]): (MovePoint | null)[] {
  let handPoint: Point | null = null;
  return moves.map(({ limbs }) => {
    for (const limb of LIMBS) {
      const target = getTargetPoint(holds, limbs[limb]);
      if (!target) continue;
      const point = { x: target.x, y: target.y };
      if (isHand(limb)) handPoint = point;
      return { point, isHandMove: isHand(limb) };
    }
    return handPoint && { point: handPoint, isHandMove: false };
  });
}
