import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';
import { TEXT_LIMITS } from '@/domain/limits';
import type { Move } from '@/domain/types';
import { EditorPanel } from '@/features/editor-shell';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';

import type { MoveActions } from '../hooks/useMoveEditor';

interface MoveNotePanelProps {
  move: Move;
  moveIndex: number;
  actions: MoveActions;
  onClose: () => void;
}

export function MoveNotePanel({
  move,
  moveIndex,
  actions,
  onClose,
}: MoveNotePanelProps): ReactElement {
  const { flushEdits } = useClimbActions();
  return (
    <EditorPanel title={strings.climbing.moveNumber(moveIndex + 1)} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        label={strings.betaEditor.moveNote}
        placeholder={strings.betaEditor.moveNotePlaceholder}
        maxLength={TEXT_LIMITS.moveNote}
        value={move.note}
        onChangeText={(note) => actions.updateMove({ note }, { coalesceKey: `${move.id}.note` })}
        onBlur={flushEdits}
      />
    </EditorPanel>
  );
}
