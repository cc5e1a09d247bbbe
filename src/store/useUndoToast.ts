import { strings } from '@/strings';

import { useRuntime } from './hooks';

/** Returns a function that announces the latest undo step and offers Undo, until the next edit. */
export function useUndoToast(): (text: string) => void {
  const { openClimbStore, toastStore } = useRuntime();

  return (text) => {
    const { showToast, dismissToast } = toastStore.getState();
    const action = { label: strings.wall.undo, onPress: openClimbStore.getState().undoEdit };
    showToast(text, 'success', action);
    const unsubscribe = openClimbStore.subscribe(() => {
      unsubscribe();
      if (toastStore.getState().message?.action === action) dismissToast();
    });
  };
}
