import { getCanvasSize, getCorners, UNIT_RECT } from '@/domain/geometry';
import type { Climb, DetailPhoto } from '@/domain/types';

import { getOriginId } from './sharedPoints';

/**
 * The detail photos that `incoming` offers to `local`. A merge never changes the local canvas, so a
 * blank one gets the incoming wall photo as a detail photo. That photo has the origin id of its
 * climb, by which its sender omits it when the climb comes back.
 */
export function listOfferedDetailPhotos(local: Climb, incoming: Climb): DetailPhoto[] {
  const omitWallPhotoOf = (climb: Climb): DetailPhoto[] =>
    incoming.detailPhotos.filter(({ id }) => id !== getOriginId(climb));
  if (local.photoUri) return omitWallPhotoOf(local);
  if (!incoming.photoUri) return incoming.detailPhotos;
  const wallPhoto = {
    id: getOriginId(incoming),
    uri: incoming.photoUri,
    ...getCanvasSize(incoming),
    corners: getCorners(UNIT_RECT),
  };
  return [wallPhoto, ...omitWallPhotoOf(incoming)];
}
