import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { type DragController, useDrag, type ViewportController } from '@/canvas';
import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { RectShape, Shape } from '@/canvas/shapes/types';
import { getRectBetween, toNormalizedPoint } from '@/domain/geometry';
import type { Rect } from '@/domain/types';
import { wallColors } from '@/theme';

const WHOLE_VIEW = [{ x: 0, y: 0, radius: Infinity }];

/** One finger drags out a rectangle from any point. `onSelectArea` receives it normalised. */
export function useAreaDrag(
  { layout, liveTransform }: ViewportController,
  onSelectArea: (area: Rect) => void,
): { drag: DragController; movingShapes: DerivedValue<Shape[]> } {
  const drag = useDrag({
    handles: WHOLE_VIEW,
    isCenteredOnFinger: true,
    onDrop: (_handleIndex, { point }, startPixelPoint) =>
      onSelectArea(getRectBetween(toNormalizedPoint(startPixelPoint, layout.canvasSize), point)),
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue((): Shape[] => {
    const currentDrag = activeDrag.get();
    if (!currentDrag) return [];
    const area = getRectBetween(currentDrag.startPixelPoint, currentDrag.pixelPoint);
    const rect: RectShape = { kind: 'rect', ...area, cornerRadius: 0 };
    return [
      { ...rect, fill: wallColors.outline, opacity: 0.5 },
      ...strokeWithOutline(rect, wallColors.warning, 2, 1 / liveTransform.get().scale),
    ];
  });

  return { drag, movingShapes };
}
