import { mapChanged, mergeChanges, removeById } from '../collections';
import { getMovePoints } from '../movePoints';
import type { Attempt, Beta, Climb, Move, Point } from '../types';

/** The start of a link whose position is not known. A null start would make it a send. */
export const DEFAULT_START_POINT: Point = { x: 0.5, y: 0.5 };

type AttemptTransform = (attempt: Attempt) => Attempt;

/** Oldest first. Attempts with the same `createdAt` keep their order. */
export function sortAttempts(attempts: Attempt[]): Attempt[] {
  return [...attempts].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export function addAttempt(climb: Climb, attempt: Attempt): Climb {
  return { ...climb, attempts: sortAttempts([...climb.attempts, attempt]) };
}

/** Replaces the attempt that has the same id. */
export function replaceAttempt(climb: Climb, attempt: Attempt): Climb {
  const attempts = climb.attempts.map((stored) => (stored.id === attempt.id ? attempt : stored));
  return { ...climb, attempts: sortAttempts(attempts) };
}

export function deleteAttempt(climb: Climb, attemptId: string): Climb {
  return { ...climb, attempts: removeById(climb.attempts, attemptId) };
}

export function mapAttemptPoints(attempt: Attempt, transform: (point: Point) => Point): Attempt {
  const { startPoint, fallPoint } = attempt;
  return mergeChanges(attempt, {
    startPoint: startPoint && transform(startPoint),
    fallPoint: fallPoint && transform(fallPoint),
  });
}

/** The transform replaces an attempt's beta and moves with the points of those moves. */
function createDetachTransform({ holds }: Climb, moves: Move[]): AttemptTransform {
  const movePoints = getMovePoints(holds, moves);
  const findPoint = (moveId: string): Point | null =>
    movePoints[moves.findIndex(({ id }) => id === moveId)]?.point ?? null;

  return (attempt) => {
    const { startMoveId, startPoint, moveId, fallPoint } = attempt;
    return {
      ...attempt,
      betaId: null,
      startMoveId: null,
      startPoint: startMoveId ? (findPoint(startMoveId) ?? DEFAULT_START_POINT) : startPoint,
      moveId: null,
      fallPoint: moveId ? findPoint(moveId) : fallPoint,
    };
  };
}

/** The transform replaces a deleted move with the next one that remains, or else the last move. */
function createMoveTransform(previousMoves: Move[], moves: Move[]): AttemptTransform {
  const moveIds = new Set(moves.map(({ id }) => id));

  function rebaseMoveId(moveId: string | null): string | null {
    if (moveId === null || moveIds.has(moveId)) return moveId;
    const moveIndex = previousMoves.findIndex(({ id }) => id === moveId);
    const nextMove = previousMoves.slice(moveIndex).find(({ id }) => moveIds.has(id));
    return (nextMove ?? moves[Math.min(moveIndex, moves.length - 1)]).id;
  }

  return (attempt) =>
    mergeChanges(attempt, {
      startMoveId: rebaseMoveId(attempt.startMoveId),
      moveId: rebaseMoveId(attempt.moveId),
    });
}

/**
 * The attempts of `climb`, with no reference to a beta or a move that `betas` lacks. Each start and
 * fall stays on its part of the wall.
 */
export function rebaseAttempts(climb: Climb, betas: Beta[]): Attempt[] {
  let { attempts } = climb;
  for (const { id: betaId, moves: previousMoves } of climb.betas) {
    const moves = betas.find(({ id }) => id === betaId)?.moves;
    if (moves === previousMoves || !attempts.some((attempt) => attempt.betaId === betaId)) continue;
    const transform = moves
      ? createMoveTransform(previousMoves, moves)
      : createDetachTransform(climb, previousMoves);
    attempts = mapChanged(attempts, (attempt) =>
      attempt.betaId === betaId ? transform(attempt) : attempt,
    );
  }
  return attempts;
}
