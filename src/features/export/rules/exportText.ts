import { getById } from '@/domain/collections';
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

export function getExportFileName({ climb, beta }: ExportSource, extension: string): string {
  return toFileName(`${truncateText(climb.name, MAX_CLIMB_NAME_LENGTH)} ${beta.name}`, extension);
}

/** "Pocket beta · 24 moves · Céüse" */
export function getSubtitle({ climb, beta }: ExportSource): string {
  return joinDetails([beta.name, strings.climbing.moveCount(beta.moves.length), climb.location]);
}

export function describeLimbPosition(climb: Climb, position: LimbPosition | undefined): string {
  if (position?.state !== 'onHold') {
    return strings.exportScreen.guide.limbStates[position?.state ?? 'unset'];
  }
  const holdName = describeHold(getById(climb.holds, position.holdId));
  return capitalizeFirstLetter(holdName);
}
