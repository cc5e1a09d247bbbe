import { listFilePaths } from '@/domain/climbFiles';
import type { Climb, PhotoAlignment } from '@/domain/types';
import type { TaskContext } from '@/services/longTask';
import type { SourceFile } from '@/services/SourceFile';
import type { AppRuntime } from '@/store/appRuntime';

import { alignCanvases } from './alignCanvases';
import { extractWallPhotos, type StagedArchive } from './extractFiles';
import { loadRelatedClimbs } from './loadRelatedClimbs';
import { type MergePlan, planMerge } from './mergeArchive';
import { stageArchive } from './stageArchive';
import { IDENTITY_ALIGNMENT, invertAlignment } from '../merge/canvasAlignment';
import { type ClimbDiff, diffClimbs } from '../merge/diffClimbs';
import { getDefaultMergeOptions, mergeClimbs } from '../merge/mergeClimbs';
import { omitMediaFiles } from '../rules/outgoingClimb';

export interface MergePreview {
  local: Climb;
  /** Null until the two walls are aligned. */
  plan: MergePlan | null;
  isAlignmentCertain: boolean;
}

export interface ImportPreview {
  archive: StagedArchive;
  /** For display. Of its files, only the wall and detail photos are extracted. */
  climb: Climb;
  /** The stored climbs with the same id or origin. */
  relatedClimbs: Climb[];
  /** At first for the first related climb; null if there is none. */
  merge: MergePreview | null;
  /** The stored climb with the same id, and what it has that the file lacks. */
  replacement: { existingClimb: Climb; reverseDiff: ClimbDiff } | null;
  isWallPhotoMissing: boolean;
  missingMediaCount: number;
}

/** Without `alignment`, the walls are aligned automatically. */
export async function previewMerge(
  runtime: AppRuntime,
  { archive, climb }: Pick<ImportPreview, 'archive' | 'climb'>,
  { local, alignment }: { local: Climb; alignment?: PhotoAlignment },
  context: TaskContext,
): Promise<MergePreview> {
  const result = alignment
    ? { alignment, isCertain: true }
    : await alignCanvases(runtime, local, climb, context);
  const plan =
    result && (await planMerge(runtime.services.files, archive, local, result.alignment));
  return { local, plan, isAlignmentCertain: result?.isCertain ?? false };
}

/** The result of a merge for display, in which the added detail photos are the staged ones. */
export function previewMergedWall(
  { archive, climb }: Pick<ImportPreview, 'archive' | 'climb'>,
  diff: ClimbDiff,
  createId: () => string,
): Climb {
  // The diff has the archive's paths, which must not reach the FileStore.
  const [archivePaths, stagedPaths] = [archive.climb, climb].map(listFilePaths);
  const detailPhotos = diff.additions.detailPhotos.map((photo) => ({
    ...photo,
    uri: stagedPaths[archivePaths.indexOf(photo.uri)],
  }));
  const additions = { ...diff.additions, detailPhotos, media: [] };
  return mergeClimbs({ ...diff, additions }, getDefaultMergeOptions(diff), createId);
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
  const climb = await extractWallPhotos(runtime, archive, context);
  const missingPaths = archive.climb.media
    .filter(({ kind, uri }) => kind !== 'link' && !archive.mediaEntries.has(uri))
    .map(({ uri }) => uri);

  function previewReplacement({ local, plan }: MergePreview): ImportPreview['replacement'] {
    const alignment = invertAlignment(plan?.diff.alignment ?? IDENTITY_ALIGNMENT);
    const reverseDiff = diffClimbs(omitMediaFiles(archive.climb, missingPaths), local, alignment);
    return { existingClimb: local, reverseDiff };
  }

  await openClimbStore.getState().flushEdits();
  const relatedClimbs = await loadRelatedClimbs(repository, climb);
  const local = relatedClimbs.at(0);
  const merge = local ? await previewMerge(runtime, { archive, climb }, { local }, context) : null;
  return {
    archive,
    climb,
    relatedClimbs,
    merge,
    replacement: merge?.local.id === climb.id ? previewReplacement(merge) : null,
    isWallPhotoMissing: climb.photoUri !== null && !(await services.files.getSize(climb.photoUri)),
    missingMediaCount: missingPaths.length,
  };
}
