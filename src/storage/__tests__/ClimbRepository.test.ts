import { deleteBeta, editBeta } from '@/domain/edits/betas';
import { deleteHold } from '@/domain/edits/holds';
import { deleteMove, reorderMove, resetLimb } from '@/domain/edits/moves';
import { deleteProtection } from '@/domain/edits/protection';
import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildFullClimb,
  buildHold,
  buildMediaItem,
  buildMove,
  buildMoves,
  buildProtection,
  onFreePoint,
  onHold,
} from '@test/support/builders';
import { createMemoryClimbRepository } from '@test/support/memoryClimbRepository';
import { createTestDevice } from '@test/support/testDevice';

const editFirstBeta = (edit) => (climb) => editBeta(climb, climb.betas[0].id, edit);

describe.each([
  ['SQLite', async () => (await createTestDevice()).repository],
  ['in-memory', async () => createMemoryClimbRepository()],
])('the %s repository', (_name, createRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await createRepository();
  });

  test('loadClimb returns a stored climb with every table', async () => {
    const climb = buildFullClimb();
    await repository.putClimb(climb);

    expect(await repository.loadClimb(climb.id)).toEqual(climb);
  });

  test.each(['007', 'null', '[1,2]', `"it's" \\`, '岩🧗'])(
    'loadClimb returns a limb whose move and hold have the id %s',
    async (id) => {
      const moves = [buildMove({ id, limbs: { LH: onHold(id) } })];
      const climb = buildClimb({ holds: [buildHold({ id })], betas: [buildBeta({ moves })] });
      await repository.putClimb(climb);

      expect(await repository.loadClimb(climb.id)).toEqual(climb);
    },
  );

  test('loadClimb returns the exact coordinates of free points', async () => {
    const moves = buildMoves({ LH: onFreePoint(0.1 + 0.2, 1e-7), RH: onFreePoint(0, 1) });
    const climb = buildClimb({ betas: [buildBeta({ moves })] });
    await repository.putClimb(climb);

    expect(await repository.loadClimb(climb.id)).toEqual(climb);
  });

  test('loadClimb returns null for an unknown id', async () => {
    expect(await repository.loadClimb('unknown')).toBeNull();
  });

  test('putClimb replaces all rows of the climb with the same id', async () => {
    await repository.putClimb(buildFullClimb({ id: 'same' }));
    const replacement = buildClimb({ id: 'same' });

    await repository.putClimb(replacement);

    expect(await repository.loadClimb('same')).toEqual(replacement);
  });

  test('listClimbs puts the most recently edited climb first', async () => {
    await repository.putClimb(buildClimb({ name: 'Older', updatedAt: '2026-01-01T00:00:00.000Z' }));
    await repository.putClimb(buildClimb({ name: 'Newer', updatedAt: '2026-02-01T00:00:00.000Z' }));

    expect(await repository.listClimbs()).toMatchObject([{ name: 'Newer' }, { name: 'Older' }]);
  });

  describe('listClimbs derives the progress', () => {
    const betas = [buildMoves({}, {}, {}, {}), buildMoves({}, {}, {})].map((moves) =>
      buildBeta({ moves }),
    );
    const buildFall = ({ id, moves }, moveIndex, fields = {}) =>
      buildAttempt({ betaId: id, outcome: 'fell', moveId: moves[moveIndex].id, ...fields });

    test.each([
      ['no attempt', [], { status: 'untried' }],
      [
        'a flash',
        [buildAttempt(), buildFall(betas[0], 1)],
        { status: 'flashed', maxMoveIndex: null },
      ],
      ['a send', [buildFall(betas[0], 1), buildAttempt()], { status: 'sent' }],
      ['a link to the top', [buildAttempt({ startPoint: { x: 0, y: 0 } })], { status: 'project' }],
      [
        'falls on two betas',
        [
          buildFall(betas[0], 3),
          buildFall(betas[1], 1),
          buildFall(betas[1], 0),
          buildAttempt({ outcome: 'fell' }),
        ],
        { maxMoveIndex: 1, moveCount: 3 },
      ],
      [
        'the fall of a link',
        [buildFall(betas[0], 3, { startMoveId: betas[0].moves[1].id })],
        { maxMoveIndex: null },
      ],
    ])('of %s', async (_log, attempts, expectedProgress) => {
      await repository.putClimb(buildClimb({ betas, attempts }));

      expect(await repository.listClimbs()).toMatchObject([expectedProgress]);
    });
  });

  test('listClimbs has rings for the holds and the free points', async () => {
    const holds = [buildHold({ x: 0.5, y: 0.25, size: 0.125 })];
    const betas = [buildBeta({ moves: buildMoves({ LH: onFreePoint(0.75, 0.5) }) })];
    await repository.putClimb(buildClimb({ holds, betas }));

    const [{ rings }] = await repository.listClimbs();

    expect(rings).toEqual([
      [500, 250, 125],
      [750, 500, 0],
    ]);
  });

  test('listClimbs has rings for the protection if nothing else is marked', async () => {
    await repository.putClimb(buildClimb({ protection: [buildProtection({ x: 0.5, y: 0.25 })] }));

    expect(await repository.listClimbs()).toMatchObject([{ rings: [[500, 250, 0]] }]);
  });

  test('listClimbs counts betas', async () => {
    await repository.putClimb(buildClimb({ betas: [buildBeta(), buildBeta()] }));

    expect(await repository.listClimbs()).toMatchObject([{ betaCount: 2 }]);
  });

  test.each([
    ['a name with SQL in it', (climb) => ({ ...climb, name: "'); DROP TABLE Climb; --" })],
    ['a deleted hold', (climb) => deleteHold(climb, climb.holds[0].id)],
    ['deleted protection', (climb) => deleteProtection(climb, climb.protection[0].id)],
    ['a deleted beta', (climb) => deleteBeta(climb, climb.betas[0].id)],
    ['a removed photo alignment', (climb) => ({ ...climb, photoAlignment: null })],
    ['a renamed beta', editFirstBeta((beta) => ({ ...beta, name: 'Tall' }))],
    ['reordered moves', editFirstBeta((beta) => reorderMove(beta, beta.moves[0].id, 1))],
    ['a deleted move that has a fall', editFirstBeta((beta) => deleteMove(beta, beta.moves[1].id))],
    ['a reset limb', editFirstBeta((beta) => resetLimb(beta, beta.moves[1].id, 'LF'))],
  ])('saveChanges stores %s', async (_change, edit) => {
    const climb = buildFullClimb();
    await repository.putClimb(climb);
    const editedClimb = edit(climb);

    await repository.saveChanges(climb, editedClimb);

    expect(await repository.loadClimb(climb.id)).toEqual(editedClimb);
  });

  test('saveChanges does not recreate a deleted climb', async () => {
    const climb = buildClimb();
    await repository.putClimb(climb);
    await repository.deleteClimb(climb.id);

    const result = repository.saveChanges(climb, { ...climb, name: 'Edited' });

    await expect(result).rejects.toMatchObject({ code: 'climbNotFound' });
    expect(await repository.listClimbs()).toEqual([]);
  });

  test('saveChanges does not overwrite the replacement of a climb', async () => {
    const climb = buildClimb({ id: 'same', mediaDirectory: 'climbs/old' });
    const replacement = buildClimb({ id: 'same', mediaDirectory: 'climbs/new' });
    await repository.putClimb(replacement);

    const result = repository.saveChanges(climb, { ...climb, name: 'Edited' });

    await expect(result).rejects.toMatchObject({ code: 'climbNotFound' });
    expect(await repository.loadClimb('same')).toEqual(replacement);
  });

  test('deleteClimb leaves another climb that has the same row ids', async () => {
    const climb = buildFullClimb();
    await repository.putClimb(climb);
    await repository.putClimb({ ...climb, id: 'twin' });

    await repository.deleteClimb('twin');

    expect(await repository.loadClimb('twin')).toBeNull();
    expect(await repository.loadClimb(climb.id)).toEqual(climb);
  });

  test('listFilePaths lists photos and media files but not links', async () => {
    const media = [
      buildMediaItem({ ownerId: 'climb', kind: 'video', uri: 'climbs/a/video.mp4' }),
      buildMediaItem({ ownerId: 'climb', kind: 'link', uri: 'https://example.org/' }),
    ];
    await repository.putClimb(buildClimb({ photoUri: 'climbs/a/wall.jpg', media }));

    expect(await repository.listFilePaths()).toEqual(['climbs/a/wall.jpg', 'climbs/a/video.mp4']);
  });
});
