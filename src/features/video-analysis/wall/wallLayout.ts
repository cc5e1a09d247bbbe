import { containsPoint, getBounds, getDistance, getUnion, toPixelPoint } from '@/domain/geometry';
import { invertProjection, projectPixelPoint } from '@/domain/projection';
import { findMinimum } from '@/domain/statistics';
import { LIMBS, type Point, type Rect, type Size } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';

import { BONES, getDistanceToSegment, getHeadCenter } from '../tracking/landmarks';
import type { PoseSample, PoseTrack } from '../tracking/types';

/** Covers loose clothing, a landmark's error and some of the shadow. */
export const MASK_RADIUS_TORSOS = 0.6;
/** Includes the mask's blurred edge, and the space between two grid points. */
const OUTER_MASK_RADIUS_TORSOS = 0.9;
const ROUTE_MARGIN_TORSOS = 0.6;
const GRID_STEP_COUNT = 48;
const MAX_CANDIDATE_COUNT = 40;
const MAX_FRAME_COUNT = 15;
/** Of the frame's height. */
const MAX_STILL_CAMERA_SHIFT_FRACTION = 0.01;

/** A frame, and the area of the wall that is taken from it. */
export interface WallFrame {
  sample: PoseSample;
  area: Rect;
}

/** The reference frame's bounds, extended if a visible limb leaves them. */
export function getWallBounds({ frameSize, samples }: PoseTrack): Rect {
  const frameBounds = { x: 0, y: 0, ...frameSize };
  const outsideRects = samples.flatMap(({ landmarks, torsoLength }) =>
    LIMBS.map((limb) => landmarks[limb])
      .filter(
        (point) => point.confidence > 0 && !containsPoint(frameBounds, point, 0.2 * torsoLength),
      )
      .map((point) => getBounds([point], ROUTE_MARGIN_TORSOS * torsoLength)),
  );
  return getUnion([frameBounds, ...outsideRects]);
}

export function isCameraStill({ frameSize, samples }: PoseTrack): boolean {
  const center = toPixelPoint({ x: 0.5, y: 0.5 }, frameSize);
  const maxShift = MAX_STILL_CAMERA_SHIFT_FRACTION * frameSize.height;
  return samples.every(
    ({ projection }) => getDistance(center, projectPixelPoint(projection, center)) <= maxShift,
  );
}

/** The climber's mask is the area within MASK_RADIUS_TORSOS of these segments. */
export function listMaskSegments({ landmarks }: PoseSample): [Point, Point][] {
  return [
    [landmarks.neck, getHeadCenter(landmarks)],
    ...BONES.map(([from, to]): [Point, Point] => [landmarks[from], landmarks[to]]),
  ];
}

export function getMaskBounds(sample: PoseSample): Rect {
  return getBounds(listMaskSegments(sample).flat(), OUTER_MASK_RADIUS_TORSOS * sample.torsoLength);
}

/** Those of `points` that are outside the sample's frame or behind the climber. */
function listHiddenPoints(sample: PoseSample, frameSize: Size, points: Point[]): Point[] {
  const frameBounds = { x: 0, y: 0, ...frameSize };
  const toFrame = invertProjection(sample.projection);
  const segments = listMaskSegments(sample);
  const radius = OUTER_MASK_RADIUS_TORSOS * sample.torsoLength;
  const maskBounds = getMaskBounds(sample);
  return points.filter(
    (point) =>
      !containsPoint(frameBounds, projectPixelPoint(toFrame, point)) ||
      (containsPoint(maskBounds, point) &&
        segments.some(([from, to]) => getDistanceToSegment(point, from, to) < radius)),
  );
}

/** Greedy set cover: the reference frame, then each time the frame that shows most of what is hidden. */
export async function selectWallFrames(
  { frameSize, samples }: PoseTrack,
  bounds: Rect,
  checkpoint: Checkpoint,
): Promise<WallFrame[]> {
  let remainingPoints: Point[] = [];
  for (let row = 0; row < GRID_STEP_COUNT; row += 1) {
    await checkpoint();
    const rowPoints = Array.from({ length: GRID_STEP_COUNT }, (_, column) => ({
      x: bounds.x + (bounds.width * (column + 0.5)) / GRID_STEP_COUNT,
      y: bounds.y + (bounds.height * (row + 0.5)) / GRID_STEP_COUNT,
    }));
    remainingPoints.push(...listHiddenPoints(samples[0], frameSize, rowPoints));
  }

  const candidates: { sample: PoseSample; hiddenPoints: Set<Point> }[] = [];
  const stride = Math.ceil(samples.length / MAX_CANDIDATE_COUNT);
  for (let index = samples.length - 1; index > 0; index -= stride) {
    const sample = samples[index];
    candidates.push({
      sample,
      hiddenPoints: new Set(listHiddenPoints(sample, frameSize, remainingPoints)),
    });
    await checkpoint();
  }

  const gridStep = Math.max(bounds.width, bounds.height) / GRID_STEP_COUNT;
  const wallFrames = [{ sample: samples[0], area: bounds }];
  while (wallFrames.length < MAX_FRAME_COUNT) {
    const results = candidates.map(({ sample, hiddenPoints }) => ({
      sample,
      points: remainingPoints.filter((point) => hiddenPoints.has(point)),
    }));
    const best = findMinimum(results, ({ points }) => points.length);
    if (!best || best.points.length === remainingPoints.length) break;
    wallFrames.push({ sample: best.sample, area: getBounds(remainingPoints, gridStep) });
    remainingPoints = best.points;
    await checkpoint();
  }
  return wallFrames;
}
