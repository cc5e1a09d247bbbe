import * as fc from 'fast-check';

import { TEXT_LIMITS } from '@/domain/limits';
import { DISCIPLINES, HOLD_TYPES, PROTECTION_KINDS, TECHNIQUES } from '@/domain/types';

import { buildClimb, onFreePoint, onHold, RELEASED } from './builders';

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
const timestamp = fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
const pickId = (rows) => fc.constantFrom(...rows.map((row) => row.id));

const hold = record({
  id,
  ...point,
  type: fc.constantFrom(...HOLD_TYPES),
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
  });
}

function createAttemptArbitrary(moves) {
  const result = fc.oneof(
    fc.constant({ outcome: 'sent' }),
    pickId(moves).map((moveId) => ({ moveId })),
    fc.nat(199).map((deletedMoveIndex) => ({ deletedMoveIndex })),
  );
  const details = record({ id, note: text(TEXT_LIMITS.attemptNote), createdAt: timestamp });
  const fall = { outcome: 'fell', moveId: null, deletedMoveIndex: null };
  return fc.tuple(details, result).map((parts) => Object.assign({}, fall, ...parts));
}

function createBetaArbitrary(wall) {
  return list(createMoveArbitrary(wall), 1).chain((moves) =>
    record({
      id,
      name: text(TEXT_LIMITS.betaName, 1),
      moves: fc.constant(moves),
      attempts: list(createAttemptArbitrary(moves)),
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

/** Any climb that the editors can make. Its files are not written. */
export const climbArbitrary = record({
  id,
  holds: list(hold, 1),
  protection: list(protection, 1),
}).chain((wall) =>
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
    betas: list(createBetaArbitrary(wall)),
    media: list(createMediaArbitrary(wall)),
    photoAlignment: fc.option(photoAlignment),
  }).map((fields) => buildClimb({ ...wall, ...fields })),
);
