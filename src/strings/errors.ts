import type { AppErrorCode } from '@/domain/errors';
import { type LimitName, LIMITS } from '@/domain/limits';

export const errors = {
  unexpected: 'That didn’t work. Please try again.',
  byCode: {
    climbNotFound: 'This climb is no longer on this phone.',
    databaseTooNew:
      'Your climbs were saved by a newer Chalkline. Update the app to open them. Nothing has been changed.',
    imageUndecodable: 'This photo could not be read. It is damaged, or not a photo.',
    saveFailed: 'Your last change could not be saved, so it was undone.',
    storageFull: 'Not enough space',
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
  startupTitle: 'Your climbs could not be opened',
  startupMessage: 'Nothing has been deleted. Try again, or restart your phone.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your climbs are safe. Tap Retry to go back to them.',
};
