import { getBounds, getUnion } from '@/domain/geometry';
import { LIMBS, type Point, type Rect } from '@/domain/types';

import { getPoseFrame, type PoseSequence } from './shapes/poseFrames';

const MARGIN_BODY_HEIGHTS = 0.2;
/** A step has two poses, so a beta of twice as many moves is still solved whole. */
const MAX_SOLVED_STEP_COUNT = 20;

function listSkeletonPoints(sequence: PoseSequence, moveIndex: number): Point[] {
  const { setLimbs, skeleton } = getPoseFrame(sequence, moveIndex);
  if (setLimbs.length === 0) return [];
  return [skeleton.neck, ...LIMBS.flatMap((limb) => [skeleton[limb].joint, skeleton[limb].end])];
}

/**
 * The pixel area of the skeleton before and after the move, and of the protection that it clips.
 * Null while no limb is set.
 */
export function getStepBounds(sequence: PoseSequence, moveIndex: number): Rect | null {
  const points = [
    ...listSkeletonPoints(sequence, Math.max(0, moveIndex - 1)),
    ...listSkeletonPoints(sequence, moveIndex),
  ];
  if (points.length === 0) return null;
  const clipPoint = sequence.clipPointsByMove[moveIndex];
  if (clipPoint) points.push(clipPoint);
  return getBounds(points, MARGIN_BODY_HEIGHTS * getPoseFrame(sequence, moveIndex).bodyHeight);
}

/** The bounding box of those that are not null; null if there is none. */
export function combineBounds(boundsList: (Rect | null)[]): Rect | null {
  const rects = boundsList.filter((bounds) => bounds !== null);
  return rects.length > 0 ? getUnion(rects) : null;
}

/** A long beta is solved at evenly spaced steps. The others count by their contacts and clips. */
function listBetaBounds(sequence: PoseSequence): (Rect | null)[] {
  const { steps, contactsByMove, clipPointsByMove, bodyHeight, perspectives } = sequence;
  const stride = Math.ceil(steps.length / MAX_SOLVED_STEP_COUNT);
  return steps.map(({ moveIndex }) => {
    const isSolved = moveIndex % stride === 0 || moveIndex === steps.length - 1;
    if (isSolved) return getStepBounds(sequence, moveIndex);
    const points: Point[] = Object.values(contactsByMove[moveIndex]);
    const clipPoint = clipPointsByMove[moveIndex];
    if (clipPoint) points.push(clipPoint);
    const margin = MARGIN_BODY_HEIGHTS * bodyHeight * perspectives[moveIndex].scale;
    return points.length > 0 ? getBounds(points, margin) : null;
  });
}

/** The pixel area that the betas cover; null if they set no limb. */
export function getRouteBounds(sequences: PoseSequence[]): Rect | null {
  return combineBounds(sequences.flatMap(listBetaBounds));
}
