import { type ReactElement, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { useDrag, useViewport, WallCanvas } from '@/canvas';
import { buildPreviewShapes } from '@/canvas/alignment/previewShapes';
import { BOX_HANDLES, BOX_TOUCH_TOLERANCE } from '@/domain/boxHandles';
import { getCorners, getRectBetween, toNormalizedPoint, toPixelPoint } from '@/domain/geometry';
import { toTouchTarget } from '@/domain/snapping';
import type { Climb, Rect } from '@/domain/types';
import { FIT_VIEWPORT } from '@/domain/viewport';

import { buildCropShapes } from '../rules/buildCropShapes';
import { getCropHandlePoint, moveCropHandle } from '../rules/crop';

interface CropCanvasProps {
  climb: Climb;
  crop: Rect;
  onChange: (crop: Rect) => void;
}

export function CropCanvas({ climb, crop, onChange }: CropCanvasProps): ReactElement {
  // The margin takes touches outside the corners, and keeps those out of Android's back gesture zone.
  const viewport = useViewport(climb, FIT_VIEWPORT, BOX_TOUCH_TOLERANCE);
  const { liveTransform, canvasPixelsPerScreenPoint } = viewport;
  const { canvasSize } = viewport.layout;
  const staticShapes = useMemo(
    () => buildPreviewShapes(climb, canvasPixelsPerScreenPoint),
    [climb, canvasPixelsPerScreenPoint],
  );

  const [topLeft, , bottomRight] = getCorners(crop).map((corner) =>
    toPixelPoint(corner, canvasSize),
  );
  const drag = useDrag({
    handles: BOX_HANDLES.map((handle) => toTouchTarget(climb, getCropHandlePoint(crop, handle))),
    pixelBox: getRectBetween(topLeft, bottomRight),
    onDrop: (handleIndex, { point }) =>
      onChange(moveCropHandle(crop, BOX_HANDLES[handleIndex], point)),
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue(() => {
    const currentDrag = activeDrag.get();
    const liveCrop = currentDrag
      ? moveCropHandle(
          crop,
          BOX_HANDLES[currentDrag.handleIndex],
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
