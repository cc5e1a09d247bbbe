import type { Climb } from '../types';
import { mapMoveLimbs } from './moves';

/** Replaces the id of the climb and of each row, and every reference to them. */
export function remapIds(climb: Climb, getNewId: (id: string) => string): Climb {
  const remapReference = (id: string | null): string | null => id && getNewId(id);

  function remapRow<Row extends { id: string }>(row: Row): Row {
    return { ...row, id: getNewId(row.id) };
  }

  return {
    ...remapRow(climb),
    holds: climb.holds.map(remapRow),
    protection: climb.protection.map(remapRow),
    labels: climb.labels.map(remapRow),
    detailPhotos: climb.detailPhotos.map(remapRow),
    media: climb.media.map((item) => ({ ...remapRow(item), ownerId: getNewId(item.ownerId) })),
    betas: climb.betas.map((beta) => ({
      ...remapRow(beta),
      videoId: remapReference(beta.videoId),
      moves: beta.moves.map((move) => ({
        ...mapMoveLimbs(remapRow(move), (position) =>
          position.state === 'onHold'
            ? { ...position, holdId: getNewId(position.holdId) }
            : position,
        ),
        protectionId: remapReference(move.protectionId),
      })),
    })),
    attempts: climb.attempts.map((attempt) => ({
      ...remapRow(attempt),
      betaId: remapReference(attempt.betaId),
      startMoveId: remapReference(attempt.startMoveId),
      moveId: remapReference(attempt.moveId),
    })),
  };
}
