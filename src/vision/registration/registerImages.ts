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
const LEVEL_SIDES = [REGISTRATION_SIDE, 453, 320, 226, 160];
/** In pixels at REGISTRATION_SIDE. */
const TOLERANCE_PIXELS = 4;
const ROTATIONS_DEGREES = [0, 18, -18];
const MIN_INLIER_COUNT = 15;
/** Two walls of one make, such as the lanes of a speed wall, can have more than the minimum. */
const CERTAIN_INLIER_COUNT = 30;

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

  async function buildPyramid(source: SkImage): Promise<Level[]> {
    const levels: Level[] = [];
    for (const side of LEVEL_SIDES) {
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

  const firstLevels = await buildPyramid(first);
  const candidates = await describeLevels(await buildPyramid(second), 0);
  const tolerance =
    (TOLERANCE_PIXELS * Math.max(second.width(), second.height())) / REGISTRATION_SIDE;

  let best: HomographyEstimate | null = null;
  for (const degrees of ROTATIONS_DEGREES) {
    const features = await describeLevels(firstLevels, degrees);
    const matches: (Match | null)[] = [];
    for (const feature of features) {
      matches.push(matchFeature(feature, candidates));
      progress += 1 / (features.length * ROTATIONS_DEGREES.length);
      await checkpoint(progress);
    }
    const minInlierCount: number = best ? best.inliers.length + 1 : MIN_INLIER_COUNT;
    best = estimateHomography(rankMatches(matches), tolerance, minInlierCount) ?? best;
    if (best && best.inliers.length >= CERTAIN_INLIER_COUNT) return { ...best, isCertain: true };
  }
  return best && { ...best, isCertain: false };
}
