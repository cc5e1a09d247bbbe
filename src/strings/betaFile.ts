import { MAX_PHOTO_MEGAPIXELS } from '@/domain/limits';

import { formatCount } from './formatCount';
import { formatList } from './formatList';
import { formatNames } from './formatNames';

const ASK_AGAIN = 'Ask for it to be sent again.';

export const betaFile = {
  importFile: 'Import a .beta file',
  importTitle: 'Import',
  import: 'Import',
  reading: 'Reading the file…',
  importing: 'Importing…',
  imported: (name: string): string => `Imported “${name}”`,
  chooseAnother: 'Choose another file',
  mediaCount: (count: number): string => formatCount(count, 'media item'),
  unpackedSize: (size: string): string => `${size} unpacked`,
  missingMedia: (count: number): string =>
    count === 1
      ? '1 media item is missing from the file, and will show as a placeholder.'
      : `${count} media items are missing from the file, and will show as placeholders.`,
  missingWallPhoto:
    'The wall photo is missing from the file, or damaged. The marks show on a grid until you use Replace Photo.',

  alreadyExists: 'You already have this climb',
  keepBoth: 'Keep both',
  importSeparately: 'Import as a separate climb',
  replace: 'Replace',
  replaceTitle: (name: string): string => `Replace your “${name}”?`,
  replaceAnyway: 'Replace anyway',
  replaceDiscards: (names: string[]): string =>
    names.length > 1
      ? `Your ${formatList(names)} are not in this file, and will be lost.`
      : `Not in this file, and so lost: your ${names[0]}.`,
  attemptsKept: 'Your attempts are kept.',
  attemptCount: (count: number): string => `${formatCount(count, 'logged attempt')}`,
  attemptsHint: 'Untick them if they are not yours.',

  importingFile: (fileNumber: number, fileCount: number): string =>
    `Importing file ${fileNumber} of ${fileCount}…`,
  batchSummary: (counts: Record<'added' | 'merged' | 'skipped' | 'refused', number>): string =>
    [
      counts.added > 0 && `${counts.added} added`,
      counts.merged > 0 && `${counts.merged} added to yours`,
      counts.skipped > 0 && `${counts.skipped} skipped`,
      counts.refused > 0 && `${counts.refused} refused`,
    ]
      .filter(Boolean)
      .join(', ') || 'Nothing added',
  batchQuestion: (count: number): string => `You already have the climb in ${count} of these files`,
  skip: 'Skip',
  batchStopped: (count: number): string => `Stopped with ${formatCount(count, 'file')} to go.`,
  skippedHint: 'To replace a climb or keep both, import its file on its own.',
  results: {
    added: 'Added',
    skipped: 'Skipped: you already have it',
    unchanged: 'Skipped: you already have everything in it',
    unaligned: 'Skipped: its photo differs from yours. Import it on its own to line them up.',
  },
  addedIncomplete: (count: number): string =>
    `Added, with ${formatCount(count, 'media item')} missing from the file`,
  unnamedFile: 'Unnamed file',

  shareTitle: 'Share',
  shareHeading: 'The whole climb, for friends with Chalkline',
  shareHint: 'A .beta file with the wall, every beta, notes and media.',
  attemptsNotShared: 'Your attempts stay on this phone.',
  shareFile: (size: string): string => `Share file (${size})`,
  withVideos: (size: string): string => `Share with videos (${size})`,
  withoutVideos: (size: string): string => `Share without videos (${size})`,
  tooLarge: (size: string): string => `At ${size}, this climb is too big for one file.`,
  tooLargeWithVideos: (size: string): string =>
    `With its videos this climb is ${size}, too big for one file. You can leave them out.`,
  wallPhoto: 'Wall photo',
  detailPhoto: 'Detail photo',
  filesOmitted: (names: string[]): string =>
    `Left out: ${formatNames(names)}. Chalkline can’t remove the location from a file that is damaged or in an unusual format.`,
  preparing: 'Preparing the file…',

  unreadableTitle: 'This file could not be read',
  updateTitle: 'Update the app to open this file',
  freeSpace: 'Free up some space on this phone, then try again.',
  openFailed: 'It could not be opened. Save it to this phone, then try again.',
  fileProblems: {
    empty: `It is empty, so it may not have finished downloading. ${ASK_AGAIN}`,
    photo: 'It is a photo, not a climb. To use it as a wall, create a climb and choose Library.',
    video: 'It is a video, not a climb. To use it, open a climb and add it under Media.',
    notZip: 'It is not a climb. Ask your friend to tap Share in Chalkline and choose Share file.',
    zippedBackup:
      'It is a zipped folder of climbs. Unzip it in your Files app, then import the .beta files inside. You can pick them all at once.',
    truncated: `Its end is cut off. ${ASK_AGAIN}`,
    damaged: `It is damaged. ${ASK_AGAIN}`,
    crcMismatch: `Part of it is damaged. ${ASK_AGAIN}`,
    sizeMismatch: `Part of it is not the size that it claims to be. ${ASK_AGAIN}`,
    encrypted: 'It is locked with a password. Zip it again without one.',
    compressionUnsupported:
      'It uses an unusual kind of compression. Zip it again with the standard one.',
    manifestMissing: 'It is a zip file with no climb in it.',
    manifestAmbiguous: 'It holds more than one climb. Zip each climb on its own.',
    manifestTooLarge: 'Its holds, moves and notes come to over 16 MB.',
    manifestNotJson: `The climb in it is damaged. ${ASK_AGAIN}`,
    formatUnknown: 'It is in another app’s format.',
    versionTooNew: 'It was made by a newer version of Chalkline.',
    mediaTooLarge: 'A video or other media file in it is over 200 MB.',
    photoTooLarge: `A photo in it is over ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  },
  fieldProblems: {
    invalidValue: (field: string): string => `A value is missing or out of range: ${field}.`,
    invalidLink: (field: string): string => `A link is not an http or https address: ${field}.`,
    duplicateKey: (field: string): string =>
      `It has a duplicate where each must be unique: ${field}.`,
    danglingReference: (field: string): string =>
      `It refers to something that is not in the file: ${field}.`,
  },
};
