import { buildClimb } from '@test/support/builders';
import { createJpeg, createTestDevice } from '@test/support/testDevice';

import { removeOrphanedFiles } from '../mediaFiles';
import { stagePickedPhoto } from '../photos';

test.each(['climbs/kept/orphan.jpg', 'climbs/deleted/wall.jpg', 'cache/staging/partial.mp4'])(
  'removeOrphanedFiles removes %s and keeps the referenced photo',
  async (orphanedPath) => {
    const device = await createTestDevice();
    await device.addPhotoClimb(buildClimb({ mediaDirectory: 'climbs/kept' }));
    await device.services.files.writeBytes(orphanedPath, new Uint8Array(1));

    await removeOrphanedFiles(device.services.files, device.repository);

    expect(device.listFiles()).toEqual(['climbs/kept/wall.jpg']);
  },
);

async function stageBytes({ services }, bytes) {
  await services.files.writeBytes('cache/picked', bytes);
  return stagePickedPhoto(services, services.files.getUri('cache/picked'));
}

test('stagePickedPhoto reduces the long side to 4096 pixels', async () => {
  const photo = await stageBytes(
    await createTestDevice(),
    createJpeg({ width: 8192, height: 100 }),
  );

  expect(photo).toMatchObject({ width: 4096, height: 50 });
});

test('stagePickedPhoto leaves no copy of the original', async () => {
  const device = await createTestDevice();

  const photo = await stageBytes(device, createJpeg());

  expect(device.listFiles()).toEqual([photo.path]);
});
