import { z } from 'zod';

import { type LimitName, LIMITS } from '@/domain/limits';
import { LIMBS } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';

import { BetaFileError } from './BetaFileError';
import {
  alignmentSchema,
  climbSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  type Manifest,
  ROW_SCHEMAS,
  type TableName,
} from './manifestSchema';

const MAX_MOVE_ROW_COUNT = LIMITS.betaCount * LIMITS.moveCount;
const ROWS_PER_CHECKPOINT = 200;

const ROW_LIMITS: Partial<Record<TableName, { limitName: LimitName; maxCount: number }>> = {
  holds: { limitName: 'holdCount', maxCount: LIMITS.holdCount },
  protection: { limitName: 'protectionCount', maxCount: LIMITS.protectionCount },
  labels: { limitName: 'labelCount', maxCount: LIMITS.labelCount },
  detailPhotos: { limitName: 'detailPhotoCount', maxCount: LIMITS.detailPhotoCount },
  media: { limitName: 'mediaCount', maxCount: LIMITS.mediaCount },
  betas: { limitName: 'betaCount', maxCount: LIMITS.betaCount },
  moves: { limitName: 'moveCount', maxCount: MAX_MOVE_ROW_COUNT },
  limbs: { limitName: 'moveCount', maxCount: MAX_MOVE_ROW_COUNT * LIMBS.length },
};

const rootSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });
const linkSchema = z.url({ protocol: /^https?$/ });

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new BetaFileError({ code: 'manifestNotJson' }, { cause });
  }
}

function parseField<Value>(schema: z.ZodType<Value>, value: unknown, field: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const path = [field, ...result.error.issues[0].path].join('.');
  throw new BetaFileError({ code: 'invalidValue', field: path }, { cause: result.error });
}

/** Counts first and stops at the first bad row, so that a huge table is refused at once. */
async function parseRows<Row>(
  schema: z.ZodType<Row>,
  rows: unknown,
  tableName: TableName,
  checkpoint: Checkpoint,
): Promise<Row[]> {
  if (!Array.isArray(rows)) throw new BetaFileError({ code: 'invalidValue', field: tableName });
  const limit = ROW_LIMITS[tableName];
  if (limit && rows.length > limit.maxCount) {
    throw new BetaFileError({ code: 'limitExceeded', limitName: limit.limitName });
  }
  const parsedRows: Row[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    if (index % ROWS_PER_CHECKPOINT === 0) await checkpoint(0);
    parsedRows.push(parseField(schema, rows[index], `${tableName}[${index}]`));
  }
  return parsedRows;
}

async function parseMedia(rows: unknown, checkpoint: Checkpoint): Promise<Manifest['media']> {
  const media = await parseRows(ROW_SCHEMAS.media, rows, 'media', checkpoint);
  for (const [index, { kind, uri }] of media.entries()) {
    await checkpoint(0);
    if (kind === 'link' && !linkSchema.safeParse(uri).success) {
      throw new BetaFileError({ code: 'invalidLink', field: `media[${index}].uri` });
    }
  }
  return media;
}

export async function parseManifest(bytes: Uint8Array, checkpoint: Checkpoint): Promise<Manifest> {
  const { data: root } = rootSchema.safeParse(parseJson(bytes));
  if (!root) throw new BetaFileError({ code: 'formatUnknown' });
  if (parseField(z.number().min(0), root.version, 'version') > FORMAT_VERSION) {
    throw new BetaFileError({ code: 'versionTooNew' });
  }

  return {
    climb: parseField(climbSchema, root.climb, 'climb'),
    holds: await parseRows(ROW_SCHEMAS.holds, root.holds, 'holds', checkpoint),
    protection: await parseRows(ROW_SCHEMAS.protection, root.protection, 'protection', checkpoint),
    labels: await parseRows(ROW_SCHEMAS.labels, root.labels, 'labels', checkpoint),
    detailPhotos: await parseRows(
      ROW_SCHEMAS.detailPhotos,
      root.detailPhotos ?? [],
      'detailPhotos',
      checkpoint,
    ),
    betas: await parseRows(ROW_SCHEMAS.betas, root.betas, 'betas', checkpoint),
    moves: await parseRows(ROW_SCHEMAS.moves, root.moves, 'moves', checkpoint),
    limbs: await parseRows(ROW_SCHEMAS.limbs, root.limbs, 'limbs', checkpoint),
    media: await parseMedia(root.media, checkpoint),
    attempts: await parseRows(ROW_SCHEMAS.attempts, root.attempts ?? [], 'attempts', checkpoint),
    photoAlignment: parseField(alignmentSchema, root.photoAlignment, 'photoAlignment'),
  };
}
