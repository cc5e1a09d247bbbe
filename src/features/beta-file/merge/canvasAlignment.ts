import {
  getBounds,
  getCanvasSize,
  getDistance,
  toNormalizedPoint,
  toPixelPoint,
} from '@/domain/geometry';
import { getLocalSimilarity, projectPixelPoint, solveProjection } from '@/domain/projection';
import type { Climb, PhotoAlignment } from '@/domain/types';
import { estimateHomography } from '@/vision/registration/estimateHomography';
import type { PointPair } from '@/vision/registration/matchFeatures';

import { createPointTest, getDiagonal } from './canvasDistance';
import { listSharedPoints } from './sharedPoints';

/** Reprojection is exact, so this only allows for rounding. A fraction of the diagonal. */
const INLIER_DISTANCE = 0.001;
/** Fewer inliers among many pairs could agree by chance. */
const MIN_INLIER_FRACTION = 0.25;
const MAX_PAIR_COUNT = 120;
const MAX_ANCHOR_COUNT = 12;
const SIMILARITY_PAIR_COUNT = 2;
const HOMOGRAPHY_PAIR_COUNT = 4;
const MAX_CROP_SCALE_ERROR = 0.005;
const MAX_CROP_DEGREES = 0.3;

/** Fixes the order in which an alignment's fields are serialised. */
const ALIGNMENT_KEYS = ['fromPoints', 'toPoints', 'x', 'y'];

const DIAGONAL = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
export const IDENTITY_ALIGNMENT: PhotoAlignment = { fromPoints: DIAGONAL, toPoints: DIAGONAL };

export interface CanvasAlignment {
  /** From the incoming climb's canvas to the local climb's. */
  alignment: PhotoAlignment;
  /** If false, the user should check the result. */
  isCertain: boolean;
}

export function invertAlignment({ fromPoints, toPoints }: PhotoAlignment): PhotoAlignment {
  return { fromPoints: toPoints, toPoints: fromPoints };
}

/** True if neither climb records a change of photo that the other lacks. */
export function hasSameCanvas(first: Climb, second: Climb): boolean {
  const getKey = ({ canvasType, photoWidth, photoHeight, photoAlignment }: Climb): string =>
    JSON.stringify([canvasType, photoWidth, photoHeight, photoAlignment], ALIGNMENT_KEYS);
  return getKey(first) === getKey(second);
}

function toAlignment(pairs: PointPair[]): PhotoAlignment {
  return { fromPoints: pairs.map(({ from }) => from), toPoints: pairs.map(({ to }) => to) };
}

function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}

/** Each is right only if that was the sole change of photo: a climb stores just its latest. */
function listStoredAlignments(local: Climb, incoming: Climb): PhotoAlignment[] {
  const undoneAlignment = incoming.photoAlignment && invertAlignment(incoming.photoAlignment);
  return [undoneAlignment, local.photoAlignment].filter((alignment) => alignment !== null);
}

/** The alignments through two of `pairs`, those with the widest span first. */
function listSimilarities(pairs: PointPair[]): PhotoAlignment[] {
  const getSpan = ({ toPoints }: PhotoAlignment): number => getDistance(toPoints[0], toPoints[1]);
  const anchors = sampleEvenly(pairs, MAX_ANCHOR_COUNT);
  return anchors
    .flatMap((first, index) =>
      anchors.slice(index + 1).map((second) => toAlignment([first, second])),
    )
    .filter((alignment) => getSpan(alignment) > 0)
    .sort((a, b) => getSpan(b) - getSpan(a));
}

function findHomography(
  local: Climb,
  incoming: Climb,
  pixelPairs: PointPair[],
  tolerance: number,
): PhotoAlignment | null {
  const estimate = estimateHomography(pixelPairs, tolerance, HOMOGRAPHY_PAIR_COUNT + 1);
  if (!estimate) return null;
  const { x, y, width, height } = getBounds(toAlignment(estimate.inliers).fromPoints, 1);
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return toAlignment(
    corners.map((corner) => ({
      from: toNormalizedPoint(corner, getCanvasSize(incoming)),
      to: toNormalizedPoint(projectPixelPoint(estimate.projection, corner), getCanvasSize(local)),
    })),
  );
}

