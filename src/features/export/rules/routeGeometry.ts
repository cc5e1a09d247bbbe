import {
  buildPoseSequence,
  getClimberBounds,
  getPoseTransition,
  type PoseSequence,
  type PoseTransition,
} from '@/canvas/shapes/poseFrames';
import { getBounds } from '@/domain/geometry';
import type { Rect } from '@/domain/types';

import type { ExportSource } from '../types';
import { getUnion, intersectPixels } from './cropGeometry';

/** In body heights. */
const CLIP_POINT_MARGIN = 0.2;

/** A beta's poses and the areas that they cover, in canvas pixels. */
export interface RouteGeometry extends PoseSequence {
  transitions: PoseTransition[];
  /** The climber before and after each move, and what it clips. Null while no limb is set. */
  boundsByMove: (Rect | null)[];
  /** The whole canvas if no move sets a limb. */
  bounds: Rect;
}

export function buildRouteGeometry({ climb, beta }: ExportSource): RouteGeometry {
  const sequence = buildPoseSequence(climb, beta.moves);
  const canvasBounds = { x: 0, y: 0, ...sequence.canvasSize };
  const transitions = beta.moves.map((_, moveIndex) => getPoseTransition(sequence, moveIndex));
  const boundsByMove = transitions.map(({ from, to }, moveIndex) => {
    const climberBounds = getClimberBounds([from, to]);
    const clipPoint = sequence.clipPointsByMove[moveIndex];
    if (!climberBounds || !clipPoint) return climberBounds;
    return getUnion([climberBounds, getBounds([clipPoint], CLIP_POINT_MARGIN * to.bodyHeight)]);
  });
  const knownBounds = boundsByMove.filter((bounds) => bounds !== null);
  const bounds =
    knownBounds.length > 0 ? intersectPixels(getUnion(knownBounds), canvasBounds) : canvasBounds;
  return { ...sequence, transitions, boundsByMove, bounds };
}
