import { createBeta } from '@/domain/edits/betas';
import { LimitError, LIMITS } from '@/domain/limits';
import type { RouteParameters } from '@/routeTypes';
import { getDefaultBetaName } from '@/strings/getDefaultBetaName';

import { useClimbActions, useServices, useToast } from './hooks';

/**
 * Returns a function that creates the Beta Editor's parameters for a new beta, which is stored
 * with its first edit. At the limit, the function reports that and returns null.
 */
export function useDraftBeta(): (videoId?: string | null) => RouteParameters['BetaEditor'] | null {
  const { createId, clock } = useServices();
  const { getClimb } = useClimbActions();
  const { reportError } = useToast();

  return (videoId = null) => {
    const climb = getClimb();
    if (climb.betas.length >= LIMITS.betaCount) {
      reportError(new LimitError('betaCount', climb.betas.length + 1));
      return null;
    }
    const createdAt = clock.getDate().toISOString();
    const identity = { id: createId(), name: getDefaultBetaName(climb), createdAt };
    return { betaId: identity.id, draft: { ...createBeta(identity, createId), videoId } };
  };
}
