import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Discipline } from '@/domain/types';

export interface Settings {
  playbackSpeed: 0.5 | 1 | 2;
  isSkeletonVisible: boolean;
  /** The one last chosen in New Climb. */
  lastDiscipline?: Discipline;
  /** The latest backup that saved a climb and was not cancelled. */
  lastBackup?: { createdAt: string; savedCount: number; climbCount: number };
}

export function createSettingsStore(storage: StateStorage): StoreApi<Settings> {
  return createStore<Settings>()(
    persist((): Settings => ({ playbackSpeed: 1, isSkeletonVisible: true }), {
      name: 'settings',
      storage: createJSONStorage(() => storage),
    }),
  );
}
