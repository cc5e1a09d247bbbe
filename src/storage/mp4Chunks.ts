// The sample tables of a track: ISO/IEC 14496-12, clause 8.7.

import type { FileReadHandle } from '@/services/FileStore';

import { type Box, findBox, readWords } from './mp4Boxes';

export interface ByteRange {
  offset: number;
  endOffset: number;
}

/** The 32-bit integers of one of the track's sample tables. Empty if the track lacks it. */
async function readTable(file: FileReadHandle, track: Box, type: string): Promise<number[]> {
  const box = await findBox(file, ['mdia', 'minf', 'stbl', type], track);
  return box ? (await readWords(file, box)).slice(1) : [];
}

async function readChunkOffsets(file: FileReadHandle, track: Box): Promise<number[]> {
  const [, ...offsets] = await readTable(file, track, 'stco');
  const [, ...halves] = await readTable(file, track, 'co64');
  for (let index = 1; index < halves.length; index += 2) {
    offsets.push(halves[index - 1] * 2 ** 32 + halves[index]);
  }
  return offsets;
}

/** Where the tables say that the track's samples are. A damaged table can point anywhere. */
export async function listChunks(file: FileReadHandle, track: Box): Promise<ByteRange[]> {
  const [uniformSampleSize = 0, , ...sampleSizes] = await readTable(file, track, 'stsz');
  // Three values for each run of chunks: its first chunk (from 1), samples per chunk, and format.
  const [, ...runs] = await readTable(file, track, 'stsc');

  let runOffset = 0;
  let sampleIndex = 0;
  return (await readChunkOffsets(file, track)).map((offset, chunkIndex) => {
    if (runs[runOffset + 3] === chunkIndex + 1) runOffset += 3;
    const sampleCount = runs[runOffset + 1] ?? 0;
    const sizes = sampleSizes.slice(sampleIndex, sampleIndex + sampleCount);
    sampleIndex += sampleCount;
    const chunkSize = uniformSampleSize * sampleCount || sizes.reduce((sum, size) => sum + size, 0);
    return { offset, endOffset: offset + chunkSize };
  });
}
