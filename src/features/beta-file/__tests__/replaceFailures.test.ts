import { createTaskContext } from '@/services/longTask';
import {
  addFullClimb,
  createRunningDevice,
  exportClimb,
  listAppFiles,
  loadClimbContent,
  stageBytes,
} from '@test/support/betaFiles';
import { interceptCalls } from '@test/support/interceptCalls';

import { importClimb } from '../services/importClimb';

test('a failure at any file or database call up to the commit leaves the stored climb unchanged', async () => {
  const device = await createRunningDevice();
  const climb = await addFullClimb(device, { name: 'Old' });
  const archive = await stageBytes(device, await exportClimb(device, { ...climb, name: 'New' }));
  const expectedContent = await loadClimbContent(device, climb.id);
  const expectedFiles = listAppFiles(device);

  const failedCalls = [];
  let callsUntilFailure = Infinity;
  function failWhenDue(invoke, name, [firstParameter]) {
    callsUntilFailure -= 1;
    if (callsUntilFailure !== 0) return invoke();
    failedCalls.push(firstParameter === 'COMMIT' ? 'COMMIT' : name);
    throw new Error('Injected failure');
  }
  interceptCalls(device.services.files, failWhenDue);
  interceptCalls(await device.services.openDatabase(), failWhenDue);

  while (!failedCalls.includes('COMMIT')) {
    callsUntilFailure = failedCalls.length + 1;

    await expect(
      importClimb(device.runtime, archive, 'replace', createTaskContext()),
    ).rejects.toThrow('Injected failure');

    expect(await loadClimbContent(device, climb.id)).toEqual(expectedContent);
    expect(listAppFiles(device).filter((path) => !path.startsWith('cache/'))).toEqual(
      expectedFiles,
    );
  }
  expect(failedCalls).toEqual(expect.arrayContaining(['read', 'write', 'close', 'runStatement']));
});

test('a failure to remove the old files does not undo the replacement', async () => {
  const device = await createRunningDevice();
  const climb = await addFullClimb(device, { name: 'Old' });
  const archive = await stageBytes(device, await exportClimb(device, { ...climb, name: 'New' }));
  const oldContent = await loadClimbContent(device, climb.id);
  const { removePath } = device.services.files;
  device.services.files.removePath = (path) =>
    path === climb.mediaDirectory
      ? Promise.reject(new Error('Injected failure'))
      : removePath(path);

  await importClimb(device.runtime, archive, 'replace', createTaskContext());

  expect(await loadClimbContent(device, climb.id)).toEqual({ ...oldContent, name: 'New' });
});
