import { listFilePaths } from '@/domain/climbFiles';
import { TaskCancelledError, type TaskContext } from '@/services/longTask';
import type { SourceFile } from '@/services/SourceFile';
import { createStagingPath } from '@/storage/mediaFiles';
import type { AppRuntime } from '@/store/appRuntime';

import { importClimb } from './importClimb';
import { runSteps } from './runSteps';
import { stageArchive } from './stageArchive';

export type ImportResult =
  | { status: 'added'; climbId: string; climbName: string; missingFileCount: number }
  | { status: 'skipped'; climbId: string; climbName: string }
  | { status: 'refused'; sourceFile: SourceFile; error: unknown };

/** Imports a file with no preview. A climb that is already stored is skipped. */
export async function importFile(
  runtime: AppRuntime,
  sourceFile: SourceFile,
  context: TaskContext,
): Promise<ImportResult> {
  const { services, repository } = runtime;
  const stagingDirectory = createStagingPath(services);
  try {
    const archive = await stageArchive(services, sourceFile, stagingDirectory, context);
    const { id: climbId, name: climbName } = archive.climb;
    if (await repository.loadClimb(climbId)) return { status: 'skipped', climbId, climbName };
    const climb = await importClimb(runtime, archive, 'duplicate', context);
    const sizes = await Promise.all(
      listFilePaths(climb).map((path) => services.files.getSize(path)),
    );
    const missingFileCount = sizes.filter((size) => size === null).length;
    return { status: 'added', climbId, climbName, missingFileCount };
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return { status: 'refused', sourceFile, error };
  } finally {
    await services.files.removePath(stagingDirectory);
  }
}

/** Each file is its own transaction, so cancelling keeps the climbs reported so far. */
export async function importBatch(
  runtime: AppRuntime,
  sourceFiles: SourceFile[],
  onResult: (result: ImportResult) => void,
  context: TaskContext,
): Promise<void> {
  await runSteps(sourceFiles, context, async (sourceFile, stepContext) =>
    onResult(await importFile(runtime, sourceFile, stepContext)),
  );
}
