import { type ReactElement, useState } from 'react';

import { strings } from '@/strings';

import { DialogButtons } from './Dialog';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

interface PromptFormProps {
  label: string;
  initialValue?: string;
  placeholder?: string;
  maxLength?: number;
  /** Receives the trimmed text, which is never empty. */
  onSubmit: (text: string) => void;
  /** Also called before `onSubmit`. */
  onClose: () => void;
}

function PromptForm({
  initialValue = '',
  onSubmit,
  onClose,
  ...fieldProps
}: PromptFormProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();

  function submitText(): void {
    if (!trimmedText) return;
    onClose();
    onSubmit(trimmedText);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <DialogButtons
        confirmLabel={strings.common.save}
        isConfirmDisabled={!trimmedText}
        onConfirm={submitText}
        onCancel={onClose}
      />
    </>
  );
}

/** Asks for one line of text. */
export function PromptDialog({
  title,
  ...formProps
}: PromptFormProps & { title: string }): ReactElement {
  return (
    <FormDialog title={title} onClose={formProps.onClose}>
      <PromptForm {...formProps} />
    </FormDialog>
  );
}
