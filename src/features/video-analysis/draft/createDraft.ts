import { getDistance } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import { invertProjection } from '@/domain/projection';
import { toTouchTarget } from '@/domain/snapping';
import type { Checkpoint } from '@/services/longTask';

import { assignHoldRoles } from './assignHoldRoles';
import { buildDraft, type Draft, type DraftTarget } from './buildDraft';
import { groupEvents } from './groupEvents';
import { type CandidateHold, projectCircle } from '../contacts/candidateHolds';
import { MAX_LOG_ODDS } from '../contacts/decodeContacts';
import { detectContacts } from '../contacts/detectContacts';
import type { PoseTrack } from '../tracking/types';

/** On a wall with marked holds, the route is less likely to use any other. */
const UNMARKED_LOG_ODDS_PENALTY = 0.5;

export type DraftWarning =
  | 'climberLost'
  | 'durationExceeded'
  | 'moveCountExceeded'
  | 'mostlyUncertain'
  | 'alignmentUncertain';

export interface DraftResult extends Draft {
  warnings: DraftWarning[];
}

function addMarkedHolds(
  candidates: CandidateHold[],
  { wall, projection }: DraftTarget,
): CandidateHold[] {
  if (wall.holds.length === 0) return candidates;
  const toReferenceFrame = invertProjection(projection);
  const markedHolds = wall.holds.map((hold) => ({
    ...projectCircle(toReferenceFrame, toTouchTarget(wall, hold)),
    logOdds: MAX_LOG_ODDS,
    holdId: hold.id,
  }));
  const unmarkedHolds = candidates
    .filter((candidate) =>
      markedHolds.every(
        (hold) => getDistance(hold, candidate) > Math.max(hold.radius, candidate.radius),
      ),
    )
    .map((candidate) => ({ ...candidate, logOdds: candidate.logOdds - UNMARKED_LOG_ODDS_PENALTY }));
  return [...markedHolds, ...unmarkedHolds];
}

/** Turns a track into holds and moves on the target's wall. It has no moves if no hand has a contact. */
export async function createDraft(
  { samples, endReason }: PoseTrack,
  candidates: CandidateHold[],
  target: DraftTarget,
  checkpoint: Checkpoint,
): Promise<DraftResult> {
  const contacts = await detectContacts(samples, addMarkedHolds(candidates, target), checkpoint);
  const groups = await groupEvents(contacts, samples, checkpoint);
  await checkpoint();
  const draft = buildDraft(groups.slice(0, LIMITS.moveCount), samples, target);

  const warnings: DraftWarning[] = [];
  if (endReason === 'climberLost' || endReason === 'durationExceeded') warnings.push(endReason);
  if (groups.length > LIMITS.moveCount) warnings.push('moveCountExceeded');
  const uncertainCount = draft.moves.filter(({ needsReview }) => needsReview).length;
  if (uncertainCount > draft.moves.length / 2) warnings.push('mostlyUncertain');
  return { ...assignHoldRoles(draft, target.wall.holds, endReason === 'fall'), warnings };
}
