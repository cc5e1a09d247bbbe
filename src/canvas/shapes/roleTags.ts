import { clamp, doRectsOverlap, getCenter, getRectBetween, toPixelPoint } from '@/domain/geometry';
import type { Hold, HoldRole, Point, Rect, Size } from '@/domain/types';
import { wallEditor } from '@/strings/wallEditor';
import { holdRoleColors, wallColors } from '@/theme/colors';

import { buildTagShapes } from './tagShapes';
import type { Shape } from './types';

// In screen points.
export const ROLE_TAG_SIZE = { width: 36, height: 12 };
/** Between a hold's ring and its tag or label. */
export const RING_GAP = 5;

const [ABOVE, BELOW] = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];
const BESIDE = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
/** From the hold to its tag, in order of preference. */
const TAG_DIRECTIONS: Record<HoldRole, Point[]> = {
  start: [BELOW, ABOVE, ...BESIDE],
  finish: [ABOVE, BELOW, ...BESIDE],
};

function getRingBounds(hold: Hold, canvasSize: Size): Rect {
  const center = toPixelPoint(hold, canvasSize);
  return getRectBetween(center, center, hold.size * canvasSize.width);
}

function getTagRect(
  ring: Rect,
  direction: Point,
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): Rect {
  const width = ROLE_TAG_SIZE.width * canvasPixelsPerScreenPoint;
  const height = ROLE_TAG_SIZE.height * canvasPixelsPerScreenPoint;
  const distance = ring.width / 2 + RING_GAP * canvasPixelsPerScreenPoint;
  const { x, y } = getCenter(ring);
  return {
    x: clamp(x + direction.x * (distance + width / 2) - width / 2, 0, canvasSize.width - width),
    y: clamp(y + direction.y * (distance + height / 2) - height / 2, 0, canvasSize.height - height),
    width,
    height,
  };
}

/**
 * The pixel rectangle of each start and finish tag, by hold id. A tag avoids the rings of those holds
 * if it can, and is left out if it would cover another tag on every side.
 */
export function layOutRoleTags(
  holds: Hold[],
  canvasSize: Size,
  canvasPixelsPerScreenPoint: number,
): Map<string, Rect> {
  const rings = holds.filter(({ role }) => role).map((hold) => getRingBounds(hold, canvasSize));
  const rectsById = new Map<string, Rect>();
  for (const hold of holds) {
    if (!hold.role) continue;
    const ring = getRingBounds(hold, canvasSize);
    const tagRects = [...rectsById.values()];
    const candidates = TAG_DIRECTIONS[hold.role]
      .map((direction) => getTagRect(ring, direction, canvasSize, canvasPixelsPerScreenPoint))
      .filter((rect) => !tagRects.some((other) => doRectsOverlap(rect, other)));
    const clearRect = candidates.find(
      (rect) => !rings.some((other) => doRectsOverlap(rect, other)),
    );
    if (candidates.length > 0) rectsById.set(hold.id, clearRect ?? candidates[0]);
  }
  return rectsById;
}

/** A strip of tape with the role's name. */
export function buildRoleTag(role: HoldRole, rect: Rect): Shape[] {
  const { width, height } = rect;
  return buildTagShapes(wallEditor.holdRoles[role].toUpperCase(), getCenter(rect), {
    width,
    height,
    cornerRadius: height / 8,
    fontSize: 0.8 * height,
    fill: holdRoleColors[role],
    stroke: wallColors.outline,
    strokeWidth: height / 6,
  });
}
