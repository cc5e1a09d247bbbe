import type { Climb } from '@/domain/types';
import type { FileStore } from '@/services/FileStore';

import { type BetaFilePlan, planBetaFile } from './writeBetaFile';
import { omitVideos } from '../rules/outgoingClimb';

export interface SharePlans {
  fullPlan: BetaFilePlan;
  /** Null if the climb has no videos. */
  planWithoutVideos: BetaFilePlan | null;
}

export async function planSharing(files: FileStore, climb: Climb): Promise<SharePlans> {
  const hasVideos = climb.media.some(({ kind }) => kind === 'video');
  return {
    fullPlan: await planBetaFile(files, climb, 'share'),
    planWithoutVideos: hasVideos ? await planBetaFile(files, omitVideos(climb), 'share') : null,
  };
}
