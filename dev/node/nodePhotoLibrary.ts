import { basename } from 'node:path';

import type { FileStore } from '@/services/FileStore';
import type { PhotoLibrary } from '@/services/PhotoLibrary';

/** Saved files are copied to `external/photos`. */
export function createNodePhotoLibrary(files: FileStore): PhotoLibrary {
  return {
    async saveFile(path) {
      await files.copyFile(path, `external/photos/${basename(path)}`);
      return 'saved';
    },
  };
}
