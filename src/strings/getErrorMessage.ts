import { AppError, isStorageFullError } from '@/domain/errors';
import { LimitError, VideoSizeError } from '@/domain/limits';

import { errors } from './errors';

/** The one place that turns an error into text for the user. */
export function getErrorMessage(error: unknown, defaultMessage = errors.unexpected): string {
  if (isStorageFullError(error)) return errors.byCode.storageFull;
  if (error instanceof LimitError) return errors.byLimit[error.limitName];
  if (error instanceof VideoSizeError) return errors.videoTooLarge(error.byteCount);
  if (error instanceof AppError) return errors.byCode[error.code];
  return defaultMessage;
}
