import type { ProtectionWall } from '@/domain/clips';
import { hasClips, listSkippedClips } from '@/domain/gearList';
import type { Move } from '@/domain/types';

import { describeProtection } from './describeMove';
import { gearList } from './gearList';

/** The sentences that follow a gear list: about the anchor, and about what the beta skips. */
export function listGearNotes(wall: ProtectionWall, moves: Move[]): string[] {
  const notes = wall.protection.some(({ kind }) => kind === 'anchor') ? [gearList.anchorNote] : [];
  const skippedNames = listSkippedClips(wall, moves).map((clip) => describeProtection(clip));
  if (skippedNames.length === 0) return notes;
  return [...notes, hasClips(moves) ? gearList.skippedNote(skippedNames) : gearList.noClipsNote];
}
