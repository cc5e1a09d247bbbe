import { type MediaPickerController, useMediaPicker } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { useRuntime } from '@/store/hooks';

import { attachPickedFile } from '../services/attachMedia';

/** Picks a video and attaches it to `climb`. */
export function useVideoPicker(climb: Climb): MediaPickerController {
  const runtime = useRuntime();
  return useMediaPicker('video', { type: 'attachment', climbId: climb.id }, (pickedFile) =>
    attachPickedFile(runtime, { climb }, pickedFile),
  );
}
