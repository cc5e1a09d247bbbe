import { createInitialAlignment } from '@/canvas/alignment/referencePoints';
import { listFreePoints } from '@/domain/pose';
import type { Climb } from '@/domain/types';
import type { Photo } from '@/storage/photos';
import { useOpenClimb, useServices } from '@/store/hooks';

import { useReplacePhoto } from './useReplacePhoto';

function needsAlignment({ holds, protection, labels, detailPhotos, betas }: Climb): boolean {
  return (
    holds.length + protection.length + labels.length + detailPhotos.length > 0 ||
    betas.some(({ moves }) => listFreePoints(moves).length > 0)
  );
}

/**
 * Returns a function that puts the open climb on a staged photo and removes that file. If the climb
 * has anything to align, the function changes nothing and resolves to false.
 */
export function useReplaceUnmarkedPhoto(): (stagedPhoto: Photo) => Promise<boolean> {
  const { files } = useServices();
  const climb = useOpenClimb();
  const replacePhoto = useReplacePhoto();

  return async (stagedPhoto) => {
    if (needsAlignment(climb)) return false;
    await replacePhoto(stagedPhoto, createInitialAlignment([]));
    await files.removePath(stagedPhoto.path);
    return true;
  };
}
