// Each directory in fixtures/ was written by that release and never changes. climb.json is the
// climb that its database and its `.beta` file hold, with a row in every table.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { initializeDatabase } from '@/storage/database';
import { createSqliteClimbRepository } from '@/storage/sqliteClimbRepository';
import { openNodeDatabase } from '@dev/node/nodeDatabase';

import { createRunningDevice, importBytes, loadClimbContent } from './support/betaFiles';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

/** Release 1.0.0 nests the attempts in their beta. */
function moveAttemptsToClimb(climb) {
  return {
    attempts: climb.betas.flatMap(({ id, attempts = [] }) =>
      attempts.map(({ deletedMoveIndex, ...attempt }) => ({ ...attempt, betaId: id })),
    ),
    ...climb,
    betas: climb.betas.map(({ attempts, ...beta }) => beta),
  };
}

describe.each(readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d/.test(name)))(
  'release %s',
  (version) => {
    const readFixture = (name) => readFileSync(path.join(FIXTURES_DIRECTORY, version, name));
    const expectedClimb = moveAttemptsToClimb(JSON.parse(readFixture('climb.json').toString()));

    test('its database opens with every row', async () => {
      const sql = await openNodeDatabase(new Uint8Array(readFixture('chalkline.db')));

      const repository = createSqliteClimbRepository(await initializeDatabase(sql));

      expect(await repository.loadClimb(expectedClimb.id)).toMatchObject(expectedClimb);
    });

    test('its climb is listed with its status', async () => {
      const sql = await openNodeDatabase(new Uint8Array(readFixture('chalkline.db')));

      const repository = createSqliteClimbRepository(await initializeDatabase(sql));

      expect(await repository.listClimbs()).toMatchObject([
        { name: expectedClimb.name, status: 'project' },
      ]);
    });

    test('its .beta file imports with every row and photo', async () => {
      const device = await createRunningDevice();
      const file = new Uint8Array(readFixture('climb.beta'));
      const readEntry = (name) => Buffer.from(unzipSync(file)[name]).toString('hex');
      const { mediaDirectory, media, detailPhotos = [], ...expectedFields } = expectedClimb;
      const manifest = JSON.parse(strFromU8(unzipSync(file)['manifest.json']));
      const addContents = (items, rows) =>
        items.map((item, index) =>
          item.kind === 'link' ? item : { ...item, uri: readEntry(rows[index].uri) },
        );

      await importBytes(device, file);

      expect(await loadClimbContent(device, expectedClimb.id)).toMatchObject({
        ...expectedFields,
        photoUri: readEntry('media/wall.jpg'),
        media: addContents(media, manifest.media),
        detailPhotos: addContents(detailPhotos, manifest.detailPhotos),
      });
    });
  },
);

describe.each([
  [0, 0],
  [99, -1],
])('a fall that release 1.0.0 stored with deletedMoveIndex %i', (deletedMoveIndex, moveIndex) => {
  const readFixture = (name) => readFileSync(path.join(FIXTURES_DIRECTORY, '1.0.0', name));
  const { id, betas } = JSON.parse(readFixture('climb.json').toString());
  const expectedAttempts = [{ outcome: 'fell', moveId: betas[0].moves.at(moveIndex).id }];

  test('gets a move when the database opens', async () => {
    const sql = await openNodeDatabase(new Uint8Array(readFixture('chalkline.db')));
    await sql.runStatement('UPDATE Attempt SET moveId = NULL, deletedMoveIndex = ?', [
      deletedMoveIndex,
    ]);

    const repository = createSqliteClimbRepository(await initializeDatabase(sql));

    expect((await repository.loadClimb(id)).attempts).toMatchObject(expectedAttempts);
  });

  test('gets a move when its backup is imported', async () => {
    const device = await createRunningDevice();
    const entries = unzipSync(new Uint8Array(readFixture('climb.beta')));
    const manifest = JSON.parse(strFromU8(entries['manifest.json']));
    Object.assign(manifest.attempts[0], { moveId: null, deletedMoveIndex });

    await importBytes(
      device,
      zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) }),
    );

    expect((await device.repository.loadClimb(id)).attempts).toMatchObject(expectedAttempts);
  });
});
