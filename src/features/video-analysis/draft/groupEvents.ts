import { isHand } from '@/domain/pose';
import { type Limb, LIMBS, type Technique } from '@/domain/types';
import type { Checkpoint } from '@/services/longTask';

import { type LimbEvent, listLimbEvents } from './limbEvents';
import type { Contact } from '../contacts/decodeContacts';
import type { PoseSample } from '../tracking/types';

/** A limb that arrives this soon after the first hand is part of the start. */
const START_DURATION_MS = 900;
const MAX_SIMULTANEOUS_MS = 600;
const MIN_REST_DURATION_MS = 7000;

/** The events of one move. */
export interface EventGroup {
  events: LimbEvent[];
  sampleIndex: number;
  technique: Technique | null;
}

/** The start has each limb's latest hold up to the first hand's arrival, or its first soon after. */
function splitStart(
  events: LimbEvent[],
  firstHandIndex: number,
  samples: PoseSample[],
): [LimbEvent[], LimbEvent[]] {
  const endTimeMs = samples[firstHandIndex].timeMs + START_DURATION_MS;
  const startEvents = LIMBS.flatMap((limb) => {
    const limbEvents = events.filter(
      (event) => event.limb === limb && samples[event.sampleIndex].timeMs <= endTimeMs,
    );
    return (
      limbEvents.findLast(({ sampleIndex }) => sampleIndex <= firstHandIndex) ??
      limbEvents.slice(0, 1)
    );
  });
  return [
    startEvents,
    events.filter((event) => event.sampleIndex > firstHandIndex && !startEvents.includes(event)),
  ];
}

function insertRests(groups: EventGroup[], samples: PoseSample[]): EventGroup[] {
  return groups.flatMap((group, index) => {
    const nextIndex = groups.at(index + 1)?.sampleIndex ?? group.sampleIndex;
    // A pause on the start holds is not a rest.
    if (
      index === 0 ||
      samples[nextIndex].timeMs - samples[group.sampleIndex].timeMs < MIN_REST_DURATION_MS
    ) {
      return [group];
    }
    return [
      group,
      { events: [], sampleIndex: (group.sampleIndex + nextIndex) >> 1, technique: 'rest' },
    ];
  });
}

/** One group for the start and for each move. Empty if no hand has a contact. */
export async function groupEvents(
  contactsByLimb: Record<Limb, Contact[]>,
  samples: PoseSample[],
  checkpoint: Checkpoint,
): Promise<EventGroup[]> {
  const events: LimbEvent[] = [];
  for (const limb of LIMBS) {
    await checkpoint();
    events.push(...listLimbEvents(contactsByLimb[limb], samples));
  }
  events.sort((a, b) => a.sampleIndex - b.sampleIndex);
  const firstHandIndex = events.find(({ limb }) => isHand(limb))?.sampleIndex;
  if (firstHandIndex === undefined) return [];
  const contacts = Object.values(contactsByLimb).flat();

  /** Whether no limb has a contact in the sample before the hand reaches its hold. */
  function isDynoCatch({ limb, hold, sampleIndex }: LimbEvent): boolean {
    const flightIndex = sampleIndex - 2;
    return (
      isHand(limb) &&
      hold !== null &&
      !contacts.some(
        ({ firstIndex, lastIndex }) => firstIndex <= flightIndex && flightIndex <= lastIndex,
      )
    );
  }

  /** Feet that swing off belong to the hand move that causes it, and a dyno can use both hands. */
  function isSameMove(first: LimbEvent, second: LimbEvent): boolean {
    const pair = [first, second];
    const isSimultaneous =
      samples[second.sampleIndex].timeMs - samples[first.sampleIndex].timeMs <= MAX_SIMULTANEOUS_MS;
    if (!isSimultaneous || first.limb === second.limb) return false;
    const otherEvents = pair.filter(({ limb, hold }) => isHand(limb) || hold);
    return otherEvents.length < 2
      ? otherEvents.every(({ limb }) => isHand(limb))
      : pair.every(isDynoCatch);
  }

  const [startEvents, laterEvents] = splitStart(events, firstHandIndex, samples);
  const groups: EventGroup[] = [];
  for (const event of laterEvents) {
    let group = groups.at(-1);
    if (!group?.events.every((other) => isSameMove(other, event))) {
      group = { events: [], sampleIndex: event.sampleIndex, technique: null };
      groups.push(group);
    }
    group.events.push(event);
    group.sampleIndex = event.sampleIndex;
    if (isDynoCatch(event)) group.technique = 'dyno';
  }
  return insertRests(
    [{ events: startEvents, sampleIndex: firstHandIndex, technique: null }, ...groups],
    samples,
  );
}
