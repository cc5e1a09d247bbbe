import type { MediaSource } from '@/domain/types';
import { type Photo, stagePickedPhoto } from '@/storage/photos';
import { useServices } from '@/store/hooks';

import { type MediaPickerController, useMediaPicker } from './useMediaPicker';

export interface PhotoPicker extends Omit<MediaPickerController, 'pickMedia'> {
  pickPhoto: (source: MediaSource) => Promise<void>;
}

/** Picks a photo and passes its staged, re-encoded copy to `onPick`. */
export function usePhotoPicker(
  onPick: (photo: Photo, source: MediaSource) => void | Promise<void>,
): PhotoPicker {
  const services = useServices();
  const { pickMedia, ...picker } = useMediaPicker('photo', async (pickedUri, source) =>
    onPick(await stagePickedPhoto(services, pickedUri), source),
  );
  return { ...picker, pickPhoto: pickMedia };
}
