import { interpolatePoint } from '@/domain/geometry';
import type { Limb, Point } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { offsetOverlappingMarkers } from './markerLayout';
import {
  buildLimbMarker,
  buildMoveArrow,
  buildPreviousPositionMarker,
  buildSelectedLimbRing,
} from './markerShapes';
import { strokeWithOutline } from './outline';
import type { PoseFrame, PoseTransition } from './poseFrames';
import { buildSkeletonShapes } from './skeletonShapes';
import type { Shape } from './types';
import { interpolateSkeleton } from '../skeleton/solveSkeleton';

/** One limb does not suggest a body position. */
const MIN_SKELETON_LIMB_COUNT = 2;

export interface PoseStyle {
  canvasPixelsPerScreenPoint: number;
  isSkeletonVisible: boolean;
  selectedLimb?: Limb;
}

function buildHoldHighlights({ contacts }: PoseFrame, canvasPixelsPerScreenPoint: number): Shape[] {
  'worklet';
  return Object.values(contacts)
    .filter(({ holdRadius }) => holdRadius > 0)
    .map(({ x, y, holdRadius }) => ({
      kind: 'circle',
      x,
      y,
      radius: holdRadius,
      stroke: wallColors.highlight,
      strokeWidth: 3 * canvasPixelsPerScreenPoint,
    }));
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
  { from, to }: PoseTransition,
  progress: number,
  { canvasPixelsPerScreenPoint, selectedLimb }: PoseStyle,
): Shape[] {
  'worklet';
  const startPoints = offsetOverlappingMarkers(from, canvasPixelsPerScreenPoint);
  const endPoints = offsetOverlappingMarkers(to, canvasPixelsPerScreenPoint);
  const previousPositionShapes: Shape[] = [];
  const markerShapes: Shape[] = [];
  for (const limb of to.setLimbs) {
    const start = startPoints[limb] ?? from.skeleton[limb].end;
    const center = interpolatePoint(start, endPoints[limb] ?? start, progress);
    if (from.contacts[limb] && to.changedLimbs.includes(limb)) {
      previousPositionShapes.push(
        ...buildPreviousPositionMarker(limb, start, canvasPixelsPerScreenPoint),
        ...buildMoveArrow(limb, start, center, canvasPixelsPerScreenPoint),
      );
    }
    if (limb === selectedLimb) {
      markerShapes.push(...buildSelectedLimbRing(limb, center, canvasPixelsPerScreenPoint));
    }
    markerShapes.push(
      ...buildLimbMarker(limb, center, !to.contacts[limb], canvasPixelsPerScreenPoint),
    );
  }
  return [...previousPositionShapes, ...markerShapes];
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
  const hasSkeleton = isSkeletonVisible && to.setLimbs.length >= MIN_SKELETON_LIMB_COUNT;
  return [
    ...buildHoldHighlights(to, canvasPixelsPerScreenPoint),
    ...buildRopeShapes(transition, progress, skeleton.pelvis, canvasPixelsPerScreenPoint),
    ...(hasSkeleton
      ? buildSkeletonShapes(skeleton, to.bodyHeight, canvasPixelsPerScreenPoint)
      : []),
    ...buildLimbShapes(transition, progress, style),
  ];
}
