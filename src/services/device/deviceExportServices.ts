import type { ExportServices } from '../ExportServices';
import { deviceFileStore } from './deviceFileStore';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { devicePrinter } from './devicePrinter';
import { getDeviceRegionCode } from './deviceRegion';
import { createSoftwareVideoEncoder } from '../video-encoder/softwareVideoEncoder';

export function createDeviceExportServices(): ExportServices {
  return {
    getRegionCode: getDeviceRegionCode,
    photoLibrary: devicePhotoLibrary,
    printer: devicePrinter,
    videoEncoder: createSoftwareVideoEncoder(deviceFileStore),
  };
}
