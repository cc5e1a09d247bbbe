import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import type { Size } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';

import { RELEASE_DELAY_MS } from './usePhoto';
import { recordPicture } from '../renderers/recordPicture';

/**
 * Records what `drawContent` draws of `image`, in canvas pixels. Skia's Image and ImageShader
 * components ignore mipmaps, so a photo would shimmer in them.
 */
export function useImagePicture(
  drawing: DrawingContext,
  image: SkImage | null | undefined,
  canvasSize: Size,
  drawContent: (canvas: SkCanvas, image: SkImage, canvasSize: Size) => void,
): SkPicture | null {
  const picture = useMemo(
    () =>
      image ? recordPicture(drawing, (canvas) => drawContent(canvas, image, canvasSize)) : null,
    [drawing, image, canvasSize, drawContent],
  );

  // Until it is disposed, the picture keeps the image's pixels in memory.
  useEffect(() => {
    if (!picture) return undefined;
    return () => void setTimeout(() => picture.dispose(), RELEASE_DELAY_MS);
  }, [picture]);
  return picture;
}
