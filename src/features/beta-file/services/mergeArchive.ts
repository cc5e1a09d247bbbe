import { listClimbFiles } from '@/domain/climbFiles';
import { assertWithinLimit } from '@/domain/limits';
import type { Climb, PhotoAlignment } from '@/domain/types';
import type { FileStore } from '@/services/FileStore';
import { assertNotCancelled, type TaskContext } from '@/services/longTask';
import { loadExistingClimb } from '@/storage/ClimbRepository';
import { createMediaFilePath } from '@/storage/mediaFiles';
import type { AppRuntime } from '@/store/appRuntime';

import { alignCanvases } from './alignCanvases';
import { extractFiles, extractWallPhotos, type StagedArchive } from './extractFiles';
import { hasSameCanvas, IDENTITY_ALIGNMENT } from '../merge/canvasAlignment';
import { type ClimbDiff, diffClimbs } from '../merge/diffClimbs';
import { listOfferedDetailPhotos } from '../merge/listOfferedDetailPhotos';
import {
  getDefaultMergeOptions,
  hasAdditions,
  listExceededLimits,
  mergeClimbs,
  type MergeOptions,
} from '../merge/mergeClimbs';
import { getExtension, renameClimbFiles, type RenamedFile } from '../rules/climbFiles';

export interface MergePlan {
  diff: ClimbDiff;
  /** The archive's files for local rows whose own file is missing. */
  restoredFiles: RenamedFile[];
}

export async function planMerge(
  files: FileStore,
  archive: StagedArchive,
  local: Climb,
  alignment: PhotoAlignment,
): Promise<MergePlan> {
  const incoming = archive.climb;
  const hasWallPhoto = incoming.photoUri !== null && archive.mediaEntries.has(incoming.photoUri);
  const detailPhotos = listOfferedDetailPhotos(
    local,
    hasWallPhoto ? incoming : { ...incoming, photoUri: null },
  );
  const diff = diffClimbs(local, { ...incoming, detailPhotos }, alignment);
  const localPaths = new Map<string | null, string | null | undefined>();
  if (alignment === IDENTITY_ALIGNMENT && hasSameCanvas(local, incoming)) {
    localPaths.set(incoming.photoUri, local.photoUri);
  }
  for (const table of ['media', 'detailPhotos'] as const) {
    const pathsById = new Map(local[table].map(({ id, uri }) => [id, uri]));
    for (const { id, uri } of incoming[table]) {
      const localId = diff.matches[table].get(id);
      if (localId) localPaths.set(uri, pathsById.get(localId));
    }
  }

  const restoredFiles: RenamedFile[] = [];
  for (const file of listClimbFiles(incoming)) {
    const newPath = localPaths.get(file.path);
    if (newPath && archive.mediaEntries.has(file.path) && (await files.getSize(newPath)) === null) {
      restoredFiles.push({ ...file, newPath });
    }
  }
  return { diff, restoredFiles };
}

export function isMergeEmpty({ diff, restoredFiles }: MergePlan, options: MergeOptions): boolean {
  return restoredFiles.length === 0 && !hasAdditions(diff, options);
}

/**
 * Adds to the stored climb in one transaction, and returns it. A failure removes the new files.
 * If that climb is open, call `openClimb` before any screen can edit it.
 */
export async function mergeArchive(
  runtime: AppRuntime,
  archive: StagedArchive,
  { diff, restoredFiles }: MergePlan,
  options: MergeOptions,
  context: TaskContext,
): Promise<Climb> {
  const { services, repository } = runtime;
  const { local, projected, additions } = diff;
  for (const { limitName, count } of listExceededLimits(diff, options)) {
    assertWithinLimit(limitName, count);
  }

  await runtime.cleanDirectory(local.mediaDirectory);
  const { renamedClimb, renamedFiles } = renameClimbFiles(
    { ...projected, ...additions, photoUri: null },
    (file) => createMediaFilePath(services, local.mediaDirectory, getExtension(file)),
  );
  const newFiles = [...renamedFiles, ...restoredFiles];
  try {
    const renaming = { renamedClimb, renamedFiles: newFiles };
    const { media, detailPhotos } = await extractFiles(runtime, archive, renaming, context);
    const storedDiff = { ...diff, additions: { ...additions, media, detailPhotos } };
    const climb = {
      ...mergeClimbs(storedDiff, options, services.createId),
      updatedAt: services.clock.getDate().toISOString(),
    };
    assertNotCancelled(context.signal);
    await repository.saveChanges(local, climb);
    return climb;
  } catch (error) {
    for (const { newPath } of newFiles) await services.files.removePath(newPath);
    throw error;
  }
}

export type MergeResult =
  { status: 'merged'; plan: MergePlan; climb: Climb } | { status: 'unchanged' | 'unaligned' };

/** Merges with no preview, so only if the two walls are aligned with certainty. */
export async function mergeWithDefaults(
  runtime: AppRuntime,
  archive: StagedArchive,
  climbId: string,
  context: TaskContext,
  senderName = '',
): Promise<MergeResult> {
  const { services, repository, openClimbStore } = runtime;
  await openClimbStore.getState().flushEdits();
  const local = await loadExistingClimb(repository, climbId);
  const incoming = await extractWallPhotos(runtime, archive, context);
  const canvasAlignment = await alignCanvases(runtime, local, incoming, context);
  if (!canvasAlignment?.isCertain) return { status: 'unaligned' };

  const plan = await planMerge(services.files, archive, local, canvasAlignment.alignment);
  const options = { ...getDefaultMergeOptions(plan.diff), senderName };
  if (isMergeEmpty(plan, options)) return { status: 'unchanged' };
  const climb = await mergeArchive(runtime, archive, plan, options, context);
  const { history, openClimb } = openClimbStore.getState();
  if (history?.climb.id === climbId) await openClimb(climbId);
  return { status: 'merged', plan, climb };
}
