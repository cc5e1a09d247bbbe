import { deleteMediaItem, unlinkVideo } from '@/domain/edits/media';
import type { Climb } from '@/domain/types';

export function omitVideos(climb: Climb): Climb {
  const media = climb.media.filter(({ kind }) => kind !== 'video');
  return { ...climb, media, betas: climb.betas.map(unlinkVideo) };
}

export function omitMediaFiles(climb: Climb, paths: string[]): Climb {
  return climb.media
    .filter(({ uri }) => paths.includes(uri))
    .reduce((result, { id }) => deleteMediaItem(result, id), climb);
}
