import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/AppServices';
import type { DrawingContext } from '@/services/DrawingContext';
import type { ClimbRepository } from '@/storage/ClimbRepository';
import { initializeDatabase } from '@/storage/database';
import { createImageCache, type ImageCache } from '@/storage/imageCache';
import { createOrphanedFileScan, type OrphanedFileScan } from '@/storage/orphanedFiles';
import { recoverClimbs } from '@/storage/recoverClimbs';
import { createSqliteClimbRepository } from '@/storage/sqliteClimbRepository';
import { insertClimb } from '@/storage/writeClimb';
import { strings } from '@/strings';

import { type ClimbListState, createClimbListStore } from './climbListStore';
import { createEditorStore, type EditorState } from './editorStore';
import { createOpenClimbStore, type OpenClimbState } from './openClimbStore';
import { createSettingsStore, type Settings } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';

/** The services, storage and stores of one running app. */
export interface AppRuntime {
  services: AppServices;
  repository: ClimbRepository;
  drawing: DrawingContext;
  imageCache: ImageCache;
  cleanDirectory: OrphanedFileScan['cleanDirectory'];
  climbListStore: StoreApi<ClimbListState>;
  openClimbStore: StoreApi<OpenClimbState>;
  editorStore: StoreApi<EditorState>;
  settingsStore: StoreApi<Settings>;
  toastStore: StoreApi<ToastState>;
}

export async function startRuntime(services: AppServices): Promise<AppRuntime> {
  const { files, clock } = services;
  const settingsStore = createSettingsStore(services.settingsStorage);
  const toastStore = createToastStore();
  const { showToast, reportError } = toastStore.getState();

  const [sql, drawing] = await Promise.all([
    services.openDatabase(),
    services.loadDrawingContext(),
  ]);
  // Without rows, the scan below would remove the files that a lost database referred to.
  const database = await initializeDatabase(sql, async () => {
    const climbs = await recoverClimbs(services, drawing.skia, strings.errors.recoveredClimbName);
    for (const climb of climbs) await insertClimb(sql, climb);
    if (climbs.length > 0) showToast(strings.errors.climbsRecovered, 'warning');
  });
  const repository = createSqliteClimbRepository(database);
  const climbListStore = createClimbListStore(repository, files);
  await climbListStore.getState().refreshClimbs();

  const { prepareScan, cleanDirectory, cleanAllDirectories } = createOrphanedFileScan(
    files,
    repository,
    reportError,
  );
  await prepareScan();
  void cleanAllDirectories();

  return {
    services,
    repository,
    drawing,
    imageCache: createImageCache(drawing.skia, services),
    cleanDirectory,
    climbListStore,
    openClimbStore: createOpenClimbStore({ repository, files, clock, cleanDirectory, reportError }),
    editorStore: createEditorStore(),
    settingsStore,
    toastStore,
  };
}
