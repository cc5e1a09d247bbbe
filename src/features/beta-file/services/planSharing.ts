import { listClimbFiles } from '@/domain/climbFiles';
import type { Climb } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import type { TaskContext } from '@/services/longTask';

import { runSteps } from './runSteps';
import { getSharedContent } from './sanitizeFiles';
import { type BetaFilePlan, getStoredContents, planBetaFile } from './writeBetaFile';
import { omitMediaFiles, omitVideos } from '../rules/outgoingClimb';
import type { FileContent } from '../zip/writeZip';

export interface SharePlans {
  fullPlan: BetaFilePlan;
  /** Null if no video is shared. */
  planWithoutVideos: BetaFilePlan | null;
  /** The files that both plans omit, because their location cannot be erased. */
  omittedPaths: string[];
}

export async function planSharing(
  services: AppServices,
  climb: Climb,
  context: TaskContext,
): Promise<SharePlans> {
  const storedContents = await getStoredContents(services.files, climb);
  const contents = new Map<string, FileContent>();
  const omittedPaths: string[] = [];
  await runSteps(listClimbFiles(climb), context, async (file) => {
    const storedContent = storedContents.get(file.path);
    if (!storedContent) return;
    const content = await getSharedContent(services, file, storedContent, context.signal);
    if (content) contents.set(file.path, content);
    else omittedPaths.push(file.path);
  });

  const sharedClimb = omitMediaFiles(climb, omittedPaths);
  const hasVideos = sharedClimb.media.some(({ kind }) => kind === 'video');
  return {
    fullPlan: planBetaFile(sharedClimb, contents, 'share'),
    planWithoutVideos: hasVideos ? planBetaFile(omitVideos(sharedClimb), contents, 'share') : null,
    omittedPaths,
  };
}
