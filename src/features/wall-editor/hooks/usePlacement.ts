import type { WallTouch } from '@/domain/snapping';
import type { Climb } from '@/domain/types';
import { useClimbActions, useServices } from '@/store/hooks';

import { type AnnotationKey, findCoincidentAnnotation } from '../rules/annotations';

/**
 * Returns a function that places an annotation of one `kind` for a tap. A tap on the centre of
 * an existing one selects it, so that a double tap does not hide one under another.
 */
export function usePlacement(
  kind: AnnotationKey['kind'],
  selectAnnotation: (key: AnnotationKey) => void,
): (touch: WallTouch, addAnnotation: (climb: Climb, id: string) => Climb) => void {
  const { applyEdit, getClimb } = useClimbActions();
  const { createId } = useServices();

  return (touch, addAnnotation) => {
    const existing = findCoincidentAnnotation(getClimb(), kind, touch);
    const id = existing?.item.id ?? createId();
    if (existing || applyEdit((climb) => addAnnotation(climb, id))) {
      selectAnnotation({ kind, id });
    }
  };
}
