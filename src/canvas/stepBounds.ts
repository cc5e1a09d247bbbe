import { getBounds, getUnion } from '@/domain/geometry';
import { LIMBS, type Point, type Rect } from '@/domain/types';

import { getPoseFrame, type PoseSequence } from './shapes/poseFrames';

const MARGIN_BODY_HEIGHTS = 0.2;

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

/** The pixel area that the betas cover; null if they set no limb. */
export function getRouteBounds(sequences: PoseSequence[]): Rect | null {
  return combineBounds(
    sequences.flatMap((sequence) =>
      sequence.steps.map(({ moveIndex }) => getStepBounds(sequence, moveIndex)),
    ),
  );
}
