// The fragments of a fragmented MP4: ISO/IEC 14496-12, clause 8.8.

import type { FileReadHandle } from '@/services/FileStore';

import { type Box, findBox, listBoxes, readWords } from './mp4Boxes';
import type { ByteRange } from './mp4Chunks';

/** Each flag of a `tfhd` box announces an optional field. They follow the track id in this order. */
const HEADER_FLAGS = {
  baseOffset: 0x1,
  descriptionIndex: 0x2,
  sampleDuration: 0x8,
  sampleSize: 0x10,
};
const BASE_IS_FRAGMENT_FLAG = 0x20000;

/** The same for a `trun` box, whose last four fields repeat for each sample. */
const RUN_FLAGS = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  sampleFlags: 0x400,
  timeOffset: 0x800,
};

export interface TrackFragment {
  trackId: number;
  /** A damaged fragment can point anywhere. */
  sampleRanges: ByteRange[];
}

function countFlags(flags: number, ...masks: number[]): number {
  return masks.filter((mask) => flags & mask).length;
}

async function readChildWords(
  file: FileReadHandle,
  parent: Box,
  type: string,
): Promise<number[][]> {
  const wordsByChild: number[][] = [];
  for (const box of await listBoxes(file, parent)) {
    if (box.type === type) wordsByChild.push(await readWords(file, box));
  }
  return wordsByChild;
}

/** By track id. */
async function readDefaultSampleSizes(file: FileReadHandle): Promise<Map<number, number>> {
  const parent = await findBox(file, ['moov', 'mvex']);
  const defaults = parent ? await readChildWords(file, parent, 'trex') : [];
  return new Map(defaults.map(([, trackId, , , sampleSize]) => [trackId, sampleSize]));
}

function getRunSize(
  [flags, sampleCount = 0, ...fields]: number[],
  defaultSampleSize: number,
): number {
  const { dataOffset, firstSampleFlags, duration, size, sampleFlags, timeOffset } = RUN_FLAGS;
  if (!(flags & size)) return sampleCount * defaultSampleSize;
  const stride = countFlags(flags, duration, size, sampleFlags, timeOffset);
  return fields
    .slice(countFlags(flags, dataOffset, firstSampleFlags, duration))
    .reduce((total, value, index) => (index % stride === 0 ? total + value : total), 0);
}

/** `previousEndOffset` is where the samples of the previous track in this fragment end. */
async function readTrackFragment(
  file: FileReadHandle,
  box: Box,
  { fragmentOffset, previousEndOffset }: { fragmentOffset: number; previousEndOffset: number },
  defaultSampleSizes: Map<number, number>,
): Promise<TrackFragment> {
  const [[flags, trackId, ...fields] = [0, 0]] = await readChildWords(file, box, 'tfhd');
  let baseOffset = flags & BASE_IS_FRAGMENT_FLAG ? fragmentOffset : previousEndOffset;
  if (flags & HEADER_FLAGS.baseOffset) {
    const [high, low] = fields.splice(0, 2);
    baseOffset = high * 2 ** 32 + low;
  }
  const sizeIndex = countFlags(flags, HEADER_FLAGS.descriptionIndex, HEADER_FLAGS.sampleDuration);
  const sampleSize =
    flags & HEADER_FLAGS.sampleSize ? fields[sizeIndex] : defaultSampleSizes.get(trackId);

  let endOffset = baseOffset;
  const sampleRanges = (await readChildWords(file, box, 'trun')).map((run) => {
    const [runFlags, , dataOffset] = run;
    // The data offset is signed.
    const offset = runFlags & RUN_FLAGS.dataOffset ? baseOffset + (dataOffset | 0) : endOffset;
    endOffset = offset + getRunSize(run, sampleSize ?? 0);
    return { offset, endOffset };
  });
  return { trackId, sampleRanges };
}

/** Empty unless the file is fragmented. */
export async function listTrackFragments(file: FileReadHandle): Promise<TrackFragment[]> {
  const defaultSampleSizes = await readDefaultSampleSizes(file);
  const trackFragments: TrackFragment[] = [];
  for (const fragment of (await listBoxes(file)).filter(({ type }) => type === 'moof')) {
    const offsets = { fragmentOffset: fragment.offset, previousEndOffset: fragment.offset };
    for (const box of (await listBoxes(file, fragment)).filter(({ type }) => type === 'traf')) {
      const trackFragment = await readTrackFragment(file, box, offsets, defaultSampleSizes);
      offsets.previousEndOffset =
        trackFragment.sampleRanges.at(-1)?.endOffset ?? offsets.previousEndOffset;
      trackFragments.push(trackFragment);
    }
  }
  return trackFragments;
}
