import { strokeWithOutline } from '@/canvas/shapes/outline';
import { buildTagShapes } from '@/canvas/shapes/tagShapes';
import type { Shape } from '@/canvas/shapes/types';
import { clamp, getCanvasSize, toPixelPoint } from '@/domain/geometry';
import type { Attempt, Point, Size } from '@/domain/types';
import { strings } from '@/strings';
import { wallColors } from '@/theme/colors';

import { type Endpoint, getEndpointMoveIndex, type MovePath } from './attemptDraft';

// In screen points.
const DOT_RADIUS = 3;
const MARKER_RADIUS = 20;
const TAG_SIZE = { width: 42, height: 16 };

const MARKER_COLORS = { start: wallColors.highlight, fall: wallColors.warning };

/** A ring with a tag, which is above it unless the canvas ends there. `scale` is in pixels per screen point. */
function buildMarker(endpoint: Endpoint, point: Point, canvasSize: Size, scale: number): Shape[] {
  const center = toPixelPoint(point, canvasSize);
  const color = MARKER_COLORS[endpoint];
  const [radius, width, height] = [
    MARKER_RADIUS * scale,
    TAG_SIZE.width * scale,
    TAG_SIZE.height * scale,
  ];
  const x = clamp(center.x, width / 2, canvasSize.width - width / 2);
  const y = center.y + (center.y > radius + height ? -1 : 1) * (radius + height / 2);
  const text = strings.attempts.markers[endpoint];
  const tagStyle = {
    width,
    height,
    cornerRadius: height / 4,
    fontSize: 0.75 * height,
    fill: color,
  };
  return [
    ...strokeWithOutline({ kind: 'circle', ...center, radius }, color, 3, scale),
    ...buildTagShapes(text, { x, y }, tagStyle),
  ];
}

/** A dot on each move's target, which shows what a tap can choose. */
export function buildMoveDots(
  { canvas, movePoints }: MovePath,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  return movePoints
    .filter((movePoint) => movePoint !== null)
    .map(({ point }) => ({
      kind: 'circle',
      ...toPixelPoint(point, getCanvasSize(canvas)),
      radius: DOT_RADIUS * canvasPixelsPerScreenPoint,
      fill: wallColors.foreground,
      stroke: wallColors.outline,
      strokeWidth: 2 * canvasPixelsPerScreenPoint,
    }));
}

export function buildEndpointMarkers(
  draft: Attempt,
  path: MovePath,
  canvasPixelsPerScreenPoint: number,
): Shape[] {
  const endpoints: Endpoint[] = draft.outcome === 'fell' ? ['start', 'fall'] : ['start'];
  return endpoints.flatMap((endpoint) => {
    const moveIndex = getEndpointMoveIndex(draft, endpoint, path.moves);
    const point =
      moveIndex === null ? draft[`${endpoint}Point`] : path.movePoints[moveIndex]?.point;
    return point
      ? buildMarker(endpoint, point, getCanvasSize(path.canvas), canvasPixelsPerScreenPoint)
      : [];
  });
}
