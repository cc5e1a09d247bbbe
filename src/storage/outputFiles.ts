import { truncateText } from '@/domain/text';
import type { AppServices } from '@/services/AppServices';

import { createStagingPath } from './mediaFiles';

/** At up to 4 bytes a code point, this stays under the usual limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 56;

/** Keeps only characters that every file system and Android's URI parser accept. */
export function toFileName(userText: string, extension: string): string {
  const words =
    userText.normalize('NFC').match(/[\p{L}\p{N}()+_-][\p{L}\p{M}\p{N}()+_.-]*/gu) ?? [];
  const baseName = truncateText(words.join(' '), MAX_BASE_NAME_LENGTH).replace(/[. ]+$/, '');
  return `${baseName || 'Climb'}.${extension}`;
}

/**
 * Has `write` make a staged file called `fileName`, for sharing or saving, and returns its path.
 * If `write` fails or is cancelled, no file is left.
 */
export async function writeOutputFile(
  services: Pick<AppServices, 'createId' | 'files'>,
  fileName: string,
  write: (path: string) => Promise<void>,
): Promise<string> {
  const directory = createStagingPath(services);
  const path = `${directory}/${fileName}`;
  try {
    await write(path);
    return path;
  } catch (error) {
    await services.files.removePath(directory);
    throw error;
  }
}
