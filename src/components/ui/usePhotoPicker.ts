import { useState } from 'react';

import type { MediaSource } from '@/domain/types';
import { type Photo, stagePickedPhoto } from '@/storage/photos';
import { useServices } from '@/store/hooks';

import { useAsyncAction } from './useAsyncAction';

export interface PhotoPicker {
  isBusy: boolean;
  /** The source whose permission the latest pick was denied. */
  deniedSource: MediaSource | null;
  pickPhoto: (source: MediaSource) => Promise<void>;
}

/** Picks a photo and passes its staged, re-encoded copy to `onPick`. */
export function usePhotoPicker(
  onPick: (photo: Photo, source: MediaSource) => void | Promise<void>,
): PhotoPicker {
  const services = useServices();
  const { isRunning, runAction } = useAsyncAction();
  const [deniedSource, setDeniedSource] = useState<MediaSource | null>(null);

  function pickPhoto(source: MediaSource): Promise<void> {
    return runAction(async () => {
      const result = await services.mediaPicker.pickMedia('photo', source);
      setDeniedSource(result.status === 'denied' ? source : null);
      if (result.status === 'picked') {
        await onPick(await stagePickedPhoto(services, result.uri), source);
      }
    });
  }

  return { isBusy: isRunning, deniedSource, pickPhoto };
}
