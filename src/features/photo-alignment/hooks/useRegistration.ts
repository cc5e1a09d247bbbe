import { useEffectEvent, useLayoutEffect } from 'react';

import { type LongTask, useLongTask } from '@/components/ui';
import { rejectOnAbort } from '@/services/longTask';
import { useRuntime } from '@/store/hooks';
import { type PhotoRegistration, registerPhotos } from '@/vision/registration/registerPhotos';

/**
 * Registers the wall photo to a new one, once, on mount. `onResult` gets null if they do not match.
 * It is not called for a blank canvas, or after a cancellation or a failure.
 */
export function useRegistration(
  wallPhotoPath: string | null,
  newPhotoPath: string,
  onResult: (registration: PhotoRegistration | null) => void,
): LongTask {
  const { drawing, services } = useRuntime();
  const task = useLongTask();

  const startRegistration = useEffectEvent(() => {
    if (wallPhotoPath === null) return;
    void task.runTask(async (context) => {
      const registration = registerPhotos(
        drawing.skia,
        services,
        wallPhotoPath,
        newPhotoPath,
        context,
      );
      onResult(await rejectOnAbort(registration, context.signal));
    });
  });
  // A layout effect, so that the first frame already shows the task as running.
  useLayoutEffect(() => startRegistration(), []);
  return task;
}
