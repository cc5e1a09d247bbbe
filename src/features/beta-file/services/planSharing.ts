import type { Climb } from '@/domain/types';
import type { FileStore } from '@/services/FileStore';

import { type BetaFilePlan, planBetaFile } from './writeBetaFile';
import { omitAttempts, omitVideos } from '../rules/outgoingClimb';

export interface SharePlans {
  fullPlan: BetaFilePlan;
  /** Null if the climb has no videos. */
  planWithoutVideos: BetaFilePlan | null;
}

export async function planSharing(files: FileStore, climb: Climb): Promise<SharePlans> {
  const sharedClimb = omitAttempts(climb);
  const hasVideos = climb.media.some(({ kind }) => kind === 'video');
  return {
    fullPlan: await planBetaFile(files, sharedClimb),
    planWithoutVideos: hasVideos ? await planBetaFile(files, omitVideos(sharedClimb)) : null,
  };
}
