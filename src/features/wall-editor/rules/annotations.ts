import { layOutLabel } from '@/canvas/shapes/textLayout';
import { getClip } from '@/domain/clips';
import { updateHold } from '@/domain/edits/holds';
import { updateLabel } from '@/domain/edits/labels';
import { updateProtection } from '@/domain/edits/protection';
import { getCanvasSize, getDistance, toPixelPoint } from '@/domain/geometry';
import {
  findTargetIndex,
  toTouchTarget,
  type TouchTarget,
  type WallTouch,
} from '@/domain/snapping';
import type { Climb, Hold, Point, Protection, TextLabel } from '@/domain/types';
import { strings } from '@/strings';
import { describeHold, describeProtection } from '@/strings/describeMove';

/** In screen points: how far apart the two taps of a double tap land. */
const COINCIDENCE_DISTANCE = 6;

export type Annotation =
  | { kind: 'hold'; item: Hold }
  | { kind: 'protection'; item: Protection }
  | { kind: 'label'; item: TextLabel };

export interface AnnotationKey {
  kind: Annotation['kind'];
  id: string;
}

/** From the bottom of the wall to the top. */
export function listAnnotations({ holds, protection, labels }: Climb): Annotation[] {
  return [
    ...holds.map((item): Annotation => ({ kind: 'hold', item })),
    ...protection.map((item): Annotation => ({ kind: 'protection', item })),
    ...labels.map((item): Annotation => ({ kind: 'label', item })),
  ].sort((a, b) => b.item.y - a.item.y);
}

export function getAnnotationKey({ kind, item }: Annotation): AnnotationKey {
  return { kind, id: item.id };
}

export function getAnnotationTarget(
  climb: Climb,
  { kind, item }: Annotation,
  canvasPixelsPerScreenPoint: number,
): TouchTarget {
  if (kind !== 'label') return toTouchTarget(climb, item);
  const { x, y, width, height } = layOutLabel(climb, item, canvasPixelsPerScreenPoint);
  return { x, y, radius: height / 2, halfLength: Math.max(0, width - height / 2) / 2 };
}

export function findAnnotationAt(
  climb: Climb,
  annotations: Annotation[],
  touch: WallTouch,
): Annotation | undefined {
  const targets = annotations.map((annotation) =>
    getAnnotationTarget(climb, annotation, touch.canvasPixelsPerScreenPoint),
  );
  const pixelPoint = toPixelPoint(touch.point, getCanvasSize(climb));
  return annotations[findTargetIndex(targets, pixelPoint, touch.canvasPixelsPerScreenPoint)];
}

/** The annotation of that `kind` whose centre is under the touch. */
export function findCoincidentAnnotation(
  climb: Climb,
  kind: Annotation['kind'],
  touch: WallTouch,
): Annotation | undefined {
  const pixelPoint = toPixelPoint(touch.point, getCanvasSize(climb));
  return listAnnotations(climb).find(
    (annotation) =>
      annotation.kind === kind &&
      getDistance(toTouchTarget(climb, annotation.item), pixelPoint) <=
        COINCIDENCE_DISTANCE * touch.canvasPixelsPerScreenPoint,
  );
}

export function moveAnnotation(climb: Climb, { kind, item }: Annotation, point: Point): Climb {
  const updateItem = { hold: updateHold, protection: updateProtection, label: updateLabel }[kind];
  return updateItem(climb, item.id, point);
}

export function describeAnnotation(climb: Climb, { kind, item }: Annotation): string {
  if (kind === 'hold') {
    const role = item.role && strings.wallEditor.holdRoles[item.role];
    return role ? `${role} ${describeHold(item)}` : describeHold(item);
  }
  return kind === 'protection' ? describeProtection(getClip(climb, item)) : item.text;
}
