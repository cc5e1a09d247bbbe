import { AppError } from '@/domain/errors';
import { MAX_VIDEO_BYTES } from '@/domain/limits';
import type { FileStore } from '@/services/FileStore';

import { removeVideoLocation } from './videoLocation';
import { readVideoInfo, type VideoInfo } from './videoMetadata';

export interface StagedVideo extends VideoInfo {
  /** A FileStore path. */
  path: string;
  byteCount: number;
  /** False if it is too large to attach to a climb. */
  isWithinSizeLimit: boolean;
}

/** Erases a picked video's location in place. Throws unless it is an MP4 or MOV. */
export async function preparePickedVideo(files: FileStore, path: string): Promise<StagedVideo> {
  const videoInfo = await readVideoInfo(files, path);
  if (!videoInfo || !(await removeVideoLocation(files, path))) {
    throw new AppError('videoUnreadable', `path ${path} is not an MP4 or MOV file`);
  }
  const byteCount = (await files.getSize(path)) ?? 0;
  return { ...videoInfo, path, byteCount, isWithinSizeLimit: byteCount <= MAX_VIDEO_BYTES };
}
