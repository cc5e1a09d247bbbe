import { addAttempt } from '@/domain/edits/attempts';
import type { Attempt } from '@/domain/types';
import { useClimbActions, useServices } from '@/store/hooks';

type AttemptInput = Pick<Attempt, 'outcome' | 'moveId' | 'note'>;

/** The returned function resolves to false if the write failed; the store has then reported it. */
export function useSaveAttempt(betaId: string): (input: AttemptInput) => Promise<boolean> {
  const { createId, clock } = useServices();
  const { applyEdit, flushEdits } = useClimbActions();

  return (input) => {
    const attempt: Attempt = {
      ...input,
      id: createId(),
      betaId,
      startMoveId: null,
      deletedMoveIndex: null,
      fallPoint: null,
      createdAt: clock.getDate().toISOString(),
    };
    applyEdit((climb) => addAttempt(climb, attempt), { isUndoable: false });
    return flushEdits();
  };
}
