import { interpolatePoint } from '@/domain/geometry';
import type { Limb, Point } from '@/domain/types';
import { limbColors, wallColors } from '@/theme/colors';

import { getRingRadius, offsetOverlappingMarkers } from './markerLayout';
import {
  buildLimbMarker,
  buildMoveArrow,
  buildPreviousPositionMarker,
  buildSelectedLimbRing,
} from './markerShapes';
import { strokeWithOutline } from './outline';
import type { PoseFrame, PoseTransition } from './poseFrames';
import { buildSkeletonShape } from './skeletonShapes';
import { buildTechniqueShapes } from './techniqueShapes';
import type { CircleShape, Shape } from './types';
import { interpolateSkeleton } from '../skeleton/solveSkeleton';

/** One limb does not suggest a body position. */
const MIN_SKELETON_LIMB_COUNT = 2;
// In screen points.
const RING_WIDTH = 2.5;
const MOVED_RING_WIDTH = 4;

export interface PoseStyle {
  canvasPixelsPerScreenPoint: number;
  isSkeletonVisible: boolean;
  selectedLimb?: Limb;
}

export function hasSkeleton({ setLimbs }: PoseFrame): boolean {
  'worklet';
  return setLimbs.length >= MIN_SKELETON_LIMB_COUNT;
}

/** A newly clipped point travels from the harness to its protection, as the rope does. */
function buildRopeShapes(
  { from, to }: PoseTransition,
  progress: number,
  pelvis: Point,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  if (to.ropePoints.length === 0) return [];
  const clipPoints = to.ropePoints.map((point, index) =>
    index < from.ropePoints.length ? point : interpolatePoint(pelvis, point, progress),
  );
  const belaySide = { x: clipPoints[0].x, y: clipPoints[0].y + to.bodyHeight };
  return strokeWithOutline(
    { kind: 'polylines', lines: [[belaySide, ...clipPoints, pelvis]] },
    wallColors.protection,
    2,
    canvasPixelsPerScreenPoint,
  );
}

function buildRing({ x, y }: Point, radius: number): CircleShape {
  'worklet';
  return { kind: 'circle', x, y, radius };
}

function buildLimbShapes(
  { from, to, isStart }: PoseTransition,
  progress: number,
  { canvasPixelsPerScreenPoint, selectedLimb }: PoseStyle,
): Shape[] {
  'worklet';
  const startFrame = isStart ? to : from;
  const endPoints = offsetOverlappingMarkers(to, canvasPixelsPerScreenPoint);
  const startPoints =
    progress < 1 ? offsetOverlappingMarkers(startFrame, canvasPixelsPerScreenPoint) : endPoints;
  const previousPositionShapes: Shape[] = [];
  const ringShapes: Shape[] = [];
  const tagShapes: Shape[] = [];
  for (const limb of to.setLimbs) {
    const startRadius = getRingRadius(startFrame, limb, canvasPixelsPerScreenPoint);
    const endRadius = getRingRadius(to, limb, canvasPixelsPerScreenPoint);
    const startEnd = from.skeleton[limb].end;
    const ring = buildRing(
      interpolatePoint(startEnd, to.skeleton[limb].end, progress),
      startRadius + (endRadius - startRadius) * progress,
    );
    const isMoved = !isStart && to.changedLimbs.includes(limb);
    if (isMoved && from.contacts[limb]) {
      const startRing = buildRing(startEnd, startRadius);
      previousPositionShapes.push(
        ...buildPreviousPositionMarker(limb, startRing, canvasPixelsPerScreenPoint),
        ...buildMoveArrow(limb, startRing, ring, canvasPixelsPerScreenPoint),
      );
    }
    if (ring.radius > 0) {
      const width = isMoved ? MOVED_RING_WIDTH : RING_WIDTH;
      ringShapes.push(
        ...strokeWithOutline(ring, limbColors[limb], width, canvasPixelsPerScreenPoint),
      );
    }

    const tagStart = startPoints[limb] ?? startEnd;
    const tagCenter = interpolatePoint(tagStart, endPoints[limb] ?? tagStart, progress);
    if (limb === selectedLimb) {
      tagShapes.push(...buildSelectedLimbRing(limb, tagCenter, canvasPixelsPerScreenPoint));
    }
    tagShapes.push(
      buildLimbMarker(limb, tagCenter, !to.contacts[limb], canvasPixelsPerScreenPoint),
    );
  }
  return [...previousPositionShapes, ...ringShapes, ...tagShapes];
}

/** Everything that moves, at `progress` (0 to 1) through a move. */
export function buildPoseShapes(
  transition: PoseTransition,
  progress: number,
  style: PoseStyle,
): Shape[] {
  'worklet';
  const { from, to } = transition;
  const { canvasPixelsPerScreenPoint, isSkeletonVisible } = style;
  const skeleton = interpolateSkeleton(from.skeleton, to.skeleton, progress);
  return [
    ...buildRopeShapes(transition, progress, skeleton.pelvis, canvasPixelsPerScreenPoint),
    ...(isSkeletonVisible && hasSkeleton(to)
      ? [
          buildSkeletonShape(skeleton, canvasPixelsPerScreenPoint),
          ...buildTechniqueShapes(transition, skeleton, progress, canvasPixelsPerScreenPoint),
        ]
      : []),
    ...buildLimbShapes(transition, progress, style),
  ];
}
