import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Viewport } from '@/domain/viewport';

/** What the Wall Editor and the Beta Editor pass to each other. Opening a climb clears it. */
export interface EditorState {
  viewport?: Viewport;
  /** The beta and the move that the Beta Editor last showed. */
  betaId?: string;
  moveId?: string;
  /** That beta's video. A beta that is not stored yet has no other record of it. */
  videoId?: string | null;
  /** A clip that is too large to attach. It is shown with that beta until the editors close. */
  stagedVideo?: { betaId: string; path: string };
}

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({}));
}
