import { getDistance } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import type { Limb } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';

import type { CandidateHold } from './candidateHolds';
import { getContactEvidence, isContactUncertain } from './contactEvidence';
import { type Contact, decodeContacts } from './decodeContacts';
import { findDwells, getWeightedCenter } from './dwells';
import { listObservations, type Observation } from './observations';
import type { PoseSample } from '../tracking/types';

/** For a position at which the wall image shows no hold. */
const DWELL_LOG_ODDS = -1.7;
/** Feet step on the holds that the hands have used, and are hidden less often. */
const FOOTHOLD_LOG_ODDS_BONUS = 0.5;
/** Below this, a hold's colour is no evidence that the route uses it. */
const MIN_ROUTE_LOG_ODDS = 0.3;
const MIN_EVIDENCE = 1.5;
const MIN_VISIBLE_SAMPLE_COUNT = 4;

// In torso lengths.
const MIN_HAND_MOVE_DISTANCE = 0.25;
const MIN_FOOT_MOVE_DISTANCE = 0.4;

/** If the limb is clearly seen beside the hold, the image segmentation has missed the real one. */
function correctHold(contact: Contact, observations: Observation[]): Contact {
  const { hold, firstIndex, lastIndex } = contact;
  const visibleObservations = observations
    .slice(firstIndex, lastIndex + 1)
    .filter(({ visibility }) => visibility === 1);
  if (hold.logOdds >= MIN_ROUTE_LOG_ODDS || visibleObservations.length < MIN_VISIBLE_SAMPLE_COUNT) {
    return contact;
  }
  const center = getWeightedCenter(visibleObservations);
  return getDistance(center, hold) <= hold.radius
    ? contact
    : { ...contact, hold: { ...center, radius: 0, logOdds: DWELL_LOG_ODDS } };
}

/** A contact needs the route's colour, or a sighting. Only a hand must be on a hold at the start. */
function isSupportedByEvidence(contact: Contact, samples: PoseSample[]): boolean {
  const { limb, hold, firstIndex } = contact;
  return (
    hold.logOdds >= MIN_ROUTE_LOG_ODDS ||
    (isHand(limb) && firstIndex === 0) ||
    getContactEvidence(contact, samples) >= MIN_EVIDENCE
  );
}

/** A hidden limb that appears to leave its hold and to return has stayed on it. */
function isFalseDetour(contacts: Contact[], index: number, samples: PoseSample[]): boolean {
  if (index === 0 || index === contacts.length - 1) return false;
  return (
    contacts[index - 1].hold === contacts[index + 1].hold &&
    isContactUncertain(contacts[index], samples)
  );
}

/** An adjustment of the grip is not a move: such contacts get the hold of the longest of them. */
function unifyNearbyHolds(contacts: Contact[], samples: PoseSample[]): Contact[] {
  const groups: Contact[][] = [];
  for (const contact of contacts) {
    const group = groups.at(-1);
    const minDistance =
      (isHand(contact.limb) ? MIN_HAND_MOVE_DISTANCE : MIN_FOOT_MOVE_DISTANCE) *
      samples[contact.firstIndex].torsoLength;
    if (group && getDistance(group[0].hold, contact.hold) < minDistance) group.push(contact);
    else groups.push([contact]);
  }
  return groups.flatMap((group) => {
    const { hold } = group.reduce((a, b) =>
      b.lastIndex - b.firstIndex > a.lastIndex - a.firstIndex ? b : a,
    );
    return group.map((contact) => ({ ...contact, hold }));
  });
}

/** Each limb's contacts in order of time. A hold of radius 0 is not among `holds`. */
export async function detectContacts(
  samples: PoseSample[],
  holds: CandidateHold[],
  checkpoint: Checkpoint,
): Promise<Record<Limb, Contact[]>> {
  async function detectLimbContacts(limb: Limb, limbHolds: CandidateHold[]): Promise<Contact[]> {
    await checkpoint();
    const observations = listObservations(samples, limb);
    const dwellHolds = findDwells(observations).map(({ x, y }) => ({
      x,
      y,
      radius: 0,
      logOdds: DWELL_LOG_ODDS,
    }));
    const contacts = await decodeContacts(
      limb,
      observations,
      [...limbHolds, ...dwellHolds],
      checkpoint,
    );
    return unifyNearbyHolds(
      contacts
        .filter((_, index) => !isFalseDetour(contacts, index, samples))
        .filter((contact) => isSupportedByEvidence(contact, samples))
        .map((contact) => correctHold(contact, observations)),
      samples,
    );
  }

  const LF = await detectLimbContacts('LF', holds);
  const RF = await detectLimbContacts('RF', holds);
  const footholds = new Set([...LF, ...RF].map(({ hold }) => hold));
  const handHolds = holds.map((hold) =>
    footholds.has(hold) ? { ...hold, logOdds: hold.logOdds + FOOTHOLD_LOG_ODDS_BONUS } : hold,
  );
  return {
    LH: await detectLimbContacts('LH', handHolds),
    RH: await detectLimbContacts('RH', handHolds),
    LF,
    RF,
  };
}
