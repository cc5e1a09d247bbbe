import { getMean } from '@/domain/statistics';

import { type Contact, getObservationCost } from './decodeContacts';
import { listObservations } from './observations';
import type { PoseSample } from '../tracking/types';

/** In samples that show the limb clearly and exactly on its hold. */
const MIN_EVIDENCE = 1.5;
/** Most of a start contact is before the first sample. */
const MIN_START_EVIDENCE = 0.4;
/** For a position with no hold, or a hold whose colour is not the route's. */
const MIN_UNLIKELY_HOLD_EVIDENCE = 8;
/** Seen from behind, the right shoulder is about 0.65 torso lengths right of the left one. */
const MIN_SHOULDER_WIDTH_TORSOS = 0.35;

/** True if the limb is hardly seen on its hold, or if the camera is not behind the climber. */
export function isContactUncertain(
  { limb, hold, firstIndex, lastIndex }: Contact,
  samples: PoseSample[],
): boolean {
  const contactSamples = samples.slice(firstIndex, lastIndex + 1);
  const evidence = listObservations(contactSamples, limb).reduce(
    (total, observation) =>
      total + observation.visibility ** 2 * Math.exp(-getObservationCost(limb, observation, hold)),
    0,
  );
  const minEvidence = hold.logOdds < 0 ? MIN_UNLIKELY_HOLD_EVIDENCE : MIN_EVIDENCE;
  const shoulderWidths = contactSamples.map(
    ({ landmarks, torsoLength }) =>
      (landmarks.rightShoulder.x - landmarks.leftShoulder.x) / torsoLength,
  );
  return (
    evidence < (firstIndex === 0 ? MIN_START_EVIDENCE : minEvidence) ||
    getMean(shoulderWidths) < MIN_SHOULDER_WIDTH_TORSOS
  );
}
