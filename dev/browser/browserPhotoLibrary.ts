import type { FileStore } from '@/services/FileStore';
import type { PhotoLibrary } from '@/services/PhotoLibrary';

import { createBrowserSharing } from './browserSharing';

/** Saving downloads the file, as sharing does. */
export function createBrowserPhotoLibrary(files: FileStore): PhotoLibrary {
  return {
    async saveFile(path) {
      await createBrowserSharing(files).shareFile(path, 'application/octet-stream');
      return 'saved';
    },
  };
}
