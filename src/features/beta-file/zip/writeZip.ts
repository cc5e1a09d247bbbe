import { Zip, type ZipInputFile } from 'fflate';

import { withFile } from '@/services/fileHandles';
import type { FileReadHandle, FileWriteHandle } from '@/services/FileStore';
import type { Checkpoint } from '@/services/longTask';

import { STORED_CHUNK_BYTES, STORED_METHOD } from './readZipEntry';
import { updateCrc } from './updateCrc';
import { CENTRAL_HEADER, DATA_DESCRIPTOR, END_RECORD, LOCAL_HEADER } from './zipRecords';

/** fflate writes no zip64 fields. */
export const MAX_ZIP_BYTES = 2 ** 32 - 1;

const ENTRY_OVERHEAD_BYTES = LOCAL_HEADER.size + DATA_DESCRIPTOR.size + CENTRAL_HEADER.size;

export interface FileContent {
  size: number;
  openFile: () => Promise<FileReadHandle>;
}

export interface ZipSource extends FileContent {
  /** ASCII only. */
  name: string;
}

export function getZipSize(sources: ZipSource[]): number {
  return sources.reduce(
    (total, { name, size }) => total + ENTRY_OVERHEAD_BYTES + 2 * name.length + size,
    END_RECORD.size,
  );
}

/** Stores the sources uncompressed: photos and videos do not shrink, and deflate is slow. */
export async function writeZip(
  output: FileWriteHandle,
  sources: ZipSource[],
  checkpoint: Checkpoint,
): Promise<void> {
  const zipSize = getZipSize(sources);
  const pendingChunks: Uint8Array[] = [];
  let outputOffset = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await output.write(outputOffset, chunk);
      outputOffset += chunk.length;
    }
    await checkpoint(outputOffset / zipSize);
  }

  // fflate's own ZipPassThrough computes the CRC about four times as slowly without a JIT.
  async function addEntry(name: string, input: FileReadHandle): Promise<void> {
    const entry: ZipInputFile = { filename: name, compression: STORED_METHOD, size: 0, crc: 0 };
    zip.add(entry);
    let isLast = false;
    while (!isLast) {
      const chunk = new Uint8Array(await input.read(entry.size, STORED_CHUNK_BYTES));
      isLast = chunk.length < STORED_CHUNK_BYTES;
      entry.size += chunk.length;
      entry.crc = updateCrc(chunk, entry.crc);
      entry.ondata?.(null, chunk, isLast);
      await flushChunks();
    }
  }

  for (const { name, openFile } of sources) {
    await withFile(openFile(), (input) => addEntry(name, input));
  }
  zip.end();
  await flushChunks();
}
