import { reprojectClimb } from '@/domain/edits/reprojectClimb';
import type { Climb, PhotoAlignment } from '@/domain/types';

import { IDENTITY_ALIGNMENT } from './canvasAlignment';
import { type BetaMatch, matchBetas } from './matchBetas';
import { type MatchedTable, matchTables, type TableMatches } from './matchTables';

export const NOTE_FIELDS = ['approachNotes', 'conditionsNotes'] as const;

/** What an incoming climb has that the local climb lacks. */
export interface ClimbDiff {
  local: Climb;
  /** From the incoming climb's canvas to the local climb's. */
  alignment: PhotoAlignment;
  /** The incoming climb on the local climb's canvas, with its own ids. */
  projected: Climb;
  matches: TableMatches;
  betas: BetaMatch[];
  /** The rows of `projected` that have no match, and the lines of its notes that have none. */
  additions: Pick<Climb, MatchedTable | (typeof NOTE_FIELDS)[number]>;
}

/** A local line that continues an incoming line after a word boundary contains it. */
function findMissingLines(localText: string, incomingText: string): string {
  const splitLines = (text: string): string[] => text.split('\n').map((line) => line.trim());
  const localLines = splitLines(localText);
  const isPresent = (line: string): boolean =>
    localLines.some(
      (localLine) =>
        localLine.startsWith(line) && /^$|^[\s.,;:!?]/.test(localLine.slice(line.length)),
    );
  return splitLines(incomingText)
    .filter((line) => line === '' || !isPresent(line))
    .join('\n')
    .trim();
}

export function diffClimbs(local: Climb, incoming: Climb, alignment: PhotoAlignment): ClimbDiff {
  const { canvasType, photoUri, photoWidth, photoHeight } = local;
  const canvas = { canvasType, photoUri, photoWidth, photoHeight };
  // Reprojection would round every coordinate and rotation.
  const projected =
    alignment === IDENTITY_ALIGNMENT
      ? { ...incoming, ...canvas }
      : reprojectClimb(incoming, canvas, alignment).climb;
  const matches = matchTables(local, incoming, projected);
  return {
    local,
    alignment,
    projected,
    matches,
    betas: matchBetas(local, incoming, alignment, matches),
    additions: {
      holds: projected.holds.filter(({ id }) => !matches.holds.has(id)),
      protection: projected.protection.filter(({ id }) => !matches.protection.has(id)),
      labels: projected.labels.filter(({ id }) => !matches.labels.has(id)),
      detailPhotos: projected.detailPhotos.filter(({ id }) => !matches.detailPhotos.has(id)),
      media: projected.media.filter(({ id }) => !matches.media.has(id)),
      attempts: projected.attempts.filter(({ id }) => !matches.attempts.has(id)),
      approachNotes: findMissingLines(local.approachNotes, incoming.approachNotes),
      conditionsNotes: findMissingLines(local.conditionsNotes, incoming.conditionsNotes),
    },
  };
}
