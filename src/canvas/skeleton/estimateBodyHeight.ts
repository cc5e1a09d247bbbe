import { getDistance } from '@/domain/geometry';
import type { Limb, Size } from '@/domain/types';

import type { ContactPoints } from './solveTorso';

/** The span of each pair of limbs in a long move, in body heights. */
const LONG_SPANS: [Limb, Limb, number][] = [
  ['LH', 'LF', 1.08],
  ['LH', 'RF', 1.08],
  ['RH', 'LF', 1.08],
  ['RH', 'RF', 1.08],
  ['LH', 'RH', 0.8],
  ['LF', 'RF', 0.9],
];
/** Omits the longest poses, which are dynos or misplaced limbs. */
const LONG_POSE_PERCENTILE = 0.85;
/** As fractions of the canvas's height. */
const DEFAULT_BODY_HEIGHT = 0.3;
const MIN_BODY_HEIGHT = 0.01;

function getImpliedBodyHeight(contacts: ContactPoints): number {
  let bodyHeight = 0;
  for (const [firstLimb, secondLimb, span] of LONG_SPANS) {
    const first = contacts[firstLimb];
    const second = contacts[secondLimb];
    if (first && second) bodyHeight = Math.max(bodyHeight, getDistance(first, second) / span);
  }
  return bodyHeight;
}

/** The climber's height in pixels, assuming that the beta's long moves are near full reach. */
export function estimateBodyHeight(contactsByMove: ContactPoints[], canvasSize: Size): number {
  const heights = contactsByMove
    .map(getImpliedBodyHeight)
    .filter((height) => height > MIN_BODY_HEIGHT * canvasSize.height)
    .sort((a, b) => a - b);
  if (heights.length === 0) return DEFAULT_BODY_HEIGHT * canvasSize.height;
  return heights[Math.floor(heights.length * LONG_POSE_PERCENTILE)];
}
