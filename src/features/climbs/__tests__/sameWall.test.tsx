import { screen } from '@testing-library/react-native';

import { listFilePaths } from '@/domain/climbFiles';
import { buildDetailPhoto, buildFullClimb } from '@test/support/builders';
import { openClimb, pressControl, startApp } from '@test/support/renderApp';
import { createJpeg, createTestDevice } from '@test/support/testDevice';
import { layOutWall, tapWall } from '@test/support/wall';

let device;
let source;

beforeEach(async () => {
  device = await createTestDevice();
  source = await device.addPhotoClimb(
    buildFullClimb({
      name: 'Spray wall',
      location: 'Garage',
      detailPhotos: [buildDetailPhoto({ x: 0, y: 0, width: 0.2, height: 0.2 })],
    }),
  );
  for (const path of listFilePaths(source)) {
    await device.services.files.writeBytes(path, createJpeg());
  }
  await startApp(device);
  await openClimb('Spray wall');
  await pressControl('Climb menu');
  await pressControl('New climb on this wall');
});

async function saveClimb() {
  await pressControl('Next');
  await pressControl('Save');
  await screen.findByRole('tab', { name: 'Holds' });
  return device.loadLatestClimb();
}

test('a new climb on the same wall starts clean, at the same location', async () => {
  expect(await saveClimb()).toMatchObject({
    location: 'Garage',
    holds: [],
    protection: [],
    labels: [],
    betas: [],
    attempts: [],
    media: [],
  });
});

test('a tapped hold comes with its media', async () => {
  const [hold] = source.holds;
  await layOutWall();

  await tapWall(hold.x, hold.y);

  expect(await saveClimb()).toMatchObject({ holds: [hold], media: [{ ownerId: hold.id }] });
});

test('Keep all copies the holds and the protection', async () => {
  await pressControl('Keep all');

  expect(await saveClimb()).toMatchObject({ holds: source.holds, protection: source.protection });
});

test('the wall photo, the detail photo and the close-up are copied to the directory of the new climb', async () => {
  await pressControl('Keep all');

  const { mediaDirectory, photoUri, detailPhotos, media } = await saveClimb();

  expect((await device.services.files.listDirectory(mediaDirectory)).sort()).toEqual(
    [photoUri, detailPhotos[0].uri, media[0].uri].sort(),
  );
});
