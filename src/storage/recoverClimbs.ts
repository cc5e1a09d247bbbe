import { FILE_EXTENSIONS, type FileKind } from '@/domain/climbFiles';
import { BLANK_CANVAS, createClimb } from '@/domain/edits/climb';
import type { Climb, ClimbCanvas, MediaItem } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import type { SkiaApi } from '@/services/DrawingContext';
import { readFileStart } from '@/services/fileHandles';
import type { FileStore } from '@/services/FileStore';

import { readImageSize } from './loadImage';
import { CLIMBS_DIRECTORY } from './mediaFiles';
import { toPhotoCanvas } from './photos';

const IMAGE_HEADER_BYTES = 256 * 1024;

function getFileKind(path: string): FileKind {
  const extension = path.slice(path.lastIndexOf('.') + 1);
  if (FILE_EXTENSIONS.photo.includes(extension)) return 'photo';
  return FILE_EXTENSIONS.video.includes(extension) ? 'video' : 'voice';
}

/** No file name tells the wall from a close-up, so this takes the largest photo. */
async function findCanvas(skia: SkiaApi, files: FileStore, paths: string[]): Promise<ClimbCanvas> {
  let canvas = BLANK_CANVAS;
  let maxByteCount = 0;
  for (const path of paths.filter((candidate) => getFileKind(candidate) === 'photo')) {
    const byteCount = (await files.getSize(path)) ?? 0;
    if (byteCount <= maxByteCount) continue;
    const size = readImageSize(skia, await readFileStart(files, path, IMAGE_HEADER_BYTES));
    if (!size) continue;
    canvas = toPhotoCanvas({ path, ...size });
    maxByteCount = byteCount;
  }
  return canvas;
}

/** A climb called `name` for each climb's directory that has files, with a row for each file. */
export async function recoverClimbs(
  { files, createId, clock }: AppServices,
  skia: SkiaApi,
  name: string,
): Promise<Climb[]> {
  const details = { name, discipline: 'boulder', grade: '', location: '' } as const;
  const createdAt = clock.getDate().toISOString();
  const climbs: Climb[] = [];
  for (const mediaDirectory of await files.listDirectory(CLIMBS_DIRECTORY)) {
    const paths = await files.listDirectory(mediaDirectory);
    if (paths.length === 0) continue;
    const canvas = await findCanvas(skia, files, paths);
    const climb = createClimb({ ...details, ...canvas, id: createId(), mediaDirectory, createdAt });
    const media = paths
      .filter((path) => path !== canvas.photoUri)
      .map((uri): MediaItem => ({
        id: createId(),
        ownerType: 'climb',
        ownerId: climb.id,
        kind: getFileKind(uri),
        uri,
        durationMs: null,
        title: '',
        createdAt,
      }));
    climbs.push({ ...climb, media });
  }
  return climbs;
}
