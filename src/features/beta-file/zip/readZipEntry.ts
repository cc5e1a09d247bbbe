import { Inflate } from 'fflate';

import { clamp } from '@/domain/geometry';
import type { FileReadHandle } from '@/services/FileStore';

import type { ZipEntry } from './readZipDirectory';
import { updateCrc } from './updateCrc';
import { assertIntact, decodeName, hasRecord, LOCAL_HEADER, readExactView } from './zipRecords';
import { BetaFileError } from '../rules/BetaFileError';

export const STORED_METHOD = 0;
export const STORED_CHUNK_BYTES = 512 * 1024;
const DEFLATE_METHOD = 8;
/** Deflate expands by at most 1032:1, so this many bytes inflate to at most 129 KiB. */
const MIN_DEFLATED_CHUNK_BYTES = 128;
const MAX_DEFLATED_CHUNK_BYTES = 16 * 1024;
/** Inflating this much takes about 15 ms without a JIT. */
const TARGET_INFLATED_BYTES = 128 * 1024;

interface Decoder {
  /** How many bytes the next call of `decodeChunk` should get. */
  getChunkSize: () => number;
  decodeChunk: (chunk: Uint8Array, isLast: boolean) => Uint8Array;
}

/** Its chunks shrink where the data expands a lot, since inflating one cannot be interrupted. */
function createInflater(): Decoder {
  let chunkSize = MIN_DEFLATED_CHUNK_BYTES;
  let output: Uint8Array = new Uint8Array();
  // Each push calls back exactly once, before it returns.
  const inflate = new Inflate((data) => {
    output = data;
  });
  return {
    getChunkSize: () => chunkSize,
    decodeChunk(chunk, isLast) {
      try {
        inflate.push(chunk, isLast);
      } catch (cause) {
        throw new BetaFileError({ code: 'damaged' }, { cause });
      }
      const nextSize = output.length < TARGET_INFLATED_BYTES ? chunkSize * 2 : chunkSize / 2;
      chunkSize = clamp(nextSize, MIN_DEFLATED_CHUNK_BYTES, MAX_DEFLATED_CHUNK_BYTES);
      return output;
    },
  };
}

function createDecoder({ isEncrypted, compressionMethod }: ZipEntry): Decoder {
  if (isEncrypted) throw new BetaFileError({ code: 'encrypted' });
  if (compressionMethod === DEFLATE_METHOD) return createInflater();
  if (compressionMethod !== STORED_METHOD) {
    throw new BetaFileError({ code: 'compressionUnsupported' });
  }
  return { getChunkSize: () => STORED_CHUNK_BYTES, decodeChunk: (chunk) => chunk };
}

/** Also checks the entry's name, which no CRC covers, against its local header. */
export async function readDataOffset(file: FileReadHandle, entry: ZipEntry): Promise<number> {
  const { headerOffset, nameByteCount } = entry;
  const header = await readExactView(file, headerOffset, LOCAL_HEADER.size + nameByteCount);
  assertIntact(hasRecord(header, 0, LOCAL_HEADER));
  assertIntact(decodeName(header, LOCAL_HEADER.size, nameByteCount) === entry.name);

  const extraByteCount = header.getUint16(28, true);
  const dataOffset = headerOffset + header.byteLength + extraByteCount;
  assertIntact(dataOffset + entry.compressedSize <= file.size);
  return dataOffset;
}

/**
 * Passes the entry's content to `onChunk`, never more than its declared size. The content is valid
 * only if the returned promise resolves, since the CRC is checked last.
 */
export async function readZipEntry(
  file: FileReadHandle,
  entry: ZipEntry,
  onChunk: (offset: number, chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const { getChunkSize, decodeChunk } = createDecoder(entry);
  const dataOffset = await readDataOffset(file, entry);
  let size = 0;
  let crc = 0;
  let offset = 0;
  while (offset < entry.compressedSize) {
    const length = Math.min(getChunkSize(), entry.compressedSize - offset);
    const isLast = offset + length === entry.compressedSize;
    const chunk = decodeChunk(await file.read(dataOffset + offset, length), isLast);
    if (size + chunk.length > entry.size) throw new BetaFileError({ code: 'sizeMismatch' });
    crc = updateCrc(chunk, crc);
    await onChunk(size, chunk);
    size += chunk.length;
    offset += length;
  }
  if (size !== entry.size) throw new BetaFileError({ code: 'sizeMismatch' });
  if (crc !== entry.crc) throw new BetaFileError({ code: 'crcMismatch' });
}
