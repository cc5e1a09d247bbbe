import { findAttemptBeta, getFallMoveIndex, getStartMoveIndex } from '@/domain/attempts';
import { clamp, getBounds } from '@/domain/geometry';
import { getSections } from '@/domain/sections';
import type { Attempt, Climb, Move, Point } from '@/domain/types';
import { strings } from '@/strings';

export const MAX_BAR_HEIGHT = 130;
const MIN_GRID_LINE_SPACING = 14;
const MIN_BAR_HEIGHT = 4;
/** An attempt with no beta is drawn as if the route had this many moves. */
const DEFAULT_MOVE_COUNT = 10;

export interface GridLine {
  label: string;
  height: number;
}

/** The top counts as one more step, so a fall at the last move is shorter than a send. */
function getBarHeight(moveIndex: number, moveCount: number): number {
  return ((moveIndex + 1) / (moveCount + 1)) * MAX_BAR_HEIGHT;
}

/** From the bottom up: each section's start with enough space for its label, and the top. */
export function getGridLines(moves: Move[]): GridLine[] {
  const gridLines: GridLine[] = [];
  let minHeight = 0;
  for (const { name, firstMoveIndex } of getSections(moves)) {
    const height = getBarHeight(firstMoveIndex - 1, moves.length);
    if (height < minHeight || height > MAX_BAR_HEIGHT - MIN_GRID_LINE_SPACING) continue;
    gridLines.push({ label: name, height });
    minHeight = height + MIN_GRID_LINE_SPACING;
  }
  return [...gridLines, { label: strings.attempts.chartTop, height: MAX_BAR_HEIGHT }];
}

/** By the point's height between the lowest and the highest hold, or else on the canvas. */
function getPointHeight({ holds }: Climb, point: Point): number {
  const holdBounds = holds.length > 0 ? getBounds(holds, 0) : null;
  const { y, height } = holdBounds?.height ? holdBounds : { y: 0, height: 1 };
  const fraction = clamp(1 - (point.y - y) / height, 0, 1);
  return getBarHeight(fraction * (DEFAULT_MOVE_COUNT - 1), DEFAULT_MOVE_COUNT);
}

/** The heights of a bar's ends. The bar of a link starts above the axis. */
export function getBarRange(climb: Climb, attempt: Attempt): { bottom: number; top: number } {
  const moves = findAttemptBeta(climb, attempt)?.moves ?? [];

  function getHeight(moveIndex: number | null, point: Point | null): number {
    if (moveIndex !== null) return getBarHeight(moveIndex, moves.length);
    return point ? getPointHeight(climb, point) : 0;
  }

  const startIndex = getStartMoveIndex(attempt, moves);
  const startHeight = getHeight(startIndex === null ? null : startIndex - 1, attempt.startPoint);
  const endHeight =
    attempt.outcome === 'sent'
      ? MAX_BAR_HEIGHT
      : getHeight(getFallMoveIndex(attempt, moves), attempt.fallPoint);
  return { bottom: startHeight, top: Math.max(endHeight, startHeight + MIN_BAR_HEIGHT) };
}
