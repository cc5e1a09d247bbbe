import {
  clamp,
  getDirection,
  getDistance,
  interpolatePoint,
  translatePoint,
} from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import type { Limb, Point, Size } from '@/domain/types';

import { type ContactPoints, getLimbLength, getLimbRoot, type Torso } from './solveTorso';

/** Where a right limb's joint points: elbows down and out, knees up and out. */
const ELBOW_DIRECTION = { x: 0.66, y: 0.75 };
const KNEE_DIRECTION = { x: 0.75, y: -0.66 };
/** Part of a bend goes away from the wall, so less of it shows from behind. */
const FORESHORTENING = 0.72;

// As fractions of a hanging limb's length.
const HANGING_EXTENSION = 0.96;
const HANGING_DROP = 0.91;
const EDGE_MARGIN = 0.14;

export interface LimbChain {
  /** Shoulder or hip. */
  root: Point;
  /** Elbow or knee. */
  joint: Point;
  /** Hand or foot. */
  end: Point;
}

/** Pixel points of a climber seen from behind. */
export type Skeleton = Torso & Record<Limb, LimbChain>;

function solveJoint(limb: Limb, root: Point, end: Point, length: number): Point {
  'worklet';
  const bend = Math.sqrt(Math.max(0, length ** 2 - getDistance(root, end) ** 2)) / 2;
  const direction = getDirection(root, end);
  const normal = { x: -direction.y, y: direction.x };
  const preferred = isHand(limb) ? ELBOW_DIRECTION : KNEE_DIRECTION;
  const dotProduct = normal.x * preferred.x * getLimbSide(limb) + normal.y * preferred.y;
  // A ramp rather than a sign, so that the joint never jumps from one side to the other.
  const side = clamp(dotProduct * 3, -1, 1);
  return translatePoint(interpolatePoint(root, end, 0.5), normal, side * bend * FORESHORTENING);
}

/** Stays on the canvas, so that the limb's marker can be seen and dragged. */
function getHangingEnd(limb: Limb, root: Point, length: number, { width, height }: Size): Point {
  'worklet';
  const margin = EDGE_MARGIN * length;
  const drop = clamp(height - margin - root.y, 0, HANGING_DROP * length);
  const sideDistance = Math.sqrt((HANGING_EXTENSION * length) ** 2 - drop ** 2);
  return {
    x: clamp(root.x + getLimbSide(limb) * sideDistance, margin, width - margin),
    y: root.y + drop,
  };
}

/** Each limb ends exactly on its contact, stretching if it must. A limb with none hangs. */
export function solveSkeleton(
  torso: Torso,
  contacts: ContactPoints,
  bodyHeight: number,
  canvasSize: Size,
): Skeleton {
  'worklet';
  const solveChain = (limb: Limb): LimbChain => {
    const root = getLimbRoot(torso, limb, bodyHeight);
    const length = getLimbLength(limb, bodyHeight);
    const end = contacts[limb] ?? getHangingEnd(limb, root, length, canvasSize);
    return { root, joint: solveJoint(limb, root, end, length), end };
  };
  return {
    neck: torso.neck,
    pelvis: torso.pelvis,
    LH: solveChain('LH'),
    RH: solveChain('RH'),
    LF: solveChain('LF'),
    RF: solveChain('RF'),
  };
}

function interpolateChain(from: LimbChain, to: LimbChain, progress: number): LimbChain {
  'worklet';
  return {
    root: interpolatePoint(from.root, to.root, progress),
    joint: interpolatePoint(from.joint, to.joint, progress),
    end: interpolatePoint(from.end, to.end, progress),
  };
}

export function interpolateSkeleton(from: Skeleton, to: Skeleton, progress: number): Skeleton {
  'worklet';
  return {
    neck: interpolatePoint(from.neck, to.neck, progress),
    pelvis: interpolatePoint(from.pelvis, to.pelvis, progress),
    LH: interpolateChain(from.LH, to.LH, progress),
    RH: interpolateChain(from.RH, to.RH, progress),
    LF: interpolateChain(from.LF, to.LF, progress),
    RF: interpolateChain(from.RF, to.RF, progress),
  };
}
