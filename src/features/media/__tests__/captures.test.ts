import { truncateSync } from 'node:fs';

import { stagePickedFile } from '@/storage/pickedFiles';
import { handlePickedFile } from '@/store/handlePickedFile';
import { createRunningDevice } from '@test/support/betaFiles';
import { buildClimb } from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';

import { attachPickedFile } from '../services/attachMedia';

const CLIMB = buildClimb();

let device;
let capture;

beforeEach(async () => {
  device = await createRunningDevice();
  await device.repository.putClimb(CLIMB);
  await device.runtime.openClimbStore.getState().openClimb(CLIMB.id);
  device.setPickedMedia(buildVideoFile(), 'mov');
  const { uri } = await device.services.mediaPicker.pickMedia();
  capture = await stagePickedFile(device.services, uri, { kind: 'video', source: 'camera' });
});

const resizeCapture = (byteCount) =>
  truncateSync(`${device.rootDirectory}/${capture.path}`, byteCount);

/** Returns the message. */
async function attachCapture() {
  const { runtime } = device;
  await handlePickedFile(runtime, capture, () =>
    attachPickedFile(runtime, { climb: CLIMB }, capture),
  );
  return runtime.toastStore.getState().message?.text;
}

test('a capture that is attached has no other copy', async () => {
  await attachCapture();

  expect(device.listFiles()).toEqual([expect.stringContaining(CLIMB.mediaDirectory)]);
});

test.each([
  ['is over 200 MB', () => resizeCapture(201 * 2 ** 20), 'This video is 201 MB'],
  ['is unreadable', () => resizeCapture(10), 'not an MP4 or MOV'],
  [
    'does not fit on the disk',
    () => jest.spyOn(device.services.files, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC')),
    'Not enough space',
  ],
  [
    'cannot have its row written',
    () => jest.spyOn(device.runtime.repository, 'saveChanges').mockRejectedValue(new Error('I/O')),
    'could not be saved',
  ],
])('a capture that %s goes to the photo library', async (_name, injectFault, cause) => {
  injectFault();

  const message = await attachCapture();

  expect(message).toMatch(new RegExp(`${cause}.*saved to your photo library`, 's'));
  expect(device.listFiles()).toEqual([expect.stringMatching(/^external\/photos\/.*\.mov$/)]);
});

test('a capture that the photo library denies is kept outside the cache', async () => {
  resizeCapture(10);
  device.services.photoLibrary.saveFile = async () => 'denied';

  expect(await attachCapture()).toContain('What you shot is kept');
  expect(device.listFiles()).toEqual([expect.stringMatching(/^captures\//)]);
});
