import type { AppErrorCode } from '@/domain/errors';
import { BYTES_PER_MEGABYTE, type LimitName, LIMITS, MAX_VIDEO_MEGABYTES } from '@/domain/limits';

export const errors = {
  unexpected: 'That didn’t work. Please try again.',
  byCode: {
    betaEmpty: 'This beta has no moves yet. Map some, then export it.',
    climbNotFound: 'This climb is no longer on this phone.',
    climbTooLarge: 'Too big for one file',
    databaseTooNew:
      'Your climbs were saved by a newer Chalkline. Update the app to open them. Nothing has been changed.',
    imageUndecodable: 'This photo could not be read. It is damaged, or not a photo.',
    pickAbandoned: 'The photo was not used, because you left before it was ready.',
    saveFailed: 'Your last change could not be saved, so it was undone.',
    storageFull: 'Not enough space',
    videoUnreadable: 'This video could not be added. It is damaged, or not an MP4 or MOV file.',
    videoUndecodable:
      'This video can’t be read. It is damaged, or in a format that this phone doesn’t play.',
  } satisfies Record<AppErrorCode, string>,
  byLimit: {
    holdCount: `A climb can have up to ${LIMITS.holdCount} holds.`,
    protectionCount: `A climb can have up to ${LIMITS.protectionCount} pieces of protection.`,
    labelCount: `A climb can have up to ${LIMITS.labelCount} labels.`,
    moveCount: `A beta can have up to ${LIMITS.moveCount} moves.`,
    betaCount: `A climb can have up to ${LIMITS.betaCount} betas.`,
    detailPhotoCount: `A climb can have up to ${LIMITS.detailPhotoCount} detail photos.`,
    mediaCount: `A climb can have up to ${LIMITS.mediaCount} videos, links, close-ups and voice notes.`,
  } satisfies Record<LimitName, string>,
  videoTooLarge: (byteCount: number): string =>
    `This video is ${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB, and the limit is ${MAX_VIDEO_MEGABYTES} MB. Trim it and try again.`,
  startupTitle: 'Your climbs could not be opened',
  startupMessage: 'Nothing has been deleted. Try again, or restart your phone.',
  recoveredClimbName: 'Recovered',
  climbsRecovered:
    'Your list of climbs was lost. Their photos and videos are back as climbs named “Recovered”. Restore a backup to get the rest.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your climbs are safe. Tap Retry to go back to them.',
};
