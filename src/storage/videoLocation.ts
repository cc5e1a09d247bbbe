import { withFile } from '@/services/fileHandles';
import type { FileReadHandle, FileStore, FileWriteHandle } from '@/services/FileStore';

import {
  type Box,
  buildFreeBoxHeader,
  findBox,
  HEADER_SIZE,
  listBoxes,
  readFourCharacterCode,
  readWords,
} from './mp4Boxes';
import { type ByteRange, listChunks } from './mp4Chunks';
import { listTrackFragments } from './mp4Fragments';

// Only the boxes that playback needs are kept, since each vendor has its own box for a location.
const KEPT_TOP_LEVEL_TYPES = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'];
const KEPT_CHILD_TYPES: Partial<Record<string, string[]>> = {
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'tref', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'nmhd', 'gmhd', 'sthd', 'hdlr', 'dinf', 'stbl'],
  moof: ['mfhd', 'traf'],
  traf: ['tfhd', 'tfdt', 'trun', 'sdtp', 'sbgp', 'sgpd'],
};
/** Action cameras and phones log GPS in a metadata track, and drones in subtitles. */
const KEPT_HANDLER_TYPES = ['vide', 'soun', 'tmcd'];
const HANDLER_TYPE_OFFSET = 8;
const ERASE_CHUNK_SIZE = 256 * 1024;

interface Erasure {
  /** Each becomes a `free` box. */
  boxRanges: ByteRange[];
  sampleRanges: ByteRange[];
}

/** The boxes that playback does not need, and the bytes that follow the last box of each parent. */
async function listMetadataRanges(file: FileReadHandle, parent?: Box): Promise<ByteRange[]> {
  const keptTypes = parent ? KEPT_CHILD_TYPES[parent.type] : KEPT_TOP_LEVEL_TYPES;
  if (!keptTypes) return [];
  const boxes = await listBoxes(file, parent);
  const rangesByBox: ByteRange[][] = [];
  for (const box of boxes) {
    rangesByBox.push(keptTypes.includes(box.type) ? await listMetadataRanges(file, box) : [box]);
  }
  const trailerOffset = boxes.at(-1)?.endOffset ?? parent?.payloadOffset ?? 0;
  return [
    ...rangesByBox.flat(),
    { offset: trailerOffset, endOffset: parent?.endOffset ?? file.size },
  ];
}

async function isDataTrack(file: FileReadHandle, box: Box): Promise<boolean> {
  if (box.type !== 'trak') return false;
  const handler = await findBox(file, ['mdia', 'hdlr'], box);
  if (!handler) return false;
  const handlerType = await readFourCharacterCode(file, handler, HANDLER_TYPE_OFFSET);
  return !KEPT_HANDLER_TYPES.includes(handlerType ?? '');
}

async function readTrackId(file: FileReadHandle, track: Box): Promise<number | undefined> {
  const header = await findBox(file, ['tkhd'], track);
  const words = header ? await readWords(file, header) : [];
  const has64BitTimes = words[0] >>> 24 === 1;
  return words[has64BitTimes ? 5 : 3];
}

async function planTrackErasure(file: FileReadHandle, track: Box): Promise<Erasure> {
  const trackId = await readTrackId(file, track);
  const fragments = (await listTrackFragments(file)).filter((item) => item.trackId === trackId);
  const chunks = await listChunks(file, track);
  return {
    // Players refuse a fragment of an unknown track, so that track stays, with empty samples.
    boxRanges: fragments.length > 0 ? [] : [track],
    sampleRanges: [...chunks, ...fragments.flatMap(({ sampleRanges }) => sampleRanges)],
  };
}

/** Null if the file has no `moov` box, without which its samples cannot be told apart. */
async function planErasure(file: FileReadHandle): Promise<Erasure | null> {
  const movie = await findBox(file, ['moov']);
  if (!movie) return null;
  const erasures: Erasure[] = [{ boxRanges: await listMetadataRanges(file), sampleRanges: [] }];
  for (const box of await listBoxes(file, movie)) {
    if (await isDataTrack(file, box)) erasures.push(await planTrackErasure(file, box));
  }
  return {
    boxRanges: erasures.flatMap(({ boxRanges }) => boxRanges),
    sampleRanges: erasures
      .flatMap(({ sampleRanges }) => sampleRanges)
      .map(({ offset, endOffset }) => ({ offset, endOffset: Math.min(endOffset, file.size) })),
  };
}

async function writeZeros(file: FileWriteHandle, { offset, endOffset }: ByteRange): Promise<void> {
  for (let start = offset; start < endOffset; start += ERASE_CHUNK_SIZE) {
    await file.write(start, new Uint8Array(Math.min(ERASE_CHUNK_SIZE, endOffset - start)));
  }
}

/** The header is written first, so that the file stays valid if the rest is interrupted. */
async function writeFreeBox(
  file: FileWriteHandle,
  { offset, endOffset }: ByteRange,
): Promise<void> {
  if (endOffset - offset < HEADER_SIZE) return writeZeros(file, { offset, endOffset });
  await file.write(offset, buildFreeBoxHeader(endOffset - offset));
  await writeZeros(file, { offset: offset + HEADER_SIZE, endOffset });
}

/**
 * Zeroes all but the picture and sound of an MP4, MOV or M4A file, in place and with no sample moved.
 * Returns false for a file of another format, which stays as it is. A long task passes its
 * checkpoint as `beforeAccess`.
 */
export async function removeVideoLocation(
  files: FileStore,
  path: string,
  beforeAccess?: () => Promise<void>,
): Promise<boolean> {
  const erasure = await withFile(files.openForReading(path), (file) =>
    planErasure({
      ...file,
      async read(offset, length) {
        await beforeAccess?.();
        return file.read(offset, length);
      },
    }),
  );
  if (!erasure) return false;
  await withFile(files.openForWriting(path), async (output) => {
    const file: FileWriteHandle = {
      ...output,
      async write(offset, bytes) {
        await beforeAccess?.();
        await output.write(offset, bytes);
      },
    };
    for (const range of erasure.sampleRanges) await writeZeros(file, range);
    for (const range of erasure.boxRanges) await writeFreeBox(file, range);
  });
  return true;
}
