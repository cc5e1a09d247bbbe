import { countFallsAtMove } from '@/domain/attempts';
import { getChangedLimbs, type Pose } from '@/domain/pose';
import type { Beta, Climb, Limb } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';

/** What the strip shows of a move. All values are primitive, so unchanged items skip renders. */
export interface StripItem extends Partial<Record<Limb, 'placed' | 'released'>> {
  description: string;
  techniqueName: string | null;
  sectionName: string | null;
  hasClip: boolean;
  fallCount: number;
}

export function buildStripItem(
  climb: Climb,
  beta: Beta,
  poses: Pose[],
  moveIndex: number,
): StripItem {
  const { id, technique, sectionName, protectionId } = beta.moves[moveIndex];
  const item: StripItem = {
    description: describeMove(climb, beta.moves, poses, moveIndex),
    techniqueName: technique && strings.climbing.techniques[technique],
    sectionName,
    hasClip: protectionId !== null,
    fallCount: countFallsAtMove(beta.attempts, id),
  };
  for (const limb of getChangedLimbs(poses[moveIndex - 1], poses[moveIndex])) {
    item[limb] = poses[moveIndex][limb]?.state === 'released' ? 'released' : 'placed';
  }
  return item;
}

export function getStripItemLabel(moveIndex: number, item: StripItem): string {
  const { moveNumber, fallCount } = strings.climbing;
  const details = [
    item.description,
    item.techniqueName,
    item.sectionName,
    item.fallCount > 0 && fallCount(item.fallCount),
  ];
  return `${moveNumber(moveIndex + 1)}: ${details.filter(Boolean).join(', ')}`;
}
