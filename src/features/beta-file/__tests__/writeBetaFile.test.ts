import { unzipSync } from 'fflate';

import { createTaskContext, TaskCancelledError } from '@/services/longTask';
import { addFullClimb, exportClimb, readManifest } from '@test/support/betaFiles';
import { buildClimb } from '@test/support/builders';
import { createTestDevice } from '@test/support/testDevice';

import { planBackup, writeBetaFile } from '../services/writeBetaFile';

test('the planned size is the size of the file', async () => {
  const device = await createTestDevice();
  const climb = await addFullClimb(device);

  const { byteCount } = await planBackup(device.services.files, climb);

  expect(await exportClimb(device, climb)).toHaveLength(byteCount);
});

test('the manifest has no path of the phone', async () => {
  const device = await createTestDevice();

  const manifest = readManifest(await exportClimb(device, await addFullClimb(device)));

  expect(manifest.climb.photoUri).toBe('media/wall.jpg');
  expect(JSON.stringify(manifest)).not.toContain('climbs/');
});

test('an onHold row has null coordinates', async () => {
  const device = await createTestDevice();

  const { limbs } = readManifest(await exportClimb(device, await addFullClimb(device)));

  expect(limbs[0]).toMatchObject({ limb: 'LH', state: 'onHold', x: null, y: null });
});

test.each([0, 512 * 1024, 600_000])('a file of %i bytes is stored whole', async (byteCount) => {
  const device = await createTestDevice();
  const climb = await addFullClimb(device);
  const bytes = new Uint8Array(byteCount).map((_, index) => index % 251);
  await device.services.files.writeBytes(climb.photoUri, bytes);

  const entries = unzipSync(await exportClimb(device, climb));

  expect(Buffer.compare(entries['media/wall.jpg'], bytes)).toBe(0);
});

test('cancelling leaves no file', async () => {
  const { services, listFiles } = await createTestDevice();
  const plan = await planBackup(services.files, buildClimb());
  const context = { ...createTaskContext(), signal: AbortSignal.abort() };

  await expect(writeBetaFile(services, plan, context)).rejects.toThrow(TaskCancelledError);

  expect(listFiles()).toEqual([]);
});

test('too little space is reported before writing', async () => {
  const { services } = await createTestDevice();
  services.files.getAvailableBytes = async () => 100;
  const plan = await planBackup(services.files, buildClimb());

  await expect(writeBetaFile(services, plan, createTaskContext())).rejects.toMatchObject({
    code: 'storageFull',
  });
});
