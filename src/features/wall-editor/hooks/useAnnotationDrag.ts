import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { type DragController, useDrag, type ViewportController } from '@/canvas';
import { PROTECTION_RADIUS } from '@/canvas/shapes/annotationShapes';
import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Shape } from '@/canvas/shapes/types';
import type { TouchTarget } from '@/domain/snapping';
import type { Climb } from '@/domain/types';
import { useClimbActions } from '@/store/hooks';
import { wallColors } from '@/theme';

import { type Annotation, getAnnotationTarget, moveAnnotation } from '../rules/annotations';

/** In screen points, between an annotation and the outline around it. */
const SELECTION_GAP = 4;

function buildSelectionOutline(target: TouchTarget, canvasPixelsPerScreenPoint: number): Shape[] {
  'worklet';
  const radius =
    (target.radius || PROTECTION_RADIUS * canvasPixelsPerScreenPoint) +
    SELECTION_GAP * canvasPixelsPerScreenPoint;
  const halfWidth = radius + (target.halfLength ?? 0);
  const capsule: Shape = {
    kind: 'rect',
    x: target.x - halfWidth,
    y: target.y - radius,
    width: 2 * halfWidth,
    height: 2 * radius,
    cornerRadius: radius,
  };
  return strokeWithOutline(capsule, wallColors.highlight, 2.5, canvasPixelsPerScreenPoint);
}

/** Outlines the selected annotation, and lets the outline of a draggable one follow the finger. */
export function useAnnotationDrag(
  climb: Climb,
  draggableAnnotations: Annotation[],
  selected: Annotation | undefined,
  { liveTransform, canvasPixelsPerScreenPoint }: ViewportController,
): { drag: DragController; movingShapes: DerivedValue<Shape[]> } {
  const { applyEdit } = useClimbActions();
  const handles = draggableAnnotations.map((annotation) =>
    getAnnotationTarget(climb, annotation, canvasPixelsPerScreenPoint),
  );
  const selectedTarget =
    selected && getAnnotationTarget(climb, selected, canvasPixelsPerScreenPoint);

  const drag = useDrag({
    handles,
    onDrop: (handleIndex, { point }) => {
      applyEdit((current) => moveAnnotation(current, draggableAnnotations[handleIndex], point));
    },
  });

  const { activeDrag } = drag;
  const movingShapes = useDerivedValue(() => {
    const currentDrag = activeDrag.get();
    const target = currentDrag
      ? { ...currentDrag.handle, ...currentDrag.pixelPoint }
      : selectedTarget;
    return target ? buildSelectionOutline(target, 1 / liveTransform.get().scale) : [];
  });

  return { drag, movingShapes };
}
