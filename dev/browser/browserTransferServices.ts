import type { FileStore } from '@/services/FileStore';
import type { TransferServices } from '@/services/TransferServices';

export function createBrowserTransferServices(_files: FileStore): TransferServices {
  return {};
}
