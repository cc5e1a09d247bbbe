import { type Climb, LIMBS, type Move } from '@/domain/types';

import { FORMAT_NAME, FORMAT_VERSION } from './manifestSchema';

function listLimbRows({ id, limbs }: Move): object[] {
  return LIMBS.filter((limb) => limbs[limb]).map((limb) => ({
    moveId: id,
    limb,
    holdId: null,
    x: null,
    y: null,
    ...limbs[limb],
  }));
}

/** The climb's file paths must already be names in the archive. */
export function serializeManifest(climb: Climb): Uint8Array {
  const { mediaDirectory, holds, protection, labels, betas, media, photoAlignment, ...climbRow } =
    climb;
  const addClimbId = (row: object): object => ({ ...row, climbId: climb.id });
  const attemptRows = betas.flatMap((beta) =>
    beta.attempts.map((attempt, index) => ({ ...attempt, betaId: beta.id, index })),
  );

  const manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    climb: climbRow,
    holds: holds.map(addClimbId),
    protection: protection.map(addClimbId),
    labels: labels.map(addClimbId),
    betas: betas.map(({ moves, attempts, ...beta }, order) => addClimbId({ ...beta, order })),
    moves: betas.flatMap((beta) =>
      beta.moves.map(({ limbs, ...move }, index) => ({ ...move, betaId: beta.id, index })),
    ),
    limbs: betas.flatMap(({ moves }) => moves.flatMap(listLimbRows)),
    media,
    attempts: attemptRows.length > 0 ? attemptRows : undefined,
    photoAlignment: photoAlignment ?? undefined,
  };
  return new TextEncoder().encode(JSON.stringify(manifest));
}
