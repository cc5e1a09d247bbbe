import { clamp } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import type { Limb, Point } from '@/domain/types';

import { getDistanceToSegment, getHeadCenter } from '../tracking/landmarks';
import type { PoseSample } from '../tracking/types';

// In torso lengths.
const HAND_OFFSET = 0.04;
const FOOT_OFFSET = 0.13;
const BODY_RADIUS = 0.35;

const HIDDEN_CONFIDENCE = 0.3;
const VISIBLE_CONFIDENCE = 0.65;
/** The model can be confident of a hand that the body hides. */
const MAX_OCCLUDED_VISIBILITY = 0.25;

/** Where one sample puts the centre of the hold that a limb would be on. */
export interface Observation extends Point {
  /** From 0 to 1. */
  visibility: number;
  sample: PoseSample;
}

/** Whether the torso or the head is in front of `point`. */
export function isOccluded({ landmarks, torsoLength }: PoseSample, point: Point): boolean {
  return (
    getDistanceToSegment(point, landmarks.pelvis, getHeadCenter(landmarks)) <
    BODY_RADIUS * torsoLength
  );
}

export function listObservations(samples: PoseSample[], limb: Limb): Observation[] {
  return samples.map((sample) => {
    const landmark = sample.landmarks[limb];
    const maxVisibility =
      isHand(limb) && isOccluded(sample, landmark) ? MAX_OCCLUDED_VISIBILITY : 1;
    const visibility =
      (landmark.confidence - HIDDEN_CONFIDENCE) / (VISIBLE_CONFIDENCE - HIDDEN_CONFIDENCE);
    return {
      x: landmark.x,
      // Fingers and toes are on the upper edge of a hold.
      y: landmark.y + (isHand(limb) ? HAND_OFFSET : FOOT_OFFSET) * sample.torsoLength,
      visibility: clamp(visibility, 0, maxVisibility),
      sample,
    };
  });
}
