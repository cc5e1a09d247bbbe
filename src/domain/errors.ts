export type AppErrorCode =
  | 'betaEmpty'
  | 'climbNotFound'
  | 'climbTooLarge'
  | 'databaseTooNew'
  | 'imageUndecodable'
  | 'pickAbandoned'
  | 'saveFailed'
  | 'storageFull'
  | 'videoUnreadable'
  | 'videoUndecodable';

/** A failure with a message for the user; `code` selects the text. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

// Neither SQLite's bindings nor the file system give a portable error code for a full disk.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  if (error instanceof AppError && error.code === 'storageFull') return true;
  if (STORAGE_FULL_PATTERN.test(String(error))) return true;
  return error instanceof Error && isStorageFullError(error.cause);
}
