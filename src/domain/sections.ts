import type { Move } from './types';

export interface Section {
  name: string;
  firstMoveIndex: number;
  /** Inclusive. */
  lastMoveIndex: number;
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
