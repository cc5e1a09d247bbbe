import { buildAnnotationShapes, buildProtectionShapes } from '@/canvas/shapes/annotationShapes';
import { buildPoseShapes } from '@/canvas/shapes/poseShapes';
import type { Shape } from '@/canvas/shapes/types';
import { containsPoint, toPixelPoint } from '@/domain/geometry';
import { getUsedHoldIds, type Pose } from '@/domain/pose';
import type { Climb, Hold, Point, Rect } from '@/domain/types';

import type { ExportSource } from '../types';
import { getCrop } from './cropGeometry';
import type { RouteGeometry } from './routeGeometry';

/** In points. */
const SNAPSHOT_SIZE = { width: 270, height: 190 };

/** A part of the wall with what is drawn over the photo or the grid. */
export interface WallView {
  /** In canvas pixels. */
  crop: Rect;
  canvasPixelsPerScreenPoint: number;
  /** Covers the whole background, under `shapes`. */
  scrim?: Shape;
  shapes: Shape[];
}

/** Without the badges for a hold's media, which cannot be opened in an export. */
export function buildStaticShapes(
  climb: Climb,
  { steps }: RouteGeometry,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const usedHoldIds = getUsedHoldIds(steps.map(({ move }) => move));
  return buildAnnotationShapes({ ...climb, media: [] }, canvasPixelsPerScreenPoint, usedHoldIds);
}

function getUsedHolds(holds: Hold[], poses: Pose[]): Hold[] {
  const usedIds = getUsedHoldIds(poses.map((limbs) => ({ limbs })));
  return holds.filter(({ id }) => usedIds.has(id));
}

/** The climber after one move. Other holds and protection are left out, for a small PDF. */
export function buildSnapshot(
  { climb, isSkeletonVisible }: ExportSource,
  route: RouteGeometry,
  moveIndex: number,
): WallView {
  const { canvasSize, steps, transitions } = route;
  const crop = getCrop(route.boundsByMove[moveIndex] ?? route.bounds, route, SNAPSHOT_SIZE);
  const canvasPixelsPerScreenPoint = crop.width / SNAPSHOT_SIZE.width;
  const isInCrop = (point: Point): boolean => containsPoint(crop, toPixelPoint(point, canvasSize));
  const posesOfMove = steps
    .slice(Math.max(0, moveIndex - 1), moveIndex + 1)
    .map(({ pose }) => pose);
  const visiblePart = {
    ...climb,
    // A photo shows the holds itself, and the pose highlights those in use.
    holds: climb.canvasType === 'blank' ? getUsedHolds(climb.holds, posesOfMove) : [],
    protection: [],
    labels: climb.labels.filter(isInCrop),
    media: [],
  };
  const { clip } = steps[moveIndex];
  const shapes = [
    ...buildAnnotationShapes(visiblePart, canvasPixelsPerScreenPoint),
    ...(clip ? buildProtectionShapes(climb, clip.protection, canvasPixelsPerScreenPoint) : []),
    ...buildPoseShapes(transitions[moveIndex], 1, {
      canvasPixelsPerScreenPoint,
      isSkeletonVisible,
    }),
  ];
  return { crop, canvasPixelsPerScreenPoint, shapes };
}
