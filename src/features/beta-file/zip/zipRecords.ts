import { readView } from '@/services/fileHandles';
import type { FileReadHandle } from '@/services/FileStore';

import { BetaFileError } from '../rules/BetaFileError';

/** The fixed part of a record in PKWARE's APPNOTE.TXT. All its integers are little-endian. */
export interface RecordType {
  signature: number;
  size: number;
}

export const LOCAL_HEADER: RecordType = { signature: 0x04034b50, size: 30 };
export const DATA_DESCRIPTOR: RecordType = { signature: 0x08074b50, size: 16 };
export const CENTRAL_HEADER: RecordType = { signature: 0x02014b50, size: 46 };
export const ZIP64_END_RECORD: RecordType = { signature: 0x06064b50, size: 56 };
export const ZIP64_LOCATOR: RecordType = { signature: 0x07064b50, size: 20 };
export const END_RECORD: RecordType = { signature: 0x06054b50, size: 22 };

export function assertIntact(condition: boolean): asserts condition {
  if (!condition) throw new BetaFileError({ code: 'damaged' });
}

export function hasRecord(view: DataView, offset: number, type: RecordType): boolean {
  return (
    offset >= 0 &&
    offset + type.size <= view.byteLength &&
    view.getUint32(offset, true) === type.signature
  );
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export async function readExactView(
  file: FileReadHandle,
  offset: number,
  length: number,
): Promise<DataView> {
  assertIntact(offset + length <= file.size);
  return readView(file, offset, length);
}

export function decodeName(view: DataView, offset: number, length: number): string {
  return new TextDecoder().decode(new Uint8Array(view.buffer, view.byteOffset + offset, length));
}
