import { createJpeg, createTestDevice } from '@test/support/testDevice';

import { stagePickedPhoto } from '../photos';

async function stageBytes({ services }, bytes) {
  await services.files.writeBytes('cache/picked', bytes);
  const onStaged = jest.fn();
  await stagePickedPhoto(services, 'cache/picked', onStaged);
  return onStaged.mock.lastCall[0];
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
