import type { AppServices } from '@/services/AppServices';
import { CACHE_PREFIX, type FileStore } from '@/services/FileStore';

import type { ClimbRepository } from './ClimbRepository';

const CLIMBS_DIRECTORY = 'climbs';
const THUMBNAILS_DIRECTORY = `${CACHE_PREFIX}thumbnails`;
const STAGING_DIRECTORY = `${CACHE_PREFIX}staging`;

/** Where Expo's modules write a result before the app moves it into its own directories. */
const MODULE_OUTPUT_DIRECTORIES = [
  'Audio',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'Print',
  'VideoThumbnails',
].map((name) => CACHE_PREFIX + name);
/** Not emptied with the others, as it can hold the photo of an interrupted pick. */
export const PICKER_OUTPUT_DIRECTORY = `${CACHE_PREFIX}ImagePicker`;

type IdSource = Pick<AppServices, 'createId'>;

export function createMediaDirectoryPath({ createId }: IdSource): string {
  return `${CLIMBS_DIRECTORY}/${createId()}`;
}

export function createMediaFilePath(
  { createId }: IdSource,
  mediaDirectory: string,
  extension: string,
): string {
  return `${mediaDirectory}/${createId()}.${extension}`;
}

/** A new path for a temporary file or directory. It is removed at the next start at the latest. */
export function createStagingPath({ createId }: IdSource, suffix = ''): string {
  return `${STAGING_DIRECTORY}/${createId()}${suffix}`;
}

export function getThumbnailPath(mediaFilePath: string): string {
  return `${THUMBNAILS_DIRECTORY}/${mediaFilePath}.jpg`;
}

export async function removeMediaFile(files: FileStore, path: string): Promise<void> {
  await files.removePath(getThumbnailPath(path));
  await files.removePath(path);
}

export async function removeMediaDirectory(
  files: FileStore,
  mediaDirectory: string,
): Promise<void> {
  await files.removePath(`${THUMBNAILS_DIRECTORY}/${mediaDirectory}`);
  await files.removePath(mediaDirectory);
}

/**
 * Removes temporary files and files that no row refers to. A file is written before its row, so
 * this must finish before anything else writes.
 */
export async function removeOrphanedFiles(
  files: FileStore,
  repository: ClimbRepository,
): Promise<void> {
  for (const path of [STAGING_DIRECTORY, ...MODULE_OUTPUT_DIRECTORIES]) {
    await files.removePath(path);
  }
  const referencedPaths = new Set(await repository.listFilePaths());
  for (const mediaDirectory of await files.listDirectory(CLIMBS_DIRECTORY)) {
    const paths = await files.listDirectory(mediaDirectory);
    const orphanedPaths = paths.filter((path) => !referencedPaths.has(path));
    if (orphanedPaths.length === paths.length) await removeMediaDirectory(files, mediaDirectory);
    else for (const path of orphanedPaths) await removeMediaFile(files, path);
  }
}
