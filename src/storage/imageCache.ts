import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/services/DrawingContext';

import { loadImage } from './loadImage';
import type { PhotoServices } from './photos';
import { loadReducedImage } from './readProcessedPhoto';

/** Shares one decoded image (up to 64 MB) among the canvases that show a photo at one size. */
export interface ImageCache {
  /** With `maxSide`, the photo is reduced off the JS thread first. */
  acquireImage(path: string, maxSide?: number): Promise<SkImage | null>;
  /** Call once for each `acquireImage`, with its arguments. The last call disposes the image. */
  releaseImage(path: string, maxSide?: number): Promise<void>;
  /** The largest image of the photo that is decoded now. It is valid until the caller yields. */
  findDecodedImage(path: string): SkImage | undefined;
}

interface CacheEntry {
  path: string;
  maxSide: number | undefined;
  image: Promise<SkImage | null>;
  decodedImage?: SkImage | null;
  referenceCount: number;
}

export function createImageCache(skia: SkiaApi, services: PhotoServices): ImageCache {
  const entries = new Set<CacheEntry>();

  function findEntry(path: string, maxSide?: number): CacheEntry | undefined {
    return [...entries].find((entry) => entry.path === path && entry.maxSide === maxSide);
  }

  function decodeImage(path: string, maxSide?: number): Promise<SkImage | null> {
    return maxSide
      ? loadReducedImage(skia, services, path, maxSide)
      : loadImage(skia, services.files, path);
  }

  return {
    async acquireImage(path, maxSide) {
      const entry = findEntry(path, maxSide) ?? {
        path,
        maxSide,
        image: decodeImage(path, maxSide),
        referenceCount: 0,
      };
      entry.referenceCount += 1;
      entries.add(entry);
      entry.decodedImage = await entry.image;
      return entry.decodedImage;
    },

    async releaseImage(path, maxSide) {
      const entry = findEntry(path, maxSide);
      if (!entry) throw new Error(`path ${path} was not acquired with maxSide ${maxSide}`);
      // A rejection has already gone to the caller of acquireImage.
      await Promise.allSettled([entry.image]);
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0) return;
      entries.delete(entry);
      entry.decodedImage?.dispose();
    },

    findDecodedImage: (path) =>
      [...entries]
        .flatMap((entry) => (entry.path === path && entry.decodedImage) || [])
        .sort((a, b) => b.width() - a.width())
        .at(0),
  };
}
