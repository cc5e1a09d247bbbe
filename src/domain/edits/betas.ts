import { rebaseAttempts } from './attempts';
import { getById, mapChanged, mergeChanges, removeById } from '../collections';
import { assertWithinLimit } from '../limits';
import { type Beta, type Climb, type LimbPosition, type Move } from '../types';
import { createMove, mapMoveLimbs } from './moves';

export type BetaIdentity = Pick<Beta, 'id' | 'name' | 'createdAt'>;

/** Makes a beta from copies of `sourceMoves`, or with one empty move if there are none. */
export function createBeta(
  identity: BetaIdentity,
  createId: () => string,
  sourceMoves: Move[] = [],
): Beta {
  const moves =
    sourceMoves.length > 0
      ? sourceMoves.map((move) => ({ ...move, id: createId() }))
      : [createMove(createId())];
  return { ...identity, moves, videoId: null, updatedAt: identity.createdAt };
}

export function addBeta(climb: Climb, beta: Beta): Climb {
  assertWithinLimit('betaCount', climb.betas.length + 1);
  return { ...climb, betas: [...climb.betas, beta] };
}

export function editBeta(climb: Climb, betaId: string, edit: (beta: Beta) => Beta): Climb {
  const editedBeta = edit(getById(climb.betas, betaId));
  const betas = mapChanged(climb.betas, (beta) => (beta.id === betaId ? editedBeta : beta));
  return mergeChanges(climb, { betas, attempts: rebaseAttempts(climb, betas) });
}

/** Replaces the beta that has the same id, or else adds it. */
export function putBeta(climb: Climb, beta: Beta): Climb {
  const isStored = climb.betas.some(({ id }) => id === beta.id);
  return isStored ? editBeta(climb, beta.id, () => beta) : addBeta(climb, beta);
}

/** The beta's attempts stay in the climb's log. */
export function deleteBeta(climb: Climb, betaId: string): Climb {
  const betas = removeById(climb.betas, betaId);
  return { ...climb, betas, attempts: rebaseAttempts(climb, betas) };
}

export function findLastEditedBeta(climb: Climb): Beta | undefined {
  return [...climb.betas].sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt)).at(-1);
}

/** Transforms every move of every beta. Unchanged moves and betas keep their references. */
export function mapMoves(betas: Beta[], transform: (move: Move) => Move): Beta[] {
  return mapChanged(betas, (beta) =>
    mergeChanges(beta, { moves: mapChanged(beta.moves, transform) }),
  );
}

export function mapLimbPositions(
  betas: Beta[],
  transform: (position: LimbPosition) => LimbPosition,
): Beta[] {
  return mapMoves(betas, (move) => mapMoveLimbs(move, transform));
}
