import { createMove } from '@/domain/edits/moves';
import {
  clampToCanvas,
  getCanvasSize,
  getDistance,
  isOnCanvas,
  toNormalizedPoint,
} from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import { isHand } from '@/domain/pose';
import { type Projection, projectPixelPoint } from '@/domain/projection';
import {
  type Climb,
  type ClimbCanvas,
  type Hold,
  JOINT_NAMES,
  type LimbPosition,
  type Move,
  type Point,
} from '@/domain/types';

import type { EventGroup } from './groupEvents';
import type { LimbEvent } from './limbEvents';
import { type CandidateHold, projectCircle } from '../contacts/candidateHolds';
import type { PoseSample } from '../tracking/types';

// In torso lengths.
const MIN_RING_RADIUS = 0.1;
const DEFAULT_RING_RADIUS = 0.14;
const SAME_HOLD_DISTANCE = 0.2;

/** A ring is this much larger than its hold, so that it does not cover the edge. */
const RING_SCALE = 1.3;

export interface Draft {
  /** The holds that the climb does not have yet. */
  holds: Hold[];
  moves: Move[];
}

export interface DraftTarget {
  wall: ClimbCanvas & Pick<Climb, 'holds'>;
  /** From the pixels of the reference frame to those of `wall`. */
  projection: Projection;
  createId: () => string;
}

export function buildDraft(
  groups: EventGroup[],
  samples: PoseSample[],
  { wall, projection, createId }: DraftTarget,
): Draft {
  const canvasSize = getCanvasSize(wall);
  const holds: Hold[] = [];
  const usedHolds: (CandidateHold & { holdId: string })[] = [];

  function toCanvasPoint(point: Point): Point {
    return toNormalizedPoint(projectPixelPoint(projection, point), canvasSize);
  }

  function findHoldId(hold: CandidateHold, { torsoLength }: PoseSample): string | undefined {
    const minDistance = Math.max(hold.radius, SAME_HOLD_DISTANCE * torsoLength);
    return (
      hold.holdId ??
      usedHolds.find((other) => getDistance(hold, other) < Math.max(minDistance, other.radius))
        ?.holdId
    );
  }

  function addHold({ limb, hold, sampleIndex }: LimbEvent): void {
    const sample = samples[sampleIndex];
    if (hold?.holdId) usedHolds.push({ ...hold, holdId: hold.holdId });
    if (!hold || findHoldId(hold, sample)) return;
    const center = toCanvasPoint(hold);
    const isSmear = !isHand(limb) && hold.radius === 0;
    if (isSmear || !isOnCanvas(center) || wall.holds.length + holds.length >= LIMITS.holdCount) {
      return;
    }

    const minRadius =
      (hold.radius === 0 ? DEFAULT_RING_RADIUS : MIN_RING_RADIUS) * sample.torsoLength;
    const ring = projectCircle(projection, {
      ...hold,
      radius: Math.max(RING_SCALE * hold.radius, minRadius),
    });
    const id = createId();
    usedHolds.push({ ...hold, holdId: id });
    holds.push({
      id,
      ...center,
      size: Math.min(ring.radius / canvasSize.width, 1),
      type: null,
      role: null,
      rotation: 0,
      label: '',
    });
  }

  function getLimbPosition({ hold, sampleIndex }: LimbEvent): LimbPosition {
    if (!hold) return { state: 'released' };
    const holdId = findHoldId(hold, samples[sampleIndex]);
    return holdId
      ? { state: 'onHold', holdId }
      : { state: 'freePoint', ...clampToCanvas(toCanvasPoint(hold)) };
  }

  function buildMove({ events, sampleIndex, technique }: EventGroup): Move {
    const { timeMs, videoRect, landmarks } = samples[sampleIndex];
    return {
      ...createMove(
        createId(),
        Object.fromEntries(events.map((event) => [event.limb, getLimbPosition(event)])),
      ),
      technique,
      videoTimeMs: Math.round(timeMs),
      videoRect,
      joints: Object.fromEntries(JOINT_NAMES.map((name) => [name, toCanvasPoint(landmarks[name])])),
      needsReview: events.some(
        ({ hold, needsReview }) =>
          needsReview || (hold !== null && !isOnCanvas(toCanvasPoint(hold))),
      ),
    };
  }

  // The likeliest holds come first, so that a nearby estimate joins them and not the reverse.
  groups
    .flatMap(({ events }) => events)
    .sort((a, b) => (b.hold?.logOdds ?? 0) - (a.hold?.logOdds ?? 0))
    .forEach(addHold);
  return { holds, moves: groups.map(buildMove) };
}
