import { openNodeDatabase } from '@dev/node/nodeDatabase';
import { buildClimb } from '@test/support/builders';
import { createJpeg, createTestDevice } from '@test/support/testDevice';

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

describe('with a new database', () => {
  beforeEach(async () => {
    const { services } = device;
    await services.files.writeBytes('climbs/a/close-up.jpg', createJpeg({ width: 8, height: 8 }));
    await services.files.writeBytes('climbs/a/note.m4a', new Uint8Array(1));
    await services.files.writeBytes('climbs/a/send.mov', new Uint8Array(1));
    const sql = await openNodeDatabase();
    services.openDatabase = async () => sql;
  });

  test('each directory becomes a climb named Recovered, with its files', async () => {
    const { repository } = await startRuntime(device.services);

    const summaries = await repository.listClimbs();
    const { id } = summaries.find(({ mediaDirectory }) => mediaDirectory === 'climbs/a');
    expect(await repository.loadClimb(id)).toMatchObject({
      name: 'Recovered',
      photoUri: 'climbs/a/wall.jpg',
      photoWidth: 300,
      media: [{ kind: 'photo' }, { kind: 'voice' }, { kind: 'video' }],
    });
  });

  test('a recovery that fails is repeated at the next start', async () => {
    jest.spyOn(device.services.files, 'getSize').mockRejectedValueOnce(new Error('I/O error'));
    await expect(startRuntime(device.services)).rejects.toThrow('I/O error');

    const { repository } = await startRuntime(device.services);

    expect(await repository.listFilePaths()).toHaveLength(13);
  });
});
