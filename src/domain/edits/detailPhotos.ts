import { getById, removeById, updateById } from '../collections';
import { findDetailPhotoAt, isOnDetailPhoto } from '../detailPhotos';
import { getCanvasSize } from '../geometry';
import { assertWithinLimit } from '../limits';
import { listFreePoints } from '../pose';
import type { Climb, DetailPhoto, Point } from '../types';
import { projectAnnotations } from './reprojectClimb';

export function addDetailPhoto(climb: Climb, photo: DetailPhoto): Climb {
  assertWithinLimit('detailPhotoCount', climb.detailPhotos.length + 1);
  return { ...climb, detailPhotos: [...climb.detailPhotos, photo] };
}

/** What is marked on the photo stays on the canvas. */
export function deleteDetailPhoto(climb: Climb, photoId: string): Climb {
  return { ...climb, detailPhotos: removeById(climb.detailPhotos, photoId) };
}

/** False for a point that a closer photo covers. */
function isShownOnPhoto(climb: Climb, photo: DetailPhoto, point: Point): boolean {
  return isOnDetailPhoto(photo, point) && findDetailPhotoAt(climb, point)?.id === photo.id;
}

/** Free points count as annotations here. */
export function hasAnnotationsOn(climb: Climb, photo: DetailPhoto): boolean {
  const { holds, protection, labels, betas } = climb;
  const freePoints = betas.flatMap(({ moves }) => listFreePoints(moves));
  return [...holds, ...protection, ...labels, ...freePoints].some((point) =>
    isShownOnPhoto(climb, photo, point),
  );
}

export function moveDetailPhoto(climb: Climb, photoId: string, corners: Point[]): Climb {
  return { ...climb, detailPhotos: updateById(climb.detailPhotos, photoId, { corners }) };
}

/** What is marked on the photo keeps its position on it. */
export function moveDetailPhotoWithAnnotations(
  climb: Climb,
  photoId: string,
  corners: Point[],
): Climb {
  const photo = getById(climb.detailPhotos, photoId);
  const alignment = { fromPoints: photo.corners, toPoints: corners };
  const reprojection = projectAnnotations(climb, getCanvasSize(climb), alignment, (point) =>
    isShownOnPhoto(climb, photo, point),
  );
  return moveDetailPhoto(reprojection.climb, photoId, corners);
}
