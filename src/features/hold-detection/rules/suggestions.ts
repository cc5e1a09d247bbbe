import { containsPoint, getCanvasSize, getDistance, toPixelPoint } from '@/domain/geometry';
import type { WallTouch } from '@/domain/snapping';
import type { Climb, ClimbCanvas, Hold, HoldType, Rect } from '@/domain/types';
import type { DetectedHold } from '@/vision/segmentation/detectHolds';

/** A ring is drawn this much larger than its hold, so that it does not hide the edge. */
const RING_MARGIN = 1.25;
/** A foothold is smaller than this fraction of the route's upper-quartile size. */
const MAX_FOOTHOLD_FRACTION = 0.5;
/** In screen points. Less than a limb snaps over, since a tap further out means another hold. */
const MIN_TAP_RADIUS = 14;
/** In screen points. A larger ring is tapped only at its centre or rim, as it can contain a hold. */
const MAX_SOLID_RING_RADIUS = 18;
const LARGE_RING_TOLERANCES = { center: 7, rim: 4 };
/** A marked ring that is more than this many times a hold's size belongs to another hold. */
const MAX_RING_RATIO = 4;

/** The climber's corrections. They persist when the tolerance changes. */
export interface Corrections {
  added: DetectedHold[];
  removed: DetectedHold[];
  removedAreas: Rect[];
}

export const NO_CORRECTIONS: Corrections = { added: [], removed: [], removedAreas: [] };

function getUpperQuartileSize(holds: DetectedHold[]): number {
  return holds.map(({ size }) => size).sort((a, b) => a - b)[Math.floor(holds.length * 0.75)];
}

/** Each detection makes new objects, so holds are compared by their centres. */
function includesCenter(holds: DetectedHold[], { x, y }: DetectedHold): boolean {
  return holds.some((hold) => hold.x === x && hold.y === y);
}

function isInsideAny(canvas: ClimbCanvas, hold: DetectedHold, others: DetectedHold[]): boolean {
  const canvasSize = getCanvasSize(canvas);
  const center = toPixelPoint(hold, canvasSize);
  return others.some(
    (other) =>
      getDistance(center, toPixelPoint(other, canvasSize)) <= other.size * canvasSize.width,
  );
}

function isMarked(climb: Climb, hold: DetectedHold): boolean {
  const similarHolds = climb.holds.filter(({ size }) => size <= MAX_RING_RATIO * hold.size);
  return (
    isInsideAny(climb, hold, similarHolds) ||
    climb.holds.some((marked) => marked.size > hold.size && isInsideAny(climb, marked, [hold]))
  );
}

function isRemoved(hold: DetectedHold, { removed, removedAreas }: Corrections): boolean {
  return includesCenter(removed, hold) || removedAreas.some((area) => containsPoint(area, hold));
}

/** Omits holds that are already marked. */
export function listSuggestions(
  climb: Climb,
  detectedHolds: DetectedHold[],
  corrections: Corrections,
): DetectedHold[] {
  const { added } = corrections;
  const keptHolds = detectedHolds.filter(
    (hold) => !isRemoved(hold, corrections) && !isInsideAny(climb, hold, added),
  );
  return [...keptHolds, ...added].filter((hold) => !isMarked(climb, hold));
}

/** Drops every suggestion whose centre is in the normalised `area`. */
export function removeArea({ added, removed, removedAreas }: Corrections, area: Rect): Corrections {
  return {
    added: added.filter((hold) => !containsPoint(area, hold)),
    removed,
    removedAreas: [...removedAreas, area],
  };
}

export function getRingSize({ size }: DetectedHold): number {
  return Math.min(size * RING_MARGIN, 1);
}

function findTappedHold(
  canvas: ClimbCanvas,
  holds: DetectedHold[],
  touch: WallTouch,
): DetectedHold | undefined {
  const canvasSize = getCanvasSize(canvas);
  const getTapDistance = (hold: DetectedHold): number =>
    getDistance(toPixelPoint(hold, canvasSize), toPixelPoint(touch.point, canvasSize));
  const isTapped = (hold: DetectedHold): boolean => {
    const radius = (getRingSize(hold) * canvasSize.width) / touch.canvasPixelsPerScreenPoint;
    const distance = getTapDistance(hold) / touch.canvasPixelsPerScreenPoint;
    if (radius <= MAX_SOLID_RING_RADIUS) return distance <= Math.max(radius, MIN_TAP_RADIUS);
    const { center, rim } = LARGE_RING_TOLERANCES;
    return distance <= center || Math.abs(distance - radius) <= rim;
  };
  return holds
    .filter(isTapped)
    .sort((a, b) => getTapDistance(a) - getTapDistance(b))
    .at(0);
}

/** A tap drops a suggestion, restores a dropped one with its fitted size, or adds a new one. */
export function toggleSuggestion(
  climb: Climb,
  detectedHolds: DetectedHold[],
  corrections: Corrections,
  touch: WallTouch,
): Corrections {
  const { added, removed } = corrections;
  const suggestions = listSuggestions(climb, detectedHolds, corrections);
  const restorableHolds = detectedHolds.filter((hold) => isRemoved(hold, corrections));
  const tappedHold = findTappedHold(climb, [...suggestions, ...restorableHolds], touch);
  if (tappedHold && suggestions.includes(tappedHold)) {
    return {
      ...corrections,
      added: added.filter((hold) => hold !== tappedHold),
      removed: [...removed, tappedHold],
    };
  }
  const size = getUpperQuartileSize(detectedHolds) * MAX_FOOTHOLD_FRACTION;
  return { ...corrections, added: [...added, tappedHold ?? { ...touch.point, size }] };
}

export function createSuggestedHolds(
  suggestions: DetectedHold[],
  holdType: HoldType | null,
  createId: () => string,
): Hold[] {
  const minHandHoldSize = getUpperQuartileSize(suggestions) * MAX_FOOTHOLD_FRACTION;
  return suggestions.map((suggestion) => ({
    ...suggestion,
    id: createId(),
    type: suggestion.size < minHandHoldSize ? 'foothold' : holdType,
    size: getRingSize(suggestion),
    role: null,
    rotation: 0,
    label: '',
  }));
}
