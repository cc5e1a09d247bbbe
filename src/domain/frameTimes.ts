/** Stored times are whole milliseconds, so one can be slightly before the frame that it names. */
const ROUNDING_TOLERANCE_MS = 1;

/** The index of the frame that a video displays at `timeMs`. */
export function getFrameIndex(timeMs: number, frameRate: number): number {
  'worklet';
  return Math.floor(((timeMs + ROUNDING_TOLERANCE_MS) * frameRate) / 1000);
}

/** The start of the frame, in whole milliseconds. */
export function getFrameTimeMs(frameIndex: number, frameRate: number): number {
  'worklet';
  return Math.round((frameIndex * 1000) / frameRate);
}
