import { getPose, isSamePosition } from '@/domain/pose';
import type { Hold, HoldRole, Move } from '@/domain/types';

import type { Draft } from './buildDraft';

function listHandHoldIds({ limbs: { LH, RH } }: Move): string[] {
  return [LH, RH].flatMap((position) => (position?.state === 'onHold' ? position.holdId : []));
}

/** Marks the first and the last hand holds, unless one of `existingHolds` already has that role. */
export function assignHoldRoles(
  { holds, moves }: Draft,
  existingHolds: Hold[],
  hasFallen: boolean,
): Draft {
  const holdIdsByMove = moves.map(listHandHoldIds).filter((holdIds) => holdIds.length > 0);
  const { LH, RH } = getPose(moves, moves.length - 1);
  // A boulderer also drops from the finish, but matches it first.
  const isFinished = holdIdsByMove.length > 1 && (!hasFallen || isSamePosition(LH, RH));

  function getRole({ id }: Hold): HoldRole | null {
    if (holdIdsByMove.at(0)?.includes(id)) return 'start';
    return isFinished && holdIdsByMove.at(-1)?.includes(id) ? 'finish' : null;
  }

  const existingRoles = new Set(existingHolds.map(({ role }) => role));
  return {
    moves,
    holds: holds.map((hold) =>
      existingRoles.has(getRole(hold)) ? hold : { ...hold, role: getRole(hold) },
    ),
  };
}
