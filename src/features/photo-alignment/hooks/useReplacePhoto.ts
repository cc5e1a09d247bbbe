import type { PhotoAlignment } from '@/domain/types';
import { type Photo, storePhoto, toPhotoCanvas } from '@/storage/photos';
import { useClimbActions, useOpenClimb, useServices, useToast } from '@/store/hooks';
import { strings } from '@/strings';

import { reprojectClimb } from '../rules/reprojectClimb';

/** Returns a function that puts the open climb on a staged photo, as one undo step. */
export function useReplacePhoto(): (
  stagedPhoto: Photo,
  alignment: PhotoAlignment,
) => Promise<void> {
  const services = useServices();
  const openClimb = useOpenClimb();
  const { applyEditToClimb } = useClimbActions();
  const { showToast } = useToast();

  return async (stagedPhoto, alignment) => {
    const canvas = toPhotoCanvas(await storePhoto(services, stagedPhoto, openClimb.mediaDirectory));
    await applyEditToClimb(openClimb, (currentClimb) => {
      const { climb, clampedCount } = reprojectClimb(currentClimb, canvas, alignment);
      if (clampedCount > 0) {
        showToast(strings.photoAlignment.clampedWarning(clampedCount), 'warning');
      }
      return climb;
    });
  };
}
