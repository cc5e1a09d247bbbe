import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { findUnusedName } from '@/domain/text';
import type { ClimbDetails } from '@/domain/types';
import { useRuntime, useSetting, useToast } from '@/store/hooks';
import { strings } from '@/strings';
import { getDefaultClimbName } from '@/strings/getDefaultClimbName';

interface NewClimbDetails {
  details: ClimbDetails;
  /** "Boulder, 8 Jan", with a number if another climb has that name. */
  defaultName: string;
  /** Whether going back would lose entered text. */
  hasChanges: boolean;
  onChange: (details: ClimbDetails) => void;
}

/** The fields of New Climb. The name follows the discipline until it is edited. */
export function useNewClimbDetails(initialDetails: Partial<ClimbDetails> = {}): NewClimbDetails {
  const { services, climbListStore } = useRuntime();
  const { summaries, refreshClimbs } = useStore(climbListStore);
  const { reportError } = useToast();
  const [lastDiscipline = 'boulder', setLastDiscipline] = useSetting('lastDiscipline');
  const [initialFields] = useState({
    discipline: lastDiscipline,
    grade: '',
    location: '',
    ...initialDetails,
  });
  const [fields, setFields] = useState(initialFields);

  // The list is read when it is shown, so it can lack the climbs that were created since.
  useEffect(() => void refreshClimbs().catch(reportError), [refreshClimbs, reportError]);

  const baseName = getDefaultClimbName(fields.discipline, services.clock.getDate());
  const defaultName = findUnusedName(
    (nameNumber) => strings.climbForm.numberedName(baseName, nameNumber),
    (name) => summaries.some((summary) => summary.name === name),
  );

  function onChange({ name, ...otherFields }: ClimbDetails): void {
    if (otherFields.discipline !== fields.discipline) setLastDiscipline(otherFields.discipline);
    setFields(name === defaultName ? otherFields : { ...otherFields, name });
  }

  return {
    details: { ...fields, name: fields.name ?? defaultName },
    defaultName,
    hasChanges: Boolean(fields.name || fields.grade) || fields.location !== initialFields.location,
    onChange,
  };
}
