import { strFromU8, strToU8 } from 'fflate';

const JPEG_SIGNATURE = '\xff\xd8';
const MARKER_PREFIX = 0xff;
const MARKERS = { endOfImage: 0xd9, firstApplication: 0xe0, exif: 0xe1 };
/** The application segments that affect the colours, by marker. */
const KEPT_SEGMENT_NAMES: Partial<Record<number, string>> = {
  0xe0: 'JFIF\0',
  0xe2: 'ICC_PROFILE\0',
  0xee: 'Adobe',
};
const SEGMENT_HEADER_SIZE = 4;
const SCAN_CHUNK_BYTES = 32 * 1024;

const EXIF_NAME = 'Exif\0\0';
const EXIF_ENTRY_SIZE = 12;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT_ORIENTATION = 1;

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const KEPT_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'gAMA', 'cHRM', 'sRGB', 'iCCP', 'IDAT', 'IEND'];
/** The length, the type and the CRC. */
const CHUNK_OVERHEAD_BYTES = 12;

type ChunkCallback = () => Promise<void>;

function readText(bytes: Uint8Array, offset: number, length: number): string {
  const isLatin1 = true;
  return strFromU8(bytes.subarray(offset, offset + length), isLatin1);
}

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return readText(bytes, offset, text.length) === text;
}

/** 0 past the end of `bytes`. */
function readInteger(
  bytes: Uint8Array,
  offset: number,
  size: number,
  isLittleEndian = false,
): number {
  const digits = Array.from(bytes.subarray(offset, offset + size));
  return (isLittleEndian ? digits.reverse() : digits).reduce(
    (value, byte) => value * 256 + byte,
    0,
  );
}

function readOrientation(exifSegment: Uint8Array): number {
  const tiff = exifSegment.subarray(SEGMENT_HEADER_SIZE + EXIF_NAME.length);
  const isLittleEndian = hasText(tiff, 0, 'II');
  const readField = (offset: number, size: number): number =>
    readInteger(tiff, offset, size, isLittleEndian);
  const firstOffset = readField(4, 4) + 2;
  const endOffset = Math.min(
    tiff.length,
    firstOffset + readField(firstOffset - 2, 2) * EXIF_ENTRY_SIZE,
  );
  for (let offset = firstOffset; offset < endOffset; offset += EXIF_ENTRY_SIZE) {
    if (readField(offset, 2) === ORIENTATION_TAG) return readField(offset + 8, 2);
  }
  return UPRIGHT_ORIENTATION;
}

/** An EXIF segment with one entry. */
function buildOrientationSegment(orientation: number): Uint8Array {
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  const isLatin1 = true;
  return strToU8(`\xff\xe1\0\x22${EXIF_NAME}MM\0*\0\0\0\x08\0\x01${entry}\0\0\0\0`, isLatin1);
}

function stripSegment(segment: Uint8Array): Uint8Array | null {
  const marker = segment[1];
  if (marker < MARKERS.firstApplication) return segment;
  if (marker === MARKERS.exif && hasText(segment, SEGMENT_HEADER_SIZE, EXIF_NAME)) {
    const orientation = readOrientation(segment);
    return orientation === UPRIGHT_ORIENTATION ? null : buildOrientationSegment(orientation);
  }
  const keptName = KEPT_SEGMENT_NAMES[marker];
  return keptName && hasText(segment, SEGMENT_HEADER_SIZE, keptName) ? segment : null;
}

/** False for what follows 0xFF within compressed pixels: a zero, padding or a restart marker. */
function isSegmentMarker(byte: number): boolean {
  return byte !== 0 && byte !== MARKER_PREFIX && (byte < 0xd0 || byte > 0xd7);
}

/** The offset of the next segment, past any compressed pixels; -1 if there is none. */
async function findSegment(
  bytes: Uint8Array,
  startOffset: number,
  onChunk: ChunkCallback,
): Promise<number> {
  for (let offset = startOffset; offset < bytes.length; offset += SCAN_CHUNK_BYTES) {
    await onChunk();
    const chunk = bytes.subarray(offset, offset + SCAN_CHUNK_BYTES);
    let index = chunk.indexOf(MARKER_PREFIX);
    while (index >= 0 && !isSegmentMarker(bytes[offset + index + 1])) {
      index = chunk.indexOf(MARKER_PREFIX, index + 1);
    }
    if (index >= 0) return offset + index;
  }
  return -1;
}

type PartWriter = (part: Uint8Array) => void;

/** Returns false if the image has no end. */
async function copyJpeg(
  bytes: Uint8Array,
  appendPart: PartWriter,
  onChunk: ChunkCallback,
): Promise<boolean> {
  let offset = JPEG_SIGNATURE.length;
  appendPart(bytes.subarray(0, offset));
  let segmentOffset = await findSegment(bytes, offset, onChunk);
  while (segmentOffset >= 0 && bytes[segmentOffset + 1] !== MARKERS.endOfImage) {
    appendPart(bytes.subarray(offset, segmentOffset));
    offset = segmentOffset + 2 + readInteger(bytes, segmentOffset + 2, 2);
    const segment = stripSegment(bytes.subarray(segmentOffset, offset));
    // The replacement for a truncated EXIF segment is larger than that segment.
    if (segment && segment.length <= offset - segmentOffset && offset <= bytes.length) {
      appendPart(segment);
    }
    segmentOffset = await findSegment(bytes, offset, onChunk);
  }
  if (segmentOffset >= 0) appendPart(bytes.subarray(offset, segmentOffset + 2));
  return segmentOffset >= 0;
}

/** Returns false if the image has no end. */
async function copyPng(
  bytes: Uint8Array,
  appendPart: PartWriter,
  onChunk: ChunkCallback,
): Promise<boolean> {
  let offset = PNG_SIGNATURE.length;
  appendPart(bytes.subarray(0, offset));
  while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length) {
    const type = readText(bytes, offset + 4, 4);
    if (!/^[a-z]{4}$/i.test(type)) return false;
    const endOffset = offset + CHUNK_OVERHEAD_BYTES + readInteger(bytes, offset, 4);
    if (KEPT_CHUNK_TYPES.includes(type)) appendPart(bytes.subarray(offset, endOffset));
    if (type === 'IEND') return true;
    offset = endOffset;
    await onChunk();
  }
  return false;
}

/**
 * The pixels, colours and orientation of a JPEG or PNG, without re-encoding. All else is dropped,
 * such as EXIF, XMP and the video that follows a motion photo. Null for another format or an
 * incomplete image. `onChunk` is awaited between chunks of work.
 */
export async function stripPhotoMetadata(
  bytes: Uint8Array,
  onChunk: ChunkCallback,
): Promise<Uint8Array | null> {
  const isJpeg = hasText(bytes, 0, JPEG_SIGNATURE);
  if (!isJpeg && !hasText(bytes, 0, PNG_SIGNATURE)) return null;

  const output = new Uint8Array(bytes.length);
  let byteCount = 0;
  function appendPart(part: Uint8Array): void {
    output.set(part, byteCount);
    byteCount += part.length;
  }
  const copyImage = isJpeg ? copyJpeg : copyPng;
  return (await copyImage(bytes, appendPart, onChunk)) ? output.subarray(0, byteCount) : null;
}
