import type { Identified } from '@/domain/collections';
import { rebaseAttempts, sortAttempts } from '@/domain/edits/attempts';
import { type IdTable, remapIds } from '@/domain/edits/remapIds';
import { type LimitName, LIMITS, TEXT_LIMITS } from '@/domain/limits';
import { listFreePoints } from '@/domain/pose';
import { appendSuffix, findUnusedName } from '@/domain/text';
import type { Attempt, Beta, Climb } from '@/domain/types';

import { IDENTITY_ALIGNMENT } from './canvasAlignment';
import type { ClimbDiff } from './diffClimbs';
import { hasEqualMoves } from './matchBetas';
import { MATCHED_TABLES, type MatchedTable } from './matchTables';
import { isOnEdge } from './sharedPoints';

/** In code points. It leaves half of a beta's name. */
export const MAX_SENDER_NAME_LENGTH = 17;

export interface MergeOptions {
  /** The incoming ids of the betas to add. */
  betaIds: string[];
  /** Goes into the name of each added beta, unless it is blank. */
  senderName: string;
  includesAttempts: boolean;
}

export function getDefaultMergeOptions({ betas }: Pick<ClimbDiff, 'betas'>): MergeOptions {
  const betaIds = betas
    .filter(({ status }) => status !== 'equal' && status !== 'older')
    .map(({ beta }) => beta.id);
  return { betaIds, senderName: '', includesAttempts: true };
}

/**
 * The id in the merged climb of each incoming row, by table and incoming id. An added row keeps its
 * id unless that is taken, so that the sender recognises it when the climb comes back.
 */
function assignIds(
  diff: ClimbDiff,
  betaIds: string[],
  createId: () => string,
): Map<string, string> {
  const { local, projected, matches, additions } = diff;
  const newIds = new Map([[`climb ${projected.id}`, local.id]]);

  function replaceTakenIds(table: IdTable, localRows: Identified[], rows: Identified[]): void {
    const takenIds = new Set(localRows.map(({ id }) => id));
    for (const { id } of rows) if (takenIds.has(id)) newIds.set(`${table} ${id}`, createId());
  }

  for (const table of MATCHED_TABLES) {
    for (const [id, localId] of matches[table]) newIds.set(`${table} ${id}`, localId);
    replaceTakenIds(table, local[table], additions[table]);
  }

  const addedBetas = projected.betas.filter(({ id }) => betaIds.includes(id));
  const listMoves = (betas: Beta[]): Identified[] => betas.flatMap(({ moves }) => moves);
  replaceTakenIds('betas', local.betas, addedBetas);
  replaceTakenIds('moves', listMoves(local.betas), listMoves(addedBetas));

  // The attempts of a beta that is skipped go to the local beta with the same moves.
  for (const { beta, localBeta } of diff.betas.filter(hasEqualMoves)) {
    if (!localBeta || betaIds.includes(beta.id)) continue;
    newIds.set(`betas ${beta.id}`, localBeta.id);
    beta.moves.forEach(({ id }, index) => newIds.set(`moves ${id}`, localBeta.moves[index].id));
  }
  return newIds;
}

function appendBetas(localBetas: Beta[], addedBetas: Beta[], senderName: string): Beta[] {
  return addedBetas.reduce((betas, beta) => {
    function formatName(copyNumber: number): string {
      const suffix = `${senderName} ${copyNumber > 1 ? copyNumber : ''}`.trim();
      return suffix ? appendSuffix(beta.name, ` (${suffix})`, TEXT_LIMITS.betaName) : beta.name;
    }
    const isUsed = (name: string): boolean => betas.some((other) => other.name === name);
    return [...betas, { ...beta, name: findUnusedName(formatName, isUsed) }];
  }, localBetas);
}

/** Names the betas of `betaIds` as `mergeClimbs` names added ones, and lists them first. */
export function addSenderName(climb: Climb, betaIds: string[], senderName: string): Climb {
  const sentBetas = climb.betas.filter(({ id }) => betaIds.includes(id));
  const otherBetas = climb.betas.filter(({ id }) => !betaIds.includes(id));
  const namedBetas = appendBetas(otherBetas, sentBetas, senderName.trim()).slice(otherBetas.length);
  return { ...climb, betas: [...namedBetas, ...otherBetas] };
}

