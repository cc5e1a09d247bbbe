import type { Climb } from '@/domain/types';

/** Attempts are personal: a backup holds them and a shared file does not. */
export function omitAttempts(climb: Climb): Climb {
  return { ...climb, betas: climb.betas.map((beta) => ({ ...beta, attempts: [] })) };
}

export function omitVideos(climb: Climb): Climb {
  return { ...climb, media: climb.media.filter(({ kind }) => kind !== 'video') };
}
