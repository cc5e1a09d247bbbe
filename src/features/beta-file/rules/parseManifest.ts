import { z } from 'zod';

import { type LimitName, LIMITS } from '@/domain/limits';
import { LIMBS } from '@/domain/types';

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

const ROW_LIMITS: Partial<Record<TableName, { limitName: LimitName; maxCount: number }>> = {
  holds: { limitName: 'holdCount', maxCount: LIMITS.holdCount },
  protection: { limitName: 'protectionCount', maxCount: LIMITS.protectionCount },
  labels: { limitName: 'labelCount', maxCount: LIMITS.labelCount },
  detailPhotos: { limitName: 'detailPhotoCount', maxCount: LIMITS.detailPhotoCount },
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
function parseRows<Row>(schema: z.ZodType<Row>, rows: unknown, tableName: TableName): Row[] {
  if (!Array.isArray(rows)) throw new BetaFileError({ code: 'invalidValue', field: tableName });
  const limit = ROW_LIMITS[tableName];
  if (limit && rows.length > limit.maxCount) {
    throw new BetaFileError({ code: 'limitExceeded', limitName: limit.limitName });
  }
  return rows.map((row, index) => parseField(schema, row, `${tableName}[${index}]`));
}

function parseMedia(rows: unknown): Manifest['media'] {
  const media = parseRows(ROW_SCHEMAS.media, rows, 'media');
  media.forEach(({ kind, uri }, index) => {
    if (kind === 'link' && !linkSchema.safeParse(uri).success) {
      throw new BetaFileError({ code: 'invalidLink', field: `media[${index}].uri` });
    }
  });
  return media;
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const { data: root } = rootSchema.safeParse(parseJson(bytes));
  if (!root) throw new BetaFileError({ code: 'formatUnknown' });
  if (parseField(z.number().min(0), root.version, 'version') > FORMAT_VERSION) {
    throw new BetaFileError({ code: 'versionTooNew' });
  }

  return {
    climb: parseField(climbSchema, root.climb, 'climb'),
    holds: parseRows(ROW_SCHEMAS.holds, root.holds, 'holds'),
    protection: parseRows(ROW_SCHEMAS.protection, root.protection, 'protection'),
    labels: parseRows(ROW_SCHEMAS.labels, root.labels, 'labels'),
    detailPhotos: parseRows(ROW_SCHEMAS.detailPhotos, root.detailPhotos ?? [], 'detailPhotos'),
    betas: parseRows(ROW_SCHEMAS.betas, root.betas, 'betas'),
    moves: parseRows(ROW_SCHEMAS.moves, root.moves, 'moves'),
    limbs: parseRows(ROW_SCHEMAS.limbs, root.limbs, 'limbs'),
    media: parseMedia(root.media),
    attempts: parseRows(ROW_SCHEMAS.attempts, root.attempts ?? [], 'attempts'),
    photoAlignment: parseField(alignmentSchema, root.photoAlignment, 'photoAlignment'),
  };
}
