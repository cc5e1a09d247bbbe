import type { ExportServices } from '@/services/ExportServices';
import type { FileStore } from '@/services/FileStore';

export function createBrowserExportServices(_files: FileStore): ExportServices {
  return {};
}
