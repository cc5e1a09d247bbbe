import { mapAttemptPoints } from './attempts';
import { mapChanged } from '../collections';
import { mapMoves } from './betas';
import { roundFontSize } from './labels';
import { mapMoveLimbs } from './moves';
import { clamp, clampToCanvas, getCanvasSize, getDistance, toPixelPoint } from '../geometry';
import { getLocalSimilarity, projectNormalizedPoint, solveProjection } from '../projection';
import type {
  Climb,
  ClimbCanvas,
  Hold,
  Move,
  PhotoAlignment,
  Point,
  Size,
  TextLabel,
} from '../types';

/** A point that stays on the edge can land this far outside through rounding alone. */
const ROUNDING_TOLERANCE = 1e-9;
const MIN_HOLD_SIZE = 0.0001;

export interface Reprojection {
  climb: Climb;
  /** A free point counts once, however many limb positions use it. */
  clampedCount: number;
}

/** Projects the annotations, free points, joints and falls for which `isAffected` is true. */
export function projectAnnotations(
  climb: Climb,
  toSize: Size,
  alignment: PhotoAlignment,
  isAffected: (point: Point) => boolean,
): Reprojection {
  const fromSize = getCanvasSize(climb);
  const projection = solveProjection(alignment, fromSize, toSize);
  // Sizes are fractions of the canvas's width.
  const widthRatio = fromSize.width / toSize.width;
  const clampedPoints = new Set<string>();

  function projectPoint(point: Point): Point {
    return isAffected(point) ? projectNormalizedPoint(projection, point, fromSize, toSize) : point;
  }

  function projectItem<Item extends Point>(item: Item): Item {
    if (!isAffected(item)) return item;
    const point = projectPoint(item);
    const clampedPoint = clampToCanvas(point);
    if (getDistance(point, clampedPoint) > ROUNDING_TOLERANCE) {
      clampedPoints.add(`${item.x} ${item.y}`);
    }
    return { ...item, ...clampedPoint };
  }

  function projectHold(hold: Hold): Hold {
    if (!isAffected(hold)) return hold;
    const { scale, degrees } = getLocalSimilarity(projection, toPixelPoint(hold, fromSize));
    const size = clamp(hold.size * scale * widthRatio, MIN_HOLD_SIZE, 1);
    return {
      ...projectItem(hold),
      size,
      rotation: Math.round(hold.rotation + degrees + 360) % 360,
    };
  }

  function projectLabel(label: TextLabel): TextLabel {
    if (!isAffected(label)) return label;
    const { scale } = getLocalSimilarity(projection, toPixelPoint(label, fromSize));
    return { ...projectItem(label), fontSize: roundFontSize(label.fontSize * scale * widthRatio) };
  }

  function projectMove(move: Move): Move {
    const projectedMove = mapMoveLimbs(move, (position) =>
      position.state === 'freePoint' ? projectItem(position) : position,
    );
    if (!move.joints || !Object.values(move.joints).some(isAffected)) return projectedMove;
    const entries = Object.entries(move.joints).map(([name, point]) => [name, projectPoint(point)]);
    return { ...projectedMove, joints: Object.fromEntries(entries) };
  }

  const projectedClimb: Climb = {
    ...climb,
    holds: climb.holds.map(projectHold),
    protection: climb.protection.map(projectItem),
    labels: climb.labels.map(projectLabel),
    betas: mapMoves(climb.betas, projectMove),
    attempts: mapChanged(climb.attempts, (attempt) =>
      mapAttemptPoints(attempt, (point) => (isAffected(point) ? projectPoint(point) : point)),
    ),
  };
  return { climb: projectedClimb, clampedCount: clampedPoints.size };
}

/** Puts the climb on `canvas`, with its annotations and detail photos moved to stay on the rock. */
export function reprojectClimb(
  climb: Climb,
  canvas: ClimbCanvas,
  alignment: PhotoAlignment,
): Reprojection {
  const fromSize = getCanvasSize(climb);
  const toSize = getCanvasSize(canvas);
  const projection = solveProjection(alignment, fromSize, toSize);
  const detailPhotos = climb.detailPhotos.map((photo) => ({
    ...photo,
    corners: photo.corners.map((corner) =>
      projectNormalizedPoint(projection, corner, fromSize, toSize),
    ),
  }));
  const { climb: projectedClimb, clampedCount } = projectAnnotations(
    climb,
    toSize,
    alignment,
    () => true,
  );
  const { canvasType, photoUri, photoWidth, photoHeight } = canvas;
  const wall = { canvasType, photoUri, photoWidth, photoHeight, detailPhotos };
  return { climb: { ...projectedClimb, ...wall, photoAlignment: alignment }, clampedCount };
}
