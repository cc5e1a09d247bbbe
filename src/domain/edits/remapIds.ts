import type { Climb } from '../types';
import { mapMoveLimbs } from './moves';

/** An id is unique only within its table. */
export type IdTable =
  | 'climb'
  | 'holds'
  | 'protection'
  | 'labels'
  | 'detailPhotos'
  | 'media'
  | 'betas'
  | 'moves'
  | 'attempts';

/** Replaces the id of the climb and of each row, and every reference to them. */
export function remapIds(climb: Climb, getNewId: (id: string, table: IdTable) => string): Climb {
  const remapReference = (id: string | null, table: IdTable): string | null =>
    id && getNewId(id, table);

  function remapRow<Row extends { id: string }>(row: Row, table: IdTable): Row {
    return { ...row, id: getNewId(row.id, table) };
  }

  return {
    ...remapRow(climb, 'climb'),
    holds: climb.holds.map((hold) => remapRow(hold, 'holds')),
    protection: climb.protection.map((protection) => remapRow(protection, 'protection')),
    labels: climb.labels.map((label) => remapRow(label, 'labels')),
    detailPhotos: climb.detailPhotos.map((photo) => remapRow(photo, 'detailPhotos')),
    media: climb.media.map((item) => ({
      ...remapRow(item, 'media'),
      ownerId: getNewId(item.ownerId, item.ownerType === 'hold' ? 'holds' : 'climb'),
    })),
    betas: climb.betas.map((beta) => ({
      ...remapRow(beta, 'betas'),
      videoId: remapReference(beta.videoId, 'media'),
      moves: beta.moves.map((move) => ({
        ...mapMoveLimbs(remapRow(move, 'moves'), (position) =>
          position.state === 'onHold'
            ? { ...position, holdId: getNewId(position.holdId, 'holds') }
            : position,
        ),
        protectionId: remapReference(move.protectionId, 'protection'),
      })),
    })),
    attempts: climb.attempts.map((attempt) => ({
      ...remapRow(attempt, 'attempts'),
      betaId: remapReference(attempt.betaId, 'betas'),
      startMoveId: remapReference(attempt.startMoveId, 'moves'),
      moveId: remapReference(attempt.moveId, 'moves'),
    })),
  };
}
