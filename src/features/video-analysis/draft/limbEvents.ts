import { getDistance } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import type { Limb } from '@/domain/types';

import type { CandidateHold } from '../contacts/candidateHolds';
import { isContactUncertain } from '../contacts/contactEvidence';
import type { Contact } from '../contacts/decodeContacts';
import { listObservations } from '../contacts/observations';
import type { PoseSample } from '../tracking/types';

/** A limb that is off the wall for less time is on its way to the next hold. */
const MIN_RELEASE_DURATION_MS = 1800;
const MIN_RELEASE_DISTANCE_TORSOS = 0.6;
/** Two consecutive holds that are closer than this can be one hold and one wrong estimate. */
const MIN_CERTAIN_MOVE_TORSOS = 0.75;

/** A limb arrives on `hold` or, if that is null, is released. */
export interface LimbEvent {
  limb: Limb;
  hold: CandidateHold | null;
  sampleIndex: number;
  needsReview: boolean;
}

/** The sample at which the limb leaves `contact` for a long time; undefined if it does not. */
function findReleaseIndex(
  contact: Contact,
  nextContact: Contact | undefined,
  samples: PoseSample[],
): number | undefined {
  const { limb, hold, lastIndex } = contact;
  const endIndex = nextContact?.firstIndex ?? samples.length - 1;
  const isShakeOut = isHand(limb) && nextContact?.hold === hold;
  if (
    isShakeOut ||
    samples[endIndex].timeMs - samples[lastIndex].timeMs < MIN_RELEASE_DURATION_MS
  ) {
    return undefined;
  }
  // A swinging foot is blurred, but only a hand can be hidden on its hold.
  const offset = listObservations(samples.slice(lastIndex + 1, endIndex), limb).findIndex(
    (observation) =>
      (!isHand(limb) || observation.visibility === 1) &&
      getDistance(observation, hold) > MIN_RELEASE_DISTANCE_TORSOS * observation.sample.torsoLength,
  );
  return offset < 0 ? undefined : lastIndex + 1 + offset;
}

/** Joins consecutive contacts with one hold, unless the limb is released between them. */
function joinContacts(contacts: Contact[], samples: PoseSample[]): Contact[] {
  const joinedContacts: Contact[] = [];
  for (const contact of contacts) {
    const previous = joinedContacts.at(-1);
    if (
      previous?.hold === contact.hold &&
      findReleaseIndex(previous, contact, samples) === undefined
    ) {
      previous.lastIndex = contact.lastIndex;
    } else {
      joinedContacts.push({ ...contact });
    }
  }
  return joinedContacts;
}

/** `limbContacts` are those of one limb. */
export function listLimbEvents(limbContacts: Contact[], samples: PoseSample[]): LimbEvent[] {
  return joinContacts(limbContacts, samples).flatMap((contact, index, contacts) => {
    const { limb, hold, firstIndex, lastIndex } = contact;
    // In the first sample of a contact, the limb is usually still arriving.
    const sampleIndex = firstIndex === 0 ? 0 : Math.min(firstIndex + 1, lastIndex);
    const minDistance = MIN_CERTAIN_MOVE_TORSOS * samples[sampleIndex].torsoLength;
    const hasLikelierNeighbor = contacts
      .slice(Math.max(0, index - 1), index + 2)
      .some(
        (other) => other.hold.logOdds > hold.logOdds && getDistance(other.hold, hold) < minDistance,
      );
    const needsReview = (index > 0 && hasLikelierNeighbor) || isContactUncertain(contact, samples);
    const arrival = { limb, hold, sampleIndex, needsReview };
    const releaseIndex = findReleaseIndex(contact, contacts.at(index + 1), samples);
    return releaseIndex === undefined
      ? [arrival]
      : [arrival, { limb, hold: null, sampleIndex: releaseIndex, needsReview: false }];
  });
}
