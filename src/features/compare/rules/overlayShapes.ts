import { strokeWithOutline } from '@/canvas/shapes/outline';
import type { Contact, PoseSequence } from '@/canvas/shapes/poseFrames';
import { buildTagShapes } from '@/canvas/shapes/tagShapes';
import type { PlainShape, Shape } from '@/canvas/shapes/types';
import { interpolatePoint } from '@/domain/geometry';
import { isHand } from '@/domain/pose';
import { type LimbPosition, LIMBS, type Point } from '@/domain/types';
import { sideColors, wallColors } from '@/theme/colors';

import { type Side, SIDES } from './alignMoveSequences';
import type { TargetTest } from './stepEquality';

// In screen points.
const MIN_RING_RADIUS = 7;
/** A foot's square surrounds a hand's circle on the same hold. */
const FOOT_RING_GAP = 4;
const OWN_RING_WIDTH = 3;
const SHARED_RING_WIDTH = 1.5;
const TAG_SIZE = { width: 20, height: 14 };
const TAG_FONT_SIZE = 11;

const SHARED_OPACITY = 0.5;

/** A hold or free point, as used by the hands or by the feet. */
export interface OverlayTarget {
  contact: Contact;
  position: LimbPosition | undefined;
  isHandhold: boolean;
  owner: Side | 'shared';
}

export function listOverlayTargets(
  sequences: Record<Side, PoseSequence>,
  isSameTarget: TargetTest,
): OverlayTarget[] {
  const targets: OverlayTarget[] = [];
  for (const side of SIDES) {
    for (const { changedLimbs, pose, moveIndex } of sequences[side].steps) {
      for (const limb of changedLimbs) {
        const contact = sequences[side].contactsByMove[moveIndex][limb];
        if (!contact) continue;
        const isHandhold = isHand(limb);
        const target = targets.find(
          (other) => other.isHandhold === isHandhold && isSameTarget(other.position, pose[limb]),
        );
        if (!target) targets.push({ contact, position: pose[limb], isHandhold, owner: side });
        else if (target.owner !== side) target.owner = 'shared';
      }
    }
  }
  return targets;
}

function getRingRadius({ holdRadius }: Contact, canvasPixelsPerScreenPoint: number): number {
  'worklet';
  return Math.max(holdRadius, MIN_RING_RADIUS * canvasPixelsPerScreenPoint);
}

function buildRing(
  { contact, isHandhold }: OverlayTarget,
  canvasPixelsPerScreenPoint: number,
): PlainShape {
  const { x, y } = contact;
  const radius = getRingRadius(contact, canvasPixelsPerScreenPoint);
  if (isHandhold) return { kind: 'circle', x, y, radius };
  const side = 2 * (radius + FOOT_RING_GAP * canvasPixelsPerScreenPoint);
  return {
    kind: 'rect',
    x: x - side / 2,
    y: y - side / 2,
    width: side,
    height: side,
    cornerRadius: side / 5,
  };
}

/** Shared targets are muted, and lie under those that only one beta uses. */
export function buildOverlayRings(
  targets: OverlayTarget[],
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const sharedRings: Shape[] = [];
  const ownRings: Shape[] = [];
  for (const target of targets) {
    const ring = buildRing(target, canvasPixelsPerScreenPoint);
    if (target.owner === 'shared') {
      const mutedRing = { ...ring, opacity: SHARED_OPACITY };
      sharedRings.push(
        ...strokeWithOutline(
          mutedRing,
          wallColors.foreground,
          SHARED_RING_WIDTH,
          canvasPixelsPerScreenPoint,
        ),
      );
    } else {
      ownRings.push(
        ...strokeWithOutline(
          ring,
          sideColors[target.owner],
          OWN_RING_WIDTH,
          canvasPixelsPerScreenPoint,
        ),
      );
    }
  }
  return [...sharedRings, ...ownRings];
}

type Contacts = PoseSequence['contactsByMove'][number];

/** A side's limbs on their way between two poses. A's tags are left of a hold, and B's right. */
export function buildLimbTags(
  { side, from, to }: { side: Side; from: Contacts; to: Contacts },
  progress: number,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  const width = TAG_SIZE.width * canvasPixelsPerScreenPoint;
  const height = TAG_SIZE.height * canvasPixelsPerScreenPoint;
  const fontSize = TAG_FONT_SIZE * canvasPixelsPerScreenPoint;
  const style = { fill: sideColors[side], stroke: wallColors.outline, strokeWidth: height / 7 };
  const taggedPoints: Point[] = [];
  return LIMBS.flatMap((limb): Shape[] => {
    const contact = to[limb];
    if (!contact) return [];
    const point = interpolatePoint(from[limb] ?? contact, contact, progress);
    const distance = getRingRadius(contact, canvasPixelsPerScreenPoint) + width * 0.7;
    const rowIndex = taggedPoints.filter(({ x, y }) => x === contact.x && y === contact.y).length;
    taggedPoints.push(contact);
    const x = point.x + (side === 'A' ? -distance : distance);
    const y = point.y + rowIndex * height;
    return buildTagShapes(
      limb,
      { x, y },
      { width, height, cornerRadius: height / 3, fontSize, ...style },
    );
  });
}
