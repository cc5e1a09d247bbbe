import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Button, DiscardGuard, Screen, ScrollPage, useAsyncAction } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import { strings } from '@/strings';

import { ClimbDetailsFields } from './ClimbDetailsFields';

interface ClimbFormProps extends PropsWithChildren {
  mode: 'create' | 'edit';
  details: ClimbDetails;
  /** Going back asks first if `details` differ from these. Defaults to the initial `details`. */
  savedDetails?: ClimbDetails;
  hasUnsavedPhoto?: boolean;
  isSaveDisabled?: boolean;
  onChange: (details: ClimbDetails) => void;
  /** Receives valid, trimmed details. */
  onSave: (details: ClimbDetails) => Promise<void>;
}

/** A whole screen. The children follow the fields. */
export function ClimbForm({
  mode,
  details,
  savedDetails,
  hasUnsavedPhoto = false,
  isSaveDisabled,
  onChange,
  onSave,
  children,
}: ClimbFormProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [initialDetails] = useState(savedDetails ?? details);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { isRunning: isSaving, runAction } = useAsyncAction();
  const name = details.name.trim();
  const { climbForm } = strings;

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (!name) return scrollRef.current?.scrollTo({ y: 0 });
    await onSave({ ...details, name, location: details.location.trim() });
  }

  return (
    <Screen title={climbForm.titles[mode]}>
      <ScrollPage
        scrollRef={scrollRef}
        footer={
          <Button
            label={strings.common.save}
            isBusy={isSaving}
            disabled={isSaveDisabled}
            onPress={() => runAction(submitForm)}
          />
        }
      >
        <ClimbDetailsFields
          details={details}
          nameError={wasSubmitted && !name ? climbForm.nameRequired : undefined}
          onChange={onChange}
        />
        {children}
      </ScrollPage>
      <DiscardGuard
        title={climbForm.discardTitles[mode]}
        message={climbForm.discardMessage}
        confirmLabel={climbForm.discard}
        hasChanges={hasUnsavedPhoto || !shallow(details, initialDetails)}
      />
    </Screen>
  );
}
