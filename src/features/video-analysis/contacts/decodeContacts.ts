import { getDistance } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import type { Limb } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';

import type { CandidateHold } from './candidateHolds';
import { isOccluded, type Observation } from './observations';

// Standard deviations of an observation around its hold, in torso lengths.
const VISIBLE_HAND_DEVIATION = 0.2;
const VISIBLE_FOOT_DEVIATION = 0.1;
const HIDDEN_DEVIATION = 0.45;
/** The model puts a hidden hand too low, so its distance below a hold is scaled by this. */
const HIDDEN_HAND_DROP_SCALE = 0.7;
const SEARCH_RADIUS_TORSOS = 1.2;
const MAX_HIDDEN_VISIBILITY = 0.35;

// Costs are negative log likelihoods. These are paid for each sample.
const NO_CONTACT_COST = 1.6;
const MAX_HIDDEN_COST = 1.7;
const MAX_VISIBLE_COST = 4.5;
/** A hand that is not seen is consistent with any hold behind the body. */
const OCCLUDED_HOLD_COST = 0.2;

// These are paid once for each contact. A foot also pauses in the air, so it needs more evidence.
const HAND_CONTACT_COST = 2;
const FOOT_CONTACT_COST = 4;
const HIDDEN_DOWNWARD_MOVE_COST = 5;

/** A hold with lower `logOdds` adds the difference to the costs, with these weights. */
export const MAX_LOG_ODDS = 1.8;
const PRIOR_WEIGHTS = { sample: 0.2, contact: 0.7 };

/** A run of samples during which a limb is on one hold. */
export interface Contact {
  limb: Limb;
  hold: CandidateHold;
  firstIndex: number;
  /** Inclusive. */
  lastIndex: number;
}

/** A sequence of states, as a linked list from the latest. A null `hold` is no contact. */
interface Path {
  hold: CandidateHold | null;
  firstIndex: number;
  cost: number;
  previous: Path | null;
}

export function getObservationCost(
  limb: Limb,
  observation: Observation,
  hold: CandidateHold,
): number {
  const { visibility, sample } = observation;
  const interpolate = (hidden: number, visible: number): number =>
    hidden + (visible - hidden) * visibility;
  const drop = observation.y - hold.y;
  const dropScale = isHand(limb) && drop > 0 ? interpolate(HIDDEN_HAND_DROP_SCALE, 1) : 1;
  const distance = Math.max(
    0,
    Math.hypot(observation.x - hold.x, drop * dropScale) - 0.4 * hold.radius,
  );
  const deviation = interpolate(
    HIDDEN_DEVIATION,
    isHand(limb) ? VISIBLE_HAND_DEVIATION : VISIBLE_FOOT_DEVIATION,
  );
  const isHiddenOnHold =
    isHand(limb) && visibility < MAX_HIDDEN_VISIBILITY && isOccluded(sample, hold);
  const maxCost = isHiddenOnHold
    ? OCCLUDED_HOLD_COST
    : interpolate(MAX_HIDDEN_COST, MAX_VISIBLE_COST);
  return Math.min(0.5 * (distance / (deviation * sample.torsoLength)) ** 2, maxCost);
}

function listContacts(limb: Limb, lastPath: Path, sampleCount: number): Contact[] {
  const contacts: Contact[] = [];
  let lastIndex = sampleCount - 1;
  for (let path: Path | null = lastPath; path; path = path.previous) {
    const { hold, firstIndex } = path;
    if (hold) contacts.unshift({ limb, hold, firstIndex, lastIndex });
    lastIndex = firstIndex - 1;
  }
  return contacts;
}

/** Viterbi decoding: the sequence of holds that explains the observations at the least cost. */
export async function decodeContacts(
  limb: Limb,
  observations: Observation[],
  holds: CandidateHold[],
  checkpoint: Checkpoint,
): Promise<Contact[]> {
  let bestPath: Path = { hold: null, firstIndex: 0, cost: 0, previous: null };
  let pathsByHold = new Map([[bestPath.hold, bestPath]]);

  function getContactCost(hold: CandidateHold, index: number): number {
    if (!isHand(limb)) return FOOT_CONTACT_COST;
    const previousHold = bestPath.hold ?? bestPath.previous?.hold ?? hold;
    const hiddenFraction = 1 - observations[index].visibility;
    return (
      HAND_CONTACT_COST + (hold.y > previousHold.y ? HIDDEN_DOWNWARD_MOVE_COST * hiddenFraction : 0)
    );
  }

  function extendPath(hold: CandidateHold | null, index: number): Path {
    const priorCost = hold ? Math.max(0, MAX_LOG_ODDS - hold.logOdds) : 0;
    const entryCost =
      bestPath.cost +
      (hold && index > 0 ? getContactCost(hold, index) : 0) +
      PRIOR_WEIGHTS.contact * priorCost;
    const existingPath = pathsByHold.get(hold);
    const path =
      existingPath && existingPath.cost <= entryCost
        ? existingPath
        : { hold, firstIndex: index, cost: entryCost, previous: bestPath };
    const sampleCost = hold ? getObservationCost(limb, observations[index], hold) : NO_CONTACT_COST;
    return { ...path, cost: path.cost + sampleCost + PRIOR_WEIGHTS.sample * priorCost };
  }

  for (const [index, observation] of observations.entries()) {
    const searchRadius = SEARCH_RADIUS_TORSOS * observation.sample.torsoLength;
    const nearbyHolds = holds.filter(
      (hold) => hold === bestPath.hold || getDistance(hold, observation) < searchRadius,
    );
    const paths = [null, ...nearbyHolds].map((hold) => extendPath(hold, index));
    pathsByHold = new Map(paths.map((path) => [path.hold, path]));
    bestPath = paths.reduce((best, path) => (path.cost < best.cost ? path : best));
    await checkpoint();
  }
  return listContacts(limb, bestPath, observations.length);
}
