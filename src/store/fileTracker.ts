import { listFilePaths } from '@/domain/climbFiles';
import type { Climb } from '@/domain/types';
import type { FileStore } from '@/services/FileStore';
import { removeMediaFile } from '@/storage/mediaFiles';

/**
 * Records the files that the open climb has referred to. It never lists a directory, which could
 * hold a file whose row is about to be written.
 */
export interface FileTracker {
  trackFiles(climb: Climb): void;
  /** Removes the tracked files that none of `snapshots` refers to. */
  removeUnreferencedFiles(snapshots: Climb[]): Promise<void>;
}

export function createFileTracker(files: FileStore): FileTracker {
  const trackedPaths = new Set<string>();
  return {
    trackFiles(climb) {
      for (const path of listFilePaths(climb)) trackedPaths.add(path);
    },

    async removeUnreferencedFiles(snapshots) {
      const orphanedPaths = new Set(trackedPaths);
      for (const snapshot of snapshots) {
        if (orphanedPaths.size === 0) return;
        for (const path of listFilePaths(snapshot)) orphanedPaths.delete(path);
      }
      for (const path of orphanedPaths) {
        trackedPaths.delete(path);
        await removeMediaFile(files, path);
      }
    },
  };
}
