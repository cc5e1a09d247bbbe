import { getById } from '@/domain/collections';
import type { MoveRange } from '@/domain/sections';
import { truncateText } from '@/domain/text';
import type { Climb, LimbPosition } from '@/domain/types';
import { toFileName } from '@/storage/outputFiles';
import { strings } from '@/strings';
import { capitalizeFirstLetter } from '@/strings/capitalizeFirstLetter';
import { describeHold } from '@/strings/describeMove';
import { joinDetails } from '@/strings/joinDetails';

import type { ExportSource } from '../types';

/** Reserves part of a file's name for the beta's name. */
const MAX_CLIMB_NAME_LENGTH = 36;

export function getExportFileName(
  { climb, beta, section }: ExportSource,
  extension: string,
): string {
  const names = [truncateText(climb.name, MAX_CLIMB_NAME_LENGTH), beta.name, section?.name];
  return toFileName(names.filter(Boolean).join(' '), extension);
}

/** "moves 9–14" */
export function describeMoveRange({ firstMoveIndex, lastMoveIndex }: MoveRange): string {
  return strings.exportScreen.guide.moveRange(firstMoveIndex + 1, lastMoveIndex + 1);
}

/** "Pocket beta · 24 moves · Céüse" */
export function getSubtitle({ climb, beta, section }: ExportSource): string {
  const moves = section
    ? `${section.name}, ${describeMoveRange(section)}`
    : strings.climbing.moveCount(beta.moves.length);
  return joinDetails([beta.name, moves, climb.location]);
}

export function describeLimbPosition(climb: Climb, position: LimbPosition | undefined): string {
  if (position?.state !== 'onHold') {
    return strings.exportScreen.guide.limbStates[position?.state ?? 'unset'];
  }
  const holdName = describeHold(getById(climb.holds, position.holdId));
  return capitalizeFirstLetter(holdName);
}
