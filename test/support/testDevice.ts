import { cpSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Skia } from '@shopify/react-native-skia';

import type { Climb, Size } from '@/domain/types';
import { renderJpeg } from '@/services/offscreen';
import { initializeDatabase } from '@/storage/database';
import { toPhotoCanvas } from '@/storage/photos';
import { createSqliteClimbRepository } from '@/storage/sqliteClimbRepository';
import { createNodeServices } from '@dev/node/createNodeServices';

const PHOTO_SIZE = { width: 300, height: 400 };
const rootDirectories: string[] = [];

afterAll(() => {
  for (const directory of rootDirectories) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
});

export function createJpeg(size: Size = PHOTO_SIZE, color = 'gray') {
  return renderJpeg(Skia, size, 0.9, (canvas) => canvas.clear(Skia.Color(color)));
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/**
 * One phone: a real SQLite database and a real directory, which outlive an app restart. It starts
 * empty, or as a copy of `source`.
 */
export async function createTestDevice(source?: {
  rootDirectory: string;
  databaseBytes: Uint8Array;
}) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-'));
  rootDirectories.push(rootDirectory);
  if (source) cpSync(source.rootDirectory, rootDirectory, { recursive: true });
  const services = await createNodeServices(Skia, rootDirectory, source?.databaseBytes);
  const repository = createSqliteClimbRepository(
    await initializeDatabase(await services.openDatabase()),
  );

  return {
    rootDirectory,
    services,
    repository,

    /** Stores `climb` on a generated photo. */
    async addPhotoClimb(climb: Climb, size = PHOTO_SIZE) {
      const photoClimb = {
        ...climb,
        ...toPhotoCanvas({ path: `${climb.mediaDirectory}/wall.jpg`, ...size }),
      };
      await services.files.writeBytes(photoClimb.photoUri, createJpeg(size));
      await repository.putClimb(photoClimb);
      return photoClimb;
    },

    async loadLatestClimb() {
      const [{ id }] = await repository.listClimbs();
      return repository.loadClimb(id);
    },

    /** Makes the camera and the library return a new temporary file with these bytes. */
    setPickedMedia(bytes: Uint8Array, extension = 'jpg') {
      services.mediaPicker.pickMedia = async () => {
        const pickedPath = `cache/ImagePicker/${services.createId()}.${extension}`;
        await services.files.writeBytes(pickedPath, bytes);
        return { status: 'picked', uri: services.files.getUri(pickedPath) };
      };
    },

    /** The FileStore path of every file on disk, the cache included. */
    listFiles() {
      const paths = readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' });
      return paths
        .filter((entry) =>
          statSync(path.join(rootDirectory, entry), { throwIfNoEntry: false })?.isFile(),
        )
        .sort();
    },
  };
}
