import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';
import { strings } from '@/strings';

import { MAX_SENDER_NAME_LENGTH } from '../merge/mergeClimbs';

interface SenderFieldProps {
  senderName: string;
  onChange: (senderName: string) => void;
}

export function SenderField({ senderName, onChange }: SenderFieldProps): ReactElement {
  return (
    <TextField
      label={strings.merge.from}
      placeholder={strings.merge.fromPlaceholder}
      autoCapitalize="words"
      returnKeyType="done"
      maxLength={MAX_SENDER_NAME_LENGTH}
      value={senderName}
      onChangeText={onChange}
    />
  );
}
