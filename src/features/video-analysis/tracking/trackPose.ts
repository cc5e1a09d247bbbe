import type { SkImage } from '@shopify/react-native-skia';

import {
  clampToCanvas,
  containsPoint,
  getBounds,
  getRectBetween,
  toNormalizedPoint,
  toPixelPoint,
} from '@/domain/geometry';
import { createScaling, type Projection, projectPixelPoint } from '@/domain/projection';
import { getMedian } from '@/domain/statistics';
import type { Point, Size } from '@/domain/types';
import type { SkiaApi } from '@/services/DrawingContext';
import type { Checkpoint } from '@/services/longTask';
import type { RunModel } from '@/services/PoseModel';
import type { VideoReader } from '@/services/VideoFrames';
import { createStabilizer } from '@/vision/registration/createStabilizer';
import { getMedianColor } from '@/vision/segmentation/oklab';

import { hasClimbEnded, isFalling, removeDescent } from './climbEnd';
import { estimatePose } from './estimatePose';
import { findTappedClimber, findTrackedClimber, type RegionEstimator } from './findClimber';
import { getTorsoLength, type Landmarks, mapLandmarks } from './landmarks';
import { type PoseSample, type PoseTrack, SAMPLE_INTERVAL_MS } from './types';

export const MAX_CLIMB_DURATION_MS = 10 * 60_000;
const MAX_LOST_DURATION_MS = 4000;
const FRAME_SIDE = 1280;
const BATCH_SIZE = 6;
/** The torso's length and colour are medians over this many samples. */
const HISTORY_LENGTH = 15;
/** Includes the head, which has no landmark. */
const RECT_MARGIN_TORSOS = 0.6;

export interface TrackingSeed {
  timeMs: number;
  /** A point on the climber, in fractions of the frame. */
  tap: Point;
}

export interface TrackingContext {
  skia: SkiaApi;
  runModel: RunModel;
  video: VideoReader;
  checkpoint: Checkpoint;
  /** `landmarks` are in fractions of the frame at `timeMs`. */
  onPose?: (timeMs: number, landmarks: Landmarks) => void;
}

function createSample(
  timeMs: number,
  frameLandmarks: Landmarks,
  projection: Projection,
  frameSize: Size,
  previousSamples: PoseSample[],
): PoseSample {
  const landmarks = mapLandmarks(frameLandmarks, (landmark) => ({
    ...projectPixelPoint(projection, landmark),
    confidence: containsPoint({ x: 0, y: 0, ...frameSize }, landmark) ? landmark.confidence : 0,
  }));
  const recentLandmarks = previousSamples.slice(-HISTORY_LENGTH).map((sample) => sample.landmarks);
  const { x, y, width, height } = getBounds(
    Object.values(frameLandmarks),
    RECT_MARGIN_TORSOS * getTorsoLength(frameLandmarks),
  );
  return {
    timeMs,
    landmarks,
    torsoLength: getMedian([...recentLandmarks, landmarks].map(getTorsoLength)),
    videoRect: getRectBetween(
      clampToCanvas(toNormalizedPoint({ x, y }, frameSize)),
      clampToCanvas(toNormalizedPoint({ x: x + width, y: y + height }, frameSize)),
    ),
    projection,
  };
}

/** Passes each frame from `startMs` to `visitFrame`, until that returns a result. */
async function visitFrames<Result>(
  video: VideoReader,
  startMs: number,
  visitFrame: (frame: SkImage, timeMs: number) => Promise<Result | null>,
): Promise<Result | null> {
  for (
    let batchMs = startMs;
    batchMs < video.durationMs;
    batchMs += BATCH_SIZE * SAMPLE_INTERVAL_MS
  ) {
    const timesMs = Array.from(
      { length: BATCH_SIZE },
      (_, index) => batchMs + index * SAMPLE_INTERVAL_MS,
    ).filter((timeMs) => timeMs < video.durationMs);
    const frames = await video.readFrames(timesMs, FRAME_SIDE);
    try {
      for (const [index, frame] of frames.entries()) {
        const result = await visitFrame(frame, timesMs[index]);
        if (result) return result;
      }
    } finally {
      for (const frame of frames) frame.dispose();
    }
  }
  return null;
}

async function trackFromFrame(
  { skia, runModel, video, checkpoint, onPose }: TrackingContext,
  seed: TrackingSeed,
  referenceFrame: SkImage,
): Promise<PoseTrack | null> {
  const frameSize = { width: referenceFrame.width(), height: referenceFrame.height() };
  const durationMs = Math.min(video.durationMs - seed.timeMs, MAX_CLIMB_DURATION_MS);
  const samples: PoseSample[] = [];

  function createEstimator(frame: SkImage, timeMs: number): RegionEstimator {
    return async (region) => {
      await checkpoint((timeMs - seed.timeMs) / durationMs);
      return estimatePose(skia, runModel, frame, region);
    };
  }

  function addSample(timeMs: number, landmarks: Landmarks, projection: Projection): void {
    samples.push(createSample(timeMs, landmarks, projection, frameSize, samples));
    onPose?.(
      timeMs,
      mapLandmarks(landmarks, (point) => ({ ...point, ...toNormalizedPoint(point, frameSize) })),
    );
  }

  const firstPose = await findTappedClimber(
    createEstimator(referenceFrame, seed.timeMs),
    toPixelPoint(seed.tap, frameSize),
    Math.max(frameSize.width, frameSize.height),
  );
  if (!firstPose) return null;
  addSample(seed.timeMs, firstPose.landmarks, createScaling(1));
  await checkpoint();
  const stabilizeFrame = await createStabilizer(skia, referenceFrame, checkpoint);
  let { region } = firstPose;
  let torsoColors = [firstPose.torsoColor];

  async function trackFrame(
    frame: SkImage,
    timeMs: number,
  ): Promise<PoseTrack['endReason'] | null> {
    if (timeMs - seed.timeMs > MAX_CLIMB_DURATION_MS) return 'durationExceeded';
    await checkpoint();
    const projection = await stabilizeFrame(frame);
    const pose = await findTrackedClimber(
      createEstimator(frame, timeMs),
      region,
      getMedianColor(torsoColors),
    );
    if (!pose) {
      if (timeMs - samples[samples.length - 1].timeMs <= MAX_LOST_DURATION_MS) return null;
      return isFalling(samples) ? 'fall' : 'climberLost';
    }
    region = pose.region;
    torsoColors = [...torsoColors, pose.torsoColor].slice(-HISTORY_LENGTH);
    addSample(timeMs, pose.landmarks, projection);
    if (!hasClimbEnded(samples)) return null;
    return isFalling(samples) ? 'fall' : 'climbEnded';
  }

  const endReason = await visitFrames(video, seed.timeMs + SAMPLE_INTERVAL_MS, trackFrame);
  await checkpoint();
  return { frameSize, samples: removeDescent(samples), endReason: endReason ?? 'climbEnded' };
}

/** Follows the tapped person to the end of the climb. Null if there is no person at the tap. */
export async function trackPose(
  context: TrackingContext,
  seed: TrackingSeed,
): Promise<PoseTrack | null> {
  const [referenceFrame] = await context.video.readFrames([seed.timeMs], FRAME_SIDE);
  try {
    return await trackFromFrame(context, seed, referenceFrame);
  } finally {
    referenceFrame.dispose();
  }
}
