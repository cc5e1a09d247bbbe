import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { type DragController, useDrag } from '@/canvas';
import { getCanvasSize, toNormalizedPoint } from '@/domain/geometry';
import { toTouchTarget } from '@/domain/snapping';
import type { ClimbCanvas, Point } from '@/domain/types';

interface ReferenceDrag {
  drag: DragController;
  /** `points`, with the dragged one at the finger. */
  livePoints: DerivedValue<Point[]>;
}

export function useReferenceDrag(
  canvas: ClimbCanvas,
  points: Point[],
  onChange: (points: Point[]) => void,
): ReferenceDrag {
  const canvasSize = getCanvasSize(canvas);
  const handles = points.map((point) => toTouchTarget(canvas, point));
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
