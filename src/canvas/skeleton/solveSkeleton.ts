import { getDirection, interpolatePoint, translatePoint } from '@/domain/geometry';
import { getLimbSide } from '@/domain/pose';

import { BODY } from './proportions';
import { solveLimb } from './solveLimb';
import { solveTorso } from './solveTorso';
import { findTechniqueStyle, getLeadingSide, listTechniqueLimbs } from './techniqueStyles';
import type { LimbChain, Skeleton, Stance, Torso } from './types';

/** Added upwards to the spine for the head's direction, which is more upright. In body heights. */
const HEAD_RISE = 0.15;
/** In a rest, the head falls this far towards the lower arm instead. */
const RESTING_HEAD_SHIFT = 0.1;

function getFacing(stance: Stance): Pick<Skeleton, 'turn' | 'gaze'> {
  'worklet';
  const { contacts, technique } = stance;
  const facing = { turn: 0, gaze: 0 };
  for (const limb of listTechniqueLimbs(stance)) {
    const style = findTechniqueStyle(limb, stance);
    if (style?.turn) facing.turn = getLimbSide(limb) * style.turn;
    if (style?.gaze) facing.gaze = getLimbSide(limb) * style.gaze;
  }
  if (technique === 'dyno') facing.gaze = getLeadingSide(contacts);
  if (technique === 'rest') facing.gaze = -getLeadingSide(contacts);
  return facing;
}

/** With no contact, the torso stays at `previousTorso`. */
export function solveSkeleton(stance: Stance, previousTorso: Torso): Skeleton {
  'worklet';
  const { bodyHeight, technique } = stance;
  const torso = solveTorso(stance, previousTorso);
  const { neck, pelvis } = torso;
  const { turn, gaze } = getFacing(stance);
  const headBias =
    technique === 'rest' ? { x: gaze * RESTING_HEAD_SHIFT, y: 0 } : { x: 0, y: -HEAD_RISE };
  const headDirection = getDirection(pelvis, translatePoint(neck, headBias, bodyHeight));
  return {
    bodyHeight,
    neck,
    pelvis,
    head: translatePoint(neck, headDirection, BODY.neckToHeadCenter * bodyHeight),
    turn,
    gaze,
    LH: solveLimb('LH', torso, turn, stance),
    RH: solveLimb('RH', torso, turn, stance),
    LF: solveLimb('LF', torso, turn, stance),
    RF: solveLimb('RF', torso, turn, stance),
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
