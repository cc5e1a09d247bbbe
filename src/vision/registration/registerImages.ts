import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Rect } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import { createCheckpoint, type TaskContext } from '@/services/longTask';

import { estimateHomography, type HomographyEstimate } from './estimateHomography';
import { addToIndex, type FeatureIndex, findCandidates } from './featureIndex';
import { describeKeypoints, type Feature } from './features';
import { type GrayImage, readGrayImage } from './grayImage';
import { detectKeypoints } from './keypoints';
import { type Match, matchFeature, rankMatches } from './matchFeatures';
import { type ImagePlan, planSearch, ROTATIONS_DEGREES } from './planSearch';

/** A larger image gives no better result. */
export const REGISTRATION_SIDE = 640;
const REDUCED_SIDES = [453, 320, 226, 160];
/** In pixels at REGISTRATION_SIDE. */
const TOLERANCE_PIXELS = 4;
/** Enough to estimate the zoom and rotation. Unrelated walls have fewer. */
const COARSE_INLIER_COUNT = 8;
const MIN_INLIER_COUNT = 15;
/** Two walls of one make, such as the lanes of a speed wall, can have more than the minimum. */
const CERTAIN_INLIER_COUNT = 30;
/** With this many from the reduced sizes, the full size adds no accuracy. */
const SUFFICIENT_INLIER_COUNT = 50;
const MAX_PASS_COUNT = 2 * ROTATIONS_DEGREES.length;
const FEATURES_PER_CHECKPOINT = 50;

export interface Registration extends HomographyEstimate {
  /** If false, the user should confirm the result. */
  isCertain: boolean;
}

interface Level {
  image: GrayImage;
  keypoints: Point[];
}

function getImageBounds(image: SkImage): Rect {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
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
      const image = await readGrayImage(skia, source, side, () => checkpoint(progress));
      levels.push({ image, keypoints: detectKeypoints(image) });
      await checkpoint(progress);
    }
    return levels;
  }

  async function buildFullLevels(source: SkImage, plan: ImagePlan): Promise<Level[]> {
    const levels = await buildLevels(source, plan.isCloseUp ? [] : [REGISTRATION_SIDE]);
    return levels.map(({ image, keypoints }) => ({
      image,
      keypoints: keypoints.filter(({ x, y }) =>
        plan.isInOverlap({ x: x / image.scale, y: y / image.scale }),
      ),
    }));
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
      if (matches.length % FEATURES_PER_CHECKPOINT === 0) await checkpoint(progress);
    }
    const tolerance =
      (TOLERANCE_PIXELS * Math.max(second.width(), second.height())) / REGISTRATION_SIDE;
    return estimateHomography(rankMatches(matches), tolerance, minInlierCount);
  }

  // The reduced sizes have half of the pixels, and a quarter of the pairs of features.
  const levels = await buildLevels(first, REDUCED_SIDES);
  const candidates = await describeLevels(await buildLevels(second, REDUCED_SIDES), 0);
  const index: FeatureIndex = new Map();
  addToIndex(index, candidates);
  const featuresByDegrees = new Map<number, Feature[]>();
  let coarse: HomographyEstimate | null = null;
  for (const degrees of ROTATIONS_DEGREES) {
    const features = await describeLevels(levels, degrees);
    featuresByDegrees.set(degrees, features);
    coarse = await matchFeatures(features, index, COARSE_INLIER_COUNT);
    if (coarse) break;
  }
  if (coarse && coarse.inliers.length >= SUFFICIENT_INLIER_COUNT) {
    return { ...coarse, isCertain: true };
  }

  const plan = planSearch(coarse, getImageBounds(first), getImageBounds(second));
  const fullLevels = await buildFullLevels(first, plan.first);
  addToIndex(index, await describeLevels(await buildFullLevels(second, plan.second), 0));

  let best: HomographyEstimate | null = null;
  for (const degrees of plan.rotationsDegrees) {
    const reducedFeatures =
      featuresByDegrees.get(degrees) ?? (await describeLevels(levels, degrees));
    const features = [
      ...(await describeLevels(fullLevels, degrees)),
      ...reducedFeatures.filter(plan.first.isInOverlap),
    ];
    const minInlierCount: number = best ? best.inliers.length + 1 : MIN_INLIER_COUNT;
    best = (await matchFeatures(features, index, minInlierCount)) ?? best;
    if (best && best.inliers.length >= CERTAIN_INLIER_COUNT) return { ...best, isCertain: true };
  }
  return best && { ...best, isCertain: false };
}
