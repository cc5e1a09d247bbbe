import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Settings {
  playbackSpeed: 0.5 | 1 | 2;
  isSkeletonVisible: boolean;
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
