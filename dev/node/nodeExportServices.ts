import type { ExportServices } from '@/services/ExportServices';
import type { FileStore } from '@/services/FileStore';

export function createNodeExportServices(_files: FileStore): ExportServices {
  return {};
}
