import { fireEventAsync, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import {
  addFullClimb,
  exportClimb,
  loadClimbContent,
  setPickedFiles,
} from '@test/support/betaFiles';
import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildMediaItem,
  buildMove,
} from '@test/support/builders';
import { pressControl, restartApp, startApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

async function startBackup(device) {
  await startApp(device);
  await pressControl('Settings');
  await pressControl(/^Back up all climbs/);
}

function listSavedFiles(device) {
  return device.listFiles().filter((path) => path.startsWith('external/saved/'));
}

async function addVideoClimb(device, byteCount) {
  const video = buildMediaItem({ ownerType: 'climb', ownerId: 'roof', kind: 'video' });
  await device.services.files.writeBytes(video.uri, new Uint8Array(byteCount));
  await device.repository.putClimb(buildClimb({ id: 'roof', name: 'Roof', media: [video] }));
}

test('a backup writes one file per climb into a dated directory, also for equal names', async () => {
  const device = await createTestDevice();
  await device.repository.putClimb(buildClimb({ name: 'Roof' }));
  await device.repository.putClimb(buildClimb({ name: 'Roof' }));

  await startBackup(device);
  await screen.findByText('Backup finished');

  expect(device.listFiles().map((path) => path.replace(/\d{4}-\d\d-\d\d/, 'DATE'))).toEqual([
    'external/saved/Chalkline backup DATE/Roof (2).beta',
    'external/saved/Chalkline backup DATE/Roof.beta',
  ]);
});

test('a backup restores every climb on a new phone, attempts included', async () => {
  const oldPhone = await createTestDevice();
  const newPhone = await createTestDevice();
  const climbs = [await addFullClimb(oldPhone), await addFullClimb(oldPhone)];
  await startBackup(oldPhone);
  await screen.findByText('Backup finished');
  newPhone.services.documentPicker.pickFiles = async () =>
    listSavedFiles(oldPhone).map((path) => ({ uri: oldPhone.services.files.getUri(path) }));

  await restartApp(newPhone);
  await pressControl('Settings');
  await pressControl(/^Restore or import climbs/);
  await screen.findByText('2 added');

  for (const { id } of climbs) {
    expect(await loadClimbContent(newPhone, id)).toEqual(await loadClimbContent(oldPhone, id));
  }
});

test('importing several files sums up what was added, skipped and refused', async () => {
  const device = await createTestDevice();
  const existingClimb = buildClimb();
  await device.repository.putClimb(existingClimb);
  setPickedFiles(device, {
    'notes.txt': strToU8('Not a climb'),
    'existing.beta': await exportClimb(device, existingClimb),
    'new.beta': await exportClimb(device, buildClimb({ name: 'Slab' })),
  });
  await startApp(device);

  await pressControl('Import a .beta file');
  await pressControl('Skip');

  expect(await screen.findByText('1 added, 1 skipped, 1 refused')).toBeVisible();
  expect(screen.getByText('notes.txt')).toBeVisible();
  await pressControl('Done');
  expect(await screen.findByText('Slab')).toBeVisible();
});

test('importing several files can add a backup’s attempts to a stored climb', async () => {
  const device = await createTestDevice();
  const climb = buildClimb();
  await device.repository.putClimb(climb);
  setPickedFiles(device, {
    'existing.beta': await exportClimb(device, { ...climb, attempts: [buildAttempt()] }),
    'new.beta': await exportClimb(device, buildClimb()),
  });
  await startApp(device);

  await pressControl('Import a .beta file');
  await pressControl('Add to mine');

  expect(await screen.findByText('Added to yours: 1 logged attempt')).toBeVisible();
  expect((await device.repository.loadClimb(climb.id)).attempts).toHaveLength(1);
});

test.each(['stored', 'new'])(
  'files of one %s climb each take their sender’s name',
  async (kind) => {
    const device = await createTestDevice();
    const climb = buildClimb();
    if (kind === 'stored') await device.repository.putClimb(climb);
    const exportWithBeta = (note) =>
      exportClimb(device, {
        ...climb,
        betas: [buildBeta({ name: 'Beta 1', moves: [buildMove({ note })] })],
      });
    setPickedFiles(device, {
      'a.beta': await exportWithBeta('Slow'),
      'b.beta': await exportWithBeta('Fast'),
    });
    await startApp(device);

    await pressControl('Import a .beta file');
    const [firstField, secondField] = await screen.findAllByLabelText('From (optional)');
    await fireEventAsync.changeText(firstField, 'Ana');
    await fireEventAsync.changeText(secondField, 'Ben');
    await pressControl('Add to mine');
    await screen.findByText(/added to yours$/);

    const { betas } = await device.repository.loadClimb(climb.id);
    expect(betas.map(({ name }) => name)).toEqual(['Beta 1 (Ana)', 'Beta 1 (Ben)']);
  },
);

test('importing several files names the climb that lacks media', async () => {
  const device = await createTestDevice();
  const video = buildMediaItem({ ownerType: 'climb', ownerId: 'roof', kind: 'video' });
  setPickedFiles(device, {
    'roof.beta': await exportClimb(device, buildClimb({ id: 'roof', media: [video] })),
    'slab.beta': await exportClimb(device, buildClimb()),
  });
  await startApp(device);

  await pressControl('Import a .beta file');

  expect(await screen.findByText('Added, with 1 media item missing from the file')).toBeVisible();
});

test('cancelling an import of several files does not wait for a slow copy', async () => {
  const device = await createTestDevice();
  setPickedFiles(device, { 'first.beta': strToU8(''), 'second.beta': strToU8('') });
  device.services.stageSourceFile = () => new Promise(() => undefined);
  await startApp(device);
  await pressControl('Import a .beta file');

  await pressControl('Cancel');

  expect(await screen.findByText('Stopped with 2 files to go.')).toBeVisible();
});

test('a backup goes on after a climb that fails, and names it with the cause', async () => {
  const device = await createTestDevice();
  await device.addPhotoClimb(buildClimb({ name: 'Roof', updatedAt: '2027-01-01T00:00:00.000Z' }));
  await device.repository.putClimb(buildClimb({ name: 'Slab' }));
  device.services.files.getAvailableBytes = async () => 1000;

  await startBackup(device);

  expect(await screen.findByText('Not saved (not enough space): “Roof”')).toBeVisible();
  expect(listSavedFiles(device)).toEqual([expect.stringContaining('Slab.beta')]);
});

test('a tap beside the dialog does not stop a backup', async () => {
  const device = await createTestDevice();
  await device.repository.putClimb(buildClimb());
  let resumeBackup;
  const availableBytes = new Promise((resolve) => (resumeBackup = () => resolve(null)));
  device.services.files.getAvailableBytes = () => availableBytes;
  await startBackup(device);

  await fireEventAsync.press(await screen.findByTestId('scrim', { includeHiddenElements: true }));
  resumeBackup();

  expect(await screen.findByText('Backup finished')).toBeVisible();
});

test('Settings shows when the last backup was made, also after a restart', async () => {
  const device = await createTestDevice();
  await device.repository.putClimb(buildClimb());
  await startBackup(device);
  await screen.findByText('Backup finished');

  await restartApp(device);
  await pressControl('Settings');

  expect(await screen.findByText('Last backup: Today · 1 climb')).toBeVisible();
});

test('a climb over 4 GiB is backed up without its videos, with a warning', async () => {
  const device = await createTestDevice();
  await addVideoClimb(device, 1);
  device.services.files.getSize = async () => 2 ** 32;

  await startBackup(device);

  expect(
    await screen.findByText('Saved without videos (too big for one file): “Roof”'),
  ).toBeVisible();
  expect(listSavedFiles(device)).toHaveLength(1);
});

test('Settings shows the storage that the database and the files use', async () => {
  const device = await createTestDevice();
  await addVideoClimb(device, 3 * 2 ** 20);
  await startApp(device);

  await pressControl('Settings');

  expect(await screen.findByText('3.1 MB used')).toBeVisible();
});
