import type { Identified } from '@/domain/collections';
import { findLastEditedBeta } from '@/domain/edits/betas';
import type { Beta, Climb, Point } from '@/domain/types';

type Change =
  | { type: 'wall'; point?: Point }
  | { type: 'beta'; betaId: string; moveId?: string }
  | { type: 'removedBeta'; betaName: string };

function listChanged<Item>(before: Item[], after: Item[]): Item[] {
  const unchangedItems = new Set(before);
  return after.filter((item) => !unchangedItems.has(item));
}

function findMissing<Item extends Identified>(items: Item[], otherItems: Item[]): Item | undefined {
  return items.find(({ id }) => !otherItems.some((other) => other.id === id));
}

function findWallChange(before: Climb, after: Climb): Change | null {
  const [oldPoints, newPoints] = [before, after].map((climb) => [
    ...climb.holds,
    ...climb.protection,
    ...climb.labels,
  ]);
  const point = listChanged(oldPoints, newPoints).at(0) ?? listChanged(newPoints, oldPoints).at(0);
  const isChanged =
    point ||
    before.photoUri !== after.photoUri ||
    before.detailPhotos !== after.detailPhotos ||
    before.media.length !== after.media.length;
  return isChanged ? { type: 'wall', point } : null;
}

function getBetaChange(before: Climb, { id, moves }: Beta): Change {
  const oldMoves = before.betas.find((beta) => beta.id === id)?.moves ?? [];
  return {
    type: 'beta',
    betaId: id,
    moveId: moves.find((move, index) => move !== oldMoves[index])?.id,
  };
}

/**
 * Where to show the difference that an undo or a redo made. `shownBetaId` is preferred if it has
 * changed, since deleting a hold changes both the wall and the betas.
 */
export function findChange(before: Climb, after: Climb, shownBetaId?: string): Change | null {
  const removedBeta = findMissing(before.betas, after.betas);
  if (removedBeta) return { type: 'removedBeta', betaName: removedBeta.name };

  const changedBetas = listChanged(before.betas, after.betas);
  const preferredBeta =
    findMissing(after.betas, before.betas) ?? changedBetas.find(({ id }) => id === shownBetaId);
  if (preferredBeta) return getBetaChange(before, preferredBeta);
  const wallChange = findWallChange(before, after);
  if (wallChange) return wallChange;
  if (changedBetas.length > 0) return getBetaChange(before, changedBetas[0]);

  // What remains is `skeletonScale`, which every beta shows.
  const betaId = shownBetaId ?? findLastEditedBeta(after)?.id;
  return betaId ? { type: 'beta', betaId } : null;
}
