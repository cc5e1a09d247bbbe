import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';
import {
  countMovesUsingProtection,
  deleteProtection,
  updateProtection,
} from '@/domain/edits/protection';
import { TEXT_LIMITS } from '@/domain/limits';
import type { Climb, Protection } from '@/domain/types';
import { EditorPanel } from '@/features/editor-shell';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';

import { DeleteButton } from './DeleteButton';
import { ProtectionCatalogue } from './GlyphCatalogue';

interface ProtectionSheetProps {
  climb: Climb;
  protection: Protection;
  onClose: () => void;
}

export function ProtectionSheet({
  climb,
  protection: { id, kind, note },
  onClose,
}: ProtectionSheetProps): ReactElement {
  const { applyEdit, flushEdits } = useClimbActions();
  const { wallEditor } = strings;

  function listWarnings(): string[] {
    const moveCount = countMovesUsingProtection(climb, id);
    return moveCount > 0 ? [wallEditor.protectionUsage(moveCount)] : [];
  }

  function setNote(text: string): void {
    applyEdit((current) => updateProtection(current, id, { note: text }), {
      coalesceKey: `${id}.note`,
    });
  }

  return (
    <EditorPanel
      title={strings.climbing.protectionKinds[kind]}
      actions={
        <DeleteButton
          label={wallEditor.deleteProtection}
          confirmationTitle={wallEditor.deleteProtectionTitle}
          listWarnings={listWarnings}
          onDelete={() => applyEdit((current) => deleteProtection(current, id))}
        />
      }
      onClose={onClose}
    >
      <TextField
        isInline
        label={wallEditor.protectionNote}
        placeholder={wallEditor.protectionNotePlaceholder}
        autoCapitalize="none"
        maxLength={TEXT_LIMITS.labelText}
        value={note}
        onChangeText={setNote}
        onBlur={flushEdits}
      />
      <ProtectionCatalogue
        isInSheet
        selectedName={kind}
        onSelect={(nextKind) =>
          applyEdit((current) => updateProtection(current, id, { kind: nextKind }))
        }
      />
    </EditorPanel>
  );
}
