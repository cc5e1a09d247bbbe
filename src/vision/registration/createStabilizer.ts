import type { SkImage } from '@shopify/react-native-skia';

import { getDistance } from '@/domain/geometry';
import {
  composeProjections,
  createScaling,
  invertProjection,
  type Projection,
  projectPixelPoint,
} from '@/domain/projection';
import type { SkiaApi } from '@/services/DrawingContext';
import type { Checkpoint } from '@/services/longTask';

import { estimateHomography, type HomographyEstimate } from './estimateHomography';
import { describeKeypoints, type Feature } from './features';
import { readGrayImage } from './grayImage';
import { detectKeypoints } from './keypoints';
import { matchFeature, rankMatches } from './matchFeatures';

const ANALYSIS_SIDE = 360;
// In pixels at ANALYSIS_SIDE.
const TOLERANCE_PIXELS = 1.5;
/** A smaller motion counts as none, so that the frames of a still camera are not resampled. */
const NOISE_PIXELS = 0.5;
const SEARCH_RADIUS_PIXELS = 60;

const MIN_INLIER_COUNT = 12;
const MIN_KEYFRAME_INLIER_COUNT = 30;

/**
 * Takes a video's frames in order, and returns the projection from each frame's pixels to those of
 * the reference frame. For a frame with too few features, it repeats the previous projection.
 */
export type Stabilizer = (frame: SkImage) => Promise<Projection>;

interface RegisteredFrame {
  features: Feature[];
  projection: Projection;
}

export async function createStabilizer(
  skia: SkiaApi,
  referenceFrame: SkImage,
  checkpoint: Checkpoint,
): Promise<Stabilizer> {
  const scale = Math.max(referenceFrame.width(), referenceFrame.height()) / ANALYSIS_SIDE;
  const searchRadius = SEARCH_RADIUS_PIXELS * scale;

  async function detectFeatures(frame: SkImage): Promise<Feature[]> {
    const image = await readGrayImage(skia, frame, ANALYSIS_SIDE, checkpoint);
    const keypoints = detectKeypoints(image);
    await checkpoint();
    return describeKeypoints(image, keypoints);
  }

  let previous: RegisteredFrame = {
    features: await detectFeatures(referenceFrame),
    projection: createScaling(1),
  };
  // Registering each frame with the previous one would accumulate drift.
  let keyframe = previous;
  let firstInlierCount: number | undefined;

  function registerWithKeyframe(features: Feature[]): HomographyEstimate | null {
    const prediction = composeProjections(
      previous.projection,
      invertProjection(keyframe.projection),
    );
    const matches = features.map((feature) => {
      const { x, y } = projectPixelPoint(prediction, feature);
      const candidates = keyframe.features.filter(
        (other) => Math.abs(other.y - y) <= searchRadius && Math.abs(other.x - x) <= searchRadius,
      );
      return matchFeature(feature, candidates);
    });
    return estimateHomography(rankMatches(matches), TOLERANCE_PIXELS * scale, MIN_INLIER_COUNT);
  }

  return async (frame) => {
    const features = await detectFeatures(frame);
    await checkpoint();
    let estimate = registerWithKeyframe(features);
    const requiredCount = Math.max(MIN_KEYFRAME_INLIER_COUNT, (firstInlierCount ?? 0) / 2);
    if ((estimate?.inliers.length ?? 0) < requiredCount && keyframe !== previous) {
      keyframe = previous;
      firstInlierCount = undefined;
      await checkpoint();
      estimate = registerWithKeyframe(features);
    }
    if (estimate) {
      firstInlierCount ??= estimate.inliers.length;
      previous = {
        features,
        projection: composeProjections(estimate.projection, keyframe.projection),
      };
    }
    const { projection } = previous;
    const isStill = features.every(
      (point) => getDistance(point, projectPixelPoint(projection, point)) < NOISE_PIXELS * scale,
    );
    return isStill && estimate ? createScaling(1) : projection;
  };
}
