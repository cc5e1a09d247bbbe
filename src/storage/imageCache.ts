import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/services/DrawingContext';
import type { FileStore } from '@/services/FileStore';

import { loadImage } from './loadImage';

/** Shares one decoded image (up to 64 MB) among the canvases that show a photo. */
export interface ImageCache {
  acquireImage(path: string): Promise<SkImage | null>;
  /** Call once for each `acquireImage`. The last call disposes the image. */
  releaseImage(path: string): Promise<void>;
}

interface CacheEntry {
  image: Promise<SkImage | null>;
  referenceCount: number;
}

export function createImageCache(skia: SkiaApi, files: FileStore): ImageCache {
  const entries = new Map<string, CacheEntry>();
  return {
    acquireImage(path) {
      const entry = entries.get(path) ?? { image: loadImage(skia, files, path), referenceCount: 0 };
      entry.referenceCount += 1;
      entries.set(path, entry);
      return entry.image;
    },

    async releaseImage(path) {
      const entry = entries.get(path);
      if (!entry) throw new Error(`path ${path} was not acquired`);
      // A rejection has already gone to the caller of acquireImage.
      const [result] = await Promise.allSettled([entry.image]);
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0) return;
      entries.delete(path);
      if (result.status === 'fulfilled') result.value?.dispose();
    },
  };
}
