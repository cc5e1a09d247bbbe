import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { FileStore } from '@/services/FileStore';
import type { TransferServices } from '@/services/TransferServices';

export function createNodeTransferServices(files: FileStore): TransferServices {
  return {
    documentPicker: { pickFiles: async () => [] },
    incomingFiles: { subscribe: () => () => undefined },
    stageSourceFile: ({ uri }, path) =>
      cp(fileURLToPath(uri), fileURLToPath(files.getUri(path)), { dereference: true }),
  };
}
