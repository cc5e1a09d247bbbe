import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { strings } from '@/strings';

import { Dialog, DialogButtons } from './Dialog';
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

/** Asks for one line of text. A tap beside it only dismisses the keyboard, so no text is lost. */
export function PromptDialog({
  title,
  ...formProps
}: PromptFormProps & { title: string }): ReactElement {
  return (
    <Dialog title={title} onClose={formProps.onClose} onScrimPress={Keyboard.dismiss}>
      <PromptForm {...formProps} />
    </Dialog>
  );
}
