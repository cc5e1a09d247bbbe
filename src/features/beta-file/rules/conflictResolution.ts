import { rebaseAttempts } from '@/domain/edits/attempts';
import { remapIds } from '@/domain/edits/remapIds';
import { TEXT_LIMITS } from '@/domain/limits';
import { appendSuffix, findUnusedName } from '@/domain/text';
import type { Climb } from '@/domain/types';

export type ConflictResolution = 'duplicate' | 'replace';

/** Gives the climb `climbId`, and its name a number that none of `existingNames` has. */
export function duplicateClimb(climb: Climb, existingNames: string[], climbId: string): Climb {
  const name = findUnusedName(
    (copyNumber) => appendSuffix(climb.name, ` (${copyNumber})`, TEXT_LIMITS.climbName),
    (candidate) => existingNames.includes(candidate),
    2,
  );
  const duplicate = remapIds(climb, (id) => (id === climb.id ? climbId : id));
  return { ...duplicate, name, originId: climb.originId ?? climb.id };
}

/** If `climb` has no attempts, its betas get those that they have in `existingClimb`. */
export function carryOverAttempts(existingClimb: Climb, climb: Climb): Climb {
  if (climb.attempts.length > 0) return climb;
  const attempts = rebaseAttempts(existingClimb, climb.betas);
  return { ...climb, attempts: attempts.filter(({ betaId }) => betaId !== null) };
}

/** How many attempts are lost if `climb` replaces `existingClimb`. */
export function countDiscardedAttempts(existingClimb: Climb, climb: Climb): number {
  const keptIds = new Set(carryOverAttempts(existingClimb, climb).attempts.map(({ id }) => id));
  return existingClimb.attempts.filter(({ id }) => !keptIds.has(id)).length;
}
