import type { Markers } from '@dev/fakes/fakeClimbingVideo';

export const TORSO_LENGTH = 80;

export const START_STANCE = {
  LH: [140, 380],
  RH: [220, 380],
  LF: [140, 600],
  RF: [220, 600],
  pelvis: [180, 490],
};

/**
 * Each step is `[sampleCount, changes]`: the markers move as `changes` gives, and stay for that
 * many samples. Returns the markers of each sample.
 */
export function runClimbingScript(...steps): Markers[] {
  let stance = START_STANCE;
  return steps.flatMap(([sampleCount, changes]) => {
    stance = { ...stance, ...changes };
    const markers = Object.fromEntries(
      Object.entries(stance).map(([name, [x, y, confidence = 0.8]]) => [
        name,
        { x, y, confidence },
      ]),
    );
    return Array(sampleCount).fill({
      ...markers,
      neck: { ...markers.pelvis, y: markers.pelvis.y - TORSO_LENGTH },
    });
  });
}
