import type { ExportServices } from '../ExportServices';

export function createDeviceExportServices(): ExportServices {
  return {};
}
