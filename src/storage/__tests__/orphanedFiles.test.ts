import { buildClimb } from '@test/support/builders';
import { createTestDevice } from '@test/support/testDevice';

import { createOrphanedFileScan } from '../orphanedFiles';

let device;
let scan;
let reportError;

beforeEach(async () => {
  device = await createTestDevice();
  await device.addPhotoClimb(buildClimb({ mediaDirectory: 'climbs/kept' }));
  reportError = jest.fn();
  scan = createOrphanedFileScan(device.services.files, device.repository, reportError);
});

const writeFile = (path) => device.services.files.writeBytes(path, new Uint8Array(1));

test.each(['climbs/kept/orphan.jpg', 'climbs/deleted/wall.jpg', 'cache/staging/partial.mp4'])(
  'the scan removes %s and keeps the referenced photo',
  async (orphanedPath) => {
    await writeFile(orphanedPath);

    await scan.prepareScan();
    await scan.cleanAllDirectories();

    expect(device.listFiles()).toEqual(['climbs/kept/wall.jpg']);
  },
);

test('the scan keeps the directory of a climb that is being created', async () => {
  await scan.prepareScan();
  await writeFile('climbs/new/wall.jpg');

  await scan.cleanAllDirectories();

  expect(device.listFiles()).toEqual(['climbs/kept/wall.jpg', 'climbs/new/wall.jpg']);
});

test('the scan keeps a file that is written after its directory was cleaned', async () => {
  await scan.prepareScan();
  await scan.cleanDirectory('climbs/kept');
  await writeFile('climbs/kept/note.m4a');

  await scan.cleanAllDirectories();

  expect(device.listFiles()).toEqual(['climbs/kept/note.m4a', 'climbs/kept/wall.jpg']);
});

test('the scan removes nothing if the referenced paths cannot be read', async () => {
  const error = new Error('disk I/O error');
  jest.spyOn(device.repository, 'listFilePaths').mockRejectedValue(error);

  await scan.prepareScan();
  await scan.cleanAllDirectories();

  expect(device.listFiles()).toEqual(['climbs/kept/wall.jpg']);
  expect(reportError).toHaveBeenCalledWith(error);
});
