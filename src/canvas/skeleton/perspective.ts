import { clamp } from '@/domain/geometry';
import type { Size } from '@/domain/types';

import { BODY } from './proportions';

// A slope is the change of log(bodyHeight) from the top of a photo to its bottom.
/** For an upright phone that is tilted up from the ground to take in a whole route. */
const TILTED_SLOPE = 1.2;
/** The spans can raise the slope to this multiple of the expected one. */
const MAX_SLOPE_FACTOR = 1.4;
/** The weight of the expected slope: the variance of log(span) over that of the slope. */
const EXPECTED_SLOPE_WEIGHT = 0.4;
/** The holds set the spans, which can therefore understate the slope by this factor. */
const MAX_UNDERSTATEMENT = 2;
/** Spans over this fraction of the photo's height would show a tilt, if it had one. */
const CONCLUSIVE_Y_RANGE = 0.5;
/** In body heights. A level camera takes in a wall of twice its own height, and some ground. */
const PHOTO_HEIGHTS = { level: 2.5, tilted: 3.5 };
/** The normalised y of the camera's own height, in a photo that is tilted up. */
const HORIZON_Y = 0.75;
/** One move for each limb and one more: a climber stretches out once in so many poses. */
const CYCLE_POSE_COUNT = 5;

export interface SpanSample {
  moveIndex: number;
  /** In pixels. */
  span: number;
  /** The normalised y of the hands. */
  y: number;
}

/** The tilt and its effect both grow with the vertical field of view, which is less in landscape. */
function getExpectedSlope(bodyHeight: number, { width, height }: Size): number {
  const { level, tilted } = PHOTO_HEIGHTS;
  const tilt = clamp((height / bodyHeight - level) / (tilted - level), 0, 1);
  return TILTED_SLOPE * tilt * Math.min(1, height / width) ** 2;
}

/** The longest sample of each cycle. Long poses vary with size, and the others with style. */
function listLongSamples(samples: SpanSample[]): SpanSample[] {
  return samples
    .slice(CYCLE_POSE_COUNT - 1)
    .map((_sample, index) =>
      samples
        .slice(index, index + CYCLE_POSE_COUNT)
        .reduce((longest, sample) => (sample.span > longest.span ? sample : longest)),
    );
}

/**
 * A ridge regression of log(span) on y, towards the slope that the framing suggests. `bodyHeight`
 * is a first estimate, with no perspective. The slope is 0 if a long route's spans do not shrink.
 */
export function fitPerspectiveSlope(
  samples: SpanSample[],
  bodyHeight: number,
  photoSize: Size,
): number {
  const expectedSlope = getExpectedSlope(bodyHeight, photoSize);
  const longSamples = listLongSamples(samples);
  const ys = longSamples.map(({ y }) => y);
  const meanY = ys.reduce((sum, y) => sum + y, 0) / ys.length;
  let covariance = 0;
  let variance = 0;
  for (const { span, y } of longSamples) {
    covariance += (y - meanY) * Math.log(span);
    variance += (y - meanY) ** 2;
  }
  const ridgeSlope =
    (covariance + EXPECTED_SLOPE_WEIGHT * expectedSlope) / (variance + EXPECTED_SLOPE_WEIGHT);

  const maxSlope = MAX_SLOPE_FACTOR * expectedSlope;
  const spanSlope = covariance > 0 ? covariance / variance : 0;
  const coverage = clamp((Math.max(...ys) - Math.min(...ys)) / CONCLUSIVE_Y_RANGE, 0, 1);
  const maxPlausibleSlope = MAX_UNDERSTATEMENT * spanSlope + (1 - coverage) * maxSlope;
  return clamp(ridgeSlope, 0, Math.min(maxSlope, maxPlausibleSlope));
}

/** How far the camera's elevation angle displaces a torso at `y` upwards, in body heights. */
export function getParallax(y: number, slope: number): number {
  // The angle grows as the climber shrinks, and is 45° at half the size.
  return BODY.wallDistance * clamp(2 * (1 - Math.exp(slope * (y - HORIZON_Y))), 0, 1);
}
