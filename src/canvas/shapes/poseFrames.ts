import { getCanvasSize, toPixelPoint } from '@/domain/geometry';
import { getMoveSteps, type MoveStep } from '@/domain/moveSteps';
import type { Pose } from '@/domain/pose';
import {
  type Climb,
  type ClimbCanvas,
  type Hold,
  type Limb,
  LIMBS,
  type Move,
  type Point,
  type Size,
} from '@/domain/types';

import { estimateBodyHeight } from '../skeleton/estimateBodyHeight';
import { BODY } from '../skeleton/proportions';
import { type Skeleton, solveSkeleton } from '../skeleton/solveSkeleton';
import { solveTorso, type Torso } from '../skeleton/solveTorso';

export interface Contact extends Point {
  /** Zero on bare rock. */
  holdRadius: number;
}

type Contacts = Partial<Record<Limb, Contact>>;

/** A pose in canvas pixels, as plain data that a worklet can capture. */
export interface PoseFrame {
  /** The limbs that are placed or released. */
  setLimbs: Limb[];
  changedLimbs: Limb[];
  contacts: Contacts;
  skeleton: Skeleton;
  canvasSize: Size;
  bodyHeight: number;
  /** The protection clipped so far, in order. */
  ropePoints: Point[];
}

export interface PoseTransition {
  from: PoseFrame;
  to: PoseFrame;
}

/** A beta's poses in canvas pixels. Skeletons are solved on demand, by `getPoseFrame`. */
export interface PoseSequence {
  canvasSize: Size;
  steps: MoveStep[];
  contactsByMove: Contacts[];
  clipPointsByMove: (Point | undefined)[];
  bodyHeight: number;
}

export type PoseWall = ClimbCanvas & Pick<Climb, 'holds' | 'protection' | 'skeletonScale'>;

function getContacts(pose: Pose, holdsById: Map<string, Hold>, canvasSize: Size): Contacts {
  const contacts: Contacts = {};
  for (const limb of LIMBS) {
    const position = pose[limb];
    const hold = position?.state === 'onHold' ? holdsById.get(position.holdId) : undefined;
    const point = position?.state === 'freePoint' ? position : hold;
    if (!point) continue;
    const { x, y } = toPixelPoint(point, canvasSize);
    contacts[limb] = { x, y, holdRadius: (hold?.size ?? 0) * canvasSize.width };
  }
  return contacts;
}

export function buildPoseSequence(wall: PoseWall, moves: Move[]): PoseSequence {
  const canvasSize = getCanvasSize(wall);
  const holdsById = new Map(wall.holds.map((hold) => [hold.id, hold]));
  const steps = getMoveSteps(wall, { moves });
  const contactsByMove = steps.map(({ pose }) => getContacts(pose, holdsById, canvasSize));
  const clipPointsByMove = steps.map(({ clip }) =>
    clip ? toPixelPoint(clip.protection, canvasSize) : undefined,
  );
  const bodyHeight = estimateBodyHeight(contactsByMove, canvasSize) * wall.skeletonScale;
  return { canvasSize, steps, contactsByMove, clipPointsByMove, bodyHeight };
}

/** A climber with no contact, as in a dyno, keeps the torso of the latest move that had one. */
function findTorso(
  { canvasSize, contactsByMove, bodyHeight }: PoseSequence,
  moveIndex: number,
): Torso {
  for (let index = moveIndex; index >= 0; index -= 1) {
    const torso = solveTorso(contactsByMove[index], bodyHeight);
    if (torso) return torso;
  }
  const pelvis = toPixelPoint({ x: 0.5, y: 0.7 }, canvasSize);
  return { pelvis, neck: { x: pelvis.x, y: pelvis.y - BODY.torsoLength * bodyHeight } };
}

function buildPoseFrame(sequence: PoseSequence, moveIndex: number): PoseFrame {
  const { canvasSize, steps, contactsByMove, clipPointsByMove, bodyHeight } = sequence;
  const contacts = contactsByMove[moveIndex];
  return {
    setLimbs: LIMBS.filter((limb) => steps[moveIndex].pose[limb]),
    changedLimbs: steps[moveIndex].changedLimbs,
    contacts,
    skeleton: solveSkeleton(findTorso(sequence, moveIndex), contacts, bodyHeight, canvasSize),
    bodyHeight,
    canvasSize,
    ropePoints: clipPointsByMove.slice(0, moveIndex + 1).filter((point) => point !== undefined),
  };
}

const framesBySequence = new WeakMap<PoseSequence, PoseFrame[]>();

export function getPoseFrame(sequence: PoseSequence, moveIndex: number): PoseFrame {
  const frames = framesBySequence.get(sequence) ?? [];
  framesBySequence.set(sequence, frames);
  frames[moveIndex] ??= buildPoseFrame(sequence, moveIndex);
  return frames[moveIndex];
}

export function getPoseTransition(sequence: PoseSequence, moveIndex: number): PoseTransition {
  const to = getPoseFrame(sequence, moveIndex);
  // The start has no motion and no previous positions.
  const from = moveIndex === 0 ? { ...to, contacts: {} } : getPoseFrame(sequence, moveIndex - 1);
  return { from, to };
}
