import { clamp } from '@/domain/geometry';
import { JOINT_NAMES, type Size } from '@/domain/types';

import { fitPerspectiveSlope, getParallax, type SpanSample } from './perspective';
import { BODY } from './proportions';
import {
  getCrouchSpan,
  getSpan,
  listHandSpans,
  listHandToFootSpans,
  type SizeInput,
} from './spans';

/** In body heights: a crouched start, a beta's usual long pose, and the most that a body spans. */
interface TypicalSpans {
  start: number;
  long: number;
  max: number;
}

const HAND_TO_FOOT_SPANS: TypicalSpans = { start: 0.48, long: 1, max: 1.25 };
const HAND_SPANS: TypicalSpans = { start: 0.25, long: 0.5, max: 0.9 };
/** Omits the longest poses, which are jumps or misplaced limbs. */
const LONG_POSE_PERCENTILE = 0.85;
/** Each further pose leaves this fraction of the gap between a start's span and a long one. */
const CROUCH_DECAY = 0.5;
/** The relative error of a size from one pose. It falls in proportion to the number of poses. */
const SINGLE_POSE_ERROR = 1;
/** Of the number of poses with hands. With fewer poses that have feet, the hands count too. */
const MIN_FOOT_SAMPLE_FRACTION = 0.3;

// As fractions of the canvas's height.
const DEFAULT_BODY_HEIGHT = 0.3;
const MAX_START_BODY_HEIGHT = 0.65;
const MIN_SPAN = 0.01;

export interface SizeContext {
  canvasSize: Size;
  isPhoto: boolean;
  /** The pixel y of the climb's lowest marked hold, or 0 if it has none. */
  lowestHoldY: number;
  /** The height at the start, if another beta of the climb gives it. */
  knownStartHeight?: number;
}

export interface BodySize {
  bodyHeight: number;
  parallax: number;
}

function getPercentile(values: number[], fraction: number): number {
  return [...values].sort((a, b) => a - b)[Math.round((values.length - 1) * fraction)];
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

/** A start's longest span is any fraction of the body, since only its crouch is typical. */
function getHandToFootSpans(longestSpan: number, crouchSpan: number): TypicalSpans {
  const { start, long } = HAND_TO_FOOT_SPANS;
  return { ...HAND_TO_FOOT_SPANS, start: Math.min((start * longestSpan) / crouchSpan, long) };
}

/** The number of moves between the first and the last of `samples` that have no sample. */
function countSkippedMoves(samples: SpanSample[]): number {
  return samples[samples.length - 1].moveIndex - samples[0].moveIndex + 1 - samples.length;
}

/**
 * The first estimate, changed only as far as the later `spans` rule it out. So the size holds still
 * while a beta gains moves. A skipped move has left its feet behind, and is likely to be among the
 * longest poses, so `skippedCount` raises the upper bound.
 */
function fitHeight(
  spans: number[],
  skippedCount: number,
  typicalSpans: TypicalSpans,
  { canvasSize, knownStartHeight }: SizeContext,
): number {
  const { start, long, max } = typicalSpans;
  const maxStartHeight = MAX_START_BODY_HEIGHT * canvasSize.height;
  const firstEstimate = knownStartHeight ?? Math.min(spans[0] / start, maxStartHeight);
  const longSpan = getPercentile(spans, LONG_POSE_PERCENTILE);
  const estimate = longSpan / (long - (long - start) * CROUCH_DECAY ** (spans.length - 1));
  const errorFactor = 1 + SINGLE_POSE_ERROR / spans.length;
  const minHeight = Math.max(Math.min(estimate / errorFactor, maxStartHeight), longSpan / max);
  const maxHeight = estimate * (errorFactor + skippedCount / spans.length);
  return clamp(firstEstimate, minHeight, maxHeight);
}

function estimateFromContacts(moves: SizeInput[], context: SizeContext): BodySize[] {
  const { canvasSize, isPhoto, lowestHoldY, knownStartHeight } = context;
  const handYs = listHandYs(moves, canvasSize);
  const toSamples = (spans: number[]): SpanSample[] =>
    spans
      .map((span, moveIndex) => ({ moveIndex, span, y: handYs[moveIndex] }))
      .filter(({ span }) => span > MIN_SPAN * canvasSize.height);
  const footSamples = toSamples(listHandToFootSpans(moves));
  const handSamples = toSamples(listHandSpans(moves));
  if (footSamples.length + handSamples.length === 0) {
    const bodyHeight = knownStartHeight ?? DEFAULT_BODY_HEIGHT * canvasSize.height;
    return moves.map(() => ({ bodyHeight, parallax: 0 }));
  }

  // Feet that are mapped only in a crux are often high, and would shrink the whole route's climber.
  const hasSparseFeet = footSamples.length < MIN_FOOT_SAMPLE_FRACTION * handSamples.length;
  const firstSample = footSamples.at(0);
  const handToFootSpans =
    firstSample &&
    getHandToFootSpans(
      firstSample.span,
      getCrouchSpan(moves[firstSample.moveIndex].contacts, lowestHoldY),
    );
  const getScale = (y: number, slope: number): number => Math.exp(slope * (y - handYs[0]));
  function fitStartHeight(slope: number): number {
    const toStartSpan = ({ span, y }: SpanSample): number => span / getScale(y, slope);
    return Math.max(
      handToFootSpans
        ? fitHeight(
            footSamples.map(toStartSpan),
            countSkippedMoves(footSamples),
            handToFootSpans,
            context,
          )
        : 0,
      hasSparseFeet ? fitHeight(handSamples.map(toStartSpan), 0, HAND_SPANS, context) : 0,
    );
  }

  const samples = hasSparseFeet ? handSamples : footSamples;
  const slope = isPhoto ? fitPerspectiveSlope(samples, fitStartHeight(0), canvasSize) : 0;
  const startHeight = fitStartHeight(slope);
  return handYs.map((y) => ({
    bodyHeight: startHeight * getScale(y, slope),
    parallax: getParallax(y, slope),
  }));
}

/** Only a complete set of joints is a measurement of a real body. Otherwise 0. */
function measureBodyHeight({ jointHints }: SizeInput): number {
  const isComplete = JOINT_NAMES.every((name) => jointHints[name]);
  return isComplete ? getSpan(jointHints.neck, jointHints.pelvis) / BODY.torsoLength : 0;
}

/** The climber's size at each move: from measured joints nearby, or else from the contacts. */
export function estimateBodySizes(moves: SizeInput[], context: SizeContext): BodySize[] {
  const { canvasSize } = context;
  const sizes = estimateFromContacts(moves, context);
  const measuredHeights = moves.map(measureBodyHeight);
  if (measuredHeights.every((height) => height === 0)) return sizes;
  return sizes.map((size, moveIndex) => {
    // The median of the adjacent moves discards a torso that is foreshortened in one frame.
    const heights = measuredHeights
      .slice(Math.max(0, moveIndex - 2), moveIndex + 3)
      .filter((height) => height > MIN_SPAN * canvasSize.height);
    return heights.length > 0 ? { ...size, bodyHeight: getPercentile(heights, 0.5) } : size;
  });
}
