import { buildClimb } from '@test/support/builders';
import { createTestDevice } from '@test/support/testDevice';

import { startRuntime } from '../appRuntime';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  for (const id of 'abcdefghij') {
    await device.addPhotoClimb(buildClimb({ id, mediaDirectory: `climbs/${id}` }));
  }
});

test('startRuntime does not wait for every climb’s directory to be listed', async () => {
  const listDirectory = jest.spyOn(device.services.files, 'listDirectory');

  await startRuntime(device.services);

  expect(listDirectory).not.toHaveBeenCalledWith('climbs/j');
});

test('a climb that is opened during the scan has its directory cleaned first', async () => {
  await device.services.files.writeBytes('climbs/j/orphan.jpg', new Uint8Array(1));
  const { openClimbStore } = await startRuntime(device.services);

  await openClimbStore.getState().openClimb('j');

  expect(device.listFiles()).not.toContain('climbs/j/orphan.jpg');
});
