import { getClimbProgress } from './attempts';
import { listFreePoints } from './pose';
import type { Climb, ClimbSummary, PackedRing, Point } from './types';

const RING_SCALE = 1000;

function packRing({ x, y, size = 0 }: Point & { size?: number }): PackedRing {
  return [Math.round(x * RING_SCALE), Math.round(y * RING_SCALE), Math.round(size * RING_SCALE)];
}

export function unpackRing([x, y, size]: PackedRing): Point & { size: number } {
  return { x: x / RING_SCALE, y: y / RING_SCALE, size: size / RING_SCALE };
}

/** Every write stores the result, so a change to it needs a migration, which may be empty. */
export function summarizeClimb(climb: Climb): ClimbSummary {
  const { id, name, discipline, grade, location, holds, betas } = climb;
  const { canvasType, photoUri, photoWidth, photoHeight, mediaDirectory, isArchived, updatedAt } =
    climb;
  const points = holds.length > 0 ? holds : listFreePoints(betas.at(0)?.moves ?? []);
  return {
    id,
    name,
    discipline,
    grade,
    location,
    canvasType,
    photoUri,
    photoWidth,
    photoHeight,
    mediaDirectory,
    isArchived,
    updatedAt,
    ...getClimbProgress(climb),
    betaCount: betas.length,
    rings: points.map(packRing),
  };
}
