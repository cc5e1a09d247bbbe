import { unlinkVideo } from '@/domain/edits/media';
import type { Climb } from '@/domain/types';

export function omitVideos(climb: Climb): Climb {
  const media = climb.media.filter(({ kind }) => kind !== 'video');
  return { ...climb, media, betas: climb.betas.map(unlinkVideo) };
}
