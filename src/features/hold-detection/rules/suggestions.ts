import { getCanvasSize, getDistance, toPixelPoint } from '@/domain/geometry';
import type { WallTouch } from '@/domain/snapping';
import type { Climb, ClimbCanvas, Hold, HoldType } from '@/domain/types';
import type { DetectedHold } from '@/vision/segmentation/detectHolds';

/** A ring is drawn this much larger than its hold, so that it does not hide the edge. */
const RING_MARGIN = 1.25;
/** A foothold is smaller than this fraction of the route's upper-quartile size. */
const MAX_FOOTHOLD_FRACTION = 0.5;
/** In screen points. Less than a limb snaps over, since a tap further out means another hold. */
const MIN_TAP_RADIUS = 14;

/** The climber's corrections. They persist when the tolerance changes. */
export interface Corrections {
  added: DetectedHold[];
  removed: DetectedHold[];
}

export const NO_CORRECTIONS: Corrections = { added: [], removed: [] };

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

/** Omits holds that are already marked. */
export function listSuggestions(
  climb: Climb,
  detectedHolds: DetectedHold[],
  { added, removed }: Corrections,
): DetectedHold[] {
  const keptHolds = detectedHolds.filter(
    (hold) => !includesCenter(removed, hold) && !isInsideAny(climb, hold, added),
  );
  return [...keptHolds, ...added].filter((hold) => !isInsideAny(climb, hold, climb.holds));
}

export function getRingSize({ size }: DetectedHold): number {
  return Math.min(size * RING_MARGIN, 1);
}

function findTappedHold(
  canvas: ClimbCanvas,
  holds: DetectedHold[],
  touch: WallTouch,
): DetectedHold | undefined {
  const minRadius = MIN_TAP_RADIUS * touch.canvasPixelsPerScreenPoint;
  const canvasSize = getCanvasSize(canvas);
  const getTapDistance = (hold: DetectedHold): number =>
    getDistance(toPixelPoint(hold, canvasSize), toPixelPoint(touch.point, canvasSize));
  return holds
    .filter(
      (hold) => getTapDistance(hold) <= Math.max(getRingSize(hold) * canvasSize.width, minRadius),
    )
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
  const restorableHolds = detectedHolds.filter((hold) => includesCenter(removed, hold));
  const tappedHold = findTappedHold(climb, [...suggestions, ...restorableHolds], touch);
  if (!tappedHold) {
    const size = getUpperQuartileSize(detectedHolds) * MAX_FOOTHOLD_FRACTION;
    return { added: [...added, { ...touch.point, size }], removed };
  }

  const isOtherHold = (hold: DetectedHold): boolean => !includesCenter([tappedHold], hold);
  if (added.includes(tappedHold)) return { added: added.filter(isOtherHold), removed };
  if (restorableHolds.includes(tappedHold)) return { added, removed: removed.filter(isOtherHold) };
  return { added, removed: [...removed, tappedHold] };
}

export function createSuggestedHolds(
  suggestions: DetectedHold[],
  holdType: HoldType,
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
