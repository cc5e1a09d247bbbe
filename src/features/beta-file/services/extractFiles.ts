import { mapChanged } from '@/domain/collections';
import type { Climb, Size } from '@/domain/types';
import { withFile } from '@/services/fileHandles';
import { assertSpaceAvailable, createCheckpoint, type TaskContext } from '@/services/longTask';
import { createMediaFilePath } from '@/storage/mediaFiles';
import { MAX_DETAIL_PHOTO_SIDE, MAX_PHOTO_SIDE } from '@/storage/photos';
import type { AppRuntime } from '@/store/appRuntime';

import type { ArchiveContent } from './readArchive';
import { sanitizePhoto, sanitizeRecording } from './sanitizeFiles';
import { getExtension, renameClimbFiles, type RenamedFile } from '../rules/climbFiles';
import { readZipEntry } from '../zip/readZipEntry';

export interface StagedArchive extends ArchiveContent {
  /** FileStore path of the app's copy of the file. */
  archivePath: string;
  stagingDirectory: string;
}

function getMaxSide({ detailPhotos }: Climb, photoPath: string): number {
  return detailPhotos.some(({ uri }) => uri === photoPath) ? MAX_DETAIL_PHOTO_SIDE : MAX_PHOTO_SIDE;
}

function setPhotoSize(climb: Climb, photoPath: string, size: Size): Climb {
  return {
    ...climb,
    ...(photoPath === climb.photoUri && { photoWidth: size.width, photoHeight: size.height }),
    detailPhotos: mapChanged(climb.detailPhotos, (photo) =>
      photo.uri === photoPath ? { ...photo, ...size } : photo,
    ),
  };
}

/**
 * Writes each of `renamedFiles` that the archive has to its `newPath`, sanitized. Returns
 * `renamedClimb` with the real size of each photo, whatever the manifest says.
 */
export async function extractFiles(
  runtime: AppRuntime,
  { archivePath, mediaEntries }: StagedArchive,
  { renamedClimb, renamedFiles }: { renamedClimb: Climb; renamedFiles: RenamedFile[] },
  context: TaskContext,
): Promise<Climb> {
  const { files } = runtime.services;
  const checkpoint = createCheckpoint(context);
  const presentFiles = renamedFiles.flatMap((file) => {
    const entry = mediaEntries.get(file.path);
    return entry ? [{ ...file, entry }] : [];
  });
  const totalBytes = presentFiles.reduce((total, { entry }) => total + entry.size, 0);
  await assertSpaceAvailable(files, totalBytes);

  let climb = renamedClimb;
  let writtenBytes = 0;
  await withFile(files.openForReading(archivePath), async (archive) => {
    for (const { entry, kind, newPath } of presentFiles) {
      await withFile(files.openForWriting(newPath), (output) =>
        readZipEntry(archive, entry, async (offset, chunk) => {
          await output.write(offset, chunk);
          writtenBytes += chunk.length;
          await checkpoint(writtenBytes / Math.max(totalBytes, 1));
        }),
      );
      if (kind === 'photo') {
        const size = await sanitizePhoto(
          runtime,
          newPath,
          getMaxSide(climb, newPath),
          context.signal,
        );
        if (size) climb = setPhotoSize(climb, newPath, size);
      } else {
        await sanitizeRecording(files, newPath, context.signal);
      }
    }
  });
  return climb;
}

/** The archive's climb with its wall and detail photos in the staging directory, and no media. */
export function extractWallPhotos(
  runtime: AppRuntime,
  archive: StagedArchive,
  context: TaskContext,
): Promise<Climb> {
  const { renamedClimb, renamedFiles } = renameClimbFiles(archive.climb, (file) =>
    createMediaFilePath(runtime.services, archive.stagingDirectory, getExtension(file)),
  );
  const photoPaths = [archive.climb.photoUri, ...archive.climb.detailPhotos.map(({ uri }) => uri)];
  const wallPhotos = renamedFiles.filter(({ path }) => photoPaths.includes(path));
  return extractFiles(runtime, archive, { renamedClimb, renamedFiles: wallPhotos }, context);
}
