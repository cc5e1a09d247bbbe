import { reprojectClimb } from '@/domain/edits/reprojectClimb';
import type { PhotoAlignment } from '@/domain/types';
import { type Photo, storePhoto, toPhotoCanvas } from '@/storage/photos';
import { useClimbActions, useOpenClimb, useServices, useToast } from '@/store/hooks';
import { strings } from '@/strings';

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
    await applyEditToClimb(openClimb, (climb) => reprojectClimb(climb, canvas, alignment).climb);
    const { clampedCount } = reprojectClimb(openClimb, canvas, alignment);
    if (clampedCount > 0) showToast(strings.photoAlignment.clampedWarning(clampedCount), 'warning');
  };
}
