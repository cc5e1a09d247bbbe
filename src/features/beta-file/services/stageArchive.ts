import type { AppServices } from '@/services/AppServices';
import { withFile } from '@/services/fileHandles';
import { createCheckpoint, rejectOnAbort, type TaskContext } from '@/services/longTask';
import type { SourceFile } from '@/services/SourceFile';

import type { StagedArchive } from './extractFiles';
import { readArchive } from './readArchive';

/** Copies the file into `stagingDirectory`, which the caller removes, and validates it. */
export async function stageArchive(
  { stageSourceFile, files, createId }: AppServices,
  sourceFile: SourceFile,
  stagingDirectory: string,
  context: TaskContext,
): Promise<StagedArchive> {
  const archivePath = `${stagingDirectory}/archive.zip`;
  // A native copy cannot be stopped, so Cancel does not wait for it, and its result is removed later.
  const copy = stageSourceFile(sourceFile, archivePath).finally(async () => {
    if (context.signal.aborted) await files.removePath(stagingDirectory);
  });
  await rejectOnAbort(copy, context.signal);
  const content = await withFile(files.openForReading(archivePath), (file) =>
    readArchive(file, createId, createCheckpoint(context)),
  );
  return { ...content, archivePath, stagingDirectory };
}
