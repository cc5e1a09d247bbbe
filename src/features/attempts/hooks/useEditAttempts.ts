import type { Climb, ClimbEdit } from '@/domain/types';
import { useClimbActions } from '@/store/hooks';
import { useUndoToast } from '@/store/useUndoToast';

type EditAttempts = (edit: ClimbEdit, getMessage: (climb: Climb) => string) => Promise<boolean>;

/**
 * Returns a function that writes an edit of the attempts and offers Undo. It resolves to false if
 * the write failed; the store has then reported it.
 */
export function useEditAttempts(): EditAttempts {
  const { applyEdit, flushEdits, getClimb } = useClimbActions();
  const showUndoToast = useUndoToast();

  return async (edit, getMessage) => {
    const { attempts } = getClimb();
    if (!applyEdit(edit, { isUndoable: false }) || !(await flushEdits())) return false;
    showUndoToast(getMessage(getClimb()), () =>
      applyEdit((climb) => ({ ...climb, attempts }), { isUndoable: false }),
    );
    return true;
  };
}
