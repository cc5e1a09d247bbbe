import type { Identified } from '@/domain/collections';

/** The local id of each incoming row that the local climb already has, by its incoming id. */
export type RowMatches = Map<string, string>;

export interface RowMatcher<Row> {
  /** Whether two rows that have the same id are one row. */
  isSameRow: (localRow: Row, incomingRow: Row) => boolean;
  /** How far apart two rows are; null if they cannot be one row. */
  getRowDistance: (localRow: Row, incomingRow: Row) => number | null;
}

/** Matches one to one: by id first, and then the nearest of the remaining rows. */
export function matchRows<Row extends Identified>(
  localRows: Row[],
  incomingRows: Row[],
  { isSameRow, getRowDistance }: RowMatcher<Row>,
): RowMatches {
  const matches: RowMatches = new Map();
  const unmatchedLocalRows = new Map(localRows.map((row) => [row.id, row]));

  function addMatch(incomingId: string, localId: string): void {
    if (!matches.has(incomingId) && unmatchedLocalRows.delete(localId)) {
      matches.set(incomingId, localId);
    }
  }

  for (const row of incomingRows) {
    const localRow = unmatchedLocalRows.get(row.id);
    if (localRow && isSameRow(localRow, row)) addMatch(row.id, row.id);
  }

  const candidates = [];
  for (const row of incomingRows.filter(({ id }) => !matches.has(id))) {
    for (const localRow of unmatchedLocalRows.values()) {
      const distance = getRowDistance(localRow, row);
      if (distance !== null) {
        candidates.push({ incomingId: row.id, localId: localRow.id, distance });
      }
    }
  }
  candidates.sort((a, b) => a.distance - b.distance);
  for (const { incomingId, localId } of candidates) addMatch(incomingId, localId);
  return matches;
}
