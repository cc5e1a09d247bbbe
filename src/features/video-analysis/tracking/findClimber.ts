import { clamp, getDistance } from '@/domain/geometry';
import type { Point } from '@/domain/types';
import { getColorDifference, type Oklab } from '@/vision/segmentation/oklab';

import type { PoseEstimate, Region } from './estimatePose';
import { getTorsoCenter } from './landmarks';

/** Of the frame's longer side. */
const SEED_SIDE_FRACTIONS = [0.2, 0.3, 0.45, 0.7, 1];
const SEED_REFINEMENT_COUNT = 2;

/** A region of empty wall scores below 0.05. */
const MIN_SCORE = 0.15;
const MIN_SEED_SCORE = 0.25;
/** At this score, no other region is tried. */
const SUFFICIENT_SCORE = 0.4;

// In sides of the region.
const MAX_TAP_DISTANCE = 0.25;
const MAX_SHIFT = 0.5;
/** After a larger shift, the clothing must match as well. */
const MAX_UNVERIFIED_SHIFT = 0.12;

const MAX_SIDE_RATIO = 1.3;
const MAX_COLOR_DIFFERENCE = 0.06;

/** Runs the model on one frame. */
export type RegionEstimator = (region: Region) => Promise<PoseEstimate>;

/** The pose whose torso is at `pixelTap`; null if there is no person. */
export async function findTappedClimber(
  estimate: RegionEstimator,
  pixelTap: Point,
  frameSide: number,
): Promise<PoseEstimate | null> {
  let best: PoseEstimate | null = null;
  for (const fraction of SEED_SIDE_FRACTIONS) {
    let pose = await estimate({ ...pixelTap, side: fraction * frameSide, radians: 0 });
    for (let round = 0; round < SEED_REFINEMENT_COUNT && pose.score > MIN_SCORE / 3; round += 1) {
      pose = await estimate(pose.region);
    }
    const tapDistance = getDistance(getTorsoCenter(pose.landmarks), pixelTap) / pose.region.side;
    if (tapDistance <= MAX_TAP_DISTANCE && pose.score > (best?.score ?? MIN_SEED_SCORE)) {
      best = pose;
    }
  }
  return best;
}

function isSamePerson(pose: PoseEstimate, previousRegion: Region, torsoColor: Oklab): boolean {
  const shift = getDistance(pose.region, previousRegion) / previousRegion.side;
  const sideRatio = pose.region.side / previousRegion.side;
  if (shift <= MAX_UNVERIFIED_SHIFT && sideRatio <= MAX_SIDE_RATIO) return true;
  return (
    shift <= MAX_SHIFT && getColorDifference(pose.torsoColor, torsoColor) <= MAX_COLOR_DIFFERENCE
  );
}

/** The pose of the person who was in `previousRegion`; null if that person is not found. */
export async function findTrackedClimber(
  estimate: RegionEstimator,
  previousRegion: Region,
  torsoColor: Oklab,
): Promise<PoseEstimate | null> {
  const { y, side } = previousRegion;
  const regionChanges = [
    {},
    { side: 1.4 * side, radians: 0 },
    { y: y - 0.25 * side },
    { y: y + 0.35 * side },
  ];
  let best: PoseEstimate | null = null;
  for (const changes of regionChanges) {
    const pose = await estimate({ ...previousRegion, ...changes });
    if (pose.score > (best?.score ?? MIN_SCORE) && isSamePerson(pose, previousRegion, torsoColor)) {
      best = pose;
      if (best.score >= SUFFICIENT_SCORE) break;
    }
  }
  if (!best) return null;
  // Damping keeps one wrong estimate from cropping the body in the next frame.
  const nextSide = clamp(best.region.side, side / MAX_SIDE_RATIO, side * MAX_SIDE_RATIO);
  return { ...best, region: { ...best.region, side: (side + nextSide) / 2 } };
}
