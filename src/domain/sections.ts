import type { Move } from './types';

export interface MoveRange {
  firstMoveIndex: number;
  /** Inclusive. */
  lastMoveIndex: number;
}

export interface Section extends MoveRange {
  name: string;
}

export function getFullRange(moveCount: number): MoveRange {
  return { firstMoveIndex: 0, lastMoveIndex: moveCount - 1 };
}

export function isInRange(moveIndex: number, range: MoveRange): boolean {
  return moveIndex >= range.firstMoveIndex && moveIndex <= range.lastMoveIndex;
}

/** A section runs up to the next one. Moves before the first section belong to none. */
export function getSections(moves: Move[]): Section[] {
  const starts = moves.flatMap(({ sectionName }, firstMoveIndex) =>
    sectionName === null ? [] : [{ name: sectionName, firstMoveIndex }],
  );
  return starts.map((start, index) => ({
    ...start,
    lastMoveIndex: (starts.at(index + 1)?.firstMoveIndex ?? moves.length) - 1,
  }));
}

export function findSection(sections: Section[], moveIndex: number): Section | undefined {
  return sections.find((section) => isInRange(moveIndex, section));
}
