import { unzipSync, zipSync } from 'fflate';

import { createTaskContext, TaskCancelledError } from '@/services/longTask';
import {
  addFullClimb,
  createRunningDevice,
  exportClimb,
  importBytes,
  listAppFiles,
  readManifest,
  stageBytes,
} from '@test/support/betaFiles';
import { addJpegSegment, buildPng } from '@test/support/buildPhotoFile';
import { buildVideoFile, LOCATION } from '@test/support/buildVideoFile';
import { createJpeg } from '@test/support/testDevice';

import { describeOmittedFiles } from '../rules/describeClimb';
import { describeImportFailure } from '../rules/describeImportFailure';
import { extractWallPhotos } from '../services/extractFiles';
import { planSharing } from '../services/planSharing';
import { stageArchive } from '../services/stageArchive';
import { writeBetaFile } from '../services/writeBetaFile';

const ENTRY_NAMES = {
  wall: 'media/wall.jpg',
  closeUp: 'media/photo-1.jpg',
  detail: 'media/photo-2.jpg',
};
const DETAIL_PHOTO = {
  id: 'detail',
  uri: 'detail.jpg',
  width: 8,
  height: 8,
  corners: Array(4).fill({ x: 0, y: 0 }),
};

let device;

beforeEach(async () => {
  device = await createRunningDevice();
});

async function importWithPhoto(role, bytes) {
  const sender = await createRunningDevice();
  const file = await exportClimb(
    sender,
    await addFullClimb(sender, { detailPhotos: [DETAIL_PHOTO] }),
  );
  const entries = { ...unzipSync(file), [ENTRY_NAMES.detail]: createJpeg(DETAIL_PHOTO) };
  return importBytes(device, zipSync({ ...entries, [ENTRY_NAMES[role]]: new Uint8Array(bytes) }));
}

test.each(Object.keys(ENTRY_NAMES))('a damaged %s photo is imported as missing', async (role) => {
  const result = await importWithPhoto(role, Buffer.from('ftypheic exif:GPSLatitude'));

  expect(result).toMatchObject({ status: 'added', missingFileCount: 1 });
  expect(listAppFiles(device)).toHaveLength(2);
});

test('a photo of 256 megapixels is refused without being decoded', async () => {
  const encodeJpeg = jest.spyOn(device.services.imageProcessor, 'encodeJpeg');

  const { error } = await importWithPhoto('wall', buildPng(16_000, 16_000));

  expect(describeImportFailure(error).message).toBe('A photo in it is over 110 megapixels.');
  expect(encodeJpeg).not.toHaveBeenCalled();
});

test.each([
  ['wall', [40, 30], { photoWidth: 40, photoHeight: 30 }],
  ['wall', [8192, 16], { photoWidth: 4096, photoHeight: 8 }],
  ['detail', [4096, 16], { detailPhotos: [{ width: 2048, height: 8 }] }],
])('a %s photo of %j gives %j, whatever the manifest says', async (role, size, expected) => {
  await importWithPhoto(role, buildPng(...size));

  expect(await device.loadLatestClimb()).toMatchObject(expected);
});

test('a preview extracts the detail photos', async () => {
  const climb = await addFullClimb(device, { detailPhotos: [DETAIL_PHOTO] });
  const entries = unzipSync(await exportClimb(device, climb));
  const file = zipSync({ ...entries, [ENTRY_NAMES.detail]: createJpeg(DETAIL_PHOTO) });
  const archive = await stageBytes(device, file);

  const { detailPhotos } = await extractWallPhotos(device.runtime, archive, createTaskContext());

  expect(await device.services.files.getSize(detailPhotos[0].uri)).toBeGreaterThan(0);
});

test('Cancel does not wait for the copy of the archive, which is removed when it ends', async () => {
  const controller = new AbortController();
  const removePath = jest.spyOn(device.services.files, 'removePath');
  let finishCopy;
  device.services.stageSourceFile = () => new Promise((resolve) => (finishCopy = resolve));
  const task = stageArchive(device.services, {}, 'cache/import', createTaskContext(controller));

  controller.abort();
  await expect(task).rejects.toThrow(TaskCancelledError);
  await finishCopy();

  expect(removePath).toHaveBeenCalledWith('cache/import');
});

describe('sharing a stored file that has a location', () => {
  async function shareMedia(kind, bytes) {
    const storedClimb = await addFullClimb(device);
    const climb = { ...storedClimb, media: [{ ...storedClimb.media[0], kind }] };
    await device.services.files.writeBytes(climb.media[0].uri, bytes);
    const { fullPlan, omittedPaths } = await planSharing(
      device.services,
      climb,
      createTaskContext(),
    );
    const path = await writeBetaFile(device.services, fullPlan, createTaskContext());
    return {
      file: await device.services.files.readBytes(path),
      message: describeOmittedFiles(climb, omittedPaths),
    };
  }

  test.each([
    ['photo', Buffer.concat([addJpegSegment(createJpeg(), LOCATION), buildVideoFile()])],
    ['video', Buffer.concat([buildVideoFile(), Buffer.from(LOCATION)])],
    ['voice', buildVideoFile('M4A ')],
  ])('erases it from a %s file', async (kind, bytes) => {
    const { file } = await shareMedia(kind, bytes);

    expect(Object.keys(unzipSync(file))).toHaveLength(3);
    expect(Buffer.from(file).includes(LOCATION)).toBe(false);
  });

  test('omits and names a WebM', async () => {
    const { file, message } = await shareMedia('video', Buffer.from(`\x1aE webm ${LOCATION}`));

    expect(readManifest(file).media).toEqual([]);
    expect(Buffer.from(file).includes(LOCATION)).toBe(false);
    expect(message).toContain('Left out: “Video 1”.');
  });
});
