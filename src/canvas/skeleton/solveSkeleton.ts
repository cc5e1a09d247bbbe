import { getDirection, interpolatePoint, translatePoint } from '@/domain/geometry';

import { BODY } from './proportions';
import { solveLimb } from './solveLimb';
import { solveTorso } from './solveTorso';
import type { LimbChain, Skeleton, Stance, Torso } from './types';

/** Added to the spine for the head's direction, which is more upright. In body heights. */
const HEAD_BIAS = { x: 0, y: -0.15 };
const RESTING_HEAD_BIAS = { x: 0.12, y: 0 };

/** With no contact, the torso stays at `previousTorso`. */
export function solveSkeleton(stance: Stance, previousTorso: Torso): Skeleton {
  'worklet';
  const { bodyHeight, technique } = stance;
  const torso = solveTorso(stance, previousTorso);
  const { neck, pelvis } = torso;
  const headBias = technique === 'rest' ? RESTING_HEAD_BIAS : HEAD_BIAS;
  const headDirection = getDirection(pelvis, translatePoint(neck, headBias, bodyHeight));
  return {
    bodyHeight,
    neck,
    pelvis,
    head: translatePoint(neck, headDirection, BODY.neckToHeadCenter * bodyHeight),
    turn: 0,
    gaze: 0,
    LH: solveLimb('LH', torso, stance),
    RH: solveLimb('RH', torso, stance),
    LF: solveLimb('LF', torso, stance),
    RF: solveLimb('RF', torso, stance),
  };
}

function interpolateChain(from: LimbChain, to: LimbChain, progress: number): LimbChain {
  'worklet';
  const { grip, technique } = progress < 0.5 ? from : to;
  return {
    root: interpolatePoint(from.root, to.root, progress),
    joint: interpolatePoint(from.joint, to.joint, progress),
    base: interpolatePoint(from.base, to.base, progress),
    corner: interpolatePoint(from.corner, to.corner, progress),
    tip: interpolatePoint(from.tip, to.tip, progress),
    end: interpolatePoint(from.end, to.end, progress),
    grip,
    technique,
  };
}

export function interpolateSkeleton(from: Skeleton, to: Skeleton, progress: number): Skeleton {
  'worklet';
  return {
    bodyHeight: from.bodyHeight + (to.bodyHeight - from.bodyHeight) * progress,
    neck: interpolatePoint(from.neck, to.neck, progress),
    pelvis: interpolatePoint(from.pelvis, to.pelvis, progress),
    head: interpolatePoint(from.head, to.head, progress),
    turn: from.turn + (to.turn - from.turn) * progress,
    gaze: from.gaze + (to.gaze - from.gaze) * progress,
    LH: interpolateChain(from.LH, to.LH, progress),
    RH: interpolateChain(from.RH, to.RH, progress),
    LF: interpolateChain(from.LF, to.LF, progress),
    RF: interpolateChain(from.RF, to.RF, progress),
  };
}
