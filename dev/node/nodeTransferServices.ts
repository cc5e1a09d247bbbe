import type { FileStore } from '@/services/FileStore';
import type { TransferServices } from '@/services/TransferServices';

export function createNodeTransferServices(_files: FileStore): TransferServices {
  return {};
}
