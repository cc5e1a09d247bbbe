import { rebaseAttempts, sortAttempts } from './attempts';
import { unlinkVideo } from './media';
import { reprojectClimb } from './reprojectClimb';
import { type Identified, mapChanged, mergeChanges } from '../collections';
import type { Attempt, Beta, Climb, MediaItem, PhotoAlignment } from '../types';

/** Gives `row` the fields that differ between `before` and `after`. */
function rebaseFields<Row extends object>(row: Row, before: Row, after: Row): Row {
  if (before === after) return row;
  if (row === before) return after;
  const changes: Partial<Row> = {};
  for (const key in after) {
    if (after[key] !== before[key]) changes[key] = after[key];
  }
  return mergeChanges(row, changes);
}

/** Adds to, removes from and changes in `rows` what differs between `before` and `after`. */
function rebaseRows<Row extends Identified>(
  rows: Row[],
  before: Row[],
  after: Row[],
  rebaseRow: (row: Row, before: Row, after: Row) => Row = rebaseFields,
): Row[] {
  if (before === after) return rows;
  if (rows === before) return after;
  const beforeById = new Map(before.map((row) => [row.id, row]));
  const afterById = new Map(after.map((row) => [row.id, row]));
  const keptRows = rows.flatMap((row) => {
    const beforeRow = beforeById.get(row.id);
    const afterRow = afterById.get(row.id);
    if (!beforeRow) return [row];
    return afterRow ? [rebaseRow(row, beforeRow, afterRow)] : [];
  });
  return [...keptRows, ...after.filter(({ id }) => !beforeById.has(id))];
}

function rebaseBeta(beta: Beta, before: Beta, after: Beta): Beta {
  const moves = rebaseRows(beta.moves, before.moves, after.moves);
  return mergeChanges(rebaseFields(beta, before, after), { moves });
}

function rebaseMedia(snapshot: Climb, before: Climb, after: Climb): MediaItem[] {
  const media = rebaseRows(snapshot.media, before.media, after.media);
  if (media === snapshot.media || snapshot.holds === after.holds) return media;
  const holdIds = new Set(snapshot.holds.map(({ id }) => id));
  const ownedMedia = media.filter((item) => item.ownerType !== 'hold' || holdIds.has(item.ownerId));
  return ownedMedia.length === media.length ? media : ownedMedia;
}

/** The attempts of `after`. Those that the edit wrote get the betas and the canvas of `target`. */
function convertAttempts(
  target: Climb,
  before: Climb,
  after: Climb,
  alignment: PhotoAlignment | null,
): Attempt[] {
  if (before.attempts === after.attempts) return after.attempts;
  const uneditedAttempts = new Set(before.attempts);
  return mapChanged(after.attempts, (attempt) => {
    if (uneditedAttempts.has(attempt)) return attempt;
    const attempts = rebaseAttempts({ ...after, attempts: [attempt] }, target.betas);
    if (!alignment) return attempts[0];
    return reprojectClimb({ ...after, betas: [], attempts }, target, alignment).climb.attempts[0];
  });
}

const RESULT_FIELDS = [
  'betaId',
  'outcome',
  'startMoveId',
  'startPoint',
  'moveId',
  'fallPoint',
] as const;

/** The fields of a result depend on each other, so a change to one of them replaces them all. */
function rebaseAttempt(attempt: Attempt, before: Attempt, after: Attempt): Attempt {
  const isSameResult = RESULT_FIELDS.every((name) => before[name] === after[name]);
  return isSameResult ? rebaseFields(attempt, before, after) : after;
}

function rebaseAttemptRows(attempts: Attempt[], before: Attempt[], after: Attempt[]): Attempt[] {
  const rows = rebaseRows(attempts, before, after, rebaseAttempt);
  return rows === attempts || rows === after ? rows : sortAttempts(rows);
}

/**
 * Repeats on `snapshot` the edit that turned `before` into `after`, which must leave the wall as it
 * is and add no move. A reference to a beta, move or video that `snapshot` lacks is replaced, and
 * the media of a hold that it lacks is omitted. `alignment` maps the canvas of `before` to that of
 * `snapshot`, and is null if they are the same.
 */
export function rebaseSnapshot(
  snapshot: Climb,
  before: Climb,
  after: Climb,
  alignment: PhotoAlignment | null,
): Climb {
  const media = rebaseMedia(snapshot, before, after);
  const betas = mapChanged(
    rebaseRows(snapshot.betas, before.betas, after.betas, rebaseBeta),
    (beta) =>
      beta.videoId === null || media.some(({ id }) => id === beta.videoId)
        ? beta
        : unlinkVideo(beta),
  );
  const editedAttempts = convertAttempts({ ...snapshot, betas }, before, after, alignment);
  const attempts = rebaseAttemptRows(snapshot.attempts, before.attempts, editedAttempts);
  return { ...rebaseFields(snapshot, before, after), media, betas, attempts };
}
