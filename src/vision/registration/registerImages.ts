import type { SkImage } from '@shopify/react-native-skia';

import type { Point } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { createCheckpoint, type TaskContext } from '@/services/longTask';

import { estimateHomography, type HomographyEstimate } from './estimateHomography';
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

  async function matchLevels(
    levels: Level[],
    degrees: number,
    candidates: Feature[],
    minInlierCount: number,
  ): Promise<HomographyEstimate | null> {
    const features = await describeLevels(levels, degrees);
    const matches: (Match | null)[] = [];
    for (const feature of features) {
      matches.push(matchFeature(feature, candidates));
      progress += 1 / (features.length * MAX_PASS_COUNT);
      await checkpoint(progress);
    }
    const tolerance =
      (TOLERANCE_PIXELS * Math.max(second.width(), second.height())) / REGISTRATION_SIDE;
    return estimateHomography(rankMatches(matches), tolerance, minInlierCount);
  }

  // The reduced sizes have half of the pixels, and a quarter of the pairs of features.
  const levels = await buildLevels(first, REDUCED_SIDES);
  const candidates = await describeLevels(await buildLevels(second, REDUCED_SIDES), 0);
  let best = await matchLevels(levels, 0, candidates, SUFFICIENT_INLIER_COUNT);
  if (best) return { ...best, isCertain: true };

  levels.unshift(...(await buildLevels(first, [REGISTRATION_SIDE])));
  candidates.unshift(...(await describeLevels(await buildLevels(second, [REGISTRATION_SIDE]), 0)));
  for (const degrees of ROTATIONS_DEGREES) {
    const minInlierCount: number = best ? best.inliers.length + 1 : MIN_INLIER_COUNT;
    best = (await matchLevels(levels, degrees, candidates, minInlierCount)) ?? best;
    if (best && best.inliers.length >= CERTAIN_INLIER_COUNT) return { ...best, isCertain: true };
  }
  return best && { ...best, isCertain: false };
}
