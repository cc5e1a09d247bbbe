import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { toNormalizedPoint, toPixelPoint } from '@/domain/geometry';
import type { Point } from '@/domain/types';

import { REFERENCE_POINT_EXTENT } from './previewShapes';
import { type DragController, useDrag } from '../hooks/useDrag';
import type { ViewportController } from '../hooks/useViewport';

interface ReferenceDrag {
  drag: DragController;
  /** `points`, with the dragged one at the finger. */
  livePoints: DerivedValue<Point[]>;
}

export function useReferenceDrag(
  { layout: { canvasSize }, canvasPixelsPerScreenPoint }: ViewportController,
  points: Point[],
  onChange: (points: Point[]) => void,
): ReferenceDrag {
  const handles = points.map((point) => ({
    ...toPixelPoint(point, canvasSize),
    radius: REFERENCE_POINT_EXTENT * canvasPixelsPerScreenPoint,
  }));
  const drag = useDrag({
    handles,
    onDrop: (handleIndex, { point }) => onChange(points.toSpliced(handleIndex, 1, point)),
  });

  const { activeDrag } = drag;
  const livePoints = useDerivedValue(() => {
    const currentDrag = activeDrag.get();
    return currentDrag
      ? points.toSpliced(
          currentDrag.handleIndex,
          1,
          toNormalizedPoint(currentDrag.pixelPoint, canvasSize),
        )
      : points;
  });
  return { drag, livePoints };
}
