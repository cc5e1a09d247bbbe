import type { AppServices } from '@/services/AppServices';
import { CACHE_PREFIX, type FileStore } from '@/services/FileStore';

export const CLIMBS_DIRECTORY = 'climbs';
const THUMBNAILS_DIRECTORY = `${CACHE_PREFIX}thumbnails`;
export const STAGING_DIRECTORY = `${CACHE_PREFIX}staging`;

/** Not emptied by the startup scan, as it can hold the photo of an interrupted pick. */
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
