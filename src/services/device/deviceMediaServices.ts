import type { MediaServices } from '../MediaServices';

export function createDeviceMediaServices(): MediaServices {
  return {};
}
