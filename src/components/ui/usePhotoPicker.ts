import type { MediaSource } from '@/domain/types';
import {
  MAX_DETAIL_PHOTO_SIDE,
  MAX_PHOTO_SIDE,
  type Photo,
  stagePickedPhoto,
} from '@/storage/photos';
import type { PickPurpose } from '@/storage/pickRequest';
import { useServices } from '@/store/hooks';

import { type MediaPickerController, useMediaPicker } from './useMediaPicker';

export interface PhotoPicker extends Omit<MediaPickerController, 'pickMedia'> {
  pickPhoto: (source: MediaSource) => Promise<void>;
}

/** Picks a photo and passes its staged, re-encoded copy to `onPick`. */
export function usePhotoPicker(
  purpose: PickPurpose,
  onPick: (photo: Photo, source: MediaSource) => void | Promise<void>,
): PhotoPicker {
  const services = useServices();
  const maxSide = purpose.type === 'detailPhoto' ? MAX_DETAIL_PHOTO_SIDE : MAX_PHOTO_SIDE;
  const { pickMedia, ...picker } = useMediaPicker('photo', purpose, ({ path, source }) =>
    stagePickedPhoto(services, path, (photo) => onPick(photo, source), maxSide),
  );
  return { ...picker, pickPhoto: pickMedia };
}
