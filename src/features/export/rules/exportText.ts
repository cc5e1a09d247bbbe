import { getById } from '@/domain/collections';
import type { Pose } from '@/domain/pose';
import { truncateText } from '@/domain/text';
import type { Climb, LimbPosition } from '@/domain/types';
import { toFileName } from '@/storage/outputFiles';
import { strings } from '@/strings';
import { capitalizeFirstLetter } from '@/strings/capitalizeFirstLetter';
import { describeHold, describeMove } from '@/strings/describeMove';
import { joinDetails } from '@/strings/joinDetails';

import type { ExportSource } from '../types';

/** Leaves room in a file's name for the beta's name. */
const MAX_CLIMB_NAME_LENGTH = 36;

export interface MoveText {
  description: string;
  /** Empty if the move has none. */
  technique: string;
  note: string;
}

export function getExportFileName({ climb, beta }: ExportSource, extension: string): string {
  return toFileName(`${truncateText(climb.name, MAX_CLIMB_NAME_LENGTH)} ${beta.name}`, extension);
}

/** "Pocket beta · 24 moves · Céüse" */
export function getSubtitle({ climb, beta }: ExportSource): string {
  return joinDetails([beta.name, strings.climbing.moveCount(beta.moves.length), climb.location]);
}

export function getMoveText(
  { climb, beta }: ExportSource,
  poses: Pose[],
  moveIndex: number,
): MoveText {
  const { technique, note } = beta.moves[moveIndex];
  return {
    description: describeMove(climb, beta.moves, poses, moveIndex),
    technique: technique ? strings.climbing.techniques[technique] : '',
    note: note.trim(),
  };
}

export function describeLimbPosition(climb: Climb, position: LimbPosition | undefined): string {
  if (position?.state !== 'onHold') {
    return strings.exportScreen.guide.limbStates[position?.state ?? 'unset'];
  }
  const holdName = describeHold(getById(climb.holds, position.holdId));
  return capitalizeFirstLetter(holdName);
}
