import { deviceDocumentPicker } from '@/services/device/deviceDocumentPicker';
import type { FileStore } from '@/services/FileStore';
import type { TransferServices } from '@/services/TransferServices';

import { browserIncomingFiles } from './browserIncomingFiles';

export function createBrowserTransferServices(files: FileStore): TransferServices {
  return {
    documentPicker: deviceDocumentPicker,
    incomingFiles: browserIncomingFiles,
    stageSourceFile: ({ uri }, path) => files.moveFromUri(uri, path),
  };
}
