import { type ReactElement, useState } from 'react';

import { strings } from '@/strings';

import { DialogButtons } from './Dialog';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

export interface PromptFormProps {
  label: string;
  initialValue?: string;
  placeholder?: string;
  maxLength?: number;
  /** Returns the message for a trimmed text that cannot be submitted. */
  getError?: (text: string) => string | undefined;
  /** Receives the trimmed text, which is never empty. */
  onSubmit: (text: string) => void;
  /** Also called before `onSubmit`. */
  onClose: () => void;
}

function PromptForm({
  initialValue = '',
  getError,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptFormProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();
  const error = getError?.(trimmedText);
  const isValid = trimmedText !== '' && error === undefined;

  function submitText(): void {
    if (!isValid) return;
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
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <DialogButtons
        confirmLabel={strings.common.save}
        isConfirmDisabled={!isValid}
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
