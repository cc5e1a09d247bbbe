import { type ReactElement, useState } from 'react';

import { IconButton, TextField } from '@/components/ui';
import { deleteLabel, roundFontSize, updateLabel } from '@/domain/edits/labels';
import { TEXT_LIMITS } from '@/domain/limits';
import type { TextLabel } from '@/domain/types';
import { EditorPanel } from '@/features/editor-shell';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';

import { SizeSlider } from './SizeSlider';

export function LabelSheet({
  label,
  onClose,
}: {
  label: TextLabel;
  onClose: () => void;
}): ReactElement {
  const { applyEdit, flushEdits } = useClimbActions();
  // A label cannot be empty, so while its field is blank it has the text that it was opened with.
  const [originalText] = useState(label.text);
  const [isFieldBlank, setIsFieldBlank] = useState(false);
  const { id } = label;

  function setText(fieldText: string): void {
    const isBlank = fieldText.trim() === '';
    const text = isBlank ? originalText : fieldText;
    setIsFieldBlank(isBlank);
    applyEdit((climb) => updateLabel(climb, id, { text }), { coalesceKey: `${id}.text` });
  }

  function setFontSize(fontSize: number): void {
    applyEdit((climb) => updateLabel(climb, id, { fontSize: roundFontSize(fontSize) }), {
      coalesceKey: `${id}.fontSize`,
    });
  }

  function handleBlur(): void {
    setIsFieldBlank(false);
    void flushEdits();
  }

  return (
    <EditorPanel
      title={strings.wallEditor.tools.text}
      actions={
        <IconButton
          variant="destructive"
          icon="trash-outline"
          label={strings.wallEditor.deleteLabel}
          onPress={() => applyEdit((climb) => deleteLabel(climb, id))}
        />
      }
      onClose={onClose}
    >
      <TextField
        label={strings.wallEditor.labelText}
        maxLength={TEXT_LIMITS.labelText}
        value={isFieldBlank ? '' : label.text}
        onChangeText={setText}
        onBlur={handleBlur}
      />
      <SizeSlider min={1} max={200} value={label.fontSize} onChange={setFontSize} />
    </EditorPanel>
  );
}
