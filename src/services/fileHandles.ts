import type { FileReadHandle, FileStore } from './FileStore';

/** Runs `task` on the file and closes it, whatever the outcome. */
export async function withFile<Handle extends { close(): Promise<void> }, Result>(
  pendingFile: Promise<Handle>,
  task: (file: Handle) => Promise<Result>,
): Promise<Result> {
  const file = await pendingFile;
  try {
    return await task(file);
  } finally {
    await file.close();
  }
}

export async function openBytes(bytes: Uint8Array): Promise<FileReadHandle> {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close: async () => undefined,
  };
}

/** The view is shorter than `length` only at the end of the file. */
export async function readView(
  file: FileReadHandle,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The whole file, or its first `maxByteCount` bytes. */
export function readFileStart(
  files: FileStore,
  path: string,
  maxByteCount: number,
): Promise<Uint8Array> {
  return withFile(files.openForReading(path), (file) =>
    file.read(0, Math.min(file.size, maxByteCount)),
  );
}
