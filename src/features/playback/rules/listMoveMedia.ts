import { listHoldMedia } from '@/domain/edits/media';
import { getChangedLimbs, type Pose } from '@/domain/pose';
import type { Climb, MediaItem } from '@/domain/types';

/** The media of the holds that the move reaches. A hold on which a limb stays does not count. */
export function listMoveMedia(climb: Climb, poses: Pose[], moveIndex: number): MediaItem[] {
  const pose = poses[moveIndex];
  const holdIds = getChangedLimbs(poses[moveIndex - 1], pose).flatMap((limb) => {
    const position = pose[limb];
    return position?.state === 'onHold' ? [position.holdId] : [];
  });
  return listHoldMedia(climb, holdIds);
}
