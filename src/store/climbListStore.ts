import { createStore, type StoreApi } from 'zustand/vanilla';

import { removeById } from '@/domain/collections';
import type { ClimbSummary } from '@/domain/types';
import type { FileStore } from '@/services/FileStore';
import type { ClimbRepository } from '@/storage/ClimbRepository';
import { removeMediaDirectory } from '@/storage/mediaFiles';

export interface ClimbListState {
  summaries: ClimbSummary[];
  refreshClimbs: () => Promise<void>;
  deleteClimb: (climb: Pick<ClimbSummary, 'id' | 'mediaDirectory'>) => Promise<void>;
}

export function createClimbListStore(
  repository: ClimbRepository,
  files: FileStore,
): StoreApi<ClimbListState> {
  return createStore<ClimbListState>((set) => ({
    summaries: [],

    async refreshClimbs() {
      set({ summaries: await repository.listClimbs() });
    },

    async deleteClimb({ id, mediaDirectory }) {
      await repository.deleteClimb(id);
      set(({ summaries }) => ({ summaries: removeById(summaries, id) }));
      await removeMediaDirectory(files, mediaDirectory);
    },
  }));
}
