import { createMove } from '@/domain/edits/moves';
import type { Beta, Climb, LimbPositions } from '@/domain/types';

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

function listBetaRows<Row extends { betaId: string; index: number }>(
  rows: Row[],
  betaId: string,
): Omit<Row, 'betaId' | 'index'>[] {
  return rows
    .filter((row) => row.betaId === betaId)
    .sort((a, b) => a.index - b.index)
    .map(({ betaId: _betaId, index, ...row }) => row);
}

function buildBetas(manifest: Manifest, createId: () => string): Beta[] {
  const limbsByMoveId = groupLimbsByMoveId(manifest.limbs);
  return [...manifest.betas]
    .sort((a, b) => a.order - b.order)
    .map(({ climbId, order, ...beta }) => {
      const moves = listBetaRows(manifest.moves, beta.id).map((move) => ({
        ...move,
        limbs: limbsByMoveId.get(move.id) ?? {},
      }));
      return {
        ...beta,
        moves: moves.length > 0 ? moves : [createMove(createId())],
        attempts: listBetaRows(manifest.attempts, beta.id),
      };
    });
}

/** The climb's file paths are still names in the archive, and it has no `mediaDirectory` yet. */
export function manifestToClimb(manifest: Manifest, createId: () => string): Climb {
  assertManifestIntegrity(manifest);
  return {
    ...manifest.climb,
    mediaDirectory: '',
    holds: manifest.holds.map(({ climbId, ...hold }) => hold),
    protection: manifest.protection.map(({ climbId, ...protection }) => protection),
    labels: manifest.labels.map(({ climbId, ...label }) => label),
    betas: buildBetas(manifest, createId),
    media: manifest.media,
    photoAlignment: manifest.photoAlignment,
  };
}
