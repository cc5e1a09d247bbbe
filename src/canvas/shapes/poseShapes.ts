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

function buildLimbShapes(
  { from, to, isStart }: PoseTransition,
  progress: number,
  { canvasPixelsPerScreenPoint, selectedLimb }: PoseStyle,
): Shape[] {
  'worklet';
  const startFrame = isStart ? to : from;
  const startPoints = offsetOverlappingMarkers(startFrame, canvasPixelsPerScreenPoint);
  const endPoints = offsetOverlappingMarkers(to, canvasPixelsPerScreenPoint);
  const previousPositionShapes: Shape[] = [];
  const ringShapes: Shape[] = [];
  const tagShapes: Shape[] = [];
  for (const limb of to.setLimbs) {
    const startRadius = getRingRadius(startFrame, limb, canvasPixelsPerScreenPoint);
    const endRadius = getRingRadius(to, limb, canvasPixelsPerScreenPoint);
    const getRing = (fraction: number): CircleShape => ({
      kind: 'circle',
      ...interpolatePoint(from.skeleton[limb].end, to.skeleton[limb].end, fraction),
      radius: startRadius + (endRadius - startRadius) * fraction,
    });
    const ring = getRing(progress);
    const isMoved = !isStart && to.changedLimbs.includes(limb);
    if (isMoved && from.contacts[limb]) {
      previousPositionShapes.push(
        ...buildPreviousPositionMarker(limb, getRing(0), canvasPixelsPerScreenPoint),
        ...buildMoveArrow(limb, getRing(0), ring, canvasPixelsPerScreenPoint),
      );
    }
    if (ring.radius > 0) {
      const width = isMoved ? MOVED_RING_WIDTH : RING_WIDTH;
      ringShapes.push(
        ...strokeWithOutline(ring, limbColors[limb], width, canvasPixelsPerScreenPoint),
      );
    }

    const tagStart = startPoints[limb] ?? from.skeleton[limb].end;
    const tagCenter = interpolatePoint(tagStart, endPoints[limb] ?? tagStart, progress);
    if (limb === selectedLimb) {
      tagShapes.push(...buildSelectedLimbRing(limb, tagCenter, canvasPixelsPerScreenPoint));
    }
    tagShapes.push(
      ...buildLimbMarker(limb, tagCenter, !to.contacts[limb], canvasPixelsPerScreenPoint),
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
          buildSkeletonShape(skeleton, to.limbTechniques, canvasPixelsPerScreenPoint),
          ...buildTechniqueShapes(transition, skeleton, progress, canvasPixelsPerScreenPoint),
        ]
      : []),
    ...buildLimbShapes(transition, progress, style),
  ];
}
