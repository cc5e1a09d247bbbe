import { useEffect, useEffectEvent } from 'react';

import { type PhotoPicker, useAsyncAction, usePhotoPicker } from '@/components/ui';
import type { ClimbDetails, MediaSource } from '@/domain/types';
import { PICKER_OUTPUT_DIRECTORY } from '@/storage/mediaFiles';
import type { Photo } from '@/storage/photos';
import { useServices, useToast } from '@/store/hooks';

import { removeDraft, saveDraft, takeDraft } from '../services/climbDraft';

interface ResumablePhotoPickerOptions {
  details: ClimbDetails;
  onRestoreDetails: (details: ClimbDetails) => void;
  onPick: (photo: Photo, source: MediaSource) => void;
}

/**
 * Android may destroy the activity while the camera is open. This stores `details` during a pick,
 * and on mount restores the details and the photo of a pick that never returned.
 */
export function useResumablePhotoPicker({
  details,
  onRestoreDetails,
  onPick,
}: ResumablePhotoPickerOptions): PhotoPicker {
  const { files, settingsStorage } = useServices();
  const { reportError } = useToast();
  const { runAction } = useAsyncAction();
  const photoPicker = usePhotoPicker(onPick);

  const restoreDraft = useEffectEvent(async () => {
    const draft = await takeDraft(settingsStorage);
    if (!draft) return;
    onRestoreDetails(draft.details);
    await photoPicker.resumePick(draft.source);
    await files.removePath(PICKER_OUTPUT_DIRECTORY);
  });
  useEffect(() => {
    restoreDraft().catch(reportError);
  }, [reportError]);

  function pickPhoto(source: MediaSource): Promise<void> {
    return runAction(async () => {
      await saveDraft(settingsStorage, { details, source });
      await photoPicker.pickPhoto(source);
      await removeDraft(settingsStorage);
    });
  }

  return { ...photoPicker, pickPhoto };
}
