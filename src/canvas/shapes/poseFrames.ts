import { getCanvasSize, getDistance, toPixelPoint } from '@/domain/geometry';
import { getMoveSteps, type MoveStep } from '@/domain/moveSteps';
import { mapJoints } from '@/domain/pose';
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

import { type HoldCaption, listNearbyCaptions } from './holdCaptions';
import { estimateBodySizes } from '../skeleton/estimateBodySizes';
import { BODY } from '../skeleton/proportions';
import { solveSkeleton } from '../skeleton/solveSkeleton';
import { distributeTechniques } from '../skeleton/techniqueStyles';
import type { Skeleton, Stance, Torso } from '../skeleton/types';

/** A foot further than this from a hand is out of reach. In body heights. */
const MAX_HAND_TO_FOOT_SPAN = 1.4;
/** How many moves of one beta give the size for the others. More would only slow each edit. */
const SIZING_MOVE_COUNTS = { min: 5, max: 16 };

export interface Contact extends Point {
  /** Zero on bare rock. */
  holdRadius: number;
}

type Contacts = Partial<Record<Limb, Contact>>;

/** A pose in canvas pixels, as plain data that a worklet can capture. */
export interface PoseFrame extends Stance {
  /** The limbs that are placed or released. */
  setLimbs: Limb[];
  changedLimbs: Limb[];
  /** Without the feet that the skeleton trails. */
  contacts: Contacts;
  skeleton: Skeleton;
  /** The protection clipped so far, in order. */
  ropePoints: Point[];
  /** The text near the climber, which the limbs' tags avoid. */
  holdCaptions: HoldCaption[];
}

export interface PoseTransition {
  from: PoseFrame;
  to: PoseFrame;
  isStart?: boolean;
}

/** A beta's poses in canvas pixels. Skeletons are solved on demand, by `getPoseFrame`. */
export interface PoseSequence {
  canvasSize: Size;
  holds: Hold[];
  steps: MoveStep[];
  contactsByMove: Contacts[];
  clipPointsByMove: (Point | undefined)[];
  /** At the middle move. */
  bodyHeight: number;
  /** By a step's `moveIndex`. `scale` multiplies `bodyHeight`. */
  perspectives: { scale: number; parallax: number }[];
}

export type PoseWall = ClimbCanvas &
  Pick<Climb, 'holds' | 'protection' | 'skeletonScale'> &
  Partial<Pick<Climb, 'betas'>>;

/** A step is derived again whenever the holds or the canvas's size change. */
const contactsByStep = new WeakMap<MoveStep, Contacts>();

function getContacts(step: MoveStep, holdsById: Map<string, Hold>, canvasSize: Size): Contacts {
  const cachedContacts = contactsByStep.get(step);
  if (cachedContacts) return cachedContacts;
  const contacts: Contacts = {};
  for (const limb of LIMBS) {
    const position = step.pose[limb];
    const hold = position?.state === 'onHold' ? holdsById.get(position.holdId) : undefined;
    const point = position?.state === 'freePoint' ? position : hold;
    if (!point) continue;
    const { x, y } = toPixelPoint(point, canvasSize);
    contacts[limb] = { x, y, holdRadius: (hold?.size ?? 0) * canvasSize.width };
  }
  contactsByStep.set(step, contacts);
  return contacts;
}

function getJointHints({ joints }: Move, canvasSize: Size): Stance['jointHints'] {
  return joints ? mapJoints(joints, (point) => toPixelPoint(point, canvasSize)) : {};
}

function derivePoseSequence(
  wall: PoseWall,
  moves: Move[],
  knownStartHeight?: number,
): PoseSequence {
  const canvasSize = getCanvasSize(wall);
  const holdsById = new Map(wall.holds.map((hold) => [hold.id, hold]));
  const steps = getMoveSteps(wall, { moves });
  const contactsByMove = steps.map((step) => getContacts(step, holdsById, canvasSize));
  const clipPointsByMove = steps.map(({ clip }) =>
    clip ? toPixelPoint(clip.protection, canvasSize) : undefined,
  );
  const sizeInputs = moves.map((move, moveIndex) => ({
    contacts: contactsByMove[moveIndex],
    jointHints: getJointHints(move, canvasSize),
    isDyno: move.technique === 'dyno',
  }));
  const sizes = estimateBodySizes(sizeInputs, {
    canvasSize,
    isPhoto: wall.canvasType === 'photo',
    lowestHoldY: Math.max(0, ...wall.holds.map(({ y }) => y)) * canvasSize.height,
    knownStartHeight,
  });
  const middleHeight = sizes.at(Math.floor(sizes.length / 2))?.bodyHeight ?? 0;
  return {
    canvasSize,
    holds: wall.holds,
    steps,
    contactsByMove,
    clipPointsByMove,
    bodyHeight: middleHeight * wall.skeletonScale,
    perspectives: sizes.map(({ bodyHeight, parallax }) => ({
      scale: bodyHeight / middleHeight,
      parallax,
    })),
  };
}

