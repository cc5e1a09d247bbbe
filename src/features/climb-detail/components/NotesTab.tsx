import { type ReactElement, useState } from 'react';

import { Button, EmptyState, ScrollPage, Text, TextField } from '@/components/ui';
import { useClimbActions, useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

export function NotesTab(): ReactElement {
  const { approachNotes, conditionsNotes } = useOpenClimb();
  const { applyEdit, flushEdits } = useClimbActions();
  const hasNotes = approachNotes !== '' || conditionsNotes !== '';
  const [areFieldsVisible, setAreFieldsVisible] = useState(hasNotes);
  const { climbDetail } = strings;

  function saveNotes(field: 'approachNotes' | 'conditionsNotes', text: string): void {
    applyEdit((climb) => ({ ...climb, [field]: text }), { isUndoable: false, coalesceKey: field });
  }

  if (!areFieldsVisible) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={climbDetail.noNotesTitle}
        message={climbDetail.noNotesMessage}
      >
        <Button icon="add" label={climbDetail.addNotes} onPress={() => setAreFieldsVisible(true)} />
      </EmptyState>
    );
  }
  return (
    <ScrollPage>
      <TextField
        multiline
        autoFocus={!hasNotes}
        label={climbDetail.approach}
        placeholder={climbDetail.approachPlaceholder}
        value={approachNotes}
        onChangeText={(text) => saveNotes('approachNotes', text)}
        onBlur={flushEdits}
      />
      <TextField
        multiline
        label={climbDetail.conditions}
        placeholder={climbDetail.conditionsPlaceholder}
        value={conditionsNotes}
        onChangeText={(text) => saveNotes('conditionsNotes', text)}
        onBlur={flushEdits}
      />
      <Text variant="secondary" color="mutedText">
        {climbDetail.notesAutosave}
      </Text>
    </ScrollPage>
  );
}
