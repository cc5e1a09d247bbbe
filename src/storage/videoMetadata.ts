import { readView, withFile } from '@/services/fileHandles';
import type { FileReadHandle, FileStore } from '@/services/FileStore';

import { type Box, findBox, readFourCharacterCode } from './mp4Boxes';

const QUICKTIME_BRAND = 'qt  ';

export interface VideoInfo {
  /** iOS chooses the demuxer by the extension. */
  extension: 'mov' | 'mp4';
  durationMs: number | null;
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

async function readExtension(file: FileReadHandle): Promise<VideoInfo['extension']> {
  const fileType = await findBox(file, ['ftyp']);
  const brand = fileType ? await readFourCharacterCode(file, fileType, 0) : QUICKTIME_BRAND;
  return brand === QUICKTIME_BRAND ? 'mov' : 'mp4';
}

/** Reads only box headers. Null if the file is not an MP4 or MOV with a complete `moov` box. */
export function readVideoInfo(files: FileStore, path: string): Promise<VideoInfo | null> {
  return withFile(files.openForReading(path), async (file) => {
    const movieHeader = await findBox(file, ['moov', 'mvhd']);
    if (!movieHeader) return null;
    return {
      extension: await readExtension(file),
      durationMs: await readDurationMs(file, movieHeader),
    };
  });
}
