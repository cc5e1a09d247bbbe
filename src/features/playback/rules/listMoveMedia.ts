import { listHoldMedia } from '@/domain/edits/media';
import type { MoveStep } from '@/domain/moveSteps';
import type { Climb, MediaItem } from '@/domain/types';

/** The media of the holds that the move reaches. A hold on which a limb stays does not count. */
export function listMoveMedia(climb: Climb, { pose, changedLimbs }: MoveStep): MediaItem[] {
  const holdIds = changedLimbs.flatMap((limb) => {
    const position = pose[limb];
    return position?.state === 'onHold' ? [position.holdId] : [];
  });
  return listHoldMedia(climb, holdIds);
}
