import type { FileStore } from '@/services/FileStore';
import type { MediaServices } from '@/services/MediaServices';

export function createNodeMediaServices(_files: FileStore): MediaServices {
  return {};
}
