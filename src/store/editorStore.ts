import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Viewport } from '@/domain/viewport';

/** What the Wall Editor and the Beta Editor pass to each other. Opening a climb clears it. */
export interface EditorState {
  viewport?: Viewport;
  /** The beta and the move that the Beta Editor last showed. */
  betaId?: string;
  moveId?: string;
}

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({}));
}
