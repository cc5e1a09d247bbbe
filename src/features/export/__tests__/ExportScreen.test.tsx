import { screen, waitFor } from '@testing-library/react-native';

import { TaskCancelledError } from '@/services/longTask';
import { buildBeta } from '@test/support/builders';
import { buildFiveMoveClimb } from '@test/support/exportFixtures';
import { openExportScreen } from '@test/support/exportScreen';
import { pressControl, startAppWithClimb } from '@test/support/renderApp';

function listFilesIn(device, directory) {
  return device.listFiles().filter((path) => path.startsWith(directory));
}

async function exportAs(formatName) {
  await pressControl(formatName, 'radio');
  await screen.findByRole('img', { name: /^Preview of the/ });
  await pressControl(`Export ${formatName.toLowerCase()}`);
}

/** Starts a video that writes part of its file and then runs until it is cancelled. */
async function startUnfinishedVideo(device) {
  device.services.videoEncoder.encodeVideo = async (_, path, { signal }) => {
    const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await device.services.files.writeBytes(path, Uint8Array.of(1));
    await abortEvent;
    throw new TaskCancelledError();
  };
  await exportAs('Video');
  await waitFor(() => expect(device.listFiles()).toContainEqual(expect.stringMatching(/mp4$/)));
}

async function saveVideoWithoutPhotoAccess(device) {
  device.services.photoLibrary.saveFile = async () => 'denied';
  await exportAs('Video');
  await pressControl('Save to device');
}

test('the PDF preview shows the first moves and counts the rest', async () => {
  await openExportScreen();

  expect(screen.getByText('Left hand up to crimp')).toBeVisible();
  expect(screen.getByText('and 2 more moves')).toBeVisible();
});

test.each([
  ['Video', 'mp4'],
  ['Picture', 'jpg'],
])('a %s is saved to the photo library', async (formatName, extension) => {
  const device = await openExportScreen();

  await exportAs(formatName);
  await pressControl('Save to device');

  await screen.findByText(`${formatName} saved to your photos`);
  expect(listFilesIn(device, 'external')).toEqual([
    `external/photos/Test climb Beta 1.${extension}`,
  ]);
});

test('a video of one section has only its moves', async () => {
  const climb = buildFiveMoveClimb();
  climb.betas[0].moves[3].sectionName = 'Crux';
  const { services } = await openExportScreen(climb);

  await pressControl('Video', 'radio');
  await pressControl('Crux', 'radio');
  await pressControl('Export video');
  await pressControl('Save to device');
  await screen.findByText('Video saved to your photos');

  const bytes = await services.files.readBytes('external/photos/Test climb Beta 1 Crux.mp4');
  expect(JSON.parse(Buffer.from(bytes).toString()).frameCount).toBe(48);
});

test('a tile of the Share sheet opens that format', async () => {
  await startAppWithClimb(buildFiveMoveClimb());

  await pressControl('Share');
  await pressControl('Picture');

  expect(await screen.findByRole('img', { name: 'Preview of the picture' })).toBeVisible();
});

test('the Share sheet offers no picture of an empty beta', async () => {
  await startAppWithClimb(buildFiveMoveClimb({ betas: [buildBeta()] }));

  await pressControl('Share');
  await screen.findByRole('button', { name: /^Share file/ });

  expect(screen.getByRole('button', { name: 'Picture' })).toBeDisabled();
});

test('denied photo access shows the settings prompt', async () => {
  await saveVideoWithoutPhotoAccess(await openExportScreen());

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('Share works without photo access', async () => {
  const device = await openExportScreen();
  device.services.sharing.shareFile = jest.fn(async () => undefined);
  await saveVideoWithoutPhotoAccess(device);

  await pressControl('Share');

  expect(device.services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/Test climb Beta 1\.mp4$/),
    'video/mp4',
  );
});

test('closing the directory picker does not claim that the PDF was saved', async () => {
  const device = await openExportScreen();
  device.services.sharing.pickDirectory = async () => null;

  await pressControl('Export PDF');
  await pressControl('Save to device');

  await screen.findByRole('button', { name: 'Save to device', disabled: false });
  expect(screen.queryByText('PDF saved')).toBeNull();
});

test('low storage shows "Not enough space"', async () => {
  const device = await openExportScreen();
  device.services.files.getAvailableBytes = async () => 1000;

  await pressControl('Export PDF');

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

test('Cancel removes the partial file', async () => {
  const device = await openExportScreen();
  await startUnfinishedVideo(device);

  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Export video' });
  expect(listFilesIn(device, 'cache/staging')).toEqual([]);
});

test('leaving the screen cancels the export', async () => {
  const device = await openExportScreen();
  await startUnfinishedVideo(device);

  await pressControl('Back');

  await waitFor(() => expect(listFilesIn(device, 'cache/staging')).toEqual([]));
});
