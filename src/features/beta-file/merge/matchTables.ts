import { getUsedHoldIds, isSamePosition } from '@/domain/pose';
import {
  type Attempt,
  type Climb,
  type ClimbCanvas,
  type Hold,
  LIMBS,
  type MediaItem,
  type Move,
  type Point,
} from '@/domain/types';

import { getCanvasDistance, getDiagonal } from './canvasDistance';
import { matchRows, type RowMatcher, type RowMatches } from './matchRows';
import { areRelated, isOnEdge } from './sharedPoints';

// As fractions of the canvas's diagonal.
const COINCIDENCE_DISTANCE = 0.012;
/** Further apart than this, two holds with one id may be different holds. */
const MAX_ADJUSTMENT_DISTANCE = 0.1;

export const MATCHED_TABLES = [
  'holds',
  'protection',
  'labels',
  'detailPhotos',
  'media',
  'attempts',
] as const;

export type MatchedTable = (typeof MATCHED_TABLES)[number];
export type TableMatches = Record<MatchedTable, RowMatches>;

/** Null unless a ring contains the other's centre. A small hold on a volume stays apart from it. */
function getHoldDistance(canvas: ClimbCanvas, first: Hold, second: Hold): number | null {
  const maxSize = Math.min(
    Math.max(first.size, second.size),
    2 * Math.min(first.size, second.size),
  );
  const distance = getCanvasDistance(canvas, first, second);
  if (distance > (maxSize * canvas.photoWidth) / getDiagonal(canvas)) return null;
  // Of two concentric holds, each matches the one of its own size.
  return distance + Math.abs(first.size - second.size);
}

function listMoves({ betas }: Climb): Move[] {
  return betas.flatMap(({ moves }) => moves);
}

/** The holds that incoming moves use, except those that one move uses in both climbs. */
function findNewlyUsedHoldIds(local: Climb, incoming: Climb): Set<string> {
  const localMoves = new Map(listMoves(local).map((move) => [move.id, move]));
  const holdIds = getUsedHoldIds(listMoves(incoming));
  for (const { id, limbs } of listMoves(incoming)) {
    for (const limb of LIMBS) {
      const position = limbs[limb];
      const isShared = isSamePosition(position, localMoves.get(id)?.limbs[limb]);
      if (isShared && position?.state === 'onHold') holdIds.delete(position.holdId);
    }
  }
  return holdIds;
}

function matchHolds(local: Climb, incoming: Climb, projected: Climb): RowMatches {
  const newlyUsedIds = findNewlyUsedHoldIds(local, incoming);
  const croppedIds = new Set(incoming.holds.filter(isOnEdge).map(({ id }) => id));
  const getRowDistance = (first: Hold, second: Hold): number | null =>
    getHoldDistance(local, first, second);

  function isSameRow(localHold: Hold, hold: Hold): boolean {
    if (getRowDistance(localHold, hold) !== null) return true;
    const isFar = getCanvasDistance(local, localHold, hold) > MAX_ADJUSTMENT_DISTANCE;
    // Otherwise a new beta would jump to wherever the local hold with that id is.
    const isOtherHold = isFar && newlyUsedIds.has(hold.id) && !croppedIds.has(hold.id);
    return areRelated(local, incoming) && !isOtherHold;
  }

  return matchRows(local.holds, projected.holds, { isSameRow, getRowDistance });
}

function isSameAttempt(first: Attempt, second: Attempt): boolean {
  return first.createdAt === second.createdAt && first.outcome === second.outcome;
}

/** `projected` is `incoming` on the local climb's canvas. */
export function matchTables(local: Climb, incoming: Climb, projected: Climb): TableMatches {
  const isRelated = areRelated(local, incoming);
  const holds = matchHolds(local, incoming, projected);

  function createMatcher<Row>(getRowDistance: RowMatcher<Row>['getRowDistance']): RowMatcher<Row> {
    return {
      getRowDistance,
      isSameRow: (first, second) => isRelated || getRowDistance(first, second) !== null,
    };
  }

  function getPointDistance(first: Point, second: Point): number | null {
    const distance = getCanvasDistance(local, first, second);
    return distance <= COINCIDENCE_DISTANCE ? distance : null;
  }

  function isSameRecording(first: MediaItem, second: MediaItem): boolean {
    return (
      first.kind === second.kind &&
      (first.kind === 'link' ? first.uri === second.uri : first.createdAt === second.createdAt)
    );
  }

  function isCopyOfItem(localItem: MediaItem, item: MediaItem): boolean {
    const ownerId = item.ownerType === 'hold' ? holds.get(item.ownerId) : local.id;
    const hasSameDetails =
      localItem.title === item.title && localItem.durationMs === item.durationMs;
    return (
      localItem.ownerId === ownerId &&
      isSameRecording(localItem, item) &&
      (item.kind === 'link' || hasSameDetails)
    );
  }

  return {
    holds,
    protection: matchRows(
      local.protection,
      projected.protection,
      createMatcher((a, b) => (a.kind === b.kind ? getPointDistance(a, b) : null)),
    ),
    labels: matchRows(
      local.labels,
      projected.labels,
      createMatcher((a, b) => (a.text === b.text ? getPointDistance(a, b) : null)),
    ),
    detailPhotos: matchRows(
      local.detailPhotos,
      projected.detailPhotos,
      createMatcher((a, b) =>
        a.corners.every((corner, index) => getPointDistance(corner, b.corners[index]) !== null)
          ? 0
          : null,
      ),
    ),
    media: matchRows(local.media, incoming.media, {
      isSameRow: isSameRecording,
      getRowDistance: (a, b) => (isCopyOfItem(a, b) ? 0 : null),
    }),
    attempts: matchRows(
      local.attempts,
      incoming.attempts,
      createMatcher((a, b) => (isSameAttempt(a, b) ? 0 : null)),
    ),
  };
}
