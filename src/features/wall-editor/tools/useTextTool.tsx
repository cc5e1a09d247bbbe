import { useState } from 'react';

import { PromptDialog } from '@/components/ui';
import { placeLabel } from '@/domain/edits/labels';
import { TEXT_LIMITS } from '@/domain/limits';
import type { WallTouch } from '@/domain/snapping';
import { useClimbActions, useServices } from '@/store/hooks';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { AnnotationSheet } from '../components/AnnotationSheet';
import { findAnnotationAt, getAnnotationKey } from '../rules/annotations';

export function useTextTool({
  climb,
  annotations,
  selected,
  selectAnnotation,
}: ToolContext): WallTool {
  const { applyEdit } = useClimbActions();
  const { createId } = useServices();
  const [newLabelTouch, setNewLabelTouch] = useState<WallTouch | null>(null);
  const labels = annotations.filter(({ kind }) => kind === 'label');

  function onTap(touch: WallTouch): void {
    const label = findAnnotationAt(climb, labels, touch);
    if (label) selectAnnotation(getAnnotationKey(label));
    else setNewLabelTouch(touch);
  }

  function createLabel(text: string, touch: WallTouch): void {
    const id = createId();
    if (applyEdit((current) => placeLabel(current, id, text, touch))) {
      selectAnnotation({ kind: 'label', id });
    }
  }

  return {
    hint: strings.wallEditor.hints.text,
    onTap,
    draggableAnnotations: labels,
    panel: (
      <AnnotationSheet climb={climb} annotation={selected} onClose={() => selectAnnotation(null)} />
    ),
    overlay: newLabelTouch && (
      <PromptDialog
        title={strings.wallEditor.newLabelTitle}
        label={strings.wallEditor.labelText}
        maxLength={TEXT_LIMITS.labelText}
        onSubmit={(text) => createLabel(text, newLabelTouch)}
        onClose={() => setNewLabelTouch(null)}
      />
    ),
  };
}
