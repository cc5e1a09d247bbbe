import { LIMITS } from '@/domain/limits';

import { BetaFileError } from './BetaFileError';
import type { Manifest, TableName } from './manifestSchema';

type Row<Name extends TableName> = Manifest[Name][number];

const CLIMB_TABLES = ['holds', 'protection', 'labels', 'betas'] as const;
const TABLES_WITH_IDS = [...CLIMB_TABLES, 'detailPhotos', 'moves', 'media', 'attempts'] as const;

function assertUniqueKeys<Name extends TableName>(
  manifest: Manifest,
  tableName: Name,
  column: string,
  getKey: (row: Row<Name>) => string,
): void {
  const keys = new Set<string>();
  manifest[tableName].forEach((row, index) => {
    const key = getKey(row);
    if (keys.has(key)) {
      throw new BetaFileError({ code: 'duplicateKey', field: `${tableName}[${index}].${column}` });
    }
    keys.add(key);
  });
}

function assertReferences(manifest: Manifest): void {
  function assertResolved<Name extends TableName>(
    tableName: Name,
    column: string,
    isResolved: (row: Row<Name>) => boolean,
  ): void {
    const index = manifest[tableName].findIndex((row) => !isResolved(row));
    if (index < 0) return;
    throw new BetaFileError({
      code: 'danglingReference',
      field: `${tableName}[${index}].${column}`,
    });
  }

  const climbId = manifest.climb.id;
  const holdIds = new Set(manifest.holds.map(({ id }) => id));
  const protectionIds = new Set(manifest.protection.map(({ id }) => id));
  const betaIds = new Set(manifest.betas.map(({ id }) => id));
  const videoIds = new Set(
    manifest.media.filter(({ kind }) => kind === 'video').map(({ id }) => id),
  );
  const betaIdsByMoveId = new Map(manifest.moves.map(({ id, betaId }) => [id, betaId]));

  for (const tableName of CLIMB_TABLES) {
    assertResolved(tableName, 'climbId', (row) => row.climbId === climbId);
  }
  assertResolved('betas', 'videoId', ({ videoId }) => videoId === null || videoIds.has(videoId));
  assertResolved('moves', 'betaId', ({ betaId }) => betaIds.has(betaId));
  assertResolved(
    'moves',
    'protectionId',
    ({ protectionId }) => protectionId === null || protectionIds.has(protectionId),
  );
  assertResolved('limbs', 'moveId', ({ moveId }) => betaIdsByMoveId.has(moveId));
  assertResolved('limbs', 'holdId', (row) => row.state !== 'onHold' || holdIds.has(row.holdId));
  assertResolved('media', 'ownerId', ({ ownerType, ownerId }) =>
    ownerType === 'hold' ? holdIds.has(ownerId) : ownerId === climbId,
  );
  assertResolved('attempts', 'betaId', ({ betaId }) => betaId === null || betaIds.has(betaId));
  for (const column of ['startMoveId', 'moveId'] as const) {
    assertResolved(
      'attempts',
      column,
      ({ [column]: moveId, betaId }) => moveId === null || betaIdsByMoveId.get(moveId) === betaId,
    );
  }
}

function assertMoveCounts({ betas, moves }: Manifest): void {
  for (const beta of betas) {
    if (moves.filter(({ betaId }) => betaId === beta.id).length > LIMITS.moveCount) {
      throw new BetaFileError({ code: 'limitExceeded', limitName: 'moveCount' });
    }
  }
}

/** Checks the rules that span rows. */
export function assertManifestIntegrity(manifest: Manifest): void {
  for (const tableName of TABLES_WITH_IDS) {
    assertUniqueKeys(manifest, tableName, 'id', ({ id }) => id);
  }
  assertReferences(manifest);
  // These keys contain a reference, whose length has no limit until it is resolved.
  assertUniqueKeys(manifest, 'moves', 'index', ({ index, betaId }) => `${index} ${betaId}`);
  assertUniqueKeys(manifest, 'limbs', 'limb', ({ limb, moveId }) => `${limb} ${moveId}`);
  assertMoveCounts(manifest);
}
