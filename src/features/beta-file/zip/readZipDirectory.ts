import type { FileReadHandle } from '@/services/FileStore';

import {
  assertIntact,
  CENTRAL_HEADER,
  decodeName,
  END_RECORD,
  getUint64,
  hasRecord,
  readExactView,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './zipRecords';
import { BetaFileError } from '../rules/BetaFileError';
import { identifyContent, SIGNATURE_BYTE_COUNT } from '../rules/identifyContent';

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 8 * 2 ** 20;
/** Parsing them cannot be interrupted. A climb at every limit, zipped again by macOS, has fewer. */
const MAX_ENTRY_COUNT = 12_000;
const ZIP64_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  name: string;
  nameByteCount: number;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as `updateCrc` returns it. */
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

async function readZip64Location(file: FileReadHandle, offset: number): Promise<DirectoryLocation> {
  const record = await readExactView(file, offset, ZIP64_END_RECORD.size);
  assertIntact(hasRecord(record, 0, ZIP64_END_RECORD));
  return {
    entryCount: getUint64(record, 32),
    size: getUint64(record, 40),
    offset: getUint64(record, 48),
  };
}

async function locateDirectory(file: FileReadHandle): Promise<DirectoryLocation> {
  const tailSize = Math.min(file.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_LENGTH);
  const tail = await readExactView(file, file.size - tailSize, tailSize);
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) {
    throw new BetaFileError({ code: identifyContent(await file.read(0, SIGNATURE_BYTE_COUNT)) });
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return readZip64Location(file, getUint64(tail, locatorOffset + 8));
  }
  return {
    entryCount: tail.getUint16(endOffset + 10, true),
    size: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function applyZip64Field(entry: ZipEntry, extraFields: DataView): ZipEntry {
  let offset = 0;
  while (
    offset + 4 <= extraFields.byteLength &&
    extraFields.getUint16(offset, true) !== ZIP64_FIELD_ID
  ) {
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }

  const result = { ...entry };
  let valueOffset = offset + 4;
  for (const key of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[key] !== ZIP64_MARKER) continue;
    assertIntact(valueOffset + 8 <= extraFields.byteLength);
    result[key] = getUint64(extraFields, valueOffset);
    valueOffset += 8;
  }
  return result;
}

function parseEntry(directory: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  assertIntact(hasRecord(directory, offset, CENTRAL_HEADER));
  const nameByteCount = directory.getUint16(offset + 28, true);
  const extraByteCount = directory.getUint16(offset + 30, true);
  const commentByteCount = directory.getUint16(offset + 32, true);
  const extraOffset = offset + CENTRAL_HEADER.size + nameByteCount;
  const nextOffset = extraOffset + extraByteCount + commentByteCount;
  assertIntact(nextOffset <= directory.byteLength);

  const entry = {
    name: decodeName(directory, offset + CENTRAL_HEADER.size, nameByteCount),
    nameByteCount,
    isEncrypted: (directory.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: directory.getUint16(offset + 10, true),
    crc: directory.getInt32(offset + 16, true),
    compressedSize: directory.getUint32(offset + 20, true),
    size: directory.getUint32(offset + 24, true),
    headerOffset: directory.getUint32(offset + 42, true),
  };
  const { buffer, byteOffset } = directory;
  const extraFields = new DataView(buffer, byteOffset + extraOffset, extraByteCount);
  return { entry: applyZip64Field(entry, extraFields), nextOffset };
}

/**
 * Lists the entries of the central directory. fflate's streaming reader is no substitute: it ends
 * an entry at the first zip signature inside its data.
 */
export async function readZipDirectory(file: FileReadHandle): Promise<ZipEntry[]> {
  const location = await locateDirectory(file);
  assertIntact(location.size <= MAX_DIRECTORY_BYTES);
  const directory = await readExactView(file, location.offset, location.size);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    assertIntact(entries.length < MAX_ENTRY_COUNT);
    const { entry, nextOffset } = parseEntry(directory, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  assertIntact(entries.length === location.entryCount);
  return entries;
}
