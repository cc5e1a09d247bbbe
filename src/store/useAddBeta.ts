import { addBeta, createBeta } from '@/domain/edits/betas';
import type { Beta } from '@/domain/types';
import { getDefaultBetaName } from '@/strings/getDefaultBetaName';

import { useClimbActions, useServices } from './hooks';

interface NewBetaOptions {
  /** Defaults to "Beta N", with an N that no beta's name has. */
  name?: string;
  /** The new beta gets copies of its moves, and its video. */
  source: Pick<Beta, 'moves' | 'videoId'>;
}

/** Returns a function that adds a beta to the open climb and returns its id; null at the limit. */
export function useAddBeta(): (options: NewBetaOptions) => string | null {
  const { createId, clock } = useServices();
  const { applyEdit } = useClimbActions();

  return ({ name, source: { moves, videoId } }) => {
    const id = createId();
    const createdAt = clock.getDate().toISOString();
    const isAdded = applyEdit((climb) => {
      const identity = { id, name: name ?? getDefaultBetaName(climb), createdAt };
      return addBeta(climb, { ...createBeta(identity, createId, moves), videoId });
    });
    return isAdded ? id : null;
  };
}
