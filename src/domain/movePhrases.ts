import type { Clip } from './clips';
import { getDirection, toPixelPoint } from './geometry';
import { isSamePosition, OPPOSITE_LIMBS, type Pose } from './pose';
import type { Hold, Limb, LimbPosition, Point, Size } from './types';

/** sin 22.5°: divides the plane into eight equal directions. */
const DIRECTION_THRESHOLD = 0.383;

export type Direction = 'up' | 'down' | 'left' | 'right';

/** One clause of a move's description, independent of the language. */
export type MovePhrase =
  | { kind: 'start' }
  | { kind: 'release'; limb: Limb }
  | { kind: 'match'; limb: Limb }
  /** `hold` is undefined for a free point. `directions` lead from the limb's last contact. */
  | { kind: 'reach' | 'bump'; limb: Limb; hold: Hold | undefined; directions: Direction[] }
  | { kind: 'clip'; clip: Clip };

export interface PhraseContext {
  canvasSize: Size;
  holdsById: Map<string, Hold>;
}

interface LimbChange {
  limb: Limb;
  previousPose: Pose;
  pose: Pose;
  /** The limb's latest contact before the move. */
  lastContact: Point | undefined;
  isBump: boolean;
}

function listDirections(from: Point, to: Point, canvasSize: Size): Direction[] {
  if (from.x === to.x && from.y === to.y) return [];
  const { x, y } = getDirection(toPixelPoint(from, canvasSize), toPixelPoint(to, canvasSize));
  const directions: Direction[] = [];
  if (Math.abs(y) > DIRECTION_THRESHOLD) directions.push(y < 0 ? 'up' : 'down');
  if (Math.abs(x) > DIRECTION_THRESHOLD) directions.push(x < 0 ? 'left' : 'right');
  return directions;
}

export function findPoint(
  { holdsById }: Pick<PhraseContext, 'holdsById'>,
  position?: LimbPosition,
): Point | undefined {
  if (position?.state === 'onHold') return holdsById.get(position.holdId);
  return position?.state === 'freePoint' ? position : undefined;
}

/** The phrase for a limb whose position differs between the two poses. */
export function getLimbPhrase(
  context: PhraseContext,
  { limb, previousPose, pose, lastContact, isBump }: LimbChange,
): MovePhrase {
  const position = pose[limb];
  if (!position || position.state === 'released') return { kind: 'release', limb };

  const oppositeLimb = OPPOSITE_LIMBS[limb];
  const isMatch =
    isSamePosition(position, pose[oppositeLimb]) &&
    isSamePosition(position, previousPose[oppositeLimb]);
  if (isMatch) return { kind: 'match', limb };

  const contact = findPoint(context, position);
  return {
    kind: isBump ? 'bump' : 'reach',
    limb,
    hold: position.state === 'onHold' ? context.holdsById.get(position.holdId) : undefined,
    directions:
      lastContact && contact ? listDirections(lastContact, contact, context.canvasSize) : [],
  };
}