/**
 * The alignment that the most shared points agree on, however often either photo was changed.
 * Points that were moved are outliers. Null unless a point confirms it that did not define it.
 */
export function alignSharedPoints(local: Climb, incoming: Climb): PhotoAlignment | null {
  const [fromSize, toSize] = [getCanvasSize(incoming), getCanvasSize(local)];
  const tolerance = INLIER_DISTANCE * getDiagonal(local);
  const pairs = sampleEvenly(listSharedPoints(incoming, local), MAX_PAIR_COUNT);
  const pixelPairs = pairs.map(({ from, to }) => ({
    from: toPixelPoint(from, fromSize),
    to: toPixelPoint(to, toSize),
  }));

  function countInliers(alignment: PhotoAlignment): number {
    const projection = solveProjection(alignment, fromSize, toSize);
    return pixelPairs.filter(
      ({ from, to }) => getDistance(projectPixelPoint(projection, from), to) <= tolerance,
    ).length;
  }

  // One inlier among several could be the fixed point of a rotation or a zoom.
  const isUnchanged = countInliers(IDENTITY_ALIGNMENT) >= (pairs.length === 1 ? 1 : 2);
  if (isUnchanged && hasSameCanvas(local, incoming)) return IDENTITY_ALIGNMENT;

  let best: PhotoAlignment | null = null;
  let bestCount = Math.ceil(pairs.length * MIN_INLIER_FRACTION) - 1;
  function evaluateCandidate(alignment: PhotoAlignment, definingPairCount: number): void {
    const inlierCount = countInliers(alignment);
    if (inlierCount <= Math.max(bestCount, definingPairCount)) return;
    best = alignment;
    bestCount = inlierCount;
  }

  for (const alignment of listStoredAlignments(local, incoming)) evaluateCandidate(alignment, 0);
  for (const alignment of listSimilarities(pairs)) {
    evaluateCandidate(alignment, SIMILARITY_PAIR_COUNT);
  }
  if (bestCount === pairs.length) return best;
  const homography = findHomography(local, incoming, pixelPairs, tolerance);
  if (homography) evaluateCandidate(homography, HOMOGRAPHY_PAIR_COUNT);
  return best;
}

/** A crop keeps the size of a pixel and turns by right angles, which a wrong alignment would not. */
function isCrop(local: Climb, incoming: Climb, alignment: PhotoAlignment): boolean {
  const projection = solveProjection(alignment, getCanvasSize(incoming), getCanvasSize(local));
  const { scale, degrees } = getLocalSimilarity(projection, { x: 0, y: 0 });
  const tilt = degrees - 90 * Math.round(degrees / 90);
  return Math.abs(scale - 1) <= MAX_CROP_SCALE_ERROR && Math.abs(tilt) <= MAX_CROP_DEGREES;
}

/** For related climbs whose shared points and photos confirm nothing. Null if there is no guess. */
export function guessAlignment(local: Climb, incoming: Climb): CanvasAlignment | null {
  if (hasSameCanvas(local, incoming)) return { alignment: IDENTITY_ALIGNMENT, isCertain: true };
  const candidates = [
    ...listSimilarities(listSharedPoints(incoming, local)),
    ...listStoredAlignments(local, incoming),
  ];
  const crop = candidates.find((alignment) => isCrop(local, incoming, alignment));
  if (crop) return { alignment: crop, isCertain: true };
  return candidates.length > 0 ? { alignment: candidates[0], isCertain: false } : null;
}

/** True if `alignment` takes each reference point of `other` to about where `other` does. */
export function areAlignmentsClose(
  local: Climb,
  incoming: Climb,
  alignment: PhotoAlignment,
  other: PhotoAlignment,
): boolean {
  const landsOnLocal = createPointTest(incoming, local, alignment);
  return other.fromPoints.every((point, index) => landsOnLocal(point, other.toPoints[index]));
}
