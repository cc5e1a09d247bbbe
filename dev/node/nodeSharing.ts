import { basename } from 'node:path';

import { findUnusedName } from '@/domain/text';
import type { FileStore } from '@/services/FileStore';
import { getNumberedName, type OutputDirectory, type Sharing } from '@/services/Sharing';

/** Shared files are copied to `external/shared`, and the picked directory is `external/saved`. */
export function createNodeSharing(files: FileStore): Sharing {
  async function getUnusedPath(directory: string, name: string): Promise<string> {
    const takenPaths = await files.listDirectory(directory);
    return findUnusedName(
      (copyNumber) => `${directory}/${getNumberedName(name, copyNumber)}`,
      (path) => takenPaths.includes(path),
    );
  }

  function toOutputDirectory(directory: string): OutputDirectory {
    return {
      saveFile: async (path) =>
        files.copyFile(path, await getUnusedPath(directory, basename(path))),
      createSubdirectory: async (name) => toOutputDirectory(await getUnusedPath(directory, name)),
    };
  }
  return {
    shareFile: toOutputDirectory('external/shared').saveFile,
    pickDirectory: async () => toOutputDirectory('external/saved'),
  };
}
