// The last steps of decoding a block, which the encoder repeats: ITU-T H.264, clause 8.5.

import { clamp } from '@/domain/geometry';

import { createPair, getHighValue, getLowValue, PAIR_OF_ONES } from './pairs';

// The inverse transform gives samples in 64ths.
const ROUNDING = 32 * PAIR_OF_ONES;
const MAX_SCALED_SAMPLE = 256 * 64 - 1;
const OUT_OF_RANGE_BITS = ~(MAX_SCALED_SAMPLE * PAIR_OF_ONES);

/** The standard's Clip1, for samples in 64ths. */
function clipPair(pair: number): number {
  return createPair(
    clamp(getLowValue(pair), 0, MAX_SCALED_SAMPLE),
    clamp(getHighValue(pair), 0, MAX_SCALED_SAMPLE),
  );
}

/**
 * Clause 8.5.14. Does the column pass of the inverse transform on the pairs (a, b, c, d), and adds
 * the result to the half block at `offset`.
 */
export function reconstructHalf(
  decoded: Int32Array,
  offset: number,
  a: number,
  b: number,
  c: number,
  d: number,
): void {
  a += ROUNDING;
  const sum = a + c;
  const difference = a - c;
  // From QP 12 upwards every value is even, so a shift halves both values of a pair.
  const outer = b + (d >> 1);
  const inner = (b >> 1) - d;
  const offset1 = offset + 1;
  const offset2 = offset + 2;
  const offset3 = offset + 3;
  a = (decoded[offset] << 6) + sum + outer;
  b = (decoded[offset1] << 6) + difference + inner;
  c = (decoded[offset2] << 6) + difference - inner;
  d = (decoded[offset3] << 6) + sum - outer;
  if ((a | b | c | d) & OUT_OF_RANGE_BITS) {
    a = clipPair(a);
    b = clipPair(b);
    c = clipPair(c);
    d = clipPair(d);
  }
  decoded[offset] = (a >> 6) & 0xff_00ff;
  decoded[offset1] = (b >> 6) & 0xff_00ff;
  decoded[offset2] = (c >> 6) & 0xff_00ff;
  decoded[offset3] = (d >> 6) & 0xff_00ff;
}
