import { clamp, getDirection, getDistance, translatePoint } from '@/domain/geometry';
import { getLimbSide, isHand, OPPOSITE_LIMBS } from '@/domain/pose';
import { type Limb, LIMBS, type Point } from '@/domain/types';

import type { HoldCaption } from './holdCaptions';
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
const HIGH_TAG_DIRECTION = { x: 0.3, y: -0.95 };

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

/** In order of preference. */
function listTagDirections({ contacts, limbTechniques }: PoseFrame, limb: Limb): Point[] {
  'worklet';
  const technique = limbTechniques[limb];
  const usualDirection = isHand(limb) && contacts[limb] ? HAND_TAG_DIRECTION : LOW_TAG_DIRECTION;
  const direction = (technique && TECHNIQUE_STYLES[technique]?.tagDirection) ?? usualDirection;
  return [direction, HAND_TAG_DIRECTION, LOW_TAG_DIRECTION, HIGH_TAG_DIRECTION];
}

function isOverCaption(
  captions: HoldCaption[],
  { x, y }: Point,
  canvasPixelsPerScreenPoint: number,
): boolean {
  'worklet';
  for (let index = 0; index < captions.length; index += 1) {
    const caption = captions[index];
    const offsetY = (y - caption.y) / canvasPixelsPerScreenPoint;
    if (offsetY < caption.top - MARKER_RADIUS || offsetY > caption.bottom + MARKER_RADIUS) continue;
    const offsetX = (x - caption.x) / canvasPixelsPerScreenPoint;
    if (Math.abs(offsetX) < caption.width / 2 + MARKER_RADIUS) return true;
  }
  return false;
}

/** The limb's own side, unless it is crossed and a tag at `distance` would cover the other's hold. */
function getTagSide({ contacts }: PoseFrame, limb: Limb, distance: number): number {
  'worklet';
  const side = getLimbSide(limb);
  const contact = contacts[limb];
  const other = contacts[OPPOSITE_LIMBS[limb]];
  if (!contact || !other || (other.x - contact.x) * side <= 0) return side;
  return getDistance(contact, other) < 2 * distance ? -side : side;
}

/** The pixel centre in the first direction that covers no caption, or else in the preferred one. */
function getTagCenter(frame: PoseFrame, limb: Limb, canvasPixelsPerScreenPoint: number): Point {
  'worklet';
  const { canvasSize, holdCaptions } = frame;
  const { end } = frame.skeleton[limb];
  const tagRadius = MARKER_RADIUS * canvasPixelsPerScreenPoint;
  const ringRadius = getRingRadius(frame, limb, canvasPixelsPerScreenPoint) || tagRadius / 2;
  const distance = Math.min(ringRadius + tagRadius, MAX_TAG_DISTANCE * canvasPixelsPerScreenPoint);
  const side = getTagSide(frame, limb, distance);
  const directions = listTagDirections(frame, limb);
  let preferredCenter: Point | undefined;
  for (let index = 0; index < directions.length; index += 1) {
    const { x, y } = directions[index];
    const center = {
      x: clamp(end.x + side * x * distance, tagRadius, canvasSize.width - tagRadius),
      y: clamp(end.y + y * distance, tagRadius, canvasSize.height - tagRadius),
    };
    if (!isOverCaption(holdCaptions, center, canvasPixelsPerScreenPoint)) return center;
    preferredCenter ??= center;
  }
  return preferredCenter ?? end;
}

/**
 * The pixel centre of each set limb's tag: on the outer side of its ring, and clear of the other
 * tags and of the holds' captions.
 */
export function offsetOverlappingMarkers(
  frame: PoseFrame,
  canvasPixelsPerScreenPoint: number,
): MarkerPoints {
  'worklet';
  const { setLimbs } = frame;
  const points = setLimbs.map((limb) => getTagCenter(frame, limb, canvasPixelsPerScreenPoint));
  let hasOverlap = true;
  for (let iteration = 0; hasOverlap && iteration < ITERATION_COUNT; iteration += 1) {
    hasOverlap = false;
    for (let first = 0; first < points.length; first += 1) {
      for (let second = first + 1; second < points.length; second += 1) {
        const overlap =
          MARKER_SPACING * canvasPixelsPerScreenPoint - getDistance(points[first], points[second]);
        if (overlap <= 0) continue;
        hasOverlap = true;
        const direction = getDirection(points[first], points[second]);
        points[first] = translatePoint(points[first], direction, -overlap / 2);
        points[second] = translatePoint(points[second], direction, overlap / 2);
      }
    }
  }
  const pointsByLimb: MarkerPoints = {};
  for (let index = 0; index < points.length; index += 1) {
    pointsByLimb[setLimbs[index]] = points[index];
  }
  return pointsByLimb;
}
