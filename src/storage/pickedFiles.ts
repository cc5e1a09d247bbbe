import type { MediaSource } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import type { PickKind } from '@/services/MediaPicker';

import { type FileServices, STAGING_DIRECTORY } from './mediaFiles';

/** The camera's output has no other copy, so it is staged outside the cache. */
const CAPTURES_DIRECTORY = 'captures';

const DEFAULT_EXTENSIONS: Record<PickKind, string> = { photo: '.jpg', video: '.mp4' };

type CaptureServices = Pick<AppServices, 'files' | 'photoLibrary'>;

/** Remove it once its content is stored. A capture that stays is saved at the next start. */
export interface PickedFile {
  /** A FileStore path. */
  path: string;
  kind: PickKind;
  source: MediaSource;
}

/** Moves the picker's temporary file into the store. */
export async function stagePickedFile(
  { files, createId }: FileServices,
  pickedUri: string,
  { kind, source }: Omit<PickedFile, 'path'>,
): Promise<PickedFile> {
  const directory = source === 'camera' ? CAPTURES_DIRECTORY : STAGING_DIRECTORY;
  const extension = /\.[a-z0-9]{3,4}$/i.exec(pickedUri)?.[0] ?? DEFAULT_EXTENSIONS[kind];
  const path = `${directory}/${createId()}${extension}`;
  await files.moveFromUri(pickedUri, path);
  return { path, kind, source };
}

/** Moves a capture to the photo library. If that is denied or fails, keeps it and returns false. */
export async function saveCapture(
  { files, photoLibrary }: CaptureServices,
  path: string,
): Promise<boolean> {
  const [result] = await Promise.allSettled([photoLibrary.saveFile(path)]);
  const isSaved = result.status === 'fulfilled' && result.value === 'saved';
  if (isSaved) await files.removePath(path);
  return isSaved;
}

/** At startup, these are the captures that an earlier run neither stored nor saved. */
export function listCaptures({ files }: CaptureServices): Promise<string[]> {
  return files.listDirectory(CAPTURES_DIRECTORY);
}
