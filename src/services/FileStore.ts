/** Paths with this prefix are in the cache directory, which the system may empty. */
export const CACHE_PREFIX = 'cache/';

export interface FileReadHandle {
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriteHandle {
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's own files. A path is relative to the document directory unless it starts with
 * CACHE_PREFIX. Every method that writes creates missing parent directories.
 */
export interface FileStore {
  /** A URI for native views and libraries. Never store it: iOS moves the app's container. */
  getUri(path: string): string;
  /** Null if there is no such file. */
  getSize(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openForReading(path: string): Promise<FileReadHandle>;
  /** Creates a missing file, and does not truncate an existing one. */
  openForWriting(path: string): Promise<FileWriteHandle>;
  /** Moves a temporary file made by a picker, recorder or encoder into the store. */
  moveFromUri(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, path: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Paths of the direct children; empty for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Null if the system does not report it. */
  getAvailableBytes(): Promise<number | null>;
}
