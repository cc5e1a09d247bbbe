import { findLastEditedBeta } from '@/domain/edits/betas';
import { getCanvasSize, toPixelPoint } from '@/domain/geometry';
import { listFreePoints } from '@/domain/pose';
import { getLocalSimilarity, type Projection, projectPixelPoint } from '@/domain/projection';
import { toTouchTarget, type TouchTarget } from '@/domain/snapping';
import type { Climb, Point, Size } from '@/domain/types';
import { wallColors } from '@/theme/colors';

import { buildAnnotationShapes } from '../shapes/annotationShapes';
import { strokeWithOutline } from '../shapes/outline';
import type { Shape } from '../shapes/types';

// In screen points.
const DOT_RADIUS = 4;
const REFERENCE_RING_RADIUS = 13;
const NUMBER_RADIUS = 9;
/** From a reference point to the far edge of its number. */
export const REFERENCE_POINT_EXTENT = REFERENCE_RING_RADIUS + 2 * NUMBER_RADIUS;

const REFERENCE_COLORS = ['#FFD60A', '#5AC8FA', '#FF8AD8', '#8CF26B'];

function listPreviewFreePoints(climb: Climb): Point[] {
  return listFreePoints(findLastEditedBeta(climb)?.moves ?? []);
}

/** The annotations, and a dot for each free point of the last edited beta. */
export function buildPreviewShapes(climb: Climb, canvasPixelsPerScreenPoint: number): Shape[] {
  const dots = listPreviewFreePoints(climb).map((point): Shape => ({
    kind: 'circle',
    ...toPixelPoint(point, getCanvasSize(climb)),
    radius: DOT_RADIUS * canvasPixelsPerScreenPoint,
    fill: wallColors.foreground,
    stroke: wallColors.outline,
    strokeWidth: 2 * canvasPixelsPerScreenPoint,
  }));
  return [...buildAnnotationShapes(climb, canvasPixelsPerScreenPoint), ...dots];
}

/** The same as plain circles, which are cheap enough to project on every frame of a drag. */
export function listPreviewCircles(climb: Climb): TouchTarget[] {
  const points = [
    ...climb.holds,
    ...climb.protection,
    ...climb.labels,
    ...listPreviewFreePoints(climb),
  ];
  return points.map((point) => toTouchTarget(climb, point));
}

export function buildProjectedCircles(
  circles: TouchTarget[],
  projection: Projection,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  // A degenerate set of reference points has no solution.
  if (!projection.every(Number.isFinite)) return [];
  return circles.map((circle) => {
    const { x, y } = projectPixelPoint(projection, circle);
    const radius = Math.max(
      circle.radius * getLocalSimilarity(projection, circle).scale,
      DOT_RADIUS * canvasPixelsPerScreenPoint,
    );
    return {
      kind: 'circle',
      x,
      y,
      radius,
      stroke: wallColors.highlight,
      strokeWidth: 2 * canvasPixelsPerScreenPoint,
    };
  });
}

export function buildReferencePointShapes(
  points: Point[],
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  'worklet';
  return points.flatMap((point, index) => {
    const color = REFERENCE_COLORS[index];
    const { x, y } = toPixelPoint(point, canvasSize);
    const numberOffset = (REFERENCE_RING_RADIUS + NUMBER_RADIUS) * canvasPixelsPerScreenPoint;
    const numberCenter = { x: point.x < 0.5 ? x + numberOffset : x - numberOffset, y };
    const outlinedFill = {
      fill: color,
      stroke: wallColors.outline,
      strokeWidth: 2 * canvasPixelsPerScreenPoint,
    };
    return [
      ...strokeWithOutline(
        { kind: 'circle', x, y, radius: REFERENCE_RING_RADIUS * canvasPixelsPerScreenPoint },
        color,
        3,
        canvasPixelsPerScreenPoint,
      ),
      { kind: 'circle', x, y, radius: 2 * canvasPixelsPerScreenPoint, ...outlinedFill },
      {
        kind: 'circle',
        ...numberCenter,
        radius: NUMBER_RADIUS * canvasPixelsPerScreenPoint,
        ...outlinedFill,
      },
      {
        kind: 'text',
        text: `${index + 1}`,
        ...numberCenter,
        fontSize: 14 * canvasPixelsPerScreenPoint,
        fill: wallColors.outline,
      },
    ];
  });
}
