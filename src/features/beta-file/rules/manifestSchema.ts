import { z } from 'zod';

import { LIMITS, MAX_VOICE_NOTE_MS, SKELETON_SCALE_RANGE, TEXT_LIMITS } from '@/domain/limits';
import { countCodePoints, replaceUnstorableCharacters } from '@/domain/text';
import {
  DISCIPLINES,
  HOLD_ROLES,
  HOLD_TYPES,
  type JointName,
  LIMBS,
  MEDIA_KINDS,
  PROTECTION_KINDS,
  TECHNIQUES,
} from '@/domain/types';

export const FORMAT_NAME = 'beta';
export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';
export const MAX_MANIFEST_BYTES = 16 * 2 ** 20;

const MAX_CANVAS_SIDE = 65_535;

const id = z.string().regex(/^[^\0\ud800-\udfff]{1,200}$/u);
/** assertManifestIntegrity requires it to equal a valid `id`. */
const reference = z.string();
const text = z.string().overwrite(replaceUnstorableCharacters);
const index = z.int().min(0);
const fraction = z.number().min(0).max(1);
const point = z.object({ x: fraction, y: fraction });
const unboundedPoint = z.object({ x: z.number(), y: z.number() });
const imageSide = z.int().min(1).max(MAX_CANVAS_SIDE);
const annotation = point.extend({ id, climbId: reference });

const offsetTime = z.iso.datetime({ offset: true });
const localTime = z.iso.datetime({ local: true });

// The list sorts timestamps as text, so they have to be in UTC. One with no zone counts as UTC.
const timestamp = z
  .union([
    z.iso.datetime(),
    offsetTime.transform((value) => new Date(value).toISOString()),
    localTime.transform((value) => new Date(`${value}Z`).toISOString()),
    z.iso.date().transform((value) => new Date(value).toISOString()),
  ])
  .pipe(z.iso.datetime());

function limitText(maxLength: number): z.ZodString {
  // A code point takes at most two UTF-16 units, so a longer string need not be counted.
  return text.refine(
    (value) =>
      value.length <= maxLength ||
      (value.length <= 2 * maxLength && countCodePoints(value) <= maxLength),
  );
}

const climbFields = z.object({
  id,
  name: limitText(TEXT_LIMITS.climbName).min(1),
  discipline: z.enum(DISCIPLINES),
  grade: limitText(TEXT_LIMITS.grade),
  location: text,
  photoWidth: imageSide,
  photoHeight: imageSide,
  originId: id.nullable().default(null),
  isArchived: z.boolean().default(false),
  approachNotes: text,
  conditionsNotes: text,
  skeletonScale: z.number().min(SKELETON_SCALE_RANGE.min).max(SKELETON_SCALE_RANGE.max).default(1),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const climbSchema = z.discriminatedUnion('canvasType', [
  climbFields.extend({ canvasType: z.literal('photo'), photoUri: z.string().min(1) }),
  climbFields.extend({ canvasType: z.literal('blank'), photoUri: z.null().default(null) }),
]);

const referencePoints = z.union([z.tuple([point, point]), z.tuple([point, point, point, point])]);

export const alignmentSchema = z
  .object({ fromPoints: referencePoints, toPoints: referencePoints })
  .refine(({ fromPoints, toPoints }) => fromPoints.length === toPoints.length)
  .nullable()
  .default(null);

const joints = z
  .object({
    neck: unboundedPoint,
    pelvis: unboundedPoint,
    leftElbow: unboundedPoint,
    rightElbow: unboundedPoint,
    leftKnee: unboundedPoint,
    rightKnee: unboundedPoint,
  } satisfies Record<JointName, unknown>)
  .partial();

const limbKey = z.object({ moveId: reference, limb: z.enum(LIMBS) });

export const ROW_SCHEMAS = {
  holds: annotation.extend({
    type: z.enum(HOLD_TYPES),
    isTypeUnknown: z.boolean().default(false),
    role: z.enum(HOLD_ROLES).nullable().default(null),
    size: z.number().positive().max(1),
    rotation: z.number().min(-360).max(360),
    label: text,
  }),
  protection: annotation.extend({ kind: z.enum(PROTECTION_KINDS), note: text }),
  labels: annotation.extend({
    text: limitText(TEXT_LIMITS.labelText).min(1),
    fontSize: z.int().min(1).max(1000),
  }),
  detailPhotos: z.object({
    id,
    uri: text.min(1),
    width: imageSide,
    height: imageSide,
    corners: z.tuple([unboundedPoint, unboundedPoint, unboundedPoint, unboundedPoint]),
  }),
  betas: z.object({
    id,
    climbId: reference,
    name: limitText(TEXT_LIMITS.betaName).min(1),
    order: index,
    videoId: id.nullable().default(null),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  moves: z.object({
    id,
    betaId: reference,
    index,
    technique: z.enum(TECHNIQUES).nullable().default(null),
    note: limitText(TEXT_LIMITS.moveNote),
    sectionName: limitText(TEXT_LIMITS.sectionName).min(1).nullable().default(null),
    protectionId: id.nullable().default(null),
    videoTimeMs: z.number().min(0).nullable().default(null),
    videoRect: point.extend({ width: fraction, height: fraction }).nullable().default(null),
    joints: joints.nullable().default(null),
    needsReview: z.boolean().default(false),
  }),
  limbs: z.discriminatedUnion('state', [
    limbKey.extend({ state: z.literal('onHold'), holdId: reference }),
    limbKey.extend({ state: z.literal('freePoint'), ...point.shape }),
    limbKey.extend({ state: z.literal('released') }),
    limbKey.extend({ state: z.literal('unset') }),
  ]),
  media: z
    .object({
      id,
      ownerType: z.enum(['climb', 'hold']),
      ownerId: id,
      kind: z.enum(MEDIA_KINDS),
      uri: text.min(1),
      durationMs: z.int().min(0).nullable().default(null),
      title: text,
      createdAt: timestamp,
    })
    .refine(({ kind, durationMs }) => kind !== 'voice' || (durationMs ?? 0) <= MAX_VOICE_NOTE_MS, {
      path: ['durationMs'],
    }),
  attempts: z.object({
    id,
    betaId: id.nullable().default(null),
    index,
    outcome: z.enum(['sent', 'fell']),
    startMoveId: id.nullable().default(null),
    moveId: id.nullable().default(null),
    startPoint: unboundedPoint.nullable().default(null),
    deletedMoveIndex: index.lt(LIMITS.moveCount).nullable().default(null),
    fallPoint: unboundedPoint.nullable().default(null),
    note: limitText(TEXT_LIMITS.attemptNote),
    createdAt: timestamp,
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;

/** Every value is in range, but keys and references are not checked yet. */
export type Manifest = { [Name in TableName]: z.output<(typeof ROW_SCHEMAS)[Name]>[] } & {
  climb: z.output<typeof climbSchema>;
  photoAlignment: z.output<typeof alignmentSchema>;
};
