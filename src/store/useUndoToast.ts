import { strings } from '@/strings';

import { useRuntime } from './hooks';

/**
 * Returns a function that announces the latest edit and offers Undo, until the next edit. An edit
 * that is not an undo step passes its own `onUndo`.
 */
export function useUndoToast(): (text: string, onUndo?: () => void) => void {
  const { openClimbStore, toastStore } = useRuntime();

  return (text, onUndo = openClimbStore.getState().undoEdit) => {
    const { showToast, dismissToast } = toastStore.getState();
    const action = { label: strings.wall.undo, onPress: onUndo };
    showToast(text, 'success', action);
    const unsubscribe = openClimbStore.subscribe(() => {
      unsubscribe();
      if (toastStore.getState().message?.action === action) dismissToast();
    });
  };
}
