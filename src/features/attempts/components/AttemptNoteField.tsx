import { type ReactElement, useState } from 'react';

import { DiscardGuard, TextField } from '@/components/ui';
import { TEXT_LIMITS } from '@/domain/limits';
import { strings } from '@/strings';

interface AttemptNoteFieldProps {
  isSaved: boolean;
  /** Receives the trimmed text. */
  onChange: (note: string) => void;
}

/** Holds its own text, so that a keystroke does not render the list of moves beside it. */
export function AttemptNoteField({ isSaved, onChange }: AttemptNoteFieldProps): ReactElement {
  const [text, setText] = useState('');
  const { attempts } = strings;

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(nextText.trim());
  }

  return (
    <>
      <TextField
        label={attempts.note}
        placeholder={attempts.notePlaceholder}
        maxLength={TEXT_LIMITS.attemptNote}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
      />
      <DiscardGuard
        title={attempts.discardTitle}
        message={attempts.discardMessage}
        confirmLabel={attempts.discard}
        hasChanges={text.trim() !== '' && !isSaved}
      />
    </>
  );
}
