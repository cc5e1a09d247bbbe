import { unzipSync, zipSync } from 'fflate';

import { listFilePaths } from '@/domain/climbFiles';
import { createTaskContext, TaskCancelledError } from '@/services/longTask';
import {
  addFullClimb,
  createRunningDevice,
  editManifest,
  exportClimb,
  importBytes,
  importOverExisting,
  listAppFiles,
  readManifest,
  stageBytes,
} from '@test/support/betaFiles';
import { addJpegSegment } from '@test/support/buildPhotoFile';
import { buildVideoFile, LOCATION } from '@test/support/buildVideoFile';
import { createJpeg } from '@test/support/testDevice';

import { describeImportFailure } from '../rules/describeImportFailure';
import { importClimb } from '../services/importClimb';

let sender;
let recipient;
let climb;
let file;

beforeEach(async () => {
  sender = await createRunningDevice();
  recipient = await createRunningDevice();
  climb = await addFullClimb(sender);
  file = await exportClimb(sender, climb);
});

/** Imports the file with `bytes` as its one media item, and returns what is stored. */
async function importMedia(kind, bytes) {
  const entries = { ...unzipSync(file), 'media/photo-1.jpg': new Uint8Array(bytes) };
  await importBytes(
    recipient,
    editManifest(zipSync(entries), ({ media }) => (media[0].kind = kind)),
  );
  const { media } = await recipient.loadLatestClimb();
  return Buffer.from(await recipient.services.files.readBytes(media[0].uri));
}

test.each([
  [
    'big-endian EXIF',
    'Exif\0\0MM\0*\0\0\0\x08\0\x01\x88\x25\0\x04\0\0\0\x01\0\0\0\x1a\0\0\0\0\0\0 44.49N',
  ],
  [
    'little-endian EXIF',
    'Exif\0\0II*\0\x08\0\0\0\x01\0\x25\x88\x04\0\x01\0\0\0\x1a\0\0\0\0\0\0\0\0\0 44.49N',
  ],
  ['XMP', 'http://ns.adobe.com/xap/1.0/\0<rdf:Description exif:GPSLatitude="44.49N"/>'],
])('location metadata is removed from a photo with %s', async (_, metadata) => {
  const storedPhoto = await importMedia('photo', addJpegSegment(createJpeg(), metadata));

  expect(storedPhoto.includes('JFIF')).toBe(true);
  expect(storedPhoto.includes('44.49N')).toBe(false);
});

test.each(['video', 'voice'])('location metadata is removed from a %s file', async (kind) => {
  const storedFile = await importMedia(kind, buildVideoFile());

  expect(storedFile.includes('samples')).toBe(true);
  expect(storedFile.includes(LOCATION)).toBe(false);
});

test('a video that contains zip signatures keeps its bytes', async () => {
  const video = Buffer.from('start PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 end');
  await importMedia('video', video);
  const storedFile = await exportClimb(recipient, await recipient.loadLatestClimb());

  const { media } = await importOverExisting(sender, storedFile, 'replace');

  expect(Buffer.from(await sender.services.files.readBytes(media[0].uri))).toEqual(video);
});

test('a missing file keeps its row as a placeholder, also when shared again', async () => {
  const { 'media/photo-1.jpg': closeUp, ...entries } = unzipSync(file);

  await importBytes(recipient, zipSync(entries));

  const sharedFile = await exportClimb(recipient, await recipient.loadLatestClimb());
  expect(Object.keys(unzipSync(sharedFile))).toEqual(['manifest.json', 'media/wall.jpg']);
  expect(readManifest(sharedFile)).toEqual(readManifest(file));
});

test('no name from the file becomes a path', async () => {
  const name = '../../escaped.html';
  const renamedFile = editManifest(file, ({ media }) => (media[0].uri = name));

  await importBytes(recipient, zipSync({ ...unzipSync(renamedFile), [name]: createJpeg() }));

  const generatedPath = expect.stringMatching(/^climbs\/[\da-f-]{36}\/[\da-f-]{36}\.jpg$/);
  expect(listAppFiles(recipient)).toEqual([generatedPath, generatedPath]);
});

test('row ids that another climb uses leave that climb unchanged', async () => {
  await importBytes(sender, await exportClimb(sender, { ...climb, id: 'other', labels: [] }));

  expect(await sender.repository.listClimbs()).toHaveLength(2);
  expect(await sender.repository.loadClimb(climb.id)).toEqual(climb);
});

test('too little space is reported and nothing is written', async () => {
  recipient.services.files.getAvailableBytes = async () => 100;

  const { error } = await importBytes(recipient, file);

  expect(describeImportFailure(error).title).toBe('Not enough space');
  expect(listAppFiles(recipient)).toEqual([]);
});

test('a cancelled import writes no row or file', async () => {
  const archive = await stageBytes(recipient, file);
  const context = { ...createTaskContext(), signal: AbortSignal.abort() };

  await expect(importClimb(recipient.runtime, archive, 'duplicate', context)).rejects.toThrow(
    TaskCancelledError,
  );

  expect(await recipient.repository.listClimbs()).toEqual([]);
  expect(listAppFiles(recipient)).toEqual([]);
});

test('a duplicate has a new id, and the original id as its originId', async () => {
  const duplicate = await importOverExisting(sender, file, 'duplicate');

  expect(duplicate).toMatchObject({ id: expect.not.stringMatching(climb.id), originId: climb.id });
});

test('a duplicate shares no file with the original', async () => {
  const duplicate = await importOverExisting(sender, file, 'duplicate');

  expect(listAppFiles(sender)).toEqual([climb, duplicate].flatMap(listFilePaths).sort());
});

test('a duplicate keeps the ids of its rows', async () => {
  const duplicate = await importOverExisting(sender, file, 'duplicate');

  expect(duplicate).toMatchObject({ holds: climb.holds, betas: climb.betas });
});

test('replacing a climb removes its old files', async () => {
  const replacement = await importOverExisting(sender, file, 'replace');

  expect(listAppFiles(sender)).toEqual(listFilePaths(replacement).sort());
});
