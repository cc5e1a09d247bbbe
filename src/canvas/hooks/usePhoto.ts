import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { useRuntime, useToast } from '@/store/hooks';

/** Skia's renderer commits after React does, so it can draw an image once more after unmount. */
export const RELEASE_DELAY_MS = 250;

interface LoadedPhoto {
  path: string;
  image: SkImage | null;
}

/** The decoded photo: undefined while it loads, and null if there is none or it is unreadable. */
export function usePhoto(path: string | null): SkImage | null | undefined {
  const { imageCache } = useRuntime();
  const { reportError } = useToast();
  const [loadedPhoto, setLoadedPhoto] = useState<LoadedPhoto>();

  useEffect(() => {
    if (!path) return undefined;
    let isCurrent = true;
    void imageCache
      .acquireImage(path)
      .catch((error: unknown) => {
        reportError(error);
        return null;
      })
      .then((image) => isCurrent && setLoadedPhoto({ path, image }));
    return () => {
      isCurrent = false;
      setLoadedPhoto(undefined);
      setTimeout(() => void imageCache.releaseImage(path), RELEASE_DELAY_MS);
    };
  }, [imageCache, path, reportError]);

  if (!path) return null;
  return loadedPhoto?.path === path ? loadedPhoto.image : undefined;
}
