import type { SkImage } from '@shopify/react-native-skia';

import { getLocalSimilarity } from '@/domain/projection';
import type { Point } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { createCheckpoint, type TaskContext } from '@/services/longTask';

import { estimateHomography, type HomographyEstimate } from './estimateHomography';
import { type FeatureIndex, findCandidates, indexFeatures } from './featureIndex';
import { describeKeypoints, type Feature } from './features';
import { type GrayImage, readGrayImage } from './grayImage';
import { detectKeypoints } from './keypoints';
import { type Match, matchFeature, rankMatches } from './matchFeatures';

/** A larger image gives no better result. */
export const REGISTRATION_SIDE = 640;
const REDUCED_SIDES = [453, 320, 226, 160];
/** In pixels at REGISTRATION_SIDE. */
const TOLERANCE_PIXELS = 4;
const ROTATIONS_DEGREES = [0, 18, -18];
const CLOSE_UP_ZOOM = 1.5;
/** Enough to estimate the zoom and rotation. Unrelated walls have fewer. */
const COARSE_INLIER_COUNT = 8;
const MIN_INLIER_COUNT = 15;
/** Two walls of one make, such as the lanes of a speed wall, can have more than the minimum. */
const CERTAIN_INLIER_COUNT = 30;
/** With this many from the reduced sizes, the full size adds no accuracy. */
const SUFFICIENT_INLIER_COUNT = 50;
const MAX_PASS_COUNT = 1 + ROTATIONS_DEGREES.length;

export interface Registration extends HomographyEstimate {
  /** If false, the user should confirm the result. */
  isCertain: boolean;
}

interface Level {
  image: GrayImage;
  keypoints: Point[];
}

/** The patch rotation that best undoes `imageDegrees` comes first. */
function sortRotations(imageDegrees: number): number[] {
  return [...ROTATIONS_DEGREES].sort(
    (a, b) => Math.abs(a + imageDegrees) - Math.abs(b + imageDegrees),
  );
}

function getLongSide(image: SkImage): number {
  return Math.max(image.width(), image.height());
}

/** Finds the homography from the pixels of `first` to those of `second`; null if there is none. */
export async function registerImages(
  skia: SkiaApi,
  first: SkImage,
  second: SkImage,
  task: TaskContext,
): Promise<Registration | null> {
  const checkpoint = createCheckpoint(task);
  let progress = 0;

  async function buildLevels(source: SkImage, sides: number[]): Promise<Level[]> {
    const levels: Level[] = [];
    for (const side of sides) {
      const image = readGrayImage(skia, source, side);
      await checkpoint(progress);
      levels.push({ image, keypoints: detectKeypoints(image) });
      await checkpoint(progress);
    }
    return levels;
  }

  async function describeLevels(levels: Level[], degrees: number): Promise<Feature[]> {
    const features: Feature[] = [];
    for (const { image, keypoints } of levels) {
      features.push(...describeKeypoints(image, keypoints, degrees));
      await checkpoint(progress);
    }
    return features;
  }

  async function matchFeatures(
    features: Feature[],
    index: FeatureIndex,
    minInlierCount: number,
  ): Promise<HomographyEstimate | null> {
    const matches: (Match | null)[] = [];
    for (const feature of features) {
      matches.push(matchFeature(feature, findCandidates(index, feature)));
      progress += 1 / (features.length * MAX_PASS_COUNT);
      await checkpoint(progress);
    }
    const tolerance = (TOLERANCE_PIXELS * getLongSide(second)) / REGISTRATION_SIDE;
    return estimateHomography(rankMatches(matches), tolerance, minInlierCount);
  }

  // The reduced sizes have half of the pixels, and a quarter of the pairs of features.
  const levels = await buildLevels(first, REDUCED_SIDES);
  const features = await describeLevels(levels, 0);
  const candidates = await describeLevels(await buildLevels(second, REDUCED_SIDES), 0);
  const coarse = await matchFeatures(features, indexFeatures(candidates), COARSE_INLIER_COUNT);
  if (coarse && coarse.inliers.length >= SUFFICIENT_INLIER_COUNT) {
    return { ...coarse, isCertain: true };
  }

  // A close-up's full size has details that no size of the other image shows.
  const { scale, degrees: imageDegrees } = coarse
    ? getLocalSimilarity(coarse.projection, coarse.inliers[0].from)
    : { scale: 1, degrees: 0 };
  const zoom = (scale * getLongSide(first)) / getLongSide(second);
  const fullLevels = await buildLevels(first, 1 / zoom > CLOSE_UP_ZOOM ? [] : [REGISTRATION_SIDE]);
  const otherLevels = await buildLevels(second, zoom > CLOSE_UP_ZOOM ? [] : [REGISTRATION_SIDE]);
  const index = indexFeatures([...(await describeLevels(otherLevels, 0)), ...candidates]);

  let best: HomographyEstimate | null = null;
  for (const degrees of sortRotations(imageDegrees)) {
    const rotatedFeatures = [
      ...(await describeLevels(fullLevels, degrees)),
      ...(degrees === 0 ? features : await describeLevels(levels, degrees)),
    ];
    const minInlierCount: number = best ? best.inliers.length + 1 : MIN_INLIER_COUNT;
    best = (await matchFeatures(rotatedFeatures, index, minInlierCount)) ?? best;
    if (best && best.inliers.length >= CERTAIN_INLIER_COUNT) return { ...best, isCertain: true };
  }
  return best && { ...best, isCertain: false };
}
