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
  return updateMove(beta, moveId, { limbs: { ...limbs, [limb]: position }, needsReview: false });
}

/** Makes the limb carry over from the previous move again. */
export function resetLimb(beta: Beta, moveId: string, limb: Limb): Beta {
  const { [limb]: removedPosition, ...limbs } = getById(beta.moves, moveId).limbs;
  return removedPosition ? updateMove(beta, moveId, { limbs }) : beta;
}

/** Exchanges what the move sets for the two limbs. */
export function reassignLimb(beta: Beta, moveId: string, fromLimb: Limb, toLimb: Limb): Beta {
  const { [fromLimb]: position, [toLimb]: otherPosition } = getById(beta.moves, moveId).limbs;
  if (!position) return beta;
  const editedBeta = setLimbPosition(beta, moveId, toLimb, position);
  return otherPosition
    ? setLimbPosition(editedBeta, moveId, fromLimb, otherPosition)
    : resetLimb(editedBeta, moveId, fromLimb);
}

/** The start stays first: a reorder from or to index 0 changes nothing. */
export function reorderMove(beta: Beta, moveId: string, toIndex: number): Beta {
  const fromIndex = getMoveIndex(beta, moveId);
  if (toIndex === fromIndex || fromIndex === 0 || toIndex === 0) return beta;
  const moves = beta.moves.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, beta.moves[fromIndex]);
  return { ...beta, moves };
}

function mergeLimbPositions(earlierMove: Move, laterMove: Move): LimbPositions {
  return { ...earlierMove.limbs, ...laterMove.limbs };
}

function mergeStart(start: Move, nextMove: Move): Move {
  return {
    ...nextMove,
    limbs: mergeLimbPositions(start, nextMove),
    technique: nextMove.technique ?? start.technique,
    note: nextMove.note || start.note,
    protectionId: nextMove.protectionId ?? start.protectionId,
  };
}

/**
 * Removes the move. The next move inherits its section name and, if it was the start, its limbs
 * and whatever else that move lacks. The only move of a beta is emptied instead.
 */
export function deleteMove(beta: Beta, moveId: string): Beta {
  if (beta.moves.length === 1) return { ...beta, moves: [createMove(moveId)] };

  const moveIndex = getMoveIndex(beta, moveId);
  const deletedMove = beta.moves[moveIndex];
  const moves = beta.moves.toSpliced(moveIndex, 1);
  const nextMove = moves.at(moveIndex);
  if (nextMove) {
    moves[moveIndex] = mergeChanges(
      moveIndex === 0 ? mergeStart(deletedMove, nextMove) : nextMove,
      {
        sectionName: nextMove.sectionName ?? deletedMove.sectionName,
      },
    );
  }
  return { ...beta, moves };
}
