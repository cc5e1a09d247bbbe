import { addBeta, createBeta } from '@/domain/edits/betas';
import type { Climb, Move } from '@/domain/types';
import { strings } from '@/strings';

import { useClimbActions, useServices } from './hooks';

interface NewBetaOptions {
  isUndoable: boolean;
  /** Defaults to "Beta N", with an N that no beta's name has. */
  name?: string;
  sourceMoves?: Move[];
}

function getDefaultBetaName({ betas }: Climb): string {
  const names = new Set(betas.map(({ name }) => name));
  let betaNumber = betas.length + 1;
  while (names.has(strings.climbing.defaultBetaName(betaNumber))) betaNumber += 1;
  return strings.climbing.defaultBetaName(betaNumber);
}

/** Returns a function that adds a beta to the open climb and returns its id; null at the limit. */
export function useAddBeta(): (options: NewBetaOptions) => string | null {
  const { createId } = useServices();
  const { applyEdit } = useClimbActions();

  return ({ isUndoable, name, sourceMoves }) => {
    const id = createId();
    const createdAt = new Date().toISOString();
    const isAdded = applyEdit(
      (climb) => {
        const identity = { id, name: name ?? getDefaultBetaName(climb), createdAt };
        return addBeta(climb, createBeta(identity, createId, sourceMoves));
      },
      { isUndoable },
    );
    return isAdded ? id : null;
  };
}
