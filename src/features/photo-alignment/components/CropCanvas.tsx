import { type ReactElement, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { useDrag, useViewport, WallCanvas } from '@/canvas';
import { buildPreviewShapes } from '@/canvas/alignment/previewShapes';
import { toNormalizedPoint } from '@/domain/geometry';
import { toTouchTarget } from '@/domain/snapping';
import type { Climb, Point, Rect } from '@/domain/types';
import { FIT_VIEWPORT } from '@/domain/viewport';

import { buildCropShapes } from '../rules/buildCropShapes';
import {
  CROP_HANDLES,
  findCropHandleIndex,
  getCropHandlePoint,
  moveCropHandle,
} from '../rules/crop';

/** In screen points. As the view's margin, it also keeps the corners out of Android's back gesture zone. */
const TOUCH_TOLERANCE = 28;

interface CropCanvasProps {
  climb: Climb;
  crop: Rect;
  onChange: (crop: Rect) => void;
}

export function CropCanvas({ climb, crop, onChange }: CropCanvasProps): ReactElement {
  const viewport = useViewport(climb, FIT_VIEWPORT, TOUCH_TOLERANCE);
  const { liveTransform, canvasPixelsPerScreenPoint } = viewport;
  const { canvasSize } = viewport.layout;
  const staticShapes = useMemo(
    () => buildPreviewShapes(climb, canvasPixelsPerScreenPoint),
    [climb, canvasPixelsPerScreenPoint],
  );

  const findHandleIndex = (pixelPoint: Point): number => {
    'worklet';
    const distance = TOUCH_TOLERANCE / liveTransform.get().scale;
    const tolerance = toNormalizedPoint({ x: distance, y: distance }, canvasSize);
    return findCropHandleIndex(crop, toNormalizedPoint(pixelPoint, canvasSize), tolerance);
  };
  const drag = useDrag({
    handles: CROP_HANDLES.map((handle) => toTouchTarget(climb, getCropHandlePoint(crop, handle))),
    findHandleIndex,
    isMagnifierHidden: true,
    onDrop: (handleIndex, { point }) =>
      onChange(moveCropHandle(crop, CROP_HANDLES[handleIndex], point)),
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue(() => {
    const currentDrag = activeDrag.get();
    const liveCrop = currentDrag
      ? moveCropHandle(
          crop,
          CROP_HANDLES[currentDrag.handleIndex],
          toNormalizedPoint(currentDrag.pixelPoint, canvasSize),
        )
      : crop;
    return buildCropShapes(liveCrop, canvasSize, 1 / liveTransform.get().scale);
  });

  return (
    <WallCanvas
      photoUri={climb.photoUri}
      viewport={viewport}
      staticShapes={staticShapes}
      movingShapes={movingShapes}
      drag={drag}
    />
  );
}
