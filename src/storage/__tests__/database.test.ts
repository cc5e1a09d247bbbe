import { openNodeDatabase } from '@dev/node/nodeDatabase';
import { buildBeta, buildClimb, buildFullClimb, buildMoves, onHold } from '@test/support/builders';

import { initializeDatabase } from '../database';
import { MIGRATIONS } from '../migrations';
import { createSqliteClimbRepository } from '../sqliteClimbRepository';

let sql;

beforeEach(async () => {
  sql = await openNodeDatabase();
});

async function openRepository() {
  return createSqliteClimbRepository(await initializeDatabase(sql));
}

test('deleting a climb cascades to every table', async () => {
  const repository = await openRepository();
  await repository.putClimb(buildFullClimb({ id: 'climb' }));

  await repository.deleteClimb('climb');

  const tables = await sql.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const rows = await Promise.all(
    tables.map(({ name }) => sql.queryRows(`SELECT * FROM ${name}`, [])),
  );
  expect(rows).toEqual(Array(11).fill([]));
});

test('a transaction that violates a foreign key writes nothing', async () => {
  const repository = await openRepository();
  const climb = buildClimb({
    betas: [buildBeta({ moves: buildMoves({ LH: onHold('missing') }) })],
  });

  await expect(repository.putClimb(climb)).rejects.toThrow('FOREIGN KEY');

  expect(await repository.listClimbs()).toEqual([]);
});

test('overlapping transactions all commit', async () => {
  const repository = await openRepository();

  await Promise.all([repository.putClimb(buildFullClimb()), repository.putClimb(buildFullClimb())]);

  expect(await repository.listClimbs()).toHaveLength(2);
});

test('a full disk is reported as such, not as a failed rollback', async () => {
  const repository = await openRepository();
  await sql.executeScript('PRAGMA max_page_count = 1');

  await expect(
    repository.putClimb(buildClimb({ approachNotes: 'x'.repeat(100_000) })),
  ).rejects.toThrow('database or disk is full');
});

test('a database from a newer release is refused and left untouched', async () => {
  await sql.executeScript('PRAGMA user_version = 999');

  await expect(initializeDatabase(sql)).rejects.toMatchObject({ code: 'databaseTooNew' });

  expect(await sql.queryRows('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('moves stored in schema version 1 open with the default of each later field', async () => {
  await sql.executeScript(`${MIGRATIONS[0]}
    PRAGMA user_version = 1;
    INSERT INTO Climb VALUES ('climb', 'Old', 'sport', '', '', 'blank', NULL, 1000, 1500, 'climbs/a', '', '', 1, '', '');
    INSERT INTO Beta VALUES ('climb', 'beta', 0, 'Beta 1', '', '');
    INSERT INTO Move VALUES ('climb', 'move', 'beta', 0, 'dyno', 'Jump');`);

  const climb = await (await openRepository()).loadClimb('climb');

  expect(climb.betas[0].moves).toEqual([
    {
      id: 'move',
      limbs: {},
      technique: 'dyno',
      note: 'Jump',
      sectionName: null,
      protectionId: null,
      videoTimeMs: null,
      videoRect: null,
      joints: null,
      needsReview: false,
    },
  ]);
});
