import { getById } from '@/domain/collections';
import { getCanvasSize, getDirection, toPixelPoint } from '@/domain/geometry';
import {
  getChangedLimbs,
  getTargetPoint,
  isSamePosition,
  OPPOSITE_LIMBS,
  type Pose,
} from '@/domain/pose';
import type { Climb, Hold, Limb, Move, Point, Protection } from '@/domain/types';

import { capitalizeFirstLetter } from './capitalizeFirstLetter';
import { climbing } from './climbing';

/** sin 22.5°: divides the plane into eight equal directions. */
const DIRECTION_THRESHOLD = 0.383;

export interface DescriptionOptions {
  /** Leaves out hold labels and protection notes. */
  omitUserText?: boolean;
}

function appendUserText(
  text: string,
  userText: string,
  { omitUserText }: DescriptionOptions,
): string {
  return userText.trim() && !omitUserText ? `${text} (${userText.trim()})` : text;
}

/** "crimp (the tooth)" */
export function describeHold(hold: Hold, options: DescriptionOptions = {}): string {
  return appendUserText(climbing.holdTypes[hold.type].toLowerCase(), hold.label, options);
}

/** "bolt 3" for fixed protection, numbered from the ground up; "cam (0.5 purple)" otherwise. */
export function describeProtection(
  climb: Climb,
  protection: Protection,
  options: DescriptionOptions = {},
): string {
  const { kind, note, y } = protection;
  const kindName = climbing.protectionKinds[kind].toLowerCase();
  if (kind !== 'bolt' && kind !== 'quickdraw') return appendUserText(kindName, note, options);
  const lowerCount = climb.protection.filter((other) => other.kind === kind && other.y > y).length;
  return appendUserText(`${kindName} ${lowerCount + 1}`, note, options);
}

function describeClip(climb: Climb, protectionId: string, options: DescriptionOptions): string {
  const protection = getById(climb.protection, protectionId);
  const verb = protection.kind === 'cam' || protection.kind === 'nut' ? 'place' : 'clip';
  return `${verb} ${describeProtection(climb, protection, options)}`;
}

function describeDirection(climb: Climb, from: Point, to: Point): string {
  const canvasSize = getCanvasSize(climb);
  const { x, y } = getDirection(toPixelPoint(from, canvasSize), toPixelPoint(to, canvasSize));
  const words = [];
  if (Math.abs(y) > DIRECTION_THRESHOLD) words.push(y < 0 ? 'up' : 'down');
  if (Math.abs(x) > DIRECTION_THRESHOLD) words.push(x < 0 ? 'left' : 'right');
  return words.join(' and ');
}

function describeLimbChange(
  climb: Climb,
  limb: Limb,
  previousPose: Pose,
  pose: Pose,
  options: DescriptionOptions,
): string {
  const limbName = climbing.limbs[limb].toLowerCase();
  const position = pose[limb];
  if (!position || position.state === 'released') return `${limbName} lets go`;

  const oppositeLimb = OPPOSITE_LIMBS[limb];
  const isMatch = [previousPose, pose].every((other) =>
    isSamePosition(position, other[oppositeLimb]),
  );
  if (isMatch) return `match ${limbName}`;
  if (position.state === 'onHold') {
    return `${limbName} to ${describeHold(getById(climb.holds, position.holdId), options)}`;
  }
  const previousPoint = getTargetPoint(climb.holds, previousPose[limb]);
  return previousPoint
    ? `${limbName} ${describeDirection(climb, previousPoint, position)}`
    : `${limbName} to the wall`;
}

/** The one description of a move. `poses` is `getPoses(moves)`. */
export function describeMove(
  climb: Climb,
  moves: Move[],
  poses: Pose[],
  moveIndex: number,
  options: DescriptionOptions = {},
): string {
  const previousPose = poses[moveIndex - 1];
  const pose = poses[moveIndex];
  const phrases =
    moveIndex === 0
      ? [climbing.start]
      : getChangedLimbs(previousPose, pose).map((limb) =>
          describeLimbChange(climb, limb, previousPose, pose, options),
        );
  const { protectionId } = moves[moveIndex];
  if (protectionId) phrases.push(describeClip(climb, protectionId, options));

  return capitalizeFirstLetter(phrases.join(', ') || 'stay in position');
}
