import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button, DiscardGuard, Screen, ScrollPage, useAsyncAction } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import { strings } from '@/strings';

import { ClimbDetailsFields } from './ClimbDetailsFields';

interface ClimbFormProps extends PropsWithChildren {
  mode: 'create' | 'edit';
  details: ClimbDetails;
  /** If true, going back requires confirmation. */
  hasChanges: boolean;
  /** This name is selected when the form opens, so that typing replaces it. */
  defaultName?: string;
  isSaveDisabled?: boolean;
  onChange: (details: ClimbDetails) => void;
  /** Receives valid, trimmed details. */
  onSave: (details: ClimbDetails) => Promise<void>;
}

/** A whole screen. The children precede the fields. */
export function ClimbForm({
  mode,
  details,
  hasChanges,
  defaultName,
  isSaveDisabled,
  onChange,
  onSave,
  children,
}: ClimbFormProps): ReactElement {
  const nameRef = useRef<TextInput>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { isRunning: isSaving, runAction } = useAsyncAction();
  const name = details.name.trim();
  const { climbForm } = strings;

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (!name) return nameRef.current?.focus();
    await onSave({ ...details, name, location: details.location.trim() });
  }

  return (
    <Screen title={climbForm.titles[mode]}>
      <ScrollPage
        footer={
          <Button
            label={strings.common.save}
            isBusy={isSaving}
            disabled={isSaveDisabled}
            onPress={() => runAction(submitForm)}
          />
        }
      >
        {children}
        <ClimbDetailsFields
          nameRef={nameRef}
          hasDefaultName={details.name === defaultName}
          details={details}
          nameError={wasSubmitted && !name ? climbForm.nameRequired : undefined}
          onChange={onChange}
        />
      </ScrollPage>
      <DiscardGuard
        title={climbForm.discardTitles[mode]}
        message={climbForm.discardMessage}
        confirmLabel={climbForm.discard}
        hasChanges={hasChanges}
      />
    </Screen>
  );
}
