import { basename } from 'node:path';

import type { FileStore } from '@/services/FileStore';
import type { OutputDirectory, Sharing } from '@/services/Sharing';

/** Shared files are copied to `external/shared`, and the picked directory is `external/saved`. */
export function createNodeSharing(files: FileStore): Sharing {
  function toOutputDirectory(directory: string): OutputDirectory {
    return {
      saveFile: (path) => files.copyFile(path, `${directory}/${basename(path)}`),
      createSubdirectory: async (name) => toOutputDirectory(`${directory}/${name}`),
    };
  }
  return {
    shareFile: toOutputDirectory('external/shared').saveFile,
    pickDirectory: async () => toOutputDirectory('external/saved'),
  };
}
