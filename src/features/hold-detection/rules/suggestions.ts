import { getCanvasSize, getDistance, toPixelPoint } from '@/domain/geometry';
import { findItemAt, type WallTouch } from '@/domain/snapping';
import type { Climb, ClimbCanvas, Hold, HoldType } from '@/domain/types';

import type { DetectedHold } from './detectHolds';

/** A ring is drawn this much larger than its hold, so that it does not hide the edge. */
const RING_MARGIN = 1.25;
/** A foothold is smaller than this share of the route's upper-quartile size. */
const MAX_FOOTHOLD_SHARE = 0.5;

/** The climber's corrections. They outlast a change of tolerance. */
export interface Corrections {
  added: DetectedHold[];
  removed: DetectedHold[];
}

export const NO_CORRECTIONS: Corrections = { added: [], removed: [] };

function getUpperQuartileSize(holds: DetectedHold[]): number {
  return holds.map(({ size }) => size).sort((a, b) => a - b)[Math.floor(holds.length * 0.75)];
}

function isInsideAny(canvas: ClimbCanvas, hold: DetectedHold, others: DetectedHold[]): boolean {
  const canvasSize = getCanvasSize(canvas);
  const center = toPixelPoint(hold, canvasSize);
  return others.some(
    (other) =>
      getDistance(center, toPixelPoint(other, canvasSize)) <= other.size * canvasSize.width,
  );
}

/** Leaves out holds that are already marked. */
export function listSuggestions(
  climb: Climb,
  detectedHolds: DetectedHold[],
  { added, removed }: Corrections,
): DetectedHold[] {
  const isRemoved = (hold: DetectedHold): boolean =>
    removed.some(({ x, y }) => x === hold.x && y === hold.y);
  const keptHolds = detectedHolds.filter(
    (hold) => !isRemoved(hold) && !isInsideAny(climb, hold, added),
  );
  return [...keptHolds, ...added].filter((hold) => !isInsideAny(climb, hold, climb.holds));
}

/** A tap on a suggestion drops it; any other tap adds one. */
export function toggleSuggestion(
  climb: Climb,
  detectedHolds: DetectedHold[],
  corrections: Corrections,
  touch: WallTouch,
): Corrections {
  const { added, removed } = corrections;
  const tappedHold = findItemAt(climb, listSuggestions(climb, detectedHolds, corrections), touch);
  if (!tappedHold) {
    return {
      added: [
        ...added,
        { ...touch.point, size: getUpperQuartileSize(detectedHolds) * MAX_FOOTHOLD_SHARE },
      ],
      removed,
    };
  }
  return { added: added.filter((hold) => hold !== tappedHold), removed: [...removed, tappedHold] };
}

export function getRingSize({ size }: DetectedHold): number {
  return Math.min(size * RING_MARGIN, 1);
}

export function createSuggestedHolds(
  suggestions: DetectedHold[],
  holdType: HoldType,
  createId: () => string,
): Hold[] {
  const minHandHoldSize = getUpperQuartileSize(suggestions) * MAX_FOOTHOLD_SHARE;
  return suggestions.map((suggestion) => ({
    ...suggestion,
    id: createId(),
    type: suggestion.size < minHandHoldSize ? 'foothold' : holdType,
    size: getRingSize(suggestion),
    rotation: 0,
    label: '',
  }));
}
