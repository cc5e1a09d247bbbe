import { listFilePaths } from '@/domain/climbFiles';
import { TaskCancelledError, type TaskContext } from '@/services/longTask';
import type { SourceFile } from '@/services/SourceFile';
import { loadExistingClimb } from '@/storage/ClimbRepository';
import { createStagingPath } from '@/storage/mediaFiles';
import type { AppRuntime } from '@/store/appRuntime';

import type { StagedArchive } from './extractFiles';
import { importClimb } from './importClimb';
import { loadRelatedClimbs } from './loadRelatedClimbs';
import { type MergeResult, mergeWithDefaults } from './mergeArchive';
import { runSteps } from './runSteps';
import { stageArchive } from './stageArchive';
import { addSenderName } from '../merge/mergeClimbs';

interface StoredClimbResult {
  sourceFile: SourceFile;
  climbId: string;
  climbName: string;
}

/** The file of a climb that is already stored. */
type SkippedResult = StoredClimbResult & { status: 'skipped'; archive: StagedArchive };

type AddedResult = StoredClimbResult & {
  status: 'added';
  betaIds: string[];
  missingFileCount: number;
};

/** An added file is the first of several of one climb, and lacks only its sender's name. */
export type MergeRequest = (SkippedResult | AddedResult) & { senderName: string };

export type ImportResult =
  | AddedResult
  | (StoredClimbResult & MergeResult)
  | SkippedResult
  | { status: 'refused'; sourceFile: SourceFile; error: unknown };

function toRefusal(sourceFile: SourceFile, error: unknown): ImportResult {
  if (error instanceof TaskCancelledError) throw error;
  return { status: 'refused', sourceFile, error };
}

/** A climb in `addedIds` does not count as an origin, so a backup restores every duplicate. */
async function stageAndImport(
  runtime: AppRuntime,
  sourceFile: SourceFile,
  { stagingDirectory, addedIds }: { stagingDirectory: string; addedIds: string[] },
  context: TaskContext,
): Promise<ImportResult> {
  const { services, repository } = runtime;
  try {
    const archive = await stageArchive(services, sourceFile, stagingDirectory, context);
    const relatedClimbs = await loadRelatedClimbs(repository, archive.climb);
    const local = relatedClimbs.find(({ id }) => id === archive.climb.id || !addedIds.includes(id));
    if (local) {
      return { status: 'skipped', sourceFile, climbId: local.id, climbName: local.name, archive };
    }
    const climb = await importClimb(runtime, archive, 'duplicate', context);
    const sizes = await Promise.all(
      listFilePaths(climb).map((path) => services.files.getSize(path)),
    );
    const missingFileCount = sizes.filter((size) => size === null).length;
    return {
      status: 'added',
      sourceFile,
      climbId: climb.id,
      climbName: climb.name,
      betaIds: climb.betas.map(({ id }) => id),
      missingFileCount,
    };
  } catch (error) {
    return toRefusal(sourceFile, error);
  }
}

/** Imports a file with no preview. A climb that is already stored is skipped. */
export async function importFile(
  runtime: AppRuntime,
  sourceFile: SourceFile,
  context: TaskContext,
): Promise<ImportResult> {
  const stagingDirectory = createStagingPath(runtime.services);
  try {
    return await stageAndImport(runtime, sourceFile, { stagingDirectory, addedIds: [] }, context);
  } finally {
    await runtime.services.files.removePath(stagingDirectory);
  }
}

/**
 * Each file is its own transaction, so cancelling keeps the climbs reported so far. A skipped file
 * stays in `batchDirectory` for `mergeBatch`; the caller removes that directory.
 */
export async function importBatch(
  runtime: AppRuntime,
  { sourceFiles, batchDirectory }: { sourceFiles: SourceFile[]; batchDirectory: string },
  onResult: (result: ImportResult) => void,
  context: TaskContext,
): Promise<void> {
  const addedIds: string[] = [];
  await runSteps(sourceFiles, context, async (sourceFile, stepContext) => {
    const stagingDirectory = `${batchDirectory}/${runtime.services.createId()}`;
    const staging = { stagingDirectory, addedIds };
    const result = await stageAndImport(runtime, sourceFile, staging, stepContext);
    if (result.status === 'added') addedIds.push(result.climbId);
    onResult(result);
    if (result.status !== 'skipped') await runtime.services.files.removePath(stagingDirectory);
  });
}

async function saveSenderName(
  { repository, openClimbStore }: AppRuntime,
  { climbId, betaIds }: AddedResult,
  senderName: string,
): Promise<void> {
  const { applyEditToClimb } = openClimbStore.getState();
  await applyEditToClimb(
    await loadExistingClimb(repository, climbId),
    (climb) => addSenderName(climb, betaIds, senderName),
    { isUndoable: false },
  );
}

/** Adds each skipped file to its stored climb, in a transaction of its own. */
export async function mergeBatch(
  runtime: AppRuntime,
  requests: MergeRequest[],
  onResult: (result: ImportResult) => void,
  context: TaskContext,
): Promise<void> {
  const skippedRequests = requests.filter((request) => request.status === 'skipped');
  await runSteps(
    skippedRequests,
    context,
    async ({ archive, senderName, ...skipped }, stepContext) => {
      try {
        const result = await mergeWithDefaults(
          runtime,
          archive,
          skipped.climbId,
          stepContext,
          senderName,
        );
        onResult({ ...skipped, ...result });
      } catch (error) {
        onResult(toRefusal(skipped.sourceFile, error));
      }
      await runtime.services.files.removePath(archive.stagingDirectory);
    },
  );
  for (const request of requests) {
    if (request.status === 'added' && request.senderName.trim() !== '') {
      await saveSenderName(runtime, request, request.senderName);
    }
  }
}
