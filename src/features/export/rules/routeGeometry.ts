import {
  buildPoseSequence,
  getPoseTransition,
  type PoseSequence,
  type PoseTransition,
} from '@/canvas/shapes/poseFrames';
import { layOutLabel } from '@/canvas/shapes/textLayout';
import { getContactMidpoints } from '@/canvas/shapes/topoShapes';
import { combineBounds, getStepBounds } from '@/canvas/stepBounds';
import { findDetailPhotoAt, getMaxZoom } from '@/domain/detailPhotos';
import { AppError } from '@/domain/errors';
import { containsPoint, getRectBetween, getUnion, toNormalizedPoint } from '@/domain/geometry';
import { listPlacedLimbs } from '@/domain/pose';
import type { Section } from '@/domain/sections';
import type { Beta, Climb, DetailPhoto, Rect } from '@/domain/types';

import type { ExportSource } from '../types';
import { intersectPixels } from './cropGeometry';

const NEARBY_BODY_HEIGHTS = 0.6;
/** About the route's longer side in an export, which decides the size of a wall label. */
const ROUTE_LENGTH_IN_POINTS = 540;

/**
 * The exported moves' poses and the areas that they cover, in canvas pixels. Its arrays start at the
 * first exported move; a step's `moveIndex` is its index in the beta.
 */
export interface RouteGeometry extends PoseSequence {
  transitions: PoseTransition[];
  /** The climber before and after each move, and what it clips. Null while no limb is set. */
  boundsByMove: (Rect | null)[];
  /** The moves and the wall labels near them. The whole canvas if no move sets a limb. */
  bounds: Rect;
  /** The detail photo that the hands are on after each move. */
  detailPhotosByMove: (DetailPhoto | undefined)[];
  maxZoom: number;
  /** The width over the height of the area that the moves cover. */
  aspectRatio: number;
  betaMoveCount: number;
}

export function isBetaEmpty({ moves }: Beta): boolean {
  return moves.every((move) => listPlacedLimbs(move).length === 0);
}

export function sliceToSection<Item>(itemsByMove: Item[], section: Section | undefined): Item[] {
  return section
    ? itemsByMove.slice(section.firstMoveIndex, section.lastMoveIndex + 1)
    : itemsByMove;
}

/** Grows `bounds` to hold the whole of each wall label that is near it. */
export function includeNearbyLabels(climb: Climb, bounds: Rect, bodyHeight: number): Rect {
  const scale = Math.max(bounds.width, bounds.height) / ROUTE_LENGTH_IN_POINTS;
  const labelRects = climb.labels
    .map((label) => layOutLabel(climb, label, scale))
    .filter((block) =>
      containsPoint(bounds, block, NEARBY_BODY_HEIGHTS * bodyHeight + block.width / 2),
    )
    .map(({ x, y, width, height, fontSize }) =>
      getRectBetween(
        { x: x - width / 2, y: y - height / 2 },
        { x: x + width / 2, y: y + height / 2 },
        fontSize / 2,
      ),
    );
  return getUnion([bounds, ...labelRects]);
}

/** Throws an AppError for a beta that places no limb. */
export function buildRouteGeometry({ climb, beta, section }: ExportSource): RouteGeometry {
  if (isBetaEmpty(beta)) throw new AppError('betaEmpty', `beta ${beta.id} places no limb`);
  const fullSequence = buildPoseSequence(climb, beta.moves);
  const sequence = {
    ...fullSequence,
    steps: sliceToSection(fullSequence.steps, section),
    contactsByMove: sliceToSection(fullSequence.contactsByMove, section),
    clipPointsByMove: sliceToSection(fullSequence.clipPointsByMove, section),
  };
  const canvasBounds = { x: 0, y: 0, ...sequence.canvasSize };
  const transitions = sequence.steps.map(({ moveIndex }) =>
    getPoseTransition(fullSequence, moveIndex),
  );
  const boundsByMove = sequence.steps.map(({ moveIndex }) =>
    getStepBounds(fullSequence, moveIndex),
  );
  const moveBounds = intersectPixels(combineBounds(boundsByMove) ?? canvasBounds, canvasBounds);
  const bounds = intersectPixels(
    includeNearbyLabels(climb, moveBounds, sequence.bodyHeight),
    canvasBounds,
  );
  const detailPhotosByMove = getContactMidpoints(sequence).map(
    (point) => point && findDetailPhotoAt(climb, toNormalizedPoint(point, sequence.canvasSize)),
  );
  const maxZoom = getMaxZoom(climb.detailPhotos, sequence.canvasSize);
  return {
    ...sequence,
    transitions,
    boundsByMove,
    bounds,
    detailPhotosByMove,
    maxZoom,
    aspectRatio: moveBounds.width / moveBounds.height,
    betaMoveCount: beta.moves.length,
  };
}
