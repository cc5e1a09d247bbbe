import { createMove } from '@/domain/edits/moves';
import type { Attempt, Beta, Climb, LimbPositions } from '@/domain/types';

import { assertManifestIntegrity } from './assertManifestIntegrity';
import type { Manifest } from './manifestSchema';

function groupLimbsByMoveId(rows: Manifest['limbs']): Map<string, LimbPositions> {
  const limbsByMoveId = new Map<string, LimbPositions>();
  for (const { moveId, limb, ...position } of rows) {
    if (position.state === 'unset') continue;
    const limbs = limbsByMoveId.get(moveId) ?? {};
    limbs[limb] = position;
    limbsByMoveId.set(moveId, limbs);
  }
  return limbsByMoveId;
}

/**
 * Oldest first. `index` only breaks ties, since release 1.0.0 counts it within each beta. That
 * release also writes `deletedMoveIndex`, for a fall whose move was deleted.
 */
function buildAttempts({ attempts }: Manifest, betas: Beta[]): Attempt[] {
  return [...attempts]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.index - b.index)
    .map(({ index, deletedMoveIndex, ...attempt }) => {
      const moves = betas.find(({ id }) => id === attempt.betaId)?.moves;
      if (deletedMoveIndex === null || !moves) return attempt;
      return { ...attempt, moveId: moves[Math.min(deletedMoveIndex, moves.length - 1)].id };
    });
}

function buildBetas(manifest: Manifest, createId: () => string): Beta[] {
  const limbsByMoveId = groupLimbsByMoveId(manifest.limbs);
  return [...manifest.betas]
    .sort((a, b) => a.order - b.order)
    .map(({ climbId, order, ...beta }) => {
      const moves = manifest.moves
        .filter(({ betaId }) => betaId === beta.id)
        .sort((a, b) => a.index - b.index)
        .map(({ betaId, index, ...move }) => ({
          ...move,
          limbs: limbsByMoveId.get(move.id) ?? {},
        }));
      return { ...beta, moves: moves.length > 0 ? moves : [createMove(createId())] };
    });
}

/** The climb's file paths are still names in the archive, and it has no `mediaDirectory` yet. */
export function deserializeClimb(manifest: Manifest, createId: () => string): Climb {
  assertManifestIntegrity(manifest);
  const betas = buildBetas(manifest, createId);
  return {
    ...manifest.climb,
    mediaDirectory: '',
    holds: manifest.holds.map(({ climbId, isTypeUnknown, ...hold }) =>
      isTypeUnknown ? { ...hold, type: null } : hold,
    ),
    protection: manifest.protection.map(({ climbId, ...protection }) => protection),
    labels: manifest.labels.map(({ climbId, ...label }) => label),
    detailPhotos: manifest.detailPhotos,
    betas,
    attempts: buildAttempts(manifest, betas),
    media: manifest.media,
    photoAlignment: manifest.photoAlignment,
  };
}