/** From the climb's first beta that is long enough, unless that is the beta of `moves`. */
function findKnownStartHeight(wall: PoseWall, moves: Move[]): number | undefined {
  const beta = wall.betas?.find((other) => other.moves.length >= SIZING_MOVE_COUNTS.min);
  if (!beta || beta.moves[0].id === moves[0]?.id) return undefined;
  const { bodyHeight, perspectives } = derivePoseSequence(
    wall,
    beta.moves.slice(0, SIZING_MOVE_COUNTS.max),
  );
  return (bodyHeight * perspectives[0].scale) / wall.skeletonScale;
}

const sequencesByMoves = new WeakMap<Move[], { wall: PoseWall; sequence: PoseSequence }>();

/** The latest result for `moves` is reused, so that a tap and a render derive it once. */
export function buildPoseSequence(wall: PoseWall, moves: Move[]): PoseSequence {
  const cached = sequencesByMoves.get(moves);
  if (cached?.wall === wall) return cached.sequence;
  const sequence = derivePoseSequence(wall, moves, findKnownStartHeight(wall, moves));
  sequencesByMoves.set(moves, { wall, sequence });
  return sequence;
}

/** A foot that the move does not place is trailed in a dyno, and once it is out of reach. */
function removeTrailedFeet(contacts: Contacts, move: Move, bodyHeight: number): Contacts {
  const remainingContacts = { ...contacts };
  for (const limb of ['LF', 'RF'] as const) {
    const foot = contacts[limb];
    if (!foot || move.limbs[limb]) continue;
    const isOutOfReach = [contacts.LH, contacts.RH].some(
      (hand) => hand && getDistance(hand, foot) > MAX_HAND_TO_FOOT_SPAN * bodyHeight,
    );
    if (isOutOfReach || move.technique === 'dyno') delete remainingContacts[limb];
  }
  return remainingContacts;
}

function getStance(sequence: PoseSequence, moveIndex: number): Stance & { contacts: Contacts } {
  const { canvasSize, steps, contactsByMove, perspectives } = sequence;
  const step = steps[moveIndex];
  const { scale, parallax } = perspectives[step.moveIndex];
  const bodyHeight = sequence.bodyHeight * scale;
  const contacts = removeTrailedFeet(contactsByMove[moveIndex], step.move, bodyHeight);
  return {
    contacts,
    technique: step.move.technique,
    limbTechniques: distributeTechniques(step.activeTechniques, contacts, bodyHeight),
    jointHints: getJointHints(step.move, canvasSize),
    bodyHeight,
    parallax,
    canvasSize,
  };
}

/** The torso of the latest earlier move that has a contact, or else one in mid-canvas. */
function findPreviousTorso(sequence: PoseSequence, moveIndex: number): Torso {
  const pelvis = toPixelPoint({ x: 0.5, y: 0.7 }, sequence.canvasSize);
  const neck = { x: pelvis.x, y: pelvis.y - BODY.torsoLength * sequence.bodyHeight };
  for (let index = moveIndex - 1; index >= 0; index -= 1) {
    const stance = getStance(sequence, index);
    if (Object.keys(stance.contacts).length > 0) return solveSkeleton(stance, { neck, pelvis });
  }
  return { neck, pelvis };
}

function buildPoseFrame(sequence: PoseSequence, moveIndex: number): PoseFrame {
  const { canvasSize, holds, steps, clipPointsByMove } = sequence;
  const stance = getStance(sequence, moveIndex);
  const isAirborne = Object.keys(stance.contacts).length === 0;
  const skeleton = solveSkeleton(stance, findPreviousTorso(sequence, isAirborne ? moveIndex : 0));
  return {
    ...stance,
    setLimbs: LIMBS.filter((limb) => steps[moveIndex].pose[limb]),
    changedLimbs: steps[moveIndex].changedLimbs,
    skeleton,
    ropePoints: clipPointsByMove.slice(0, moveIndex + 1).filter((point) => point !== undefined),
    holdCaptions: listNearbyCaptions(holds, canvasSize, skeleton.pelvis, stance.bodyHeight),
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
  return { from, to, isStart: moveIndex === 0 };
}
