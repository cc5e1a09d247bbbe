import {
  type FreePoint,
  type Hold,
  JOINT_NAMES,
  type Joints,
  type Limb,
  type LimbPosition,
  type LimbPositions,
  LIMBS,
  type Move,
  type Point,
} from './types';

/** Where every limb is after a move. Always derived, never stored. */
export type Pose = LimbPositions;

export const OPPOSITE_LIMBS: Record<Limb, Limb> = { LH: 'RH', RH: 'LH', LF: 'RF', RF: 'LF' };

export function isHand(limb: Limb): boolean {
  'worklet';
  return limb === 'LH' || limb === 'RH';
}

/** -1 for a left limb and 1 for a right one. The climber is seen from behind. */
export function getLimbSide(limb: Limb): number {
  'worklet';
  return limb === 'LH' || limb === 'LF' ? -1 : 1;
}

/** The pose after the move at `moveIndex`; at -1, every limb is unset. */
export function getPose(moves: Move[], moveIndex: number): Pose {
  const pose: Pose = {};
  for (const move of moves.slice(0, moveIndex + 1)) Object.assign(pose, move.limbs);
  return pose;
}

export function isSamePosition(first?: LimbPosition, second?: LimbPosition): boolean {
  if (first?.state === 'onHold' && second?.state === 'onHold') {
    return first.holdId === second.holdId;
  }
  if (first?.state === 'freePoint' && second?.state === 'freePoint') {
    return first.x === second.x && first.y === second.y;
  }
  return first?.state === second?.state;
}

/** Where the limb touches the wall; undefined if it is released or unset. */
export function getTargetPoint(
  holds: Hold[],
  position: LimbPosition | undefined,
): Point | undefined {
  if (position?.state === 'onHold') return holds.find(({ id }) => id === position.holdId);
  return position?.state === 'freePoint' ? position : undefined;
}

/** The limbs that the move puts on the wall. */
export function listPlacedLimbs({ limbs }: Move): Limb[] {
  return LIMBS.filter((limb) => limbs[limb] && limbs[limb].state !== 'released');
}

/** Written out for each limb, as it runs for up to 4,000 moves within one touch. */
export function visitPositions(
  moves: Pick<Move, 'limbs'>[],
  visit: (position: LimbPosition) => void,
): void {
  moves.forEach(({ limbs: { LH, RH, LF, RF } }) => {
    if (LH) visit(LH);
    if (RH) visit(RH);
    if (LF) visit(LF);
    if (RF) visit(RF);
  });
}

export function listFreePoints(moves: Move[]): FreePoint[] {
  const freePoints: FreePoint[] = [];
  visitPositions(moves, (position) => {
    if (position.state === 'freePoint') freePoints.push(position);
  });
  return freePoints;
}

export function mapJoints(joints: Joints, transform: (point: Point) => Point): Joints {
  const result: Joints = {};
  for (const name of JOINT_NAMES) {
    const point = joints[name];
    if (point) result[name] = transform(point);
  }
  return result;
}

export function getUsedHoldIds(moves: Pick<Move, 'limbs'>[]): Set<string> {
  const holdIds = new Set<string>();
  visitPositions(moves, (position) => {
    if (position.state === 'onHold') holdIds.add(position.holdId);
  });
  return holdIds;
}
