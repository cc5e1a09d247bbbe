import { randomUUID } from 'node:crypto';

import type { StateStorage } from 'zustand/middleware';

import type { AppServices } from '@/services/AppServices';
import type { SkiaApi } from '@/services/DrawingContext';

import { openNodeDatabase } from './nodeDatabase';
import { createNodeDrawingContext } from './nodeDrawingContext';
import { createNodeExportServices } from './nodeExportServices';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeImageProcessor } from './nodeImageProcessor';
import { createNodeMediaServices } from './nodeMediaServices';
import { createNodeSharing } from './nodeSharing';
import { createNodeTransferServices } from './nodeTransferServices';

function createMemoryStorage(): StateStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

/** Services for tests, benchmarks and scripts: real SQLite, Skia and files, and no user. */
export async function createNodeServices(
  skia: SkiaApi,
  rootDirectory: string,
  databaseBytes?: Uint8Array,
): Promise<AppServices> {
  const database = await openNodeDatabase(databaseBytes);
  const drawing = createNodeDrawingContext(skia);
  const files = createNodeFileStore(rootDirectory);
  return {
    createId: () => randomUUID(),
    openDatabase: async () => database,
    loadDrawingContext: async () => drawing,
    openSystemSettings: async () => undefined,
    settingsStorage: createMemoryStorage(),
    files,
    imageProcessor: createNodeImageProcessor(skia, files),
    mediaPicker: { pickMedia: async () => ({ status: 'cancelled' }) },
    ...createNodeMediaServices(files),
    ...createNodeTransferServices(files),
    ...createNodeExportServices(files),
    sharing: createNodeSharing(files),
  };
}
