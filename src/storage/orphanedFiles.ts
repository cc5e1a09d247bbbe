import { createTaskQueue } from '@/domain/taskQueue';
import { CACHE_PREFIX, type FileStore } from '@/services/FileStore';
import { yieldToEventLoop } from '@/services/longTask';

import type { ClimbRepository } from './ClimbRepository';
import {
  CLIMBS_DIRECTORY,
  removeMediaDirectory,
  removeMediaFile,
  STAGING_DIRECTORY,
} from './mediaFiles';

/** Where Expo's modules write a result before the app moves it into its own directories. */
const MODULE_OUTPUT_DIRECTORIES = [
  'Audio',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'Print',
  'VideoThumbnails',
].map((name) => CACHE_PREFIX + name);

/**
 * Removes the files that no row referred to at startup. A file is written before its row, so each
 * directory is cleaned once, before anything writes to it. A failure is reported and never rejects.
 */
export interface OrphanedFileScan {
  /** Removes temporary files and lists the climbs' directories. Await it before any write. */
  prepareScan: () => Promise<void>;
  /** Await it before writing to the directory of an existing climb. */
  cleanDirectory: (mediaDirectory: string) => Promise<void>;
  cleanAllDirectories: () => Promise<void>;
}

export function createOrphanedFileScan(
  files: FileStore,
  repository: ClimbRepository,
  reportError: (error: unknown) => void,
): OrphanedFileScan {
  const enqueueTask = createTaskQueue();
  let referencedPaths = new Set<string>();
  let pendingDirectories = new Set<string>();

  async function prepareScan(): Promise<void> {
    referencedPaths = new Set(await repository.listFilePaths());
    pendingDirectories = new Set(await files.listDirectory(CLIMBS_DIRECTORY));
    for (const path of [STAGING_DIRECTORY, ...MODULE_OUTPUT_DIRECTORIES]) {
      await files.removePath(path);
    }
  }

  async function removeOrphanedFiles(mediaDirectory: string): Promise<void> {
    if (!pendingDirectories.delete(mediaDirectory)) return;
    const paths = await files.listDirectory(mediaDirectory);
    const orphanedPaths = paths.filter((path) => !referencedPaths.has(path));
    if (orphanedPaths.length === paths.length) await removeMediaDirectory(files, mediaDirectory);
    else for (const path of orphanedPaths) await removeMediaFile(files, path);
  }

  function cleanDirectory(mediaDirectory: string): Promise<void> {
    return enqueueTask(() => removeOrphanedFiles(mediaDirectory)).catch(reportError);
  }

  return {
    prepareScan: () => prepareScan().catch(reportError),
    cleanDirectory,

    async cleanAllDirectories() {
      for (const mediaDirectory of pendingDirectories) {
        await cleanDirectory(mediaDirectory);
        // On a phone, listing a directory blocks the JS thread.
        await yieldToEventLoop();
      }
    },
  };
}
