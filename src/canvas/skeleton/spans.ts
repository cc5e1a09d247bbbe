import { clamp, getDistance } from '@/domain/geometry';
import type { Joints, Point } from '@/domain/types';

import type { ContactPoints } from './types';

/** After more hand moves than this, a foot may only have been left unmapped. */
const MAX_FOOT_AGE = 2;
/** A hold further than this multiple of a start's span below its hands belongs to a lower start. */
const MAX_LOWEST_HOLD_FACTOR = 1.5;
/** A crouch spreads the hands or the feet by at least this fraction of its span. */
const MIN_CROUCH_WIDTH = 0.55;
/** The span of a crouched start over that of an upright one. */
const MIN_CROUCH_SCALE = 0.65;

/** What one move says about the climber's size. */
export interface SizeInput {
  contacts: ContactPoints;
  jointHints: Joints;
  isDyno: boolean;
}

/** 0 if either point is missing. */
export function getSpan(first?: Point, second?: Point): number {
  return first && second ? getDistance(first, second) : 0;
}

/** Under 1 for a narrow start on four limbs, which is upright. */
function getCrouchScale({ LH, RH, LF, RF }: ContactPoints, span: number): number {
  if (!LH || !RH || getSpan(LF, RF) === 0) return 1;
  const width = Math.max(getSpan(LH, RH), getSpan(LF, RF));
  return clamp(width / span / MIN_CROUCH_WIDTH, MIN_CROUCH_SCALE, 1);
}

/**
 * The longest span from a foot to the nearer hand, which a wide start does not stretch. A climber
 * can start with high feet, so the drop to the lowest marked hold counts if it is longer. For an
 * upright start, it is the span that the same climber would have in a crouch.
 */
export function getCrouchSpan(contacts: ContactPoints, lowestHoldY: number): number {
  const { LH, RH, LF, RF } = contacts;
  const hands = [LH, RH].filter((hand) => hand !== undefined);
  const getFootSpan = (foot?: Point): number =>
    Math.min(...hands.map((hand) => getSpan(hand, foot)));
  const span = Math.max(getFootSpan(LF), getFootSpan(RF));
  const drop = lowestHoldY - Math.max(...hands.map(({ y }) => y));
  const startSpan = drop <= MAX_LOWEST_HOLD_FACTOR * span ? Math.max(span, drop) : span;
  return startSpan * getCrouchScale(contacts, span);
}

function isPlaced(previous?: Point, current?: Point): boolean {
  return current !== undefined && (current.x !== previous?.x || current.y !== previous.y);
}

/** For each move, the longest span from a hand to a recently placed foot; 0 if there is none. */
export function listHandToFootSpans(moves: SizeInput[]): number[] {
  const footAges = { LF: 0, RF: 0 };
  return moves.map(({ contacts, isDyno }, moveIndex) => {
    const previous = moveIndex > 0 ? moves[moveIndex - 1].contacts : {};
    const isHandMove = isPlaced(previous.LH, contacts.LH) || isPlaced(previous.RH, contacts.RH);
    let span = 0;
    for (const limb of ['LF', 'RF'] as const) {
      const foot = contacts[limb];
      if (isPlaced(previous[limb], foot)) footAges[limb] = 0;
      else if (isHandMove) footAges[limb] += isDyno ? Infinity : 1;
      if (footAges[limb] > MAX_FOOT_AGE) continue;
      span = Math.max(span, getSpan(contacts.LH, foot), getSpan(contacts.RH, foot));
    }
    return span;
  });
}

/** For each move, the span between the hands, or the distance that one moves if that is longer. */
export function listHandSpans(moves: SizeInput[]): number[] {
  return moves.map(({ contacts: { LH, RH } }, moveIndex) => {
    const previous = moveIndex > 0 ? moves[moveIndex - 1].contacts : {};
    return Math.max(getSpan(LH, RH), getSpan(previous.LH, LH), getSpan(previous.RH, RH));
  });
}
