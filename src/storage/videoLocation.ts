import { withFile } from '@/services/fileHandles';
import type { FileReadHandle, FileStore, FileWriteHandle } from '@/services/FileStore';

import { type Box, BOX_TYPE_OFFSET, findBox, listBoxes, readFourCharacterCode } from './mp4Boxes';
import { type ByteRange, listChunks } from './mp4Chunks';

const CONTAINER_TYPES = ['moov', 'trak'];
/** Cameras put the location in `udta` or `meta`. Editors put it in XMP, which is a `uuid` box. */
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
/** Action cameras and phones log GPS in a metadata track, and drones in subtitles. */
const DATA_HANDLER_TYPES = ['meta', 'camm', 'data', 'text', 'sbtl', 'subt'];
const HANDLER_TYPE_OFFSET = 8;
const ERASE_CHUNK_SIZE = 256 * 1024;

async function isDataTrack(file: FileReadHandle, box: Box): Promise<boolean> {
  if (box.type !== 'trak') return false;
  const handler = await findBox(file, ['mdia', 'hdlr'], box);
  const handlerType = handler && (await readFourCharacterCode(file, handler, HANDLER_TYPE_OFFSET));
  return DATA_HANDLER_TYPES.includes(handlerType ?? '');
}

async function findLocationBoxes(file: FileReadHandle, parent?: Box): Promise<Box[]> {
  const locationBoxes: Box[] = [];
  for (const box of await listBoxes(file, parent)) {
    if (METADATA_TYPES.includes(box.type) || (await isDataTrack(file, box))) {
      locationBoxes.push(box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      locationBoxes.push(...(await findLocationBoxes(file, box)));
    }
  }
  return locationBoxes;
}

/** The sample data of those of `boxes` that are tracks, cut to the file's size. */
async function findSampleRanges(file: FileReadHandle, boxes: Box[]): Promise<ByteRange[]> {
  const chunksByTrack: ByteRange[][] = [];
  for (const track of boxes.filter(({ type }) => type === 'trak')) {
    chunksByTrack.push(await listChunks(file, track));
  }
  return chunksByTrack
    .flat()
    .map(({ offset, endOffset }) => ({ offset, endOffset: Math.min(endOffset, file.size) }));
}

async function writeZeros(file: FileWriteHandle, { offset, endOffset }: ByteRange): Promise<void> {
  for (let start = offset; start < endOffset; start += ERASE_CHUNK_SIZE) {
    await file.write(start, new Uint8Array(Math.min(ERASE_CHUNK_SIZE, endOffset - start)));
  }
}

/**
 * Zeroes the metadata and the data tracks of an MP4 or MOV. Each box becomes a `free` box of the
 * same size, so that no picture or sound sample moves. A file of another format stays as it is.
 */
export async function removeVideoLocation(files: FileStore, path: string): Promise<void> {
  const { boxes, sampleRanges } = await withFile(files.openForReading(path), async (file) => {
    const locationBoxes = await findLocationBoxes(file);
    return { boxes: locationBoxes, sampleRanges: await findSampleRanges(file, locationBoxes) };
  });
  await withFile(files.openForWriting(path), async (file) => {
    for (const range of sampleRanges) await writeZeros(file, range);
    for (const { offset, payloadOffset, endOffset } of boxes) {
      await file.write(offset + BOX_TYPE_OFFSET, new TextEncoder().encode('free'));
      await writeZeros(file, { offset: payloadOffset, endOffset });
    }
  });
}
