import { strFromU8, strToU8 } from 'fflate';

import { buildFullClimb } from '@test/support/builders';

import { BetaFileError } from '../rules/BetaFileError';
import { deserializeClimb } from '../rules/deserializeClimb';
import { parseManifest } from '../rules/parseManifest';
import { serializeManifest } from '../rules/serializeManifest';

async function readEditedManifest(edit) {
  const manifest = JSON.parse(strFromU8(serializeManifest(buildFullClimb(), 'backup')));
  edit(manifest);
  const bytes = strToU8(JSON.stringify(manifest));
  return deserializeClimb(await parseManifest(bytes, async () => undefined), () => 'generated-id');
}

/** `field` is a path such as `holds[0].x`. */
function readWithField(field, value) {
  const keys = field.match(/\w+/g);
  return readEditedManifest((manifest) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], manifest)[keys.at(-1)] = value;
  });
}

test.each([
  ['version', '1'],
  ['holds', undefined],
  ['climb.id', 'other\0climb'],
  ['climb.name', ''],
  ['climb.name', 'x'.repeat(81)],
  ['climb.discipline', 'ice'],
  ['climb.photoWidth', 0],
  ['climb.skeletonScale', 3],
  ['climb.updatedAt', '2026-02-30T10:00:00Z'],
  ['climb.updatedAt', '9999-12-31T23:59:59-23:59'],
  ['holds[1].x', 1.01],
  ['holds[0].size', 0],
  ['labels[0].fontSize', 1.5],
  ['moves[0].index', -1],
  ['moves[0].sectionName', ''],
  ['limbs[0].holdId', null],
  ['limbs[1].x', null],
  ['attempts[0].outcome', 'flashed'],
])('%s set to %j is an invalid value', async (field, value) => {
  await expect(readWithField(field, value)).rejects.toThrow(
    new BetaFileError({ code: 'invalidValue', field }).message,
  );
});

test.each([
  'holds[0].climbId',
  'betas[1].climbId',
  'moves[0].betaId',
  'moves[1].protectionId',
  'limbs[0].moveId',
  'limbs[0].holdId',
  'media[0].ownerId',
  'attempts[0].betaId',
  'attempts[0].moveId',
])('%s must refer to a row of the file', async (field) => {
  await expect(readWithField(field, 'unknown-id')).rejects.toThrow(
    new BetaFileError({ code: 'danglingReference', field }),
  );
});

test('an overlong reference is refused before it is compared as part of a key', async () => {
  function repeatLongReference(manifest) {
    const row = { moveId: 'x'.repeat(20_000), limb: 'LH', state: 'released' };
    manifest.limbs = [row, row];
  }

  await expect(readEditedManifest(repeatLongReference)).rejects.toThrow(
    new BetaFileError({ code: 'danglingReference', field: 'limbs[0].moveId' }),
  );
});

test.each([
  ['holds[1].id', ({ holds }) => (holds[1].id = holds[0].id)],
  ['moves[2].id', ({ moves }) => (moves[2].id = moves[0].id)],
  ['moves[1].index', ({ moves }) => (moves[1].index = 0)],
  ['limbs[1].limb', ({ limbs }) => (limbs[1].limb = 'LH')],
])('a duplicate in %s is refused', async (field, edit) => {
  await expect(readEditedManifest(edit)).rejects.toThrow(
    new BetaFileError({ code: 'duplicateKey', field }),
  );
});

test.each([
  ['holds', 301, 'holdCount'],
  ['media', 5001, 'mediaCount'],
  ['betas', 21, 'betaCount'],
  ['moves', 202, 'moveCount'],
])('%s with %i rows exceeds %s', async (tableName, rowCount, limitName) => {
  function addRows({ [tableName]: rows }) {
    while (rows.length < rowCount) {
      rows.push({ ...rows[0], id: `extra-${rows.length}`, index: rows.length });
    }
  }

  await expect(readEditedManifest(addRows)).rejects.toThrow(
    new BetaFileError({ code: 'limitExceeded', limitName }),
  );
});

test.each(['javascript:alert(1)', 'file:///climbs', 'example.org'])(
  'the link %s is refused',
  async (uri) => {
    await expect(
      readEditedManifest(({ media }) => Object.assign(media[0], { kind: 'link', uri })),
    ).rejects.toThrow(new BetaFileError({ code: 'invalidLink', field: 'media[0].uri' }));
  },
);

test('a voice note over two minutes is refused', async () => {
  const voiceNote = { kind: 'voice', durationMs: 120_001 };

  await expect(
    readEditedManifest(({ media }) => Object.assign(media[0], voiceNote)),
  ).rejects.toThrow('media[0].durationMs');
});

test('text limits count code points', async () => {
  expect((await readWithField('climb.name', '🧗'.repeat(80))).name).toBe('🧗'.repeat(80));
});

test('characters that SQLite cannot store become U+FFFD', async () => {
  expect((await readWithField('climb.location', 'a\0b\ud800c')).location).toBe('a\ufffdb\ufffdc');
});

test.each([
  ['2026-05-01T12:00:00+02:00', '2026-05-01T10:00:00.000Z'],
  ['2026-05-01T12:00:00.123456', '2026-05-01T12:00:00.123Z'],
  ['2026-05-01', '2026-05-01T00:00:00.000Z'],
])('the timestamp %s is stored as %s', async (timestamp, expected) => {
  expect((await readWithField('climb.updatedAt', timestamp)).updatedAt).toBe(expected);
});

test('a beta with no move rows gets one empty move', async () => {
  const climb = await readEditedManifest(({ moves }) => moves.pop());

  expect(climb.betas[1].moves).toMatchObject([{ id: 'generated-id', limbs: {} }]);
});

test('the optional fields have defaults', async () => {
  const climb = await readEditedManifest((manifest) => {
    delete manifest.attempts;
    delete manifest.photoAlignment;
    delete manifest.climb.skeletonScale;
    delete manifest.moves[0].sectionName;
    delete manifest.moves[1].protectionId;
  });

  expect(climb).toMatchObject({ skeletonScale: 1, photoAlignment: null, attempts: [] });
  expect(climb.betas[0]).toMatchObject({
    moves: [{ sectionName: null }, { protectionId: null }],
  });
});
