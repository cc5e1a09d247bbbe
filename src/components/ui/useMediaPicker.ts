import { useState } from 'react';

import type { MediaSource } from '@/domain/types';
import type { PickKind, PickResult } from '@/services/MediaPicker';
import { useServices } from '@/store/hooks';

import { useAsyncAction } from './useAsyncAction';

export interface MediaPickerController {
  isBusy: boolean;
  /** The source whose permission the latest pick was denied. */
  deniedSource: MediaSource | null;
  pickMedia: (source: MediaSource) => Promise<void>;
  /** Finishes a pick from `source` during which Android destroyed the activity. */
  resumePick: (source: MediaSource) => Promise<void>;
}

/** Passes the picker's temporary copy to `onPick`. A failure shows a toast. */
export function useMediaPicker(
  kind: PickKind,
  onPick: (pickedUri: string, source: MediaSource) => Promise<void>,
): MediaPickerController {
  const { mediaPicker } = useServices();
  const { isRunning, runAction } = useAsyncAction();
  const [deniedSource, setDeniedSource] = useState<MediaSource | null>(null);

  function runPick(source: MediaSource, getResult: () => Promise<PickResult>): Promise<void> {
    return runAction(async () => {
      const result = await getResult();
      setDeniedSource(result.status === 'denied' ? source : null);
      if (result.status === 'picked') await onPick(result.uri, source);
    });
  }

  return {
    isBusy: isRunning,
    deniedSource,
    pickMedia: (source) => runPick(source, () => mediaPicker.pickMedia(kind, source)),
    resumePick: (source) => runPick(source, () => mediaPicker.takePendingPick()),
  };
}
