import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { remapIds } from '@/domain/edits/remapIds';
import { createTaskContext } from '@/services/longTask';
import { readImageSize } from '@/storage/loadImage';
import {
  addFullClimb,
  createRunningDevice,
  createSourceFile,
  exportClimb,
  loadClimbContent,
  readArchiveBytes,
  stageBytes,
} from '@test/support/betaFiles';
import { buildDetailPhoto } from '@test/support/builders';
import { climbArbitrary } from '@test/support/climbArbitrary';
import { createJpeg } from '@test/support/testDevice';

import { IDENTITY_ALIGNMENT } from '../merge/canvasAlignment';
import { getDefaultMergeOptions } from '../merge/mergeClimbs';
import { mergeArchive, mergeWithDefaults, planMerge } from '../services/mergeArchive';
import { previewImport, previewMergedWall } from '../services/previewImport';

async function mergeBytes(device, climbId, bytes) {
  const archive = await stageBytes(device, bytes);
  return mergeWithDefaults(device.runtime, archive, climbId, createTaskContext());
}

async function createBackedUpClimb() {
  const device = await createRunningDevice();
  const climb = await addFullClimb(device);
  const { updatedAt, ...content } = await loadClimbContent(device, climb.id);
  return { device, climb, content, backup: await exportClimb(device, climb) };
}

test('a backup brings back deleted rows with their files', async () => {
  const { device, climb, content, backup } = await createBackedUpClimb();
  await device.repository.putClimb({ ...climb, betas: [], attempts: [], media: [] });

  await mergeBytes(device, climb.id, backup);

  expect(await loadClimbContent(device, climb.id)).toMatchObject(content);
});

test('a backup brings back the missing file of a row that I have', async () => {
  const { device, climb, content, backup } = await createBackedUpClimb();
  await device.services.files.removePath(climb.media[0].uri);

  await mergeBytes(device, climb.id, backup);

  expect(await loadClimbContent(device, climb.id)).toMatchObject(content);
});

async function mergeIntoBlankCopy(climb, backup) {
  const device = await createRunningDevice();
  await device.repository.putClimb({ ...climb, canvasType: 'blank', photoUri: null });
  await mergeBytes(device, climb.id, backup);
  return { device, merged: await device.repository.loadClimb(climb.id) };
}

test('my blank canvas gets their wall photo as a detail photo', async () => {
  const { climb, backup } = await createBackedUpClimb();

  const { device, merged } = await mergeIntoBlankCopy(climb, backup);

  const addedPhotos = merged.detailPhotos.slice(climb.detailPhotos.length);
  expect(addedPhotos).toMatchObject([{ width: 30, height: 40 }]);
  expect(await device.services.files.getSize(addedPhotos[0].uri)).toBeGreaterThan(0);
});

test('the preview of a merge has each added photo as a staged file', async () => {
  const { device, climb } = await createBackedUpClimb();
  const { files, createId } = device.services;
  const area = { x: 0.2, y: 0.2, width: 0.4, height: 0.2 };
  const detailPhoto = buildDetailPhoto(area, { uri: `${climb.mediaDirectory}/crux.jpg` });
  await files.writeBytes(detailPhoto.uri, createJpeg({ width: 20, height: 10 }));
  const file = await exportClimb(device, { ...climb, detailPhotos: [detailPhoto] });
  await device.repository.putClimb({
    ...climb,
    canvasType: 'blank',
    photoUri: null,
    detailPhotos: [],
  });
  const sourceFile = await createSourceFile(device, file);
  const preview = await previewImport(device.runtime, sourceFile, 'staged', createTaskContext());

  const { detailPhotos } = previewMergedWall(preview, preview.merge.plan.diff, createId);

  const readSize = async ({ uri }) => readImageSize(Skia, await files.readBytes(uri));
  expect(await Promise.all(detailPhotos.map(readSize))).toEqual([
    { width: 30, height: 40 },
    { width: 20, height: 10 },
  ]);
});

test('my wall photo does not come back as a detail photo', async () => {
  const { device, climb, backup } = await createBackedUpClimb();
  const friend = await mergeIntoBlankCopy(climb, backup);

  const result = await mergeBytes(
    device,
    climb.id,
    await exportClimb(friend.device, friend.merged),
  );

  expect(result).toEqual({ status: 'unchanged' });
});

test('my own file changes nothing', async () => {
  const { device, climb, backup } = await createBackedUpClimb();

  expect(await mergeBytes(device, climb.id, backup)).toEqual({ status: 'unchanged' });
});

test('a climb on a wall that does not match is not merged without a preview', async () => {
  const { device, backup } = await createBackedUpClimb();
  const other = await addFullClimb(device);

  expect(await mergeBytes(device, other.id, backup)).toEqual({ status: 'unaligned' });
});

test('any merge is stored whole, and makes a valid file', async () => {
  const device = await createRunningDevice();
  const property = fc.asyncProperty(climbArbitrary, climbArbitrary, async (local, other) => {
    await device.repository.putClimb(local);
    const incoming = remapIds(other, (id, table) => (table === 'climb' ? local.id : id));
    const archive = await stageBytes(device, await exportClimb(device, incoming));
    const plan = await planMerge(device.services.files, archive, local, IDENTITY_ALIGNMENT);
    const options = getDefaultMergeOptions(plan.diff);

    const merged = await mergeArchive(device.runtime, archive, plan, options, createTaskContext());

    expect(await device.repository.loadClimb(local.id)).toEqual(merged);
    await expect(readArchiveBytes(await exportClimb(device, merged))).resolves.toBeDefined();
  });
  await fc.assert(property, { seed: 20270108, numRuns: 15 });
});
