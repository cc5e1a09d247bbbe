import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import type { Size } from '@/domain/types';
import { drawImage } from '@/storage/loadImage';
import { useRuntime } from '@/store/hooks';

import { useImagePicture } from './useImagePicture';
import { recordShapes } from '../renderers/recordShapes';
import { buildGridShapes } from '../shapes/gridShapes';

function drawWallPhoto(canvas: SkCanvas, photo: SkImage, canvasSize: Size): void {
  drawImage(canvas, photo, { x: 0, y: 0, ...canvasSize });
}

/** The photo, or a grid if it is null. There is no picture while `photo` is undefined. */
export function useBackgroundPicture(
  photo: SkImage | null | undefined,
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): SkPicture | null {
  const { drawing } = useRuntime();
  const photoPicture = useImagePicture(drawing, photo, canvasSize, drawWallPhoto);
  return useMemo(
    () =>
      photo === null
        ? recordShapes(drawing, buildGridShapes(canvasSize, canvasPixelsPerScreenPoint))
        : photoPicture,
    [drawing, photo, photoPicture, canvasSize, canvasPixelsPerScreenPoint],
  );
}
