import { getChangedLimbs, getPoses } from '@/domain/pose';
import { isInRange, type MoveRange } from '@/domain/sections';
import type { Limb, Move } from '@/domain/types';

/** A limb that a move changes, or its clip. */
export type MovePart = Limb | 'clip';

export interface Question {
  moveIndex: number;
  /** Every part must be answered, in any order. */
  parts: MovePart[];
}

/** The start is given, and a move that changes no limb and clips nothing is not asked. */
export function buildQuestions(moves: Move[], range: MoveRange | null): Question[] {
  const poses = getPoses(moves);
  return moves.flatMap(({ protectionId }, moveIndex) => {
    if (moveIndex === 0 || (range && !isInRange(moveIndex, range))) return [];
    const limbs = getChangedLimbs(poses[moveIndex - 1], poses[moveIndex]);
    const parts: MovePart[] = protectionId ? [...limbs, 'clip'] : limbs;
    return parts.length > 0 ? [{ moveIndex, parts }] : [];
  });
}

/** The moves before `moveIndex`, followed by `visibleParts` of that move if there are any. */
export function getVisibleMoves(
  moves: Move[],
  moveIndex: number,
  visibleParts: MovePart[],
): Move[] {
  const earlierMoves = moves.slice(0, moveIndex);
  if (visibleParts.length === 0) return earlierMoves;

  const move = moves[moveIndex];
  const partialMove: Move = { ...move, limbs: {}, protectionId: null };
  for (const part of visibleParts) {
    if (part === 'clip') partialMove.protectionId = move.protectionId;
    else partialMove.limbs[part] = move.limbs[part];
  }
  return [...earlierMoves, partialMove];
}
