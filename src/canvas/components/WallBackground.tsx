import { Picture, type SkImage, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useMemo } from 'react';

import type { Size } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';
import { drawImage } from '@/storage/loadImage';

import { RELEASE_DELAY_MS } from '../hooks/usePhoto';
import { recordShapes } from '../renderers/recordShapes';
import { buildGridShapes } from '../shapes/gridShapes';

interface WallBackgroundProps {
  /** Passed in, since React context does not reach into a Skia Canvas. */
  drawing: DrawingContext;
  photo: SkImage | null;
  canvasSize: Size;
  canvasPixelsPerScreenPoint: number;
}

/** Skia's Image and ImageShader components ignore mipmaps, so the photo would shimmer. */
function recordPhoto({ skia }: DrawingContext, photo: SkImage, size: Size): SkPicture {
  const bounds = { x: 0, y: 0, ...size };
  const recorder = skia.PictureRecorder();
  drawImage(recorder.beginRecording(bounds), photo, bounds);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** The photo, or a grid if there is none. */
export function WallBackground({
  drawing,
  photo,
  canvasSize,
  canvasPixelsPerScreenPoint,
}: WallBackgroundProps): ReactElement {
  const photoPicture = useMemo(
    () => photo && recordPhoto(drawing, photo, canvasSize),
    [drawing, photo, canvasSize],
  );
  // Until it is disposed, the picture keeps the photo's pixels in memory.
  useEffect(() => {
    if (!photoPicture) return undefined;
    return () => void setTimeout(() => photoPicture.dispose(), RELEASE_DELAY_MS);
  }, [photoPicture]);

  const picture = useMemo(
    () =>
      photoPicture ??
      recordShapes(drawing, buildGridShapes(canvasSize, canvasPixelsPerScreenPoint)),
    [drawing, photoPicture, canvasSize, canvasPixelsPerScreenPoint],
  );
  return <Picture picture={picture} />;
}
