import { getMean } from '@/domain/statistics';

import { type Contact, getObservationCost } from './decodeContacts';
import { listObservations } from './observations';
import type { PoseSample } from '../tracking/types';

const MIN_CERTAIN_EVIDENCE = 1.5;
/** Most of a start contact is before the first sample. */
const MIN_START_EVIDENCE = 0.4;
/** For a position with no hold, or a hold whose colour is not the route's. */
const MIN_UNLIKELY_HOLD_EVIDENCE = 6;
/** Seen from behind, the right shoulder is about 0.65 torso lengths right of the left one. */
const MIN_SHOULDER_WIDTH_TORSOS = 0.35;

/** The number of samples, each weighted by how clearly it shows the limb on its hold. */
export function getContactEvidence(
  { limb, hold, firstIndex, lastIndex }: Contact,
  samples: PoseSample[],
): number {
  return listObservations(samples.slice(firstIndex, lastIndex + 1), limb).reduce(
    (total, observation) =>
      total + observation.visibility ** 2 * Math.exp(-getObservationCost(limb, observation, hold)),
    0,
  );
}

/** True if the limb is hardly seen on its hold, or if the camera is not behind the climber. */
export function isContactUncertain(contact: Contact, samples: PoseSample[]): boolean {
  const { hold, firstIndex, lastIndex } = contact;
  const minEvidence = hold.logOdds < 0 ? MIN_UNLIKELY_HOLD_EVIDENCE : MIN_CERTAIN_EVIDENCE;
  const shoulderWidths = samples
    .slice(firstIndex, lastIndex + 1)
    .map(
      ({ landmarks, torsoLength }) =>
        (landmarks.rightShoulder.x - landmarks.leftShoulder.x) / torsoLength,
    );
  return (
    getContactEvidence(contact, samples) < (firstIndex === 0 ? MIN_START_EVIDENCE : minEvidence) ||
    getMean(shoulderWidths) < MIN_SHOULDER_WIDTH_TORSOS
  );
}
