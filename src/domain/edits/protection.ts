import { mergeChanges, removeById, updateById } from '../collections';
import { assertWithinLimit } from '../limits';
import type { Climb, Protection } from '../types';
import { mapMoves } from './betas';

export function addProtection(climb: Climb, protection: Protection): Climb {
  assertWithinLimit('protectionCount', climb.protection.length + 1);
  return { ...climb, protection: [...climb.protection, protection] };
}

export function updateProtection(
  climb: Climb,
  protectionId: string,
  changes: Partial<Omit<Protection, 'id'>>,
): Climb {
  return mergeChanges(climb, { protection: updateById(climb.protection, protectionId, changes) });
}

export function countMovesUsingProtection(climb: Climb, protectionId: string): number {
  return climb.betas
    .flatMap((beta) => beta.moves)
    .filter((move) => move.protectionId === protectionId).length;
}

/** Removes the protection. Moves that clipped it keep their limbs. */
export function deleteProtection(climb: Climb, protectionId: string): Climb {
  return {
    ...climb,
    protection: removeById(climb.protection, protectionId),
    betas: mapMoves(climb.betas, (move) =>
      move.protectionId === protectionId ? { ...move, protectionId: null } : move,
    ),
  };
}
