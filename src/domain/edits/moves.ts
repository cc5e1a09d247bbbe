import { getById, mergeChanges, updateById } from '../collections';
import { assertWithinLimit } from '../limits';
import { isSamePosition } from '../pose';
import {
  type Beta,
  type Limb,
  type LimbPosition,
  type LimbPositions,
  LIMBS,
  type Move,
} from '../types';

export function createMove(id: string, limbs: LimbPositions = {}): Move {
  return {
    id,
    limbs,
    technique: null,
    note: '',
    sectionName: null,
    protectionId: null,
    videoTimeMs: null,
    videoRect: null,
    joints: null,
    needsReview: false,
  };
}

/** Returns `move` itself if `transform` changes no position. */
export function mapMoveLimbs(
  move: Move,
  transform: (position: LimbPosition) => LimbPosition,
): Move {
  let { limbs } = move;
  for (const limb of LIMBS) {
    const position = limbs[limb];
    const nextPosition = position && transform(position);
    if (nextPosition !== position) limbs = { ...limbs, [limb]: nextPosition };
  }
  return limbs === move.limbs ? move : { ...move, limbs };
}

export function getMoveIndex(beta: Beta, moveId: string): number {
  return beta.moves.indexOf(getById(beta.moves, moveId));
}

export function insertMove(beta: Beta, moveIndex: number, move: Move): Beta {
  assertWithinLimit('moveCount', beta.moves.length + 1);
  return { ...beta, moves: beta.moves.toSpliced(moveIndex, 0, move) };
}

export function updateMove(beta: Beta, moveId: string, changes: Partial<Omit<Move, 'id'>>): Beta {
  return mergeChanges(beta, { moves: updateById(beta.moves, moveId, changes) });
}

export function setLimbPosition(
  beta: Beta,
  moveId: string,
  limb: Limb,
  position: LimbPosition,
): Beta {
  const { limbs } = getById(beta.moves, moveId);
  if (isSamePosition(limbs[limb], position)) return beta;
  return updateMove(beta, moveId, { limbs: { ...limbs, [limb]: position } });
}

/** Makes the limb carry over from the previous move again. */
export function resetLimb(beta: Beta, moveId: string, limb: Limb): Beta {
  const { [limb]: removedPosition, ...limbs } = getById(beta.moves, moveId).limbs;
  return removedPosition ? updateMove(beta, moveId, { limbs }) : beta;
}

export function reorderMove(beta: Beta, moveId: string, toIndex: number): Beta {
  const fromIndex = getMoveIndex(beta, moveId);
  if (toIndex === fromIndex) return beta;
  const moves = beta.moves.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, beta.moves[fromIndex]);
  return { ...beta, moves };
}

function mergeLimbPositions(earlierMove: Move, laterMove: Move): LimbPositions {
  return { ...earlierMove.limbs, ...laterMove.limbs };
}

/**
 * Removes the move. The next move inherits its section name and, if it was the start, its limbs.
 * The only move of a beta is emptied instead.
 */
export function deleteMove(beta: Beta, moveId: string): Beta {
  if (beta.moves.length === 1) return { ...beta, moves: [createMove(moveId)] };

  const moveIndex = getMoveIndex(beta, moveId);
  const deletedMove = beta.moves[moveIndex];
  const moves = beta.moves.toSpliced(moveIndex, 1);
  const nextMove = moves.at(moveIndex);
  if (nextMove) {
    moves[moveIndex] = mergeChanges(nextMove, {
      limbs: moveIndex === 0 ? mergeLimbPositions(deletedMove, nextMove) : nextMove.limbs,
      sectionName: nextMove.sectionName ?? deletedMove.sectionName,
    });
  }
  return { ...beta, moves };
}
