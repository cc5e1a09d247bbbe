import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { MoveActions, MoveEditor } from './useMoveEditor';
import type { EditedBeta } from '../rules/editedBeta';

export const MoveEditorContext = createContext<MoveEditor | null>(null);

function useMoveEditorContext(): MoveEditor {
  const editor = use(MoveEditorContext);
  if (!editor) throw new Error('A Beta Editor control was rendered outside MoveEditorContext');
  return editor;
}

/** Each control selects what it displays, so that an edit renders only the controls that change. */
export function useEditedBeta<Value>(selector: (editedBeta: EditedBeta) => Value): Value {
  return useStore(useMoveEditorContext().editingStore, selector);
}

export function useMoveActions(): MoveActions {
  return useMoveEditorContext().actions;
}
