import { useState } from 'react';

const MAX_SCALE_DRIFT = 1.25;

/** Ignores small changes of zoom, as a followed view makes on every move. */
export function useStableScale(scale: number): number {
  const [stableScale, setStableScale] = useState(scale);
  if (Math.max(scale / stableScale, stableScale / scale) <= MAX_SCALE_DRIFT) return stableScale;
  setStableScale(scale);
  return scale;
}
