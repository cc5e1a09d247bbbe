import { clamp, getDirection, getDistance, translatePoint } from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import { type Limb, LIMBS, type Point } from '@/domain/types';

import type { PoseFrame } from './poseFrames';
import { TECHNIQUE_STYLES } from '../skeleton/techniqueStyles';

// In screen points.
/** Of the tag that carries a limb's letters. */
export const MARKER_RADIUS = 9.5;
const MARKER_SPACING = 2 * MARKER_RADIUS + 3;
const MIN_RING_RADIUS = 8;
/** Between the concentric rings of limbs that share a target. */
const RING_SPACING = 3.5;
/** In a larger ring, the tag stays near the hand or foot. */
const MAX_TAG_DISTANCE = 56;

// Outwards from a limb's end. A hand's tag passes under a finish tag.
const HAND_TAG_DIRECTION = { x: 0.96, y: -0.28 };
const LOW_TAG_DIRECTION = { x: 0.8, y: 0.6 };

const ITERATION_COUNT = 4;

export type MarkerPoints = Partial<Record<Limb, Point>>;

/** The pixel radius of the ring in the limb's colour; 0 for a limb that is off the wall. */
export function getRingRadius(
  { contacts }: PoseFrame,
  limb: Limb,
  canvasPixelsPerScreenPoint: number,
): number {
  'worklet';
  const contact = contacts[limb];
  if (!contact) return 0;
  let radius = Math.max(contact.holdRadius, MIN_RING_RADIUS * canvasPixelsPerScreenPoint);
  for (let index = 0; LIMBS[index] !== limb; index += 1) {
    const other = contacts[LIMBS[index]];
    if (other?.x === contact.x && other.y === contact.y) {
      radius += RING_SPACING * canvasPixelsPerScreenPoint;
    }
  }
  return radius;
}

function getTagDirection({ contacts, limbTechniques }: PoseFrame, limb: Limb): Point {
  'worklet';
  const technique = limbTechniques[limb];
  const usualDirection = isHand(limb) && contacts[limb] ? HAND_TAG_DIRECTION : LOW_TAG_DIRECTION;
  const { x, y } = (technique && TECHNIQUE_STYLES[technique]?.tagDirection) ?? usualDirection;
  return { x: getLimbSide(limb) * x, y };
}

/** The pixel centre of each set limb's tag: on the outer side of its ring, and clear of the others. */
export function offsetOverlappingMarkers(
  frame: PoseFrame,
  canvasPixelsPerScreenPoint: number,
): MarkerPoints {
  'worklet';
  const { setLimbs, skeleton, canvasSize } = frame;
  const tagRadius = MARKER_RADIUS * canvasPixelsPerScreenPoint;
  const points = setLimbs.map((limb) => {
    const ringRadius = getRingRadius(frame, limb, canvasPixelsPerScreenPoint) || tagRadius / 2;
    const { x, y } = translatePoint(
      skeleton[limb].end,
      getTagDirection(frame, limb),
      Math.min(ringRadius + tagRadius, MAX_TAG_DISTANCE * canvasPixelsPerScreenPoint),
    );
    return {
      x: clamp(x, tagRadius, canvasSize.width - tagRadius),
      y: clamp(y, tagRadius, canvasSize.height - tagRadius),
    };
  });
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (let first = 0; first < points.length; first += 1) {
      for (let second = first + 1; second < points.length; second += 1) {
        const overlap =
          MARKER_SPACING * canvasPixelsPerScreenPoint - getDistance(points[first], points[second]);
        if (overlap <= 0) continue;
        const direction = getDirection(points[first], points[second]);
        points[first] = translatePoint(points[first], direction, -overlap / 2);
        points[second] = translatePoint(points[second], direction, overlap / 2);
      }
    }
  }
  return Object.fromEntries(setLimbs.map((limb, index) => [limb, points[index]]));
}
