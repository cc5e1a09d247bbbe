import type { TransferServices } from '../TransferServices';

export function createDeviceTransferServices(): TransferServices {
  return {};
}
