import type { ExportServices } from '@/services/ExportServices';
import type { FileStore } from '@/services/FileStore';
import { createSoftwareVideoEncoder } from '@/services/video-encoder/softwareVideoEncoder';

import { createNodePhotoLibrary } from './nodePhotoLibrary';
import { createNodePrinter } from './nodePrinter';
import { getNodeRegionCode } from './nodeRegion';

export function createNodeExportServices(files: FileStore): ExportServices {
  return {
    getRegionCode: getNodeRegionCode,
    photoLibrary: createNodePhotoLibrary(files),
    printer: createNodePrinter(files),
    videoEncoder: createSoftwareVideoEncoder(files),
  };
}
