import { getDeviceRegionCode } from '@/services/device/deviceRegion';
import type { ExportServices } from '@/services/ExportServices';
import type { FileStore } from '@/services/FileStore';
import { createSoftwareVideoEncoder } from '@/services/video-encoder/softwareVideoEncoder';

import { createBrowserPhotoLibrary } from './browserPhotoLibrary';
import { browserPrinter } from './browserPrinter';

export function createBrowserExportServices(files: FileStore): ExportServices {
  return {
    getRegionCode: getDeviceRegionCode,
    photoLibrary: createBrowserPhotoLibrary(files),
    printer: browserPrinter,
    videoEncoder: createSoftwareVideoEncoder(files),
  };
}
