import { addHolds, deleteHold } from '@/domain/edits/holds';
import { systemClock } from '@/services/Clock';
import { getErrorMessage } from '@/strings/getErrorMessage';
import { buildClimb, buildHold, buildMediaItem } from '@test/support/builders';
import { createMemoryClimbRepository } from '@test/support/memoryClimbRepository';
import { createTestDevice } from '@test/support/testDevice';

import { createOpenClimbStore } from '../openClimbStore';

const renameTo = (name) => (climb) => ({ ...climb, name });

async function openStore(climb = buildClimb({ name: 'Original' })) {
  const repository = createMemoryClimbRepository();
  const { files } = (await createTestDevice()).services;
  const messages = [];
  const store = createOpenClimbStore({
    clock: systemClock,
    repository,
    files,
    cleanDirectory: async () => undefined,
    reportError: (error) => messages.push(getErrorMessage(error)),
  });
  await repository.putClimb(climb);
  await store.getState().openClimb(climb.id);
  return {
    ...store.getState(),
    files,
    messages,
    saveChanges: jest.spyOn(repository, 'saveChanges'),
    getHistory: () => store.getState().history,
    loadStoredClimb: () => repository.loadClimb(climb.id),
  };
}

test('an edit is published before it is written', async () => {
  const store = await openStore();

  store.applyEdit(renameTo('Edited'));

  expect(store.getHistory().climb.name).toBe('Edited');
  expect(store.saveChanges).not.toHaveBeenCalled();
});

test('edits made faster than the writes are all stored, in order', async () => {
  const store = await openStore();

  for (const id of ['a', 'b', 'c']) {
    store.applyEdit((climb) => addHolds(climb, [buildHold({ id })]));
  }
  await store.flushEdits();

  expect((await store.loadStoredClimb()).holds.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('flushEdits resolves to true after a successful write', async () => {
  const store = await openStore();

  store.applyEdit(renameTo('Edited'));

  expect(await store.flushEdits()).toBe(true);
});

test('flushEdits resolves to false after a failed write', async () => {
  const store = await openStore();
  store.saveChanges.mockRejectedValueOnce(new Error('disk I/O error'));

  store.applyEdit(renameTo('Edited'));

  expect(await store.flushEdits()).toBe(false);
});

test('a failed write restores the saved climb and its history', async () => {
  const store = await openStore();
  store.saveChanges.mockRejectedValueOnce(new Error('disk I/O error'));

  store.applyEdit(renameTo('Edited'));
  await store.flushEdits();

  expect(store.getHistory()).toMatchObject({ climb: { name: 'Original' }, undoStack: [] });
});

test.each([
  ['disk I/O error', 'Your last change could not be saved, so it was undone.'],
  ['database or disk is full', 'Not enough space'],
])('a write that fails with "%s" reports "%s"', async (cause, expectedMessage) => {
  const store = await openStore();
  store.saveChanges.mockRejectedValueOnce(new Error(cause));

  store.applyEdit(renameTo('Edited'));
  await store.flushEdits();

  expect(store.messages).toEqual([expectedMessage]);
});

test('an edit past a limit is refused with a message that names the limit', async () => {
  const store = await openStore(
    buildClimb({ holds: Array.from({ length: 300 }, () => buildHold()) }),
  );

  expect(store.applyEdit((climb) => addHolds(climb, [buildHold()]))).toBe(false);
  expect(store.messages).toEqual(['A climb can have up to 300 holds.']);
});

test('the undo history holds at most 50 steps', async () => {
  const store = await openStore();
  for (let step = 1; step <= 60; step += 1) store.applyEdit(renameTo(`Step ${step}`));

  for (let step = 1; step <= 60; step += 1) store.undoEdit();

  expect(store.getHistory().climb.name).toBe('Step 10');
});

test('an edit after an undo discards the redo steps', async () => {
  const store = await openStore();
  store.applyEdit(renameTo('First'));
  store.undoEdit();

  store.applyEdit(renameTo('Second'));
  store.redoEdit();

  expect(store.getHistory().climb.name).toBe('Second');
});

test('a run of typing is one undo step', async () => {
  const store = await openStore();
  for (const name of ['A', 'Ar', 'Are']) store.applyEdit(renameTo(name), { coalesceKey: 'name' });

  store.undoEdit();

  expect(store.getHistory().climb.name).toBe('Original');
});

test('a run of typing is written once', async () => {
  const store = await openStore();

  for (const name of ['A', 'Ar', 'Are']) {
    store.applyEdit(renameTo(name), { coalesceKey: 'name' });
    await Promise.resolve();
  }
  await store.flushEdits();

  expect(store.saveChanges).toHaveBeenCalledTimes(1);
});

test('undo skips an edit that is not undoable', async () => {
  const store = await openStore();
  store.applyEdit((climb) => addHolds(climb, [buildHold()]));
  store.applyEdit(renameTo('In the form'), { isUndoable: false });

  store.undoEdit();

  expect(store.getClimb()).toMatchObject({ name: 'In the form', holds: [] });
});

describe('the close-up of a deleted hold', () => {
  const closeUp = buildMediaItem({ ownerId: 'hold' });
  let store;

  beforeEach(async () => {
    store = await openStore(
      buildClimb({ id: 'climb', holds: [buildHold({ id: 'hold' })], media: [closeUp] }),
    );
    await store.files.writeBytes(closeUp.uri, new Uint8Array(3));
    store.applyEdit((climb) => deleteHold(climb, 'hold'));
    await store.flushEdits();
  });

  test('stays on disk while an undo step refers to it', async () => {
    expect(await store.files.getSize(closeUp.uri)).toBe(3);
  });

  test('is removed when the climb is closed', async () => {
    await store.closeClimb('climb');

    expect(await store.files.getSize(closeUp.uri)).toBeNull();
  });
});
