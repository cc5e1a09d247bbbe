import { useState } from 'react';

const SCALE_STEP = 1.25;

/**
 * A power of SCALE_STEP, so that screens share their recordings. It ignores small changes of zoom,
 * as a followed view makes on every move.
 */
export function useStableScale(scale: number): number {
  const exponent = Math.log(scale) / Math.log(SCALE_STEP);
  const [stableExponent, setStableExponent] = useState(Math.round(exponent));
  if (Math.abs(exponent - stableExponent) <= 1) return SCALE_STEP ** stableExponent;
  setStableExponent(Math.round(exponent));
  return SCALE_STEP ** Math.round(exponent);
}
