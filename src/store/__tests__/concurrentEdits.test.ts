import { buildClimb } from '@test/support/builders';
import { createTestDevice } from '@test/support/testDevice';

import { startRuntime } from '../appRuntime';

const roof = buildClimb({ id: 'roof', name: 'Roof', mediaDirectory: 'climbs/roof' });
const slab = buildClimb({ id: 'slab', name: 'Slab', mediaDirectory: 'climbs/slab' });
const renameClimb = (climb) => ({ ...climb, name: 'Edited' });

let repository;
let actions;
let getOpenClimb;

beforeEach(async () => {
  const runtime = await startRuntime((await createTestDevice()).services);
  repository = runtime.repository;
  actions = runtime.openClimbStore.getState();
  getOpenClimb = () => runtime.openClimbStore.getState().history.climb;
  await repository.putClimb(roof);
  await repository.putClimb(slab);
  await actions.openClimb('roof');
});

test.each(['slab', 'roof'])('an edit made while "%s" is being read is stored', async (climbId) => {
  const { loadClimb } = repository;
  jest.spyOn(repository, 'loadClimb').mockImplementationOnce(async () => {
    const climb = await loadClimb(climbId);
    actions.applyEdit(renameClimb);
    return climb;
  });

  await actions.openClimb(climbId);
  await actions.flushEdits();

  expect((await repository.loadClimb('roof')).name).toBe('Edited');
});

test('applyEditToClimb edits its own climb after another has been opened', async () => {
  await actions.openClimb('slab');

  await actions.applyEditToClimb(roof, renameClimb);

  expect((await repository.loadClimb('roof')).name).toBe('Edited');
  expect(getOpenClimb().name).toBe('Slab');
});

test('applyEditToClimb is an undo step of the open climb', async () => {
  await actions.applyEditToClimb(roof, renameClimb);
  expect(getOpenClimb().name).toBe('Edited');

  actions.undoEdit();

  expect(getOpenClimb().name).toBe('Roof');
});

test('applyEditToClimb does not recreate a deleted climb', async () => {
  await repository.deleteClimb('roof');

  await expect(actions.applyEditToClimb(roof, renameClimb)).rejects.toThrow(
    'Saving climb roof failed',
  );

  expect(await repository.loadClimb('roof')).toBeNull();
});

test('applyEditToClimb rejects an edit to a climb that has been replaced', async () => {
  await repository.putClimb({ ...roof, mediaDirectory: 'climbs/imported' });
  await actions.openClimb('roof');

  const result = actions.applyEditToClimb(roof, renameClimb);

  await expect(result).rejects.toMatchObject({ code: 'climbNotFound' });
});
