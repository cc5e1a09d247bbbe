import {
  findLastTriedBeta,
  getFallMoveIndex,
  getStartMoveIndex,
  isFromGround,
} from '@/domain/attempts';
import { DEFAULT_START_POINT, rebaseAttempts } from '@/domain/edits/attempts';
import { findLastEditedBeta } from '@/domain/edits/betas';
import { getDistance } from '@/domain/geometry';
import { getMovePoints, type MovePoint } from '@/domain/movePoints';
import { toTouchTarget } from '@/domain/snapping';
import type { Attempt, Beta, Climb, ClimbCanvas, Move, Point } from '@/domain/types';

/** Where an attempt began, or where it ended in a fall. */
export type Endpoint = 'start' | 'fall';

/** A beta on its wall. For an attempt with no beta, the lists are empty. */
export interface MovePath {
  canvas: ClimbCanvas;
  moves: Move[];
  movePoints: (MovePoint | null)[];
}

export function getMovePath(climb: Climb, beta?: Beta): MovePath {
  const moves = beta?.moves ?? [];
  return { canvas: climb, moves, movePoints: getMovePoints(climb.holds, moves) };
}

/**
 * A fall on `betaId`, or else on the last beta tried or edited. It is at `moveIndex`, or else where
 * the latest fall on that beta was.
 */
export function createAttemptDraft(
  climb: Climb,
  identity: Pick<Attempt, 'id' | 'createdAt'>,
  { betaId, moveIndex }: { betaId?: string; moveIndex?: number },
): Attempt {
  const beta =
    climb.betas.find(({ id }) => id === betaId) ??
    findLastTriedBeta(climb) ??
    findLastEditedBeta(climb);
  const latestFall = climb.attempts.findLast(
    (attempt) => attempt.betaId === beta?.id && attempt.moveId !== null,
  );
  const moveId = moveIndex === undefined ? latestFall?.moveId : beta?.moves[moveIndex].id;
  return {
    ...identity,
    betaId: beta?.id ?? null,
    outcome: 'fell',
    startMoveId: null,
    startPoint: null,
    moveId: moveId ?? null,
    fallPoint: null,
    note: '',
  };
}

export function getEndpointMoveIndex(
  draft: Attempt,
  endpoint: Endpoint,
  moves: Move[],
): number | null {
  return endpoint === 'start' ? getStartMoveIndex(draft, moves) : getFallMoveIndex(draft, moves);
}

/** A link begins after the first move, and no fall precedes its start. */
export function getMinMoveIndex(draft: Attempt, endpoint: Endpoint, moves: Move[]): number {
  return endpoint === 'start' ? 1 : (getStartMoveIndex(draft, moves) ?? 0);
}

/** A start after the fall clears the fall. */
export function setEndpointMove(
  draft: Attempt,
  endpoint: Endpoint,
  moves: Move[],
  moveIndex: number,
): Attempt {
  const { id } = moves[moveIndex];
  if (endpoint === 'fall') return { ...draft, outcome: 'fell', moveId: id, fallPoint: null };
  const isFallKept = (getFallMoveIndex(draft, moves) ?? 0) >= moveIndex;
  return { ...draft, startMoveId: id, startPoint: null, moveId: isFallKept ? draft.moveId : null };
}

/** The moves from `minMoveIndex` on that share the target nearest to `point`, hand moves first. */
function listNearestMoveIndices(
  { canvas, movePoints }: MovePath,
  point: Point,
  minMoveIndex: number,
): number[] {
  const pixelPoint = toTouchTarget(canvas, point);
  const candidates = movePoints.flatMap((movePoint, moveIndex) => {
    if (!movePoint || moveIndex < minMoveIndex) return [];
    const distance = getDistance(toTouchTarget(canvas, movePoint.point), pixelPoint);
    return { moveIndex, distance, isHandMove: movePoint.isHandMove };
  });
  const minDistance = Math.min(...candidates.map(({ distance }) => distance));
  return candidates
    .filter(({ distance }) => distance === minDistance)
    .sort((a, b) => Number(b.isHandMove) - Number(a.isHandMove))
    .map(({ moveIndex }) => moveIndex);
}

/**
 * Puts the endpoint at the move nearest to `point`, or at `point` itself if no move is on the wall.
 * Repeating it steps through the moves that share a hold.
 */
export function placeEndpoint(
  draft: Attempt,
  endpoint: Endpoint,
  point: Point,
  path: MovePath,
): Attempt {
  const { moves } = path;
  const indices = listNearestMoveIndices(path, point, getMinMoveIndex(draft, endpoint, moves));
  if (indices.length === 0) {
    return endpoint === 'start'
      ? { ...draft, startMoveId: null, startPoint: point }
      : { ...draft, outcome: 'fell', moveId: null, fallPoint: point };
  }
  const position = indices.indexOf(getEndpointMoveIndex(draft, endpoint, moves) ?? -1);
  return setEndpointMove(draft, endpoint, moves, indices[(position + 1) % indices.length]);
}

/** Turns an attempt from the ground into a link, and back. */
export function toggleStart(draft: Attempt, moves: Move[]): Attempt {
  if (!isFromGround(draft)) return { ...draft, startMoveId: null, startPoint: null };
  return moves.length > 1
    ? setEndpointMove(draft, 'start', moves, 1)
    : { ...draft, startPoint: DEFAULT_START_POINT };
}

/** Each endpoint stays on its part of the wall. */
export function setBeta(draft: Attempt, climb: Climb, beta?: Beta): Attempt {
  if (draft.betaId === beta?.id) return draft;
  const [detached] = rebaseAttempts({ ...climb, attempts: [draft] }, []);
  const path = getMovePath(climb, beta);
  let result: Attempt = { ...detached, betaId: beta?.id ?? null };
  if (detached.startPoint) result = placeEndpoint(result, 'start', detached.startPoint, path);
  if (detached.fallPoint) result = placeEndpoint(result, 'fall', detached.fallPoint, path);
  return { ...result, outcome: draft.outcome };
}

/** Keeps the time of day, unless that would be after `now`. */
export function setDay(draft: Attempt, day: Date, now: Date): Attempt {
  const timeMs = new Date(draft.createdAt).setFullYear(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
  );
  return { ...draft, createdAt: new Date(Math.min(timeMs, now.getTime())).toISOString() };
}

/** The attempt to store. A draft that reached the top still has its fall, in case that is reverted. */
export function finishDraft(draft: Attempt): Attempt {
  const attempt = { ...draft, note: draft.note.trim() };
  return draft.outcome === 'sent' ? { ...attempt, moveId: null, fallPoint: null } : attempt;
}
