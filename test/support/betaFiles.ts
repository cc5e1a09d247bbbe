import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { listFilePaths } from '@/domain/climbFiles';
import type { Climb } from '@/domain/types';
import type { ConflictResolution } from '@/features/beta-file/rules/conflictResolution';
import { importFile } from '@/features/beta-file/services/importBatch';
import { importClimb } from '@/features/beta-file/services/importClimb';
import { readArchive } from '@/features/beta-file/services/readArchive';
import { stageArchive } from '@/features/beta-file/services/stageArchive';
import { planBackup, writeBetaFile } from '@/features/beta-file/services/writeBetaFile';
import { openBytes } from '@/services/fileHandles';
import { createTaskContext } from '@/services/longTask';
import { startRuntime } from '@/store/appRuntime';

import { buildFullClimb } from './builders';
import { createJpeg, createTestDevice, type TestDevice } from './testDevice';

export type RunningDevice = Awaited<ReturnType<typeof createRunningDevice>>;

/** A device whose runtime has started, with no screens. */
export async function createRunningDevice() {
  const device = await createTestDevice();
  return { ...device, runtime: await startRuntime(device.services) };
}

/** Stores a climb with a row in every table, a wall photo and a close-up. */
export async function addFullClimb(device: TestDevice, fields: Partial<Climb> = {}) {
  const climb = buildFullClimb(fields);
  const closeUp = { ...climb.media[0], uri: `${climb.mediaDirectory}/close-up.jpg` };
  await device.services.files.writeBytes(closeUp.uri, createJpeg({ width: 8, height: 8 }, 'red'));
  return device.addPhotoClimb({ ...climb, media: [closeUp] }, { width: 30, height: 40 });
}

/** The bytes of the climb's `.beta` file, attempts included. */
export async function exportClimb({ services }: TestDevice, climb: Climb) {
  const plan = await planBackup(services.files, climb);
  const path = await writeBetaFile(services, plan, createTaskContext());
  const bytes = await services.files.readBytes(path);
  await services.files.removePath(path);
  return bytes;
}

/** The `.beta` file of a full climb from another device. */
export async function createBetaFile(fields = {}) {
  const sender = await createTestDevice();
  return exportClimb(sender, await addFullClimb(sender, fields));
}

export async function createSourceFile(
  { services }: TestDevice,
  bytes: Uint8Array,
  name = 'climb.beta',
) {
  const path = `external/received/${name}`;
  await services.files.writeBytes(path, bytes);
  return { uri: services.files.getUri(path), name };
}

/** Makes the document picker return files with these names and contents. */
export function setPickedFiles(device: TestDevice, bytesByName: Record<string, Uint8Array>) {
  device.services.documentPicker.pickFiles = () =>
    Promise.all(
      Object.entries(bytesByName).map(([name, bytes]) => createSourceFile(device, bytes, name)),
    );
}

export async function importBytes(device: RunningDevice, bytes: Uint8Array) {
  return importFile(device.runtime, await createSourceFile(device, bytes), createTaskContext());
}

export async function stageBytes(device: TestDevice, bytes: Uint8Array) {
  const sourceFile = await createSourceFile(device, bytes);
  return stageArchive(device.services, sourceFile, 'external/staged', createTaskContext());
}

export async function importOverExisting(
  device: RunningDevice,
  bytes: Uint8Array,
  conflictResolution: ConflictResolution,
) {
  const archive = await stageBytes(device, bytes);
  const { id } = await importClimb(
    device.runtime,
    archive,
    conflictResolution,
    createTaskContext(),
  );
  return device.repository.loadClimb(id);
}

/** Validates the file in memory. */
export async function readArchiveBytes(bytes: Uint8Array) {
  return readArchive(
    await openBytes(bytes),
    () => 'generated-id',
    async () => undefined,
  );
}

export function readManifest(bytes: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(bytes)['manifest.json']));
}

/** Zips the file again after `edit` has mutated its manifest. */
export function editManifest(bytes: Uint8Array, edit: (manifest) => unknown) {
  const manifest = readManifest(bytes);
  edit(manifest);
  return zipSync({ ...unzipSync(bytes), 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

/** The stored climb with each file's content in place of its path, to compare across devices. */
export async function loadClimbContent({ repository, services }: TestDevice, climbId: string) {
  const { mediaDirectory, ...climb } = await repository.loadClimb(climbId);
  const contents = new Map();
  for (const path of listFilePaths(climb)) {
    const isMissing = (await services.files.getSize(path)) === null;
    contents.set(
      path,
      isMissing ? 'missing' : Buffer.from(await services.files.readBytes(path)).toString('hex'),
    );
  }
  return {
    ...climb,
    photoUri: contents.get(climb.photoUri) ?? null,
    detailPhotos: climb.detailPhotos.map((photo) => ({ ...photo, uri: contents.get(photo.uri) })),
    media: climb.media.map((item) => ({ ...item, uri: contents.get(item.uri) ?? item.uri })),
  };
}

/** The files that the app itself holds, its cache included. */
export function listAppFiles(device: TestDevice) {
  return device.listFiles().filter((path) => !path.startsWith('external/'));
}
