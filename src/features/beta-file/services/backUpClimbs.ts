import type { Climb } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { assertNotCancelled, type TaskContext } from '@/services/longTask';
import type { OutputDirectory } from '@/services/Sharing';
import { loadExistingClimb } from '@/storage/ClimbRepository';
import type { AppRuntime } from '@/store/appRuntime';

import { runSteps } from './runSteps';
import { planBackup, writeBetaFile } from './writeBetaFile';
import { omitVideos } from '../rules/outgoingClimb';

export type BackupResult = { climbName: string } & (
  { status: 'saved' } | { status: 'savedWithoutVideos' | 'failed'; error: unknown }
);

export function countSavedClimbs(results: BackupResult[]): number {
  return results.filter(({ status }) => status !== 'failed').length;
}

async function saveClimb(
  services: AppServices,
  climb: Climb,
  directory: OutputDirectory,
  context: TaskContext,
): Promise<void> {
  const path = await writeBetaFile(services, await planBackup(services.files, climb), context);
  try {
    await directory.saveFile(path);
  } finally {
    await services.files.removePath(path);
  }
}

/** A climb that cannot be saved with its videos is tried again without them. */
async function backUpClimb(
  { services, repository }: AppRuntime,
  climbId: string,
  directory: OutputDirectory,
  context: TaskContext,
): Promise<BackupResult> {
  const climb = await loadExistingClimb(repository, climbId);
  try {
    await saveClimb(services, climb, directory, context);
    return { climbName: climb.name, status: 'saved' };
  } catch (error) {
    if (context.signal.aborted || !climb.media.some(({ kind }) => kind === 'video')) throw error;
    await saveClimb(services, omitVideos(climb), directory, context);
    return { climbName: climb.name, status: 'savedWithoutVideos', error };
  }
}

/** Saves one `.beta` file per climb, attempts included. Only cancelling stops it early. */
export async function backUpClimbs(
  runtime: AppRuntime,
  directory: OutputDirectory,
  onResults: (resultsSoFar: BackupResult[]) => void,
  context: TaskContext,
): Promise<BackupResult[]> {
  await runtime.openClimbStore.getState().flushEdits();
  const summaries = await runtime.repository.listClimbs();
  const results: BackupResult[] = [];
  await runSteps(summaries, context, async ({ id, name }, stepContext) => {
    try {
      results.push(await backUpClimb(runtime, id, directory, stepContext));
    } catch (error) {
      assertNotCancelled(context.signal);
      results.push({ climbName: name, status: 'failed', error });
    }
    onResults([...results]);
  });
  return results;
}
