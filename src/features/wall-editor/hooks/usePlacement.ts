import type { WallTouch } from '@/domain/snapping';
import type { Climb } from '@/domain/types';
import { useClimbActions, useServices } from '@/store/hooks';

import { type AnnotationKey, findCoincidentAnnotation } from '../rules/annotations';

/**
 * Returns the tap handler of a tool that places annotations of one `kind`. A tap on the centre of
 * an existing one selects it, so that a double tap does not hide one under another.
 */
export function usePlacement(
  kind: AnnotationKey['kind'],
  selectAnnotation: (key: AnnotationKey) => void,
  placeAnnotation: (climb: Climb, id: string, touch: WallTouch) => Climb,
): (touch: WallTouch) => void {
  const { applyEdit, getClimb } = useClimbActions();
  const { createId } = useServices();

  return (touch) => {
    const existing = findCoincidentAnnotation(getClimb(), kind, touch);
    const id = existing?.item.id ?? createId();
    if (existing || applyEdit((climb) => placeAnnotation(climb, id, touch))) {
      selectAnnotation({ kind, id });
    }
  };
}
