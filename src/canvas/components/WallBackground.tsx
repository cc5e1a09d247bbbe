import {
  FilterMode,
  ImageShader,
  MipmapMode,
  Picture,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';

import type { Size } from '@/domain/types';
import type { DrawingContext } from '@/services/DrawingContext';

import { recordShapes } from '../renderers/recordShapes';
import { buildGridShapes } from '../shapes/gridShapes';

const PHOTO_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface WallBackgroundProps {
  /** Passed in, since React context does not reach into a Skia Canvas. */
  drawing: DrawingContext;
  photo: SkImage | null;
  canvasSize: Size;
  canvasPixelsPerScreenPoint: number;
}

/** The photo, or a grid if there is none. */
export function WallBackground({
  drawing,
  photo,
  canvasSize,
  canvasPixelsPerScreenPoint,
}: WallBackgroundProps): ReactElement {
  const grid = useMemo(
    () =>
      photo ? null : recordShapes(drawing, buildGridShapes(canvasSize, canvasPixelsPerScreenPoint)),
    [drawing, photo, canvasSize, canvasPixelsPerScreenPoint],
  );
  if (grid) return <Picture picture={grid} />;
  const bounds = { x: 0, y: 0, ...canvasSize };
  // Skia's Image component ignores mipmaps, so the photo would shimmer.
  return (
    <Rect {...bounds}>
      <ImageShader
        image={photo}
        rect={bounds}
        fit="fill"
        tx="clamp"
        ty="clamp"
        sampling={PHOTO_SAMPLING}
      />
    </Rect>
  );
}
