import { rebaseAttempts } from '@/domain/edits/attempts';
import { remapIds } from '@/domain/edits/remapIds';
import { TEXT_LIMITS } from '@/domain/limits';
import { appendSuffix, findUnusedName } from '@/domain/text';
import type { Climb } from '@/domain/types';

import { mergeAttempts } from '../merge/mergeClimbs';

/** A merge has options of its own: see `mergeArchive`. */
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

/** Adds the attempts of `existingClimb`, which take precedence over those with the same id. */
export function carryOverAttempts(existingClimb: Climb, climb: Climb): Climb {
  const attempts = rebaseAttempts(existingClimb, climb.betas);
  const existingIds = new Set(attempts.map(({ id }) => id));
  const addedAttempts = climb.attempts.filter(({ id }) => !existingIds.has(id));
  return { ...climb, attempts: mergeAttempts(attempts, addedAttempts) };
}
