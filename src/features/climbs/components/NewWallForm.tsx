import { type ReactElement, useState } from 'react';

import type { ClimbDetails } from '@/domain/types';
import { useRuntime } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';

import { type CanvasChoice, CanvasSourcePicker } from './CanvasSourcePicker';
import { ClimbForm } from './ClimbForm';
import { useResumablePhotoPicker } from '../hooks/useResumablePhotoPicker';
import { saveNewClimb } from '../services/saveNewClimb';

const EMPTY_DETAILS: ClimbDetails = { name: '', discipline: 'boulder', grade: '', location: '' };

/** New Climb, on a picked photo or a blank canvas. */
export function NewWallForm(): ReactElement {
  const runtime = useRuntime();
  const showClimb = useShowClimb();
  const [details, setDetails] = useState(EMPTY_DETAILS);
  const [choice, setChoice] = useState<CanvasChoice>({ source: 'blank' });
  const photo = choice.source === 'blank' ? null : choice.photo;
  useStagedFileCleanup(photo?.path ?? null);
  const photoPicker = useResumablePhotoPicker({
    details,
    onRestoreDetails: setDetails,
    onPick: (pickedPhoto, source) => setChoice({ source, photo: pickedPhoto }),
  });

  async function saveClimb(validDetails: ClimbDetails): Promise<void> {
    await showClimb(await saveNewClimb(runtime, validDetails, photo), 'WallEditor');
  }

  return (
    <ClimbForm
      mode="create"
      details={details}
      hasUnsavedPhoto={photo !== null}
      isSaveDisabled={photoPicker.isBusy}
      onChange={setDetails}
      onSave={saveClimb}
    >
      <CanvasSourcePicker
        choice={choice}
        photoPicker={photoPicker}
        onChooseBlank={() => setChoice({ source: 'blank' })}
      />
    </ClimbForm>
  );
}
