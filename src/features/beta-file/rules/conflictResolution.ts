import { mapLimbPositions } from '@/domain/edits/betas';
import { TEXT_LIMITS } from '@/domain/limits';
import { appendSuffix } from '@/domain/text';
import type { Attempt, Beta, Climb } from '@/domain/types';

export type ConflictResolution = 'duplicate' | 'replace';

function getUnusedName(name: string, existingNames: string[]): string {
  for (let copyNumber = 2; ; copyNumber += 1) {
    const candidate = appendSuffix(name, ` (${copyNumber})`, TEXT_LIMITS.climbName);
    if (!existingNames.includes(candidate)) return candidate;
  }
}

/** Gives every row a new id, and the name a number that none of `existingNames` has. */
export function duplicateClimb(
  climb: Climb,
  existingNames: string[],
  createId: () => string,
): Climb {
  const newIds = new Map<string, string>();

  function getNewId(id: string): string {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  }

  function renewId<Row extends { id: string }>(row: Row): Row {
    return { ...row, id: getNewId(row.id) };
  }

  const betas = mapLimbPositions(climb.betas, (position) =>
    position.state === 'onHold' ? { ...position, holdId: getNewId(position.holdId) } : position,
  );
  return {
    ...renewId(climb),
    name: getUnusedName(climb.name, existingNames),
    holds: climb.holds.map(renewId),
    protection: climb.protection.map(renewId),
    labels: climb.labels.map(renewId),
    media: climb.media.map((item) => ({ ...renewId(item), ownerId: getNewId(item.ownerId) })),
    betas: betas.map((beta) => ({
      ...renewId(beta),
      moves: beta.moves.map((move) => ({
        ...renewId(move),
        protectionId: move.protectionId && getNewId(move.protectionId),
      })),
      attempts: beta.attempts.map((attempt) => ({
        ...renewId(attempt),
        moveId: attempt.moveId && getNewId(attempt.moveId),
      })),
    })),
  };
}

export function listAttempts({ betas }: Climb): Attempt[] {
  return betas.flatMap(({ attempts }) => attempts);
}

function carryOverBetaAttempts(existingBeta: Beta, beta: Beta): Beta {
  const attempts = existingBeta.attempts.map((attempt) => {
    const { moveId } = attempt;
    if (moveId === null || beta.moves.some(({ id }) => id === moveId)) return attempt;
    const deletedMoveIndex = existingBeta.moves.findIndex(({ id }) => id === moveId);
    return { ...attempt, moveId: null, deletedMoveIndex };
  });
  return { ...beta, attempts };
}

/** If `climb` has no attempts, its betas get those that they have in `existingClimb`. */
export function carryOverAttempts(existingClimb: Climb, climb: Climb): Climb {
  if (listAttempts(climb).length > 0) return climb;
  const betas = climb.betas.map((beta) => {
    const existingBeta = existingClimb.betas.find(({ id }) => id === beta.id);
    return existingBeta ? carryOverBetaAttempts(existingBeta, beta) : beta;
  });
  return { ...climb, betas };
}

/** How many attempts are lost if `climb` replaces `existingClimb`. */
export function countDiscardedAttempts(existingClimb: Climb, climb: Climb): number {
  const keptIds = new Set(
    listAttempts(carryOverAttempts(existingClimb, climb)).map(({ id }) => id),
  );
  return listAttempts(existingClimb).filter(({ id }) => !keptIds.has(id)).length;
}
