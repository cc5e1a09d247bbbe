import { findPoint } from '@/domain/movePhrases';
import {
  type Beta,
  type Climb,
  type Hold,
  type LimbPosition,
  LIMBS,
  type Move,
  type PhotoAlignment,
} from '@/domain/types';

import { invertAlignment } from './canvasAlignment';
import { createPointTest } from './canvasDistance';
import type { TableMatches } from './matchTables';

/**
 * - `new`: no local beta has its id or its moves.
 * - `changed`, `older`: a local beta has its id and other moves, edited earlier or later.
 * - `withVideo`: a local beta has its moves, but only the incoming one is linked to a video.
 * - `equal`: it would add nothing.
 */
export type BetaStatus = 'new' | 'changed' | 'older' | 'withVideo' | 'equal';

export interface BetaMatch {
  /** As it is in the incoming climb. */
  beta: Beta;
  status: BetaStatus;
  /** The local beta with the same moves, or else with the same id. */
  localBeta: Beta | undefined;
}

export function hasEqualMoves({ status }: BetaMatch): boolean {
  return status === 'equal' || status === 'withVideo';
}

function indexHolds({ holds }: Climb): Map<string, Hold> {
  return new Map(holds.map((hold) => [hold.id, hold]));
}

export function matchBetas(
  local: Climb,
  incoming: Climb,
  alignment: PhotoAlignment,
  matches: TableMatches,
): BetaMatch[] {
  const landsOnLocal = createPointTest(incoming, local, alignment);
  const landsOnIncoming = createPointTest(local, incoming, invertAlignment(alignment));
  const [localHolds, incomingHolds] = [indexHolds(local), indexHolds(incoming)];

  /** Compares points, since deleting a hold leaves its limbs on a free point there. */
  function isSameTarget(localPosition?: LimbPosition, position?: LimbPosition): boolean {
    const matchedId = position?.state === 'onHold' ? matches.holds.get(position.holdId) : undefined;
    if (matchedId !== undefined && localPosition?.state === 'onHold') {
      return matchedId === localPosition.holdId;
    }
    const localPoint = findPoint({ holdsById: localHolds }, localPosition);
    const point = findPoint({ holdsById: incomingHolds }, position);
    if (!localPoint || !point) return localPosition?.state === position?.state;
    // Both directions, since a crop on either side may have moved the point to the edge.
    return landsOnLocal(point, localPoint) || landsOnIncoming(localPoint, point);
  }

  function isSameMove(localMove: Move, move: Move): boolean {
    return (
      localMove.technique === move.technique &&
      localMove.note === move.note &&
      localMove.sectionName === move.sectionName &&
      localMove.protectionId === (move.protectionId && matches.protection.get(move.protectionId)) &&
      LIMBS.every((limb) => isSameTarget(localMove.limbs[limb], move.limbs[limb]))
    );
  }

  return incoming.betas.map((beta): BetaMatch => {
    const equalBetas = local.betas.filter(
      ({ moves }) =>
        moves.length === beta.moves.length &&
        moves.every((move, index) => isSameMove(move, beta.moves[index])),
    );
    if (equalBetas.length > 0) {
      const addsVideo = beta.videoId !== null && equalBetas.every(({ videoId }) => !videoId);
      const localBeta = equalBetas.find(({ id }) => id === beta.id) ?? equalBetas[0];
      return { beta, status: addsVideo ? 'withVideo' : 'equal', localBeta };
    }

    const localBeta = local.betas.find(
      ({ id, createdAt }) => id === beta.id && createdAt === beta.createdAt,
    );
    if (!localBeta) return { beta, status: 'new', localBeta };
    const isOlder = Date.parse(beta.updatedAt) < Date.parse(localBeta.updatedAt);
    return { beta, status: isOlder ? 'older' : 'changed', localBeta };
  });
}
