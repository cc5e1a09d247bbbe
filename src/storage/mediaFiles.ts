import type { AppServices } from '@/services/AppServices';
import { CACHE_PREFIX, type FileStore } from '@/services/FileStore';

export const CLIMBS_DIRECTORY = 'climbs';
const THUMBNAILS_DIRECTORY = `${CACHE_PREFIX}thumbnails`;
export const STAGING_DIRECTORY = `${CACHE_PREFIX}staging`;

type IdSource = Pick<AppServices, 'createId'>;
export type FileServices = Pick<AppServices, 'createId' | 'files'>;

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

/** Removes a file made by a recorder or printer, which has a URI but no FileStore path. */
export async function removeTemporaryFile(services: FileServices, uri: string): Promise<void> {
  const path = createStagingPath(services);
  await services.files.moveFromUri(uri, path);
  await services.files.removePath(path);
}

/** Has `store` fill a new media directory and write its rows. A failure removes the directory. */
export async function storeInNewDirectory<Result>(
  services: FileServices,
  store: (mediaDirectory: string) => Promise<Result>,
): Promise<Result> {
  const mediaDirectory = createMediaDirectoryPath(services);
  try {
    return await store(mediaDirectory);
  } catch (error) {
    await removeMediaDirectory(services.files, mediaDirectory);
    throw error;
  }
}
