import { getDirection, getDistance, translatePoint } from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import type { Limb, Point } from '@/domain/types';

import type { PoseFrame } from './poseFrames';

/** In screen points. */
export const MARKER_RADIUS = 12;
const MARKER_SPACING = 2 * MARKER_RADIUS + 2;
const ITERATION_COUNT = 4;

export type MarkerPoints = Partial<Record<Limb, Point>>;

/** The pixel centre of each set limb's marker, moved apart where markers would overlap. */
export function offsetOverlappingMarkers(
  { setLimbs, skeleton }: PoseFrame,
  canvasPixelsPerScreenPoint: number,
): MarkerPoints {
  'worklet';
  // A small bias decides the order on a shared target: left limbs go left, and hands go up.
  const points = setLimbs.map((limb) =>
    translatePoint(
      skeleton[limb].end,
      { x: getLimbSide(limb), y: isHand(limb) ? -1 : 1 },
      0.001 * canvasPixelsPerScreenPoint,
    ),
  );
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (let first = 0; first < points.length; first += 1) {
      for (let second = first + 1; second < points.length; second += 1) {
        const overlap =
          MARKER_SPACING * canvasPixelsPerScreenPoint - getDistance(points[first], points[second]);
        if (overlap <= 0) continue;
        const direction = getDirection(points[first], points[second]);
        points[first] = translatePoint(points[first], direction, -overlap / 2);
        points[second] = translatePoint(points[second], direction, overlap / 2);
      }
    }
  }
  return Object.fromEntries(setLimbs.map((limb, index) => [limb, points[index]]));
}
