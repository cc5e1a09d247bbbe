import type { Climb } from '@/domain/types';
import type { TaskContext } from '@/services/longTask';
import type { AppRuntime } from '@/store/appRuntime';
import { registerPhotos } from '@/vision/registration/registerPhotos';

import {
  alignSharedPoints,
  areAlignmentsClose,
  type CanvasAlignment,
  guessAlignment,
  IDENTITY_ALIGNMENT,
} from '../merge/canvasAlignment';
import { areRelated } from '../merge/sharedPoints';

/**
 * Aligns the incoming climb's canvas with the local climb's; null if the user has to.
 * `incoming.photoUri` is a FileStore path.
 */
export async function alignCanvases(
  { drawing, services }: AppRuntime,
  local: Climb,
  incoming: Climb,
  context: TaskContext,
): Promise<CanvasAlignment | null> {
  const isRelated = areRelated(local, incoming);
  const alignment = alignSharedPoints(local, incoming);
  if (alignment && isRelated) return { alignment, isCertain: true };

  const guess = isRelated
    ? guessAlignment(local, incoming)
    : alignment && { alignment, isCertain: true };
  if (!local.photoUri && !incoming.photoUri) {
    return guess ?? { alignment: IDENTITY_ALIGNMENT, isCertain: false };
  }
  const registration =
    local.photoUri && incoming.photoUri
      ? await registerPhotos(drawing.skia, services, incoming.photoUri, local.photoUri, context)
      : null;
  if (!guess || !registration) return guess ?? registration;
  // A guess that the photos confirm is exact, and a registration is not.
  if (areAlignmentsClose(local, incoming, guess.alignment, registration.alignment)) {
    return { ...guess, isCertain: true };
  }
  return registration.isCertain ? registration : { ...guess, isCertain: false };
}
