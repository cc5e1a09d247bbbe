import { clamp, getBounds, getSignedArea } from '@/domain/geometry';
import {
  composeProjections,
  createScaling,
  invertProjection,
  type Projection,
  projectPixelPoint,
  solveLinearSystem,
} from '@/domain/projection';
import { createRandom } from '@/domain/random';
import type { Point } from '@/domain/types';

import type { PointPair } from './matchFeatures';

const MIN_ROUND_COUNT = 20;
const MAX_ROUND_COUNT = 500;
const SAMPLE_SIZE = 4;
const UNKNOWN_COUNT = 8;

export interface HomographyEstimate {
  projection: Projection;
  inliers: PointPair[];
}

/** Maps `points` to a unit square around the origin, so that the equations are well conditioned. */
function getNormalization(points: Point[]): Projection {
  const { x, y, width, height } = getBounds(points, 1);
  const scale = 1 / Math.max(width, height);
  return createScaling(scale, { x: -(x + width / 2) * scale, y: -(y + height / 2) * scale });
}

/** Solves the normal equations of the direct linear transform. */
function fitHomography(pairs: PointPair[]): Projection {
  const fromNormalization = getNormalization(pairs.map(({ from }) => from));
  const toNormalization = getNormalization(pairs.map(({ to }) => to));
  const normalRows = Array.from({ length: UNKNOWN_COUNT }, () =>
    new Array<number>(UNKNOWN_COUNT + 1).fill(0),
  );

  /** The matrix is symmetric, so this sums only its upper triangle. */
  function addEquation(terms: number[]): void {
    for (let row = 0; row < UNKNOWN_COUNT; row += 1) {
      const term = terms[row];
      if (term === 0) continue;
      const sums = normalRows[row];
      for (let column = row; column <= UNKNOWN_COUNT; column += 1) {
        sums[column] += term * terms[column];
      }
    }
  }

  for (const pair of pairs) {
    const { x, y } = projectPixelPoint(fromNormalization, pair.from);
    const to = projectPixelPoint(toNormalization, pair.to);
    addEquation([x, y, 1, 0, 0, 0, -to.x * x, -to.x * y, to.x]);
    addEquation([0, 0, 0, x, y, 1, -to.y * x, -to.y * y, to.y]);
  }
  normalRows.forEach((sums, row) => {
    for (let column = 0; column < row; column += 1) sums[column] = normalRows[column][row];
  });
  return composeProjections(
    fromNormalization,
    [...solveLinearSystem(normalRows), 1],
    invertProjection(toNormalization),
  );
}

/** False if any three of the pairs are collinear or mirrored. */
function keepsOrientation(sample: PointPair[]): boolean {
  return sample.every((_, omittedIndex) => {
    const [a, b, c] = sample.toSpliced(omittedIndex, 1);
    return getSignedArea(a.from, b.from, c.from) * getSignedArea(a.to, b.to, c.to) > 0;
  });
}

function fitAndSelectInliers(
  sample: PointPair[],
  pairs: PointPair[],
  tolerance: number,
): HomographyEstimate {
  const projection = fitHomography(sample);
  const inliers = pairs.filter(({ from, to }) => {
    const { x, y } = projectPixelPoint(projection, from);
    return (x - to.x) * (x - to.x) + (y - to.y) * (y - to.y) <= tolerance * tolerance;
  });
  return { projection, inliers };
}

/**
 * Seeded RANSAC. `pairs` has the most reliable first, and early rounds sample only from those.
 * `tolerance` is in pixels of the `to` points.
 */
export function estimateHomography(
  pairs: PointPair[],
  tolerance: number,
  minInlierCount: number,
): HomographyEstimate | null {
  if (pairs.length < minInlierCount) return null;
  const random = createRandom(1);
  let best: HomographyEstimate = { projection: createScaling(1), inliers: [] };
  let roundCount = MAX_ROUND_COUNT;
  for (let round = 0; round < roundCount; round += 1) {
    const poolSize = Math.min(pairs.length, 10 + 2 * round);
    const sample = Array.from(
      { length: SAMPLE_SIZE },
      () => pairs[Math.floor(random(0, poolSize))],
    );
    if (!keepsOrientation(sample)) continue;
    const estimate = fitAndSelectInliers(sample, pairs, tolerance);
    if (estimate.inliers.length <= best.inliers.length) continue;
    best = estimate;
    const inlierFraction = best.inliers.length / pairs.length;
    roundCount = clamp(7 / inlierFraction ** SAMPLE_SIZE, MIN_ROUND_COUNT, MAX_ROUND_COUNT);
  }

  for (const factor of [2, 1.5, 1]) {
    if (best.inliers.length < SAMPLE_SIZE) return null;
    best = fitAndSelectInliers(best.inliers, pairs, factor * tolerance);
  }
  return best.inliers.length >= minInlierCount ? best : null;
}
