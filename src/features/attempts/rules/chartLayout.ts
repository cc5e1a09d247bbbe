import { getSections } from '@/domain/sections';
import type { Move } from '@/domain/types';
import { strings } from '@/strings';

export const MAX_BAR_HEIGHT = 130;
const MIN_GRID_LINE_SPACING = 14;

export interface GridLine {
  label: string;
  height: number;
}

/** The top counts as one more step, so a fall at the last move is shorter than a send. */
export function getBarHeight(moveIndex: number, moveCount: number): number {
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
