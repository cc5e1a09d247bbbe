import { Picture, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';

import type { Size } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import { drawImage } from '@/storage/loadImage';

import { useImagePicture } from '../hooks/useImagePicture';
import { recordShapes } from '../renderers/recordShapes';
import { buildGridShapes } from '../shapes/gridShapes';

interface WallBackgroundProps {
  /** Passed in, since React context does not reach into a Skia Canvas. */
  drawing: DrawingContext;
  photo: SkImage | null;
  canvasSize: Size;
  canvasPixelsPerScreenPoint: number;
}

function drawWallPhoto(canvas: SkCanvas, photo: SkImage, canvasSize: Size): void {
  drawImage(canvas, photo, { x: 0, y: 0, ...canvasSize });
}

/** The photo, or a grid if there is none. */
export function WallBackground({
  drawing,
  photo,
  canvasSize,
  canvasPixelsPerScreenPoint,
}: WallBackgroundProps): ReactElement {
  const photoPicture = useImagePicture(drawing, photo, canvasSize, drawWallPhoto);
  const picture = useMemo(
    () =>
      photoPicture ??
      recordShapes(drawing, buildGridShapes(canvasSize, canvasPixelsPerScreenPoint)),
    [drawing, photoPicture, canvasSize, canvasPixelsPerScreenPoint],
  );
  return <Picture picture={picture} />;
}
