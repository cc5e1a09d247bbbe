import type { Pose } from '@/domain/pose';
import type { Climb, Move } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';

/** Contains no text that the user typed, because some Android voices send it to a server. */
export function getNarrationText(
  climb: Climb,
  moves: Move[],
  poses: Pose[],
  moveIndex: number,
): string {
  const description = describeMove(climb, moves, poses, moveIndex, { omitUserText: true });
  const { technique } = moves[moveIndex];
  return technique ? `${description}. ${strings.climbing.techniques[technique]}` : description;
}
