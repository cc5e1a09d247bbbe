import { readView } from '@/services/fileHandles';
import type { FileReadHandle } from '@/services/FileStore';

export const HEADER_SIZE = 8;
const EXTENDED_HEADER_SIZE = 16;
/** Values of the 32-bit size field that have a special meaning. */
const SIZE_TO_END = 0;
const SIZE_EXTENDED = 1;

const BOX_TYPE_OFFSET = 4;
/** Bounds the memory for one parent's children. An hour with a fragment for each frame has fewer. */
const MAX_BOX_COUNT = 250_000;

/** A box of an MP4 or MOV file. Offsets count from the start of the file. */
export interface Box {
  type: string;
  offset: number;
  payloadOffset: number;
  endOffset: number;
}

function getFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

/** Null unless a complete box lies between `offset` and `parentEndOffset`. */
async function readBox(
  file: FileReadHandle,
  offset: number,
  parentEndOffset: number,
): Promise<Box | null> {
  const maxSize = parentEndOffset - offset;
  if (maxSize < HEADER_SIZE) return null;
  const header = await readView(file, offset, EXTENDED_HEADER_SIZE);
  let size = header.getUint32(0);
  let headerSize = HEADER_SIZE;
  if (size === SIZE_TO_END) {
    size = maxSize;
  } else if (size === SIZE_EXTENDED && maxSize >= EXTENDED_HEADER_SIZE) {
    size = Number(header.getBigUint64(HEADER_SIZE));
    headerSize = EXTENDED_HEADER_SIZE;
  }
  const type = getFourCharacterCode(header, BOX_TYPE_OFFSET);
  // A file that was cut short still plays the samples that it has.
  if (type === 'mdat') size = Math.min(size, maxSize);
  if (size < headerSize || size > maxSize) return null;
  return { type, offset, payloadOffset: offset + headerSize, endOffset: offset + size };
}

/** The children of `parent`, or the top-level boxes. Bytes after the last box are ignored. */
export async function listBoxes(file: FileReadHandle, parent?: Box): Promise<Box[]> {
  const endOffset = parent?.endOffset ?? file.size;
  const boxes: Box[] = [];
  let box = await readBox(file, parent?.payloadOffset ?? 0, endOffset);
  while (box && boxes.length < MAX_BOX_COUNT) {
    boxes.push(box);
    box = await readBox(file, box.endOffset, endOffset);
  }
  return boxes;
}

/** Follows `types` down from `parent`, or from the top level, taking the first match of each. */
export async function findBox(
  file: FileReadHandle,
  [type, ...childTypes]: string[],
  parent?: Box,
): Promise<Box | undefined> {
  const box = (await listBoxes(file, parent)).find((child) => child.type === type);
  return box && childTypes.length > 0 ? findBox(file, childTypes, box) : box;
}

/** The code that starts `offset` bytes into the box's payload. Null if the box is too short. */
export async function readFourCharacterCode(
  file: FileReadHandle,
  { payloadOffset, endOffset }: Box,
  offset: number,
): Promise<string | null> {
  if (payloadOffset + offset + 4 > endOffset) return null;
  return getFourCharacterCode(await readView(file, payloadOffset + offset, 4), 0);
}

/** The payload as 32-bit integers. In a full box, the first has the version and the flags. */
export async function readWords(file: FileReadHandle, box: Box): Promise<number[]> {
  const view = await readView(file, box.payloadOffset, box.endOffset - box.payloadOffset);
  const words: number[] = [];
  for (let offset = 0; offset + 4 <= view.byteLength; offset += 4) {
    words.push(view.getUint32(offset));
  }
  return words;
}

/** The header of a `free` box of `size` bytes. */
export function buildFreeBoxHeader(size: number): Uint8Array {
  const header = new TextEncoder().encode('sizefree');
  new DataView(header.buffer, header.byteOffset).setUint32(0, size);
  return header;
}
