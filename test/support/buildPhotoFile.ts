import { crc32, deflateSync } from 'node:zlib';

export function buildPngChunk(type: string, payload: Buffer | string = '') {
  const content = Buffer.concat([Buffer.from(type), Buffer.from(payload)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - 4);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return chunk;
}

/** A black PNG with one bit a pixel. */
export function buildPng(width: number, height: number, ...extraChunks: Buffer[]) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  header[8] = 1;
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    buildPngChunk('IHDR', header),
    ...extraChunks,
    buildPngChunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
    buildPngChunk('IEND'),
  ]);
}

/** `payload` has one character a byte. */
export function addJpegSegment(jpeg: Uint8Array, payload: string, marker = 0xe1) {
  const header = Buffer.from([0xff, marker, 0, payload.length + 2]);
  return Buffer.concat([jpeg.slice(0, 2), header, Buffer.from(payload, 'latin1'), jpeg.slice(2)]);
}
