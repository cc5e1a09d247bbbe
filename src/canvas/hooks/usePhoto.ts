import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import type { AppRuntime } from '@/store/appRuntime';
import { useRuntime } from '@/store/hooks';

/** Skia's renderer commits after React does, so it can draw an image once more after unmount. */
export const RELEASE_DELAY_MS = 250;

interface LoadedPhoto {
  path: string;
  maxSide: number | undefined;
  image: SkImage | null;
}

/** `usePhoto` for a component inside a Skia Canvas, where React context does not reach. */
export function useCachedImage(
  { imageCache, toastStore }: AppRuntime,
  path: string | null,
  maxSide?: number,
): SkImage | null | undefined {
  const [loadedPhoto, setLoadedPhoto] = useState<LoadedPhoto>();

  useEffect(() => {
    if (!path) return undefined;
    let isCurrent = true;
    void imageCache
      .acquireImage(path, maxSide)
      .catch((error: unknown) => {
        toastStore.getState().reportError(error);
        return null;
      })
      .then((image) => isCurrent && setLoadedPhoto({ path, maxSide, image }));
    return () => {
      isCurrent = false;
      setLoadedPhoto(undefined);
      setTimeout(() => void imageCache.releaseImage(path, maxSide), RELEASE_DELAY_MS);
    };
  }, [imageCache, toastStore, path, maxSide]);

  if (!path) return null;
  return loadedPhoto?.path === path && loadedPhoto.maxSide === maxSide
    ? loadedPhoto.image
    : undefined;
}

/** The decoded photo: undefined while it loads, and null if there is none or it is unreadable. */
export function usePhoto(path: string | null, maxSide?: number): SkImage | null | undefined {
  return useCachedImage(useRuntime(), path, maxSide);
}
