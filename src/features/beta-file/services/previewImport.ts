import type { Climb } from '@/domain/types';
import type { TaskContext } from '@/services/longTask';
import type { SourceFile } from '@/services/SourceFile';
import { createMediaFilePath } from '@/storage/mediaFiles';
import type { AppRuntime } from '@/store/appRuntime';

import { extractFiles, type StagedArchive } from './extractFiles';
import { stageArchive } from './stageArchive';
import { getExtension, renameClimbFiles } from '../rules/climbFiles';

export interface ImportPreview {
  archive: StagedArchive;
  /** For display. Of its files, only the wall photo is extracted. */
  climb: Climb;
  /** The stored climb with the same id. */
  existingClimb: Climb | null;
  isWallPhotoMissing: boolean;
  missingMediaCount: number;
}

/** Writes only to `stagingDirectory`, which the caller removes. */
export async function previewImport(
  runtime: AppRuntime,
  sourceFile: SourceFile,
  stagingDirectory: string,
  context: TaskContext,
): Promise<ImportPreview> {
  const { services, repository, openClimbStore } = runtime;
  const archive = await stageArchive(services, sourceFile, stagingDirectory, context);
  const { id, photoUri, media } = archive.climb;
  const { renamedClimb, renamedFiles } = renameClimbFiles(archive.climb, (file) =>
    createMediaFilePath(services, stagingDirectory, getExtension(file)),
  );
  const wallPhotos = renamedFiles.filter(({ path }) => path === photoUri);
  const climb = await extractFiles(
    runtime,
    archive,
    { renamedClimb, renamedFiles: wallPhotos },
    context,
  );

  await openClimbStore.getState().flushEdits();
  const isMissing = (path: string): boolean => !archive.mediaEntries.has(path);
  return {
    archive,
    climb,
    existingClimb: await repository.loadClimb(id),
    isWallPhotoMissing: climb.photoUri !== null && !(await services.files.getSize(climb.photoUri)),
    missingMediaCount: media.filter(({ kind, uri }) => kind !== 'link' && isMissing(uri)).length,
  };
}
