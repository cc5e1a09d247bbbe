import { truncateText } from '@/domain/text';

import { createStagingPath, type FileServices, STAGING_DIRECTORY } from './mediaFiles';

/** At up to 4 bytes a code point, this stays under the usual limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 56;
/** An app that a file was shared with may read it later, so the latest ones of each type stay. */
const MAX_FILE_COUNT_PER_EXTENSION = 3;

/** Keeps only characters that every file system and Android's URI parser accept. */
export function toFileName(userText: string, extension: string): string {
  const words =
    userText.normalize('NFC').match(/[\p{L}\p{N}()+_-][\p{L}\p{M}\p{N}()+_.-]*/gu) ?? [];
  const baseName = truncateText(words.join(' '), MAX_BASE_NAME_LENGTH).replace(/[. ]+$/, '');
  return `${baseName || 'Climb'}.${extension}`;
}

function getSequenceNumber(outputDirectory: string): number {
  return Number(outputDirectory.split('-').at(-1));
}

/** Removes the oldest output with this extension, and returns the directory path for the next. */
async function rotateOutputDirectories(services: FileServices, extension: string): Promise<string> {
  const infix = `-output-${extension}-`;
  const stagedPaths = await services.files.listDirectory(STAGING_DIRECTORY);
  const directories = stagedPaths.filter((path) => path.includes(infix));
  const sequenceNumber = Math.max(0, ...directories.map(getSequenceNumber)) + 1;
  for (const directory of directories) {
    if (getSequenceNumber(directory) <= sequenceNumber - MAX_FILE_COUNT_PER_EXTENSION) {
      await services.files.removePath(directory);
    }
  }
  return createStagingPath(services, `${infix}${sequenceNumber}`);
}

/**
 * Has `write` make a staged file called `fileName`, for sharing or saving, and returns its path.
 * If `write` fails or is cancelled, no file is left.
 */
export async function writeOutputFile(
  services: FileServices,
  fileName: string,
  write: (path: string) => Promise<void>,
): Promise<string> {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1);
  const directory = await rotateOutputDirectories(services, extension);
  const path = `${directory}/${fileName}`;
  try {
    await write(path);
    return path;
  } catch (error) {
    await services.files.removePath(directory);
    throw error;
  }
}
