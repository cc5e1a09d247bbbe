import { useStore } from 'zustand';

import { findLinkedVideo } from '@/domain/edits/video';
import type { Beta, Climb } from '@/domain/types';

import { useRuntime } from './hooks';

/** The FileStore path of the beta's linked video, or of the clip that the editors have staged for it. */
export function useBetaVideoPath(climb: Climb, beta: Beta | undefined): string | null {
  const stagedPath = useStore(useRuntime().editorStore, ({ stagedVideo }) =>
    stagedVideo && stagedVideo.betaId === beta?.id ? stagedVideo.path : null,
  );
  return (beta && findLinkedVideo(climb, beta)?.uri) ?? stagedPath;
}
