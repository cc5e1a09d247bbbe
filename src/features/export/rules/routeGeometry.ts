import {
  buildPoseSequence,
  getPoseTransition,
  type PoseSequence,
  type PoseTransition,
} from '@/canvas/shapes/poseFrames';
import { getTopoPoints } from '@/canvas/shapes/topoShapes';
import { combineBounds, getStepBounds } from '@/canvas/stepBounds';
import { findDetailPhotoAt, getMaxZoom } from '@/domain/detailPhotos';
import { toNormalizedPoint } from '@/domain/geometry';
import type { DetailPhoto, Rect } from '@/domain/types';

import type { ExportSource } from '../types';
import { intersectPixels } from './cropGeometry';

/** A beta's poses and the areas that they cover, in canvas pixels. */
export interface RouteGeometry extends PoseSequence {
  transitions: PoseTransition[];
  /** The climber before and after each move, and what it clips. Null while no limb is set. */
  boundsByMove: (Rect | null)[];
  /** The whole canvas if no move sets a limb. */
  bounds: Rect;
  /** The detail photo that the hands are on after each move. */
  detailPhotosByMove: (DetailPhoto | undefined)[];
  maxZoom: number;
}

export function buildRouteGeometry({ climb, beta }: ExportSource): RouteGeometry {
  const sequence = buildPoseSequence(climb, beta.moves);
  const canvasBounds = { x: 0, y: 0, ...sequence.canvasSize };
  const transitions = beta.moves.map((_, moveIndex) => getPoseTransition(sequence, moveIndex));
  const boundsByMove = beta.moves.map((_, moveIndex) => getStepBounds(sequence, moveIndex));
  const bounds = intersectPixels(combineBounds(boundsByMove) ?? canvasBounds, canvasBounds);
  const detailPhotosByMove = getTopoPoints(sequence).map(
    (point) => point && findDetailPhotoAt(climb, toNormalizedPoint(point, sequence.canvasSize)),
  );
  const maxZoom = getMaxZoom(climb.detailPhotos, sequence.canvasSize);
  return { ...sequence, transitions, boundsByMove, bounds, detailPhotosByMove, maxZoom };
}
