import { useState } from 'react';

import type { MediaSource } from '@/domain/types';
import type { PickKind } from '@/services/MediaPicker';
import { type PickedFile, stagePickedFile } from '@/storage/pickedFiles';
import type { PickPurpose } from '@/storage/pickRequest';
import { startResumablePick } from '@/storage/resumablePick';
import { handlePickedFile } from '@/store/handlePickedFile';
import { useRuntime } from '@/store/hooks';

import { useAsyncAction } from './useAsyncAction';

export interface MediaPickerController {
  isBusy: boolean;
  /** The source whose permission the latest pick was denied. */
  deniedSource: MediaSource | null;
  pickMedia: (source: MediaSource) => Promise<void>;
  /** Finishes a pick during which Android destroyed the activity. */
  resumePick: (pickedFile: PickedFile) => Promise<void>;
}

/**
 * Passes the staged file to `onPick`, which removes it once its content is stored. If `onPick`
 * rejects, a toast says why, and a capture goes to the photo library.
 */
export function useMediaPicker(
  kind: PickKind,
  purpose: PickPurpose,
  onPick: (pickedFile: PickedFile) => Promise<void>,
): MediaPickerController {
  const runtime = useRuntime();
  const { isRunning, runAction } = useAsyncAction();
  const [deniedSource, setDeniedSource] = useState<MediaSource | null>(null);

  async function pickMedia(source: MediaSource): Promise<void> {
    const result = await startResumablePick(runtime.services, { purpose, kind, source });
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status !== 'picked') return;
    const pickedFile = await stagePickedFile(runtime.services, result.uri, { kind, source });
    await handlePickedFile(runtime, pickedFile, onPick);
  }

  return {
    isBusy: isRunning,
    deniedSource,
    pickMedia: (source) => runAction(() => pickMedia(source)),
    resumePick: (pickedFile) => runAction(() => handlePickedFile(runtime, pickedFile, onPick)),
  };
}
