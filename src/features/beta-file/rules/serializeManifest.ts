import { type Attempt, type Climb, type Hold, LIMBS, type Move } from '@/domain/types';

import { FORMAT_NAME, FORMAT_VERSION } from './manifestSchema';

/** Only a backup has the private fields: attempts, `isArchived` and `needsReview`. */
export type FilePurpose = 'share' | 'backup';

function pickFields<Row>(row: Row, fieldNames: (keyof Row)[]): Partial<Row> {
  const fields: Partial<Row> = {};
  for (const name of fieldNames) fields[name] = row[name];
  return fields;
}

// JSON.stringify omits a field that is undefined, and a reader then uses its default.
function toClimbRow(climb: Climb, isBackup: boolean): object {
  return {
    ...pickFields(climb, ['id', 'name', 'discipline', 'grade', 'location']),
    ...pickFields(climb, ['canvasType', 'photoUri', 'photoWidth', 'photoHeight', 'skeletonScale']),
    ...pickFields(climb, ['approachNotes', 'conditionsNotes', 'createdAt', 'updatedAt']),
    originId: climb.originId ?? undefined,
    isArchived: (isBackup && climb.isArchived) || undefined,
  };
}

function toHoldRow(hold: Hold): object {
  return {
    ...pickFields(hold, ['id', 'x', 'y', 'size', 'rotation', 'label']),
    // Version 1 of the format requires a type.
    type: hold.type ?? 'jug',
    isTypeUnknown: hold.type === null || undefined,
    role: hold.role ?? undefined,
  };
}

function toMoveRow(move: Move, betaId: string, index: number, isBackup: boolean): object {
  return {
    ...pickFields(move, ['id', 'technique', 'note', 'sectionName', 'protectionId']),
    betaId,
    index,
    videoTimeMs: move.videoTimeMs ?? undefined,
    videoRect: move.videoRect ?? undefined,
    joints: move.joints ?? undefined,
    needsReview: (isBackup && move.needsReview) || undefined,
  };
}

function listLimbRows({ id, limbs }: Move): object[] {
  return LIMBS.flatMap((limb) => {
    const position = limbs[limb];
    if (!position) return [];
    const { state } = position;
    const { x, y } = state === 'freePoint' ? position : { x: null, y: null };
    return { moveId: id, limb, state, holdId: state === 'onHold' ? position.holdId : null, x, y };
  });
}

function toAttemptRow(attempt: Attempt, index: number): object {
  return {
    ...pickFields(attempt, ['id', 'betaId', 'outcome', 'note', 'createdAt']),
    ...pickFields(attempt, ['startMoveId', 'moveId', 'startPoint', 'fallPoint']),
    index,
  };
}

/**
 * Names each field that it writes, so a new domain field stays private until it is added here.
 * The climb's file paths must already be names in the archive.
 */
export function serializeManifest(climb: Climb, purpose: FilePurpose): Uint8Array {
  const { holds, protection, labels, detailPhotos, betas, media, attempts, photoAlignment } = climb;
  const isBackup = purpose === 'backup';
  const addClimbId = (row: object): object => ({ ...row, climbId: climb.id });
  const omitIfEmpty = (rows: object[]): object[] | undefined =>
    rows.length > 0 ? rows : undefined;

  const manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    climb: toClimbRow(climb, isBackup),
    holds: holds.map(toHoldRow).map(addClimbId),
    protection: protection.map((row) =>
      addClimbId(pickFields(row, ['id', 'kind', 'x', 'y', 'note'])),
    ),
    labels: labels.map((row) => addClimbId(pickFields(row, ['id', 'text', 'x', 'y', 'fontSize']))),
    detailPhotos: omitIfEmpty(
      detailPhotos.map((row) => pickFields(row, ['id', 'uri', 'width', 'height', 'corners'])),
    ),
    betas: betas.map((beta, order) => ({
      ...addClimbId(pickFields(beta, ['id', 'name', 'createdAt', 'updatedAt'])),
      order,
      videoId: beta.videoId ?? undefined,
    })),
    moves: betas.flatMap(({ id, moves }) =>
      moves.map((move, index) => toMoveRow(move, id, index, isBackup)),
    ),
    limbs: betas.flatMap(({ moves }) => moves.flatMap(listLimbRows)),
    media: media.map((row) => ({
      ...pickFields(row, ['id', 'ownerType', 'ownerId', 'kind']),
      ...pickFields(row, ['uri', 'durationMs', 'title', 'createdAt']),
    })),
    attempts: isBackup ? omitIfEmpty(attempts.map(toAttemptRow)) : undefined,
    photoAlignment: photoAlignment
      ? pickFields(photoAlignment, ['fromPoints', 'toPoints'])
      : undefined,
  };
  return new TextEncoder().encode(JSON.stringify(manifest));
}
