import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useAnalysisPicker, usePhotoPicker } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import type { ClimbDraft } from '@/routeTypes';
import { useRuntime } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';

import { type CanvasChoice, CanvasSourcePicker } from './CanvasSourcePicker';
import { ClimbForm } from './ClimbForm';
import { useNewClimbDetails } from '../hooks/useNewClimbDetails';
import { saveNewClimb } from '../services/saveNewClimb';

/** New Climb, on a picked photo or a blank canvas. */
export function NewWallForm({ draft }: { draft?: ClimbDraft }): ReactElement {
  const runtime = useRuntime();
  const showClimb = useShowClimb();
  const form = useNewClimbDetails(draft?.details);
  const { details } = form;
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
      name: details.name.trim() || form.defaultName,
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
      {...form}
      hasChanges={form.hasChanges || photo !== null}
      isSaveDisabled={photoPicker.isBusy}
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
