import * as fc from 'fast-check';

import { TEXT_LIMITS } from '@/domain/limits';
import {
  DISCIPLINES,
  HOLD_ROLES,
  HOLD_TYPES,
  JOINT_NAMES,
  PROTECTION_KINDS,
  TECHNIQUES,
} from '@/domain/types';

import { buildAttempt, buildClimb, onFreePoint, onHold, RELEASED } from './builders';

const record = (fields) => fc.record(fields, { noNullPrototype: true });
const list = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 4 });
const text = (maxLength = 300, minLength = 0) =>
  fc.string({ unit: 'grapheme-composite', minLength, maxLength, size: 'max' });
const number = (min, max) =>
  fc.oneof(
    fc.constantFrom(min, max),
    fc.nat().map((step) => min + ((max - min) * step) / 0x7fffffff),
  );

const id = fc.noShrink(fc.noBias(fc.uuid()));
const point = { x: number(0, 1), y: number(0, 1) };
const unboundedPoint = record({ x: number(-2, 3), y: number(-2, 3) });
const timestamp = fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
const pickId = (rows) => fc.constantFrom(...rows.map((row) => row.id));

const hold = record({
  id,
  ...point,
  type: fc.constantFrom(null, ...HOLD_TYPES),
  role: fc.constantFrom(null, ...HOLD_ROLES),
  size: number(1e-6, 1),
  rotation: number(0, 360),
  label: text(),
});
const protection = record({
  id,
  ...point,
  kind: fc.constantFrom(...PROTECTION_KINDS),
  note: text(),
});
const label = record({
  id,
  ...point,
  text: text(TEXT_LIMITS.labelText, 1),
  fontSize: fc.integer({ min: 1, max: 1000 }),
});
const photoAlignment = fc.constantFrom(2, 4).chain((count) => {
  const points = fc.array(record(point), { minLength: count, maxLength: count });
  return record({ fromPoints: points, toPoints: points });
});

function createMoveArbitrary(wall) {
  const position = fc.oneof(
    pickId(wall.holds).map(onHold),
    record(point).map(({ x, y }) => onFreePoint(x, y)),
    fc.constant(RELEASED),
  );
  return record({
    id,
    limbs: fc.record(
      { LH: position, RH: position, LF: position, RF: position },
      { requiredKeys: [] },
    ),
    technique: fc.constantFrom(null, ...TECHNIQUES),
    note: text(TEXT_LIMITS.moveNote),
    sectionName: fc.option(text(TEXT_LIMITS.sectionName, 1)),
    protectionId: fc.option(pickId(wall.protection)),
    videoTimeMs: fc.option(number(0, 600_000)),
    videoRect: fc.option(record({ ...point, width: number(0, 1), height: number(0, 1) })),
    joints: fc.option(
      fc.dictionary(fc.constantFrom(...JOINT_NAMES), unboundedPoint, { noNullPrototype: true }),
    ),
    needsReview: fc.boolean(),
  });
}

function createAttemptArbitrary(betas) {
  const result = fc.oneof(
    fc.constant({ outcome: 'sent' }),
    record({ fallPoint: unboundedPoint, startPoint: fc.option(unboundedPoint) }),
    ...betas.flatMap((beta) => [
      record({
        betaId: fc.constant(beta.id),
        moveId: pickId(beta.moves),
        startMoveId: fc.option(pickId(beta.moves)),
      }),
      record({ betaId: fc.constant(beta.id) }),
    ]),
  );
  const details = record({ id, note: text(TEXT_LIMITS.attemptNote), createdAt: timestamp });
  const fall = buildAttempt({ outcome: 'fell' });
  return fc.tuple(details, result).map((parts) => Object.assign({}, fall, ...parts));
}

function createBetaArbitrary(wall) {
  return list(createMoveArbitrary(wall), 1).chain((moves) =>
    record({
      id,
      name: text(TEXT_LIMITS.betaName, 1),
      moves: fc.constant(moves),
      videoId: fc.constantFrom(
        null,
        ...wall.media.filter(({ kind }) => kind === 'video').map((item) => item.id),
      ),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  );
}

function createMediaArbitrary(wall) {
  const owner = fc.oneof(
    record({
      ownerType: fc.constant('hold'),
      ownerId: pickId(wall.holds),
      kind: fc.constantFrom('photo', 'voice'),
    }),
    record({
      ownerType: fc.constant('climb'),
      ownerId: fc.constant(wall.id),
      kind: fc.constantFrom('video', 'link'),
    }),
  );
  const details = record({
    id,
    durationMs: fc.option(fc.nat(120_000)),
    title: text(),
    createdAt: timestamp,
  });
  return fc.tuple(owner, details, fc.webUrl()).map(([ownerFields, item, url]) => ({
    ...ownerFields,
    ...item,
    uri: ownerFields.kind === 'link' ? url : `climbs/${wall.id}/${item.id}`,
  }));
}

function createDetailPhotoArbitrary(wall) {
  const side = fc.integer({ min: 1, max: 2048 });
  const corners = fc.array(unboundedPoint, { minLength: 4, maxLength: 4 });
  return record({ id, width: side, height: side, corners }).map((photo) => ({
    ...photo,
    uri: `climbs/${wall.id}/${photo.id}`,
  }));
}

/** Any climb that the editors can make. Its files are not written. */
export const climbArbitrary = record({
  id,
  holds: list(hold, 1),
  protection: list(protection, 1),
})
  .chain((wall) => list(createMediaArbitrary(wall)).map((media) => ({ ...wall, media })))
  .chain((wall) => list(createBetaArbitrary(wall)).map((betas) => ({ ...wall, betas })))
  .chain((wall) =>
    record({
      name: text(TEXT_LIMITS.climbName, 1),
      discipline: fc.constantFrom(...DISCIPLINES),
      grade: text(TEXT_LIMITS.grade),
      location: text(),
      approachNotes: fc.string({ unit: 'grapheme' }),
      conditionsNotes: fc.json(),
      skeletonScale: number(0.5, 2),
      updatedAt: timestamp,
      labels: list(label),
      originId: fc.option(id),
      isArchived: fc.boolean(),
      detailPhotos: list(createDetailPhotoArbitrary(wall)),
      attempts: list(createAttemptArbitrary(wall.betas)).map((attempts) =>
        attempts.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt)),
      ),
      photoAlignment: fc.option(photoAlignment),
    }).map((fields) => buildClimb({ ...wall, ...fields })),
  );
