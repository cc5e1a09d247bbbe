import { getDistance } from '@/domain/geometry';

import type { PoseSample } from './types';

// In torso lengths.
const MAX_STATIONARY_SHIFT = 0.2;
const MIN_RAISED_HAND_HEIGHT = 0.3;
const MAX_GROUND_HEIGHT = 0.3;
const FALL_DISTANCE = 1.3;
const MAX_LOWERING_STEP = 0.7;
const RETREAT_DISTANCE = 0.6;

const MAX_GROUND_DURATION_MS = 2000;
const HELD_SAMPLE_COUNT = 3;

function listRaisedHands({ landmarks, torsoLength }: PoseSample): ('LH' | 'RH')[] {
  const maxY = landmarks.pelvis.y - MIN_RAISED_HAND_HEIGHT * torsoLength;
  return (['LH', 'RH'] as const).filter((hand) => landmarks[hand].y < maxY);
}

/** Whether a raised hand has not moved since the previous sample. */
function isSupported(sample: PoseSample, index: number, samples: PoseSample[]): boolean {
  const { landmarks } = samples[Math.max(0, index - 1)];
  return listRaisedHands(sample).some(
    (hand) =>
      getDistance(landmarks[hand], sample.landmarks[hand]) <
      MAX_STATIONARY_SHIFT * sample.torsoLength,
  );
}

function getLowestFootY({ landmarks }: PoseSample): number {
  return Math.max(landmarks.LF.y, landmarks.RF.y);
}

function getDescent(from: PoseSample, to: PoseSample): number {
  return (to.landmarks.pelvis.y - from.landmarks.pelvis.y) / from.torsoLength;
}

/** True after a fall, a lowering or a step to the ground. Climbing down by holds does not count. */
export function hasClimbEnded(samples: PoseSample[]): boolean {
  const latest = samples[samples.length - 1];
  const lastSupported = samples.findLast(isSupported);
  if (!lastSupported) return false;
  const footHeight = (getLowestFootY(samples[0]) - getLowestFootY(latest)) / latest.torsoLength;
  return (
    getDescent(lastSupported, latest) > FALL_DISTANCE ||
    (footHeight < MAX_GROUND_HEIGHT &&
      latest.timeMs - lastSupported.timeMs > MAX_GROUND_DURATION_MS)
  );
}

/** Whether the latest samples descend faster than a climber who is lowered. */
export function isFalling(samples: PoseSample[]): boolean {
  const recentSamples = samples.slice(-2);
  return getDescent(recentSamples[0], recentSamples[recentSamples.length - 1]) > MAX_LOWERING_STEP;
}

/** Removes the descent from the farthest point of the climb, and whatever follows it. */
export function removeDescent(allSamples: PoseSample[]): PoseSample[] {
  const samples = hasClimbEnded(allSamples)
    ? allSamples.slice(0, allSamples.findLastIndex(isSupported) + 1)
    : allSamples;
  const start = samples[0].landmarks.pelvis;
  const distances = samples.map(
    ({ landmarks: { pelvis } }) => Math.abs(pelvis.x - start.x) + start.y - pelvis.y,
  );
  // The extreme of a swing or a jump is not a position that the climber holds.
  const heldDistances = distances.map((_, index) =>
    Math.min(...distances.slice(Math.max(0, index - HELD_SAMPLE_COUNT + 1), index + 1)),
  );
  const farthestIndex = distances.lastIndexOf(Math.max(...heldDistances));
  const descentIndex = samples.findIndex(
    (sample, index) =>
      index > farthestIndex && getDescent(samples[farthestIndex], sample) > RETREAT_DISTANCE,
  );
  return descentIndex < 0 ? samples : samples.slice(0, descentIndex);
}
