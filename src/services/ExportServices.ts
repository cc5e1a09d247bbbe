import type { PhotoLibrary } from './PhotoLibrary';
import type { Printer } from './Printer';
import type { VideoEncoder } from './VideoEncoder';

export interface ExportServices {
  /** The ISO 3166 code of the phone's region, such as "US"; null if it has none. */
  getRegionCode: () => string | null;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  videoEncoder: VideoEncoder;
}
