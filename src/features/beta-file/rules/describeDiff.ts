import type { Climb, Hold, Protection, TextLabel } from '@/domain/types';
import { strings } from '@/strings';

import { describeMediaItem } from './describeClimb';
import { hasSameCanvas } from '../merge/canvasAlignment';
import { getCanvasDistance, SAME_POINT_DISTANCE } from '../merge/canvasDistance';
import { type ClimbDiff, NOTE_FIELDS } from '../merge/diffClimbs';

const MAX_NAMED_MEDIA_COUNT = 3;

type Annotation = Hold | Protection | TextLabel;

function describeCount(count: number, formatText: (count: number) => string): string[] {
  return count > 0 ? [formatText(count)] : [];
}

/** Names the diff's additions, other than betas and attempts. */
export function listAdditionNames({ additions, projected }: ClimbDiff): string[] {
  const { betaFile, climbing, merge } = strings;
  return [
    ...describeCount(additions.holds.length, climbing.holdCount),
    ...describeCount(additions.protection.length, merge.protectionCount),
    ...describeCount(additions.labels.length, merge.labelCount),
    ...describeCount(additions.detailPhotos.length, merge.detailPhotoCount),
    ...(additions.media.length > MAX_NAMED_MEDIA_COUNT
      ? [betaFile.mediaCount(additions.media.length)]
      : additions.media.map((item) => describeMediaItem(projected, item))),
    ...NOTE_FIELDS.filter((field) => additions[field]).map((field) => merge.fields[field]),
  ];
}

/** Names everything that `merged` has more than the diff's local climb. */
export function listMergedNames(
  diff: ClimbDiff,
  merged: Climb,
  restoredFileCount: number,
): string[] {
  const attemptCount = merged.attempts.length - diff.local.attempts.length;
  return [
    ...merged.betas.slice(diff.local.betas.length).map(({ name }) => name),
    ...listAdditionNames(diff),
    ...describeCount(restoredFileCount, strings.merge.missingFileCount),
    ...describeCount(attemptCount, strings.betaFile.attemptCount),
  ];
}

function getAnnotationText(annotation: Annotation): string {
  if ('text' in annotation) return annotation.text;
  if ('kind' in annotation) return `${annotation.kind} ${annotation.note}`;
  return `${annotation.type} ${annotation.role} ${annotation.label}`;
}

function countEditedAnnotations({ local, projected, matches }: ClimbDiff): number {
  const tables = ['holds', 'protection', 'labels'] as const;
  return tables.flatMap((table) => {
    const localRows = new Map<string | undefined, Annotation>();
    for (const row of local[table]) localRows.set(row.id, row);
    return projected[table].filter((row) => {
      const localRow = localRows.get(matches[table].get(row.id));
      if (!localRow) return false;
      const isMoved = getCanvasDistance(local, localRow, row) > SAME_POINT_DISTANCE;
      return isMoved || getAnnotationText(localRow) !== getAnnotationText(row);
    });
  }).length;
}

/**
 * Says what is lost if a file's climb replaces `existingClimb`; null if nothing is. In
 * `reverseDiff`, the file's climb is the local one and `existingClimb` the incoming one.
 */
export function describeReplacement(existingClimb: Climb, reverseDiff: ClimbDiff): string | null {
  const { betaFile, merge } = strings;
  const replacement = reverseDiff.local;
  const losesPhoto = existingClimb.photoUri !== null && !hasSameCanvas(existingClimb, replacement);
  const names = [
    ...reverseDiff.betas
      .filter(({ status }) => status !== 'equal')
      .map(({ beta, status }) => (status === 'new' ? beta.name : merge.versionOf(beta.name))),
    ...listAdditionNames(reverseDiff),
    ...describeCount(countEditedAnnotations(reverseDiff), merge.editedMarkCount),
    ...(losesPhoto ? [merge.fields.wallPhoto] : []),
    ...(['name', 'grade', 'location'] as const)
      .filter((field) => existingClimb[field] && existingClimb[field] !== replacement[field])
      .map((field) => merge.fields[field]),
  ];
  if (names.length === 0) return null;
  const description = betaFile.replaceDiscards(names);
  return existingClimb.attempts.length > 0
    ? `${description} ${betaFile.attemptsKept}`
    : description;
}
