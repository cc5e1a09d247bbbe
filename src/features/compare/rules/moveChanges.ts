import { getChangedLimbs, isSamePosition, type Pose } from '@/domain/pose';
import type { Limb, LimbPosition, Move, Size, Technique } from '@/domain/types';

/** Free points this close are one target. A fraction of the canvas's width. */
const SAME_POINT_DISTANCE = 0.01;

/** The parts of a move that a comparison looks at. */
export interface MoveChange {
  moveIndex: number;
  changedLimbs: Limb[];
  /** `changedLimbs` as a bit mask, since an alignment compares up to 40,000 pairs of moves. */
  limbMask: number;
  pose: Pose;
  technique: Technique | null;
  protectionId: string | null;
}

const LIMB_BITS: Record<Limb, number> = { LH: 1, RH: 2, LF: 4, RF: 8 };

/** `poses` is `getPoses(moves)`. */
export function getMoveChanges(moves: Move[], poses: Pose[]): MoveChange[] {
  return poses.map((pose, moveIndex) => {
    const changedLimbs = getChangedLimbs(poses[moveIndex - 1], pose);
    const limbMask = changedLimbs.reduce((mask, limb) => mask | LIMB_BITS[limb], 0);
    const { technique, protectionId } = moves[moveIndex];
    return { moveIndex, changedLimbs, limbMask, pose, technique, protectionId };
  });
}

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

export function isSameChange(first: MoveChange, second: MoveChange, canvasSize: Size): boolean {
  return (
    first.limbMask === second.limbMask &&
    first.technique === second.technique &&
    first.protectionId === second.protectionId &&
    first.changedLimbs.every((limb) =>
      isSameTarget(first.pose[limb], second.pose[limb], canvasSize),
    )
  );
}
