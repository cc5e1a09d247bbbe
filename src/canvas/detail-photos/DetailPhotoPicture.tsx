import { Group, Picture, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import type { DetailPhoto, Size } from '@/domain/types';
import type { AppRuntime } from '@/store/appRuntime';

import { drawDetailPhoto } from './drawDetailPhoto';
import { useImagePicture } from '../hooks/useImagePicture';
import { useCachedImage } from '../hooks/usePhoto';
import { recordShapes } from '../renderers/recordShapes';
import { buildDetailPhotoOutline } from '../shapes/detailPhotoShapes';

interface DetailPhotoPictureProps {
  /** Passed in, since React context does not reach into a Skia Canvas. */
  runtime: AppRuntime;
  photo: DetailPhoto;
  maxSide: number;
  canvasSize: Size;
  canvasPixelsPerScreenPoint: number;
}

/** When `maxSide` changes, the previous image stays until the new one is decoded. */
function useResizedImage(
  runtime: AppRuntime,
  path: string,
  maxSide: number,
): SkImage | null | undefined {
  const [shownSide, setShownSide] = useState(maxSide);
  const shownImage = useCachedImage(runtime, path, shownSide);
  const image = useCachedImage(runtime, path, maxSide);
  if (image === undefined) return shownImage;
  if (shownSide !== maxSide) setShownSide(maxSide);
  return image;
}

/** Skia nodes in canvas pixels. */
export function DetailPhotoPicture({
  runtime,
  photo,
  maxSide,
  canvasSize,
  canvasPixelsPerScreenPoint,
}: DetailPhotoPictureProps): ReactElement {
  const { drawing } = runtime;
  const image = useResizedImage(runtime, photo.uri, maxSide);
  const drawPhoto = useCallback(
    (canvas: SkCanvas, decodedImage: SkImage, size: Size) =>
      drawDetailPhoto(canvas, decodedImage, photo, size),
    [photo],
  );
  const picture = useImagePicture(drawing, image, canvasSize, drawPhoto);
  const isMissing = image === null;
  const outline = useMemo(
    () =>
      recordShapes(
        drawing,
        buildDetailPhotoOutline(photo, isMissing, canvasSize, canvasPixelsPerScreenPoint),
      ),
    [drawing, photo, isMissing, canvasSize, canvasPixelsPerScreenPoint],
  );
  return (
    <Group clip={{ x: 0, y: 0, ...canvasSize }}>
      {picture && <Picture picture={picture} />}
      <Picture picture={outline} />
    </Group>
  );
}