function appendNotes(localNotes: string, addedNotes: string): string {
  return [localNotes, addedNotes].filter(Boolean).join('\n\n');
}

export function mergeAttempts(attempts: Attempt[], addedAttempts: Attempt[]): Attempt[] {
  if (addedAttempts.length === 0) return attempts;
  return sortAttempts([...attempts, ...addedAttempts]);
}

/**
 * The local climb with the diff's additions. No local row changes. Added rows keep the file paths
 * of the incoming climb, and the result can exceed a limit: see `listExceededLimits`.
 */
export function mergeClimbs(diff: ClimbDiff, options: MergeOptions, createId: () => string): Climb {
  const { local, projected, additions } = diff;
  const newIds = assignIds(diff, options.betaIds, createId);
  const isAdded = ({ id }: Beta): boolean => options.betaIds.includes(id);
  // An attempt keeps its references only to moves that the merged climb has.
  const mergedVersions = diff.betas.flatMap((match) =>
    isAdded(match.beta) || hasEqualMoves(match) ? match.beta : (match.localBeta ?? []),
  );
  const incoming = { ...projected, ...additions };
  const attempts = options.includesAttempts ? rebaseAttempts(incoming, mergedVersions) : [];
  const added = remapIds(
    { ...incoming, betas: incoming.betas.filter(isAdded), attempts },
    (id, table) => newIds.get(`${table} ${id}`) ?? id,
  );

  return {
    ...local,
    approachNotes: appendNotes(local.approachNotes, added.approachNotes),
    conditionsNotes: appendNotes(local.conditionsNotes, added.conditionsNotes),
    holds: [...local.holds, ...added.holds],
    protection: [...local.protection, ...added.protection],
    labels: [...local.labels, ...added.labels],
    detailPhotos: [...local.detailPhotos, ...added.detailPhotos],
    media: [...local.media, ...added.media],
    betas: appendBetas(local.betas, added.betas, options.senderName.trim()),
    attempts: mergeAttempts(local.attempts, added.attempts),
  };
}

export interface ExceededLimit {
  limitName: LimitName;
  count: number;
}

export function listExceededLimits(
  { local, additions }: ClimbDiff,
  options: MergeOptions,
): ExceededLimit[] {
  const countRows = (table: MatchedTable): number => local[table].length + additions[table].length;
  const counts: ExceededLimit[] = [
    { limitName: 'betaCount', count: local.betas.length + options.betaIds.length },
    { limitName: 'holdCount', count: countRows('holds') },
    { limitName: 'protectionCount', count: countRows('protection') },
    { limitName: 'labelCount', count: countRows('labels') },
    { limitName: 'detailPhotoCount', count: countRows('detailPhotos') },
    { limitName: 'mediaCount', count: countRows('media') },
  ];
  return counts.filter(({ limitName, count }) => count > LIMITS[limitName]);
}

export function hasAdditions(diff: ClimbDiff, options: MergeOptions): boolean {
  const { attempts, ...otherAdditions } = diff.additions;
  return (
    options.betaIds.length > 0 ||
    (options.includesAttempts && attempts.length > 0) ||
    Object.values(otherAdditions).some(({ length }) => length > 0)
  );
}

/** How many of the added points the reprojection has put on the edge of the local canvas. */
export function countClampedPoints(diff: ClimbDiff, options: MergeOptions): number {
  const { alignment, projected, additions } = diff;
  if (alignment === IDENTITY_ALIGNMENT) return 0;
  const betas = projected.betas.filter(({ id }) => options.betaIds.includes(id));
  const freePoints = listFreePoints(betas.flatMap(({ moves }) => moves));
  const points = [...additions.holds, ...additions.protection, ...additions.labels, ...freePoints];
  return new Set(points.filter(isOnEdge).map(({ x, y }) => `${x} ${y}`)).size;
}
