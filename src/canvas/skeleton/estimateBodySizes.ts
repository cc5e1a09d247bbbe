import { clamp, getDistance } from '@/domain/geometry';
import { JOINT_NAMES, type Joints, type Point, type Size } from '@/domain/types';

import { BODY } from './proportions';
import type { ContactPoints } from './types';

// Spans in body heights. A start is more compact than the long poses that follow it.
const HAND_TO_FOOT_SPANS = { start: 0.6, long: 1.05 };
const HAND_TO_HAND_SPANS = { start: 0.35, long: 0.5 };
/** Omits the longest poses, which are jumps or misplaced limbs. */
const LONG_POSE_PERCENTILE = 0.85;
/** After more hand moves than this, a foot may only have been left unmapped. */
const MAX_FOOT_AGE = 2;
/** Of the number of poses with both hands. With fewer poses that have feet, the hands count too. */
const MIN_FOOT_SAMPLE_FRACTION = 0.3;
/** Each further pose multiplies the weight of the start's estimate by this. */
const START_WEIGHT_DECAY = 0.7;

// As fractions of the canvas's height.
const DEFAULT_BODY_HEIGHT = 0.3;
const MAX_START_BODY_HEIGHT = 0.65;
const MIN_SPAN = 0.01;

// A perspective slope is the change of log(bodyHeight) from the top of a photo to its bottom.
/** For a phone that is tilted up from the ground. */
const TYPICAL_SLOPE = 0.6;
const MAX_SLOPE = 1.5;
/** The weight of TYPICAL_SLOPE: the variance of log(span) over that of the slope. */
const SLOPE_PRIOR_WEIGHT = 0.2;

export interface SizeInput {
  contacts: ContactPoints;
  jointHints: Joints;
  isDyno: boolean;
}

export interface BodySize {
  bodyHeight: number;
  parallax: number;
}

interface SpanSample {
  moveIndex: number;
  span: number;
}

function getSpan(first?: Point, second?: Point): number {
  return first && second ? getDistance(first, second) : 0;
}

function isPlaced(previous?: Point, current?: Point): boolean {
  return current !== undefined && (current.x !== previous?.x || current.y !== previous.y);
}

function getPercentile(values: number[], fraction: number): number {
  return [...values].sort((a, b) => a - b)[Math.round((values.length - 1) * fraction)];
}

/** For each move, the longest span from a hand to a recently placed foot; 0 if there is none. */
function listHandToFootSpans(moves: SizeInput[]): number[] {
  const footAges = { LF: 0, RF: 0 };
  return moves.map(({ contacts, isDyno }, moveIndex) => {
    const previous = moveIndex > 0 ? moves[moveIndex - 1].contacts : {};
    const isHandMove = isPlaced(previous.LH, contacts.LH) || isPlaced(previous.RH, contacts.RH);
    let span = 0;
    for (const limb of ['LF', 'RF'] as const) {
      const foot = contacts[limb];
      if (isPlaced(previous[limb], foot)) footAges[limb] = 0;
      else if (isHandMove) footAges[limb] += isDyno ? Infinity : 1;
      if (footAges[limb] > MAX_FOOT_AGE) continue;
      span = Math.max(span, getSpan(contacts.LH, foot), getSpan(contacts.RH, foot));
    }
    return span;
  });
}

/** For each move, the normalised y of the hands, or of the latest move that had one on the wall. */
function listHandYs(moves: SizeInput[], { height }: Size): number[] {
  let y = 1;
  return moves.map(({ contacts: { LH, RH } }) => {
    const hand = LH ?? RH;
    if (hand) y = (hand.y + (RH ?? hand).y) / 2 / height;
    return y;
  });
}

/** A ridge regression of log(span) on y. Never negative, as low poses are compact at any angle. */
function fitPerspectiveSlope(samples: SpanSample[], handYs: number[]): number {
  const meanY = samples.reduce((sum, { moveIndex }) => sum + handYs[moveIndex], 0) / samples.length;
  let covariance = SLOPE_PRIOR_WEIGHT * TYPICAL_SLOPE;
  let variance = SLOPE_PRIOR_WEIGHT;
  for (const { moveIndex, span } of samples) {
    covariance += (handYs[moveIndex] - meanY) * Math.log(span);
    variance += (handYs[moveIndex] - meanY) ** 2;
  }
  return clamp(covariance / variance, 0, MAX_SLOPE);
}

