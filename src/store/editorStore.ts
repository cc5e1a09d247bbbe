import { createStore, type StoreApi } from 'zustand/vanilla';

import { FIT_VIEWPORT, type Viewport } from '@/domain/viewport';

/** The view that the Wall Editor and the Beta Editor share. */
export interface EditorState {
  viewport: Viewport;
}

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({ viewport: FIT_VIEWPORT }));
}
