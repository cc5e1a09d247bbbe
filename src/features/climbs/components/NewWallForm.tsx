import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useAnalysisPicker, usePhotoPicker } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import type { ClimbDraft } from '@/routeTypes';
import { useRuntime } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { getDefaultClimbName } from '@/strings/getDefaultClimbName';

import { type CanvasChoice, CanvasSourcePicker } from './CanvasSourcePicker';
import { ClimbForm } from './ClimbForm';
import { saveNewClimb } from '../services/saveNewClimb';

const EMPTY_DETAILS: ClimbDetails = { name: '', discipline: 'boulder', grade: '', location: '' };

/** New Climb, on a picked photo or a blank canvas. */
export function NewWallForm({ draft }: { draft?: ClimbDraft }): ReactElement {
  const runtime = useRuntime();
  const showClimb = useShowClimb();
  const [details, setDetails] = useState(draft?.details ?? EMPTY_DETAILS);
  const [choice, setChoice] = useState<CanvasChoice>({ source: 'blank' });
  const photo = choice.source === 'blank' ? null : choice.photo;
  useStagedFileCleanup(photo?.path ?? null);
  const photoPicker = usePhotoPicker({ type: 'newClimb', details }, (pickedPhoto, source) =>
    setChoice({ source, photo: pickedPhoto }),
  );
  const analysisPicker = useAnalysisPicker({
    type: 'climbFromVideo',
    details: {
      ...details,
      name:
        details.name.trim() ||
        getDefaultClimbName(details.discipline, runtime.services.clock.getDate()),
      location: details.location.trim(),
    },
  });

  const resumePick = useEffectEvent(photoPicker.resumePick);
  useEffect(() => {
    if (draft?.pickedFile) void resumePick(draft.pickedFile);
  }, [draft]);

  async function saveClimb(validDetails: ClimbDetails): Promise<void> {
    await showClimb(await saveNewClimb(runtime, validDetails, photo), 'WallEditor');
  }

  return (
    <ClimbForm
      mode="create"
      details={details}
      savedDetails={EMPTY_DETAILS}
      hasUnsavedPhoto={photo !== null}
      isSaveDisabled={photoPicker.isBusy}
      onChange={setDetails}
      onSave={saveClimb}
    >
      <CanvasSourcePicker
        choice={choice}
        photoPicker={photoPicker}
        analysisPicker={analysisPicker}
        onChooseBlank={() => setChoice({ source: 'blank' })}
      />
    </ClimbForm>
  );
}
