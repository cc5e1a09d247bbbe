import type { WallTouch } from '@/domain/snapping';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { AnnotationSheet } from '../components/AnnotationSheet';
import { findAnnotationAt, getAnnotationKey } from '../rules/annotations';

export function createSelectTool({
  climb,
  annotations,
  selected,
  selectAnnotation,
}: ToolContext): WallTool {
  function onTap(touch: WallTouch): void {
    const annotation = findAnnotationAt(climb, annotations, touch);
    selectAnnotation(annotation ? getAnnotationKey(annotation) : null);
  }

  return {
    hint: strings.wallEditor.hints.select,
    onTap,
    draggableAnnotations: annotations,
    panel: (
      <AnnotationSheet climb={climb} annotation={selected} onClose={() => selectAnnotation(null)} />
    ),
  };
}
