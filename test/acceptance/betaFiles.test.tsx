import { screen, waitFor } from '@testing-library/react-native';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  addFullClimb,
  createBetaFile,
  editManifest,
  exportClimb,
  listAppFiles,
  loadClimbContent,
  readManifest,
  setPickedFiles,
} from '@test/support/betaFiles';
import {
  buildBeta,
  buildClimb,
  buildMediaItem,
  buildMoves,
  onFreePoint,
} from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';
import { openClimb, pressControl, restartApp, startApp, typeText } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/testDevice';

async function pickFile(device, bytes) {
  setPickedFiles(device, { 'climb.beta': bytes });
  await pressControl('Import a .beta file');
}

async function waitForSharedFile({ services }, fileName) {
  const path = `external/shared/${fileName}`;
  await waitFor(async () => expect(await services.files.getSize(path)).toBeGreaterThan(0));
  return services.files.readBytes(path);
}

async function openShareSheetWithVideo(reportedVideoSize) {
  const device = await createTestDevice();
  const video = buildMediaItem({ ownerType: 'climb', ownerId: 'roof', kind: 'video' });
  await device.services.files.writeBytes(video.uri, buildVideoFile());
  await device.repository.putClimb(buildClimb({ id: 'roof', name: 'Roof', media: [video] }));
  await startApp(device);
  await openClimb('Roof');
  const { getSize } = device.services.files;
  device.services.files.getSize = async (path) =>
    path === video.uri ? reportedVideoSize : getSize(path);
  await pressControl('Share');
  return device;
}

test('acceptance 1: a fresh install shows the empty state with Create and Import', async () => {
  await startApp(await createTestDevice());

  expect(screen.getByRole('heading', { name: 'No climbs yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create a climb' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import a .beta file' })).toBeVisible();
});

test('acceptance 9: a shared climb imports on another device with everything but its attempts', async () => {
  const sender = await createTestDevice();
  const recipient = await createTestDevice();
  const { id } = await addFullClimb(sender, { name: 'Arête [V5]', skeletonScale: 1.25 });
  const expectedContent = await loadClimbContent(sender, id);
  expectedContent.attempts = [];
  await startApp(sender);
  await openClimb('Arête [V5]');

  await pressControl('Share');
  await pressControl(/^Share file/);
  const file = await waitForSharedFile(sender, 'Arête V5.beta');
  await restartApp(recipient);
  await pickFile(recipient, file);
  await screen.findByText('2 betas · 2 holds · 1 media item');
  await pressControl('Import');
  await screen.findByRole('button', { name: 'Edit Wall' });

  expect(await loadClimbContent(recipient, id)).toEqual(expectedContent);
});

test('acceptance 10: a renamed text file shows an error and adds no climb', async () => {
  const device = await createTestDevice();
  await startApp(device);

  await pickFile(device, strToU8('Left hand to the crimp'));

  expect(await screen.findByText('This file could not be read')).toBeVisible();
  expect(await device.repository.listClimbs()).toEqual([]);
  await pressControl('Back');
  await waitFor(() => expect(listAppFiles(device)).toEqual([]));
});

test('a file of a later version shows the update message', async () => {
  const device = await createTestDevice();
  await startApp(device);

  await pickFile(
    device,
    editManifest(await createBetaFile(), (manifest) => (manifest.version = 2)),
  );

  expect(await screen.findByText('Update the app to open this file')).toBeVisible();
});

test('the preview lists what is missing from the file', async () => {
  const device = await createTestDevice();
  const { 'manifest.json': manifest } = unzipSync(await createBetaFile());
  await startApp(device);

  await pickFile(device, zipSync({ 'manifest.json': manifest }));

  expect(await screen.findByText(/^1 media item is missing/)).toBeVisible();
  expect(screen.getByText(/^The wall photo is missing from the file/)).toBeVisible();
});

async function pickFileWithNewBetas(fields = {}) {
  const device = await createTestDevice();
  const climb = await addFullClimb(device, { name: 'Roof' });
  const betas = [0.1, 0.2].map((x) =>
    buildBeta({ name: `At ${x}`, moves: buildMoves({ LH: onFreePoint(x, 0.5) }) }),
  );
  const file = await exportClimb(device, { ...climb, betas, attempts: [], ...fields });
  await startApp(device);
  await pickFile(device, file);
  return device;
}

test('Add to mine adds the ticked betas, named after their sender', async () => {
  const device = await pickFileWithNewBetas();

  await pressControl(/^At 0.1/, 'checkbox');
  await typeText('From (optional)', 'Club');
  await pressControl('Add to mine');
  await screen.findByRole('button', { name: 'Edit Wall' });

  const { betas } = await device.loadLatestClimb();
  expect(betas.map(({ name }) => name)).toEqual(['Beta 1', 'Beta 2', 'At 0.2 (Club)']);
});

test('Add to a climb adds the betas of an unrelated file to the chosen climb', async () => {
  const device = await pickFileWithNewBetas({ id: 'other', name: 'Their roof' });

  await pressControl('Add to a climb…');
  await pressControl(/^Roof/);
  await pressControl('Add to mine');
  await screen.findByRole('button', { name: 'Edit Wall' });

  expect(await device.repository.listClimbs()).toMatchObject([{ name: 'Roof', betaCount: 4 }]);
});

test('the attempts of a file can be left out', async () => {
  const device = await createTestDevice();
  await startApp(device);
  await pickFile(device, await createBetaFile());

  await pressControl(/^1 logged attempt/, 'checkbox');
  await pressControl('Import');
  await screen.findByRole('button', { name: 'Edit Wall' });

  expect((await device.loadLatestClimb()).attempts).toEqual([]);
});

test('Keep both adds a numbered copy', async () => {
  const device = await createTestDevice();
  const file = await exportClimb(device, await addFullClimb(device, { name: 'Roof' }));
  await startApp(device);

  await pickFile(device, file);
  await pressControl('Keep both');

  expect(await screen.findByRole('heading', { name: 'Roof (2)' })).toBeVisible();
  expect(await device.repository.listClimbs()).toHaveLength(2);
});

test('a climb with videos can be shared without them', async () => {
  const device = await openShareSheetWithVideo(150 * 2 ** 20);
  await screen.findByRole('button', { name: 'Share with videos (150 MB)' });

  await pressControl('Share without videos (1 KB)');

  expect(readManifest(await waitForSharedFile(device, 'Roof.beta')).media).toEqual([]);
});

test('a climb over 4 GiB is offered only without its videos', async () => {
  await openShareSheetWithVideo(2 ** 32);

  expect(await screen.findByText(/4 GB, too big for one file/)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Share with/ })).toHaveAccessibleName(
    /without videos/,
  );
});
