import type { FileStore } from '@/services/FileStore';
import type { MediaServices } from '@/services/MediaServices';

export function createBrowserMediaServices(_files: FileStore): MediaServices {
  return {};
}
