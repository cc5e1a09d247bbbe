import { addAttempt } from '@/domain/attempts';
import { editBeta } from '@/domain/edits/betas';
import type { Attempt } from '@/domain/types';
import { useClimbActions, useRuntime } from '@/store/hooks';

type AttemptInput = Pick<Attempt, 'outcome' | 'moveId' | 'note'>;

/** The returned function resolves to false if the write failed; the store has then reported it. */
export function useSaveAttempt(betaId: string): (input: AttemptInput) => Promise<boolean> {
  const { services, openClimbStore } = useRuntime();
  const { applyEdit, flushEdits } = useClimbActions();

  return async (input) => {
    const attempt: Attempt = {
      ...input,
      id: services.createId(),
      deletedMoveIndex: null,
      createdAt: new Date().toISOString(),
    };
    applyEdit((climb) => editBeta(climb, betaId, (beta) => addAttempt(beta, attempt)), {
      isUndoable: false,
    });
    await flushEdits();
    const savedBetas = openClimbStore.getState().history?.climb.betas ?? [];
    return savedBetas.some(({ attempts }) => attempts.includes(attempt));
  };
}
