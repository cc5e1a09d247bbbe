import { interpolatePoint } from '@/domain/geometry';
import { createScaling } from '@/domain/projection';
import { runClimbingScript, TORSO_LENGTH } from '@test/support/climbingScript';

import { SAMPLE_INTERVAL_MS } from '../tracking/types';

/** Takes the steps of `runClimbingScript`. */
export function buildSamples(...steps) {
  return runClimbingScript(...steps).map((markers, index) => {
    const { neck, pelvis, LH, RH, LF, RF } = markers;
    return {
      timeMs: index * SAMPLE_INTERVAL_MS,
      torsoLength: TORSO_LENGTH,
      videoRect: { x: 0, y: 0, width: 1, height: 1 },
      projection: createScaling(1),
      landmarks: {
        ...markers,
        leftShoulder: { ...neck, x: neck.x - 25 },
        rightShoulder: { ...neck, x: neck.x + 25 },
        leftElbow: interpolatePoint(neck, LH, 0.5),
        rightElbow: interpolatePoint(neck, RH, 0.5),
        leftKnee: interpolatePoint(pelvis, LF, 0.5),
        rightKnee: interpolatePoint(pelvis, RF, 0.5),
      },
    };
  });
}
