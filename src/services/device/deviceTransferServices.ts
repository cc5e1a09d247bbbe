import type { TransferServices } from '../TransferServices';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { createDeviceIncomingFiles } from './deviceIncomingFiles';
import { stageDeviceSourceFile } from './stageDeviceSourceFile';

export function createDeviceTransferServices(): TransferServices {
  return {
    documentPicker: deviceDocumentPicker,
    incomingFiles: createDeviceIncomingFiles(),
    stageSourceFile: stageDeviceSourceFile,
  };
}
