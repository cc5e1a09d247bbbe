import type { TaskContext } from '@/services/longTask';
import type { OutputDirectory } from '@/services/Sharing';
import { loadExistingClimb } from '@/storage/ClimbRepository';
import type { AppRuntime } from '@/store/appRuntime';

import { runSteps } from './runSteps';
import { planBetaFile, writeBetaFile } from './writeBetaFile';
import { omitVideos } from '../rules/outgoingClimb';

export interface BackupResult {
  climbName: string;
  /** True if the climb was too large for one file with them. */
  areVideosOmitted: boolean;
}

async function backUpClimb(
  { services, repository }: AppRuntime,
  climbId: string,
  directory: OutputDirectory,
  context: TaskContext,
): Promise<BackupResult> {
  const { files } = services;
  const climb = await loadExistingClimb(repository, climbId);

  const fullPlan = await planBetaFile(files, climb, 'backup');
  const plan = fullPlan.isTooLarge
    ? await planBetaFile(files, omitVideos(climb), 'backup')
    : fullPlan;
  const path = await writeBetaFile(services, plan, context);
  try {
    await directory.saveFile(path);
  } finally {
    await files.removePath(path);
  }
  return { climbName: climb.name, areVideosOmitted: fullPlan.isTooLarge };
}

/** Saves one `.beta` file per climb, attempts included. Files already saved survive a failure. */
export async function backUpClimbs(
  runtime: AppRuntime,
  directory: OutputDirectory,
  onResult: (result: BackupResult) => void,
  context: TaskContext,
): Promise<void> {
  await runtime.openClimbStore.getState().flushEdits();
  const summaries = await runtime.repository.listClimbs();
  await runSteps(summaries, context, async ({ id }, stepContext) =>
    onResult(await backUpClimb(runtime, id, directory, stepContext)),
  );
}