/** The longest of each three adjacent samples. Long poses vary with size, and the others with style. */
function listLongSamples(samples: SpanSample[]): SpanSample[] {
  return samples
    .slice(2)
    .map(
      (sample, index) =>
        [sample, samples[index], samples[index + 1]].sort((a, b) => b.span - a.span)[0],
    );
}

function estimateFromContacts(moves: SizeInput[], canvasSize: Size, isPhoto: boolean): BodySize[] {
  const toSamples = (spans: number[]): SpanSample[] =>
    spans
      .map((span, moveIndex) => ({ span, moveIndex }))
      .filter(({ span }) => span > MIN_SPAN * canvasSize.height);
  const footSamples = toSamples(listHandToFootSpans(moves));
  const hasFeet = footSamples.length > 0;
  const handSamples = toSamples(moves.map(({ contacts }) => getSpan(contacts.LH, contacts.RH)));
  const samples = hasFeet ? footSamples : handSamples;
  if (samples.length === 0) {
    return moves.map(() => ({ bodyHeight: DEFAULT_BODY_HEIGHT * canvasSize.height, parallax: 0 }));
  }

  const [firstSample, ...laterSamples] = samples;
  const handYs = listHandYs(moves, canvasSize);
  const slope = isPhoto ? fitPerspectiveSlope(listLongSamples(laterSamples), handYs) : 0;
  const scales = handYs.map((y) => Math.exp(slope * (y - handYs[0])));

  const typicalSpans = hasFeet ? HAND_TO_FOOT_SPANS : HAND_TO_HAND_SPANS;
  const getLongSpan = (spanSamples: SpanSample[]): number =>
    getPercentile(
      spanSamples.map(({ span, moveIndex }) => span / scales[moveIndex]),
      LONG_POSE_PERCENTILE,
    );
  // Feet that are mapped only in a crux are often high, and would shrink the whole route's climber.
  const hasSparseFeet = footSamples.length < MIN_FOOT_SAMPLE_FRACTION * handSamples.length;
  const longPoseEstimate = Math.max(
    getLongSpan(samples) / typicalSpans.long,
    hasSparseFeet ? getLongSpan(handSamples) / HAND_TO_HAND_SPANS.long : 0,
  );
  const startEstimate = Math.min(
    firstSample.span / typicalSpans.start,
    MAX_START_BODY_HEIGHT * canvasSize.height,
  );
  const heightAtStart =
    longPoseEstimate +
    Math.max(0, startEstimate - longPoseEstimate) * START_WEIGHT_DECAY ** laterSamples.length;

  // The camera's elevation angle grows as the climber shrinks, and is 45° at about half the size.
  return scales.map((scale) => ({
    bodyHeight: heightAtStart * scale,
    parallax: BODY.wallDistance * clamp(2 * (1 - scale), 0, 1),
  }));
}

/** Only a complete set of joints is a measurement of a real body. Otherwise 0. */
function measureBodyHeight({ jointHints }: SizeInput): number {
  const isComplete = JOINT_NAMES.every((name) => jointHints[name]);
  return isComplete ? getSpan(jointHints.neck, jointHints.pelvis) / BODY.torsoLength : 0;
}

/** The climber's size at each move: from measured joints nearby, or else from the contacts. */
export function estimateBodySizes(
  moves: SizeInput[],
  canvasSize: Size,
  isPhoto: boolean,
): BodySize[] {
  const sizes = estimateFromContacts(moves, canvasSize, isPhoto);
  const measuredHeights = moves.map(measureBodyHeight);
  return sizes.map((size, moveIndex) => {
    // The median of the adjacent moves discards a torso that is foreshortened in one frame.
    const heights = measuredHeights
      .slice(Math.max(0, moveIndex - 2), moveIndex + 3)
      .filter((height) => height > MIN_SPAN * canvasSize.height);
    return heights.length > 0 ? { ...size, bodyHeight: getPercentile(heights, 0.5) } : size;
  });
}
