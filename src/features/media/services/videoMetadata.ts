import type { FileReadHandle, FileStore } from '@/services/FileStore';

import { type Box, BOX_TYPE_OFFSET, getFourCharacterCode, listBoxes, readView } from './mp4Boxes';

const CONTAINER_TYPES = ['moov', 'trak'];
/** Cameras put the location in `udta` or `meta`. Editors put it in XMP, which is a `uuid` box. */
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
const QUICKTIME_BRAND = 'qt  ';
const ERASE_CHUNK_SIZE = 256 * 1024;

export interface VideoInfo {
  /** iOS chooses the demuxer by the extension. */
  extension: 'mov' | 'mp4';
  durationMs: number | null;
  metadataBoxes: Box[];
}

async function findMetadataBoxes(file: FileReadHandle, boxes: Box[]): Promise<Box[]> {
  const metadataBoxes = boxes.filter(({ type }) => METADATA_TYPES.includes(type));
  for (const container of boxes.filter(({ type }) => CONTAINER_TYPES.includes(type))) {
    metadataBoxes.push(...(await findMetadataBoxes(file, await listBoxes(file, container))));
  }
  return metadataBoxes;
}

/** Null for a fragmented file, whose movie header gives a duration of 0. */
async function readDurationMs(file: FileReadHandle, movieHeader: Box): Promise<number | null> {
  const view = await readView(file, movieHeader.payloadOffset, 32);
  const has64BitTimes = view.getUint8(0) === 1;
  const ticksPerSecond = view.getUint32(has64BitTimes ? 20 : 12);
  const tickCount = has64BitTimes ? Number(view.getBigUint64(24)) : view.getUint32(16);
  return tickCount > 0 && ticksPerSecond > 0
    ? Math.round((1000 * tickCount) / ticksPerSecond)
    : null;
}

async function readBrand(file: FileReadHandle, boxes: Box[]): Promise<string> {
  const fileType = boxes.find(({ type }) => type === 'ftyp');
  if (!fileType) return QUICKTIME_BRAND;
  return getFourCharacterCode(await readView(file, fileType.payloadOffset, 4), 0);
}

/** Reads only box headers. Null if the file is not an MP4 or MOV with a complete `moov` box. */
export async function readVideoInfo(files: FileStore, path: string): Promise<VideoInfo | null> {
  const file = await files.openForReading(path);
  try {
    const boxes = await listBoxes(file);
    const movie = boxes.find(({ type }) => type === 'moov');
    const movieHeader = movie && (await listBoxes(file, movie)).find(({ type }) => type === 'mvhd');
    if (!movieHeader) return null;
    return {
      extension: (await readBrand(file, boxes)) === QUICKTIME_BRAND ? 'mov' : 'mp4',
      durationMs: await readDurationMs(file, movieHeader),
      metadataBoxes: await findMetadataBoxes(file, boxes),
    };
  } finally {
    await file.close();
  }
}

/** Overwrites each box as a zeroed `free` box of the same size, so that no sample offset moves. */
export async function eraseBoxes(files: FileStore, path: string, boxes: Box[]): Promise<void> {
  const file = await files.openForWriting(path);
  try {
    for (const box of boxes) {
      await file.write(box.offset + BOX_TYPE_OFFSET, new TextEncoder().encode('free'));
      for (let offset = box.payloadOffset; offset < box.endOffset; offset += ERASE_CHUNK_SIZE) {
        await file.write(
          offset,
          new Uint8Array(Math.min(ERASE_CHUNK_SIZE, box.endOffset - offset)),
        );
      }
    }
  } finally {
    await file.close();
  }
}
