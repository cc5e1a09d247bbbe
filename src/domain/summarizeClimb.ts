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

/** A long route can have holds only in its crux, so the first beta's free points count too. */
function listRings({ holds, protection, betas }: Climb): PackedRing[] {
  const points = [...holds, ...listFreePoints(betas.at(0)?.moves ?? [])];
  return (points.length > 0 ? points : protection).map(packRing);
}

/** Every write stores the result, so a change to it needs a migration, which may be empty. */
export function summarizeClimb(climb: Climb): ClimbSummary {
  const { id, name, discipline, grade, location, betas } = climb;
  const { canvasType, photoUri, photoWidth, photoHeight, mediaDirectory, isArchived, updatedAt } =
    climb;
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
    rings: listRings(climb),
  };
}
