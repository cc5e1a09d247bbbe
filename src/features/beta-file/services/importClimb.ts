import type { Climb } from '@/domain/types';
import { assertNotCancelled, type TaskContext } from '@/services/longTask';
import {
  createMediaFilePath,
  removeMediaDirectory,
  storeInNewDirectory,
} from '@/storage/mediaFiles';
import type { AppRuntime } from '@/store/appRuntime';

import { extractFiles, type StagedArchive } from './extractFiles';
import { getExtension, renameClimbFiles } from '../rules/climbFiles';
import {
  carryOverAttempts,
  type ConflictResolution,
  duplicateClimb,
} from '../rules/conflictResolution';

/** The files go to a new directory before the one transaction, so a failure changes nothing. */
async function storeClimb(
  runtime: AppRuntime,
  archive: StagedArchive,
  climb: Climb,
  context: TaskContext,
): Promise<Climb> {
  const { services, repository } = runtime;
  return storeInNewDirectory(services, async (mediaDirectory) => {
    const renaming = renameClimbFiles({ ...climb, mediaDirectory }, (file) =>
      createMediaFilePath(services, mediaDirectory, getExtension(file)),
    );
    const storedClimb = await extractFiles(runtime, archive, renaming, context);
    assertNotCancelled(context.signal);
    await repository.putClimb(storedClimb);
    return storedClimb;
  });
}

/**
 * Stores the archive's climb and returns it. `conflictResolution` applies if its id is in use.
 * After replacing the open climb, call `openClimb` before any screen can edit it.
 */
export async function importClimb(
  runtime: AppRuntime,
  archive: StagedArchive,
  conflictResolution: ConflictResolution,
  context: TaskContext,
): Promise<Climb> {
  const { services, repository, openClimbStore, toastStore } = runtime;
  await openClimbStore.getState().flushEdits();
  const existingClimb = await repository.loadClimb(archive.climb.id);
  if (!existingClimb) return storeClimb(runtime, archive, archive.climb, context);

  if (conflictResolution === 'duplicate') {
    const names = (await repository.listClimbs()).map(({ name }) => name);
    const duplicate = duplicateClimb(archive.climb, names, services.createId());
    return storeClimb(runtime, archive, duplicate, context);
  }

  const replacement = carryOverAttempts(existingClimb, archive.climb);
  const climb = await storeClimb(runtime, archive, replacement, context);
  // The import has succeeded by now, and the next start removes what is left.
  await removeMediaDirectory(services.files, existingClimb.mediaDirectory).catch(
    toastStore.getState().reportError,
  );
  return climb;
}
