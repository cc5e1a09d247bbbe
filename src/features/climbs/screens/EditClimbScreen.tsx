import { type ReactElement, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { mergeChanges } from '@/domain/collections';
import type { Climb, ClimbDetails } from '@/domain/types';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions, useOpenClimb } from '@/store/hooks';

import { ClimbForm } from '../components/ClimbForm';

function getDetails({ name, discipline, grade, location }: Climb): ClimbDetails {
  return { name, discipline, grade, location };
}

export function EditClimbScreen({ navigation }: ScreenProps<'EditClimb'>): ReactElement {
  const { applyEdit, flushEdits } = useClimbActions();
  const savedDetails = getDetails(useOpenClimb());
  const [details, setDetails] = useState(savedDetails);

  async function saveDetails(validDetails: ClimbDetails): Promise<void> {
    applyEdit((climb) => mergeChanges<Climb>(climb, validDetails), { isUndoable: false });
    // A failed write has been rolled back and reported, and the form stays open with its text.
    if (await flushEdits()) navigation.popTo('ClimbDetail');
  }

  return (
    <ClimbForm
      mode="edit"
      details={details}
      hasChanges={!shallow(details, savedDetails)}
      onChange={setDetails}
      onSave={saveDetails}
    />
  );
}
