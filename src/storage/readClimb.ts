import type {
  Attempt,
  Beta,
  Climb,
  Hold,
  Limb,
  LimbPosition,
  MediaItem,
  Move,
  PhotoAlignment,
  Protection,
  TextLabel,
} from '@/domain/types';
import type { SqlExecutor } from '@/services/SqlExecutor';

import {
  ALIGNMENT_TABLE,
  ATTEMPT_TABLE,
  BETA_TABLE,
  buildSelectSql,
  CLIMB_COLUMNS,
  HOLD_TABLE,
  LABEL_TABLE,
  LIMB_TABLE,
  MEDIA_TABLE,
  MOVE_TABLE,
  PROTECTION_TABLE,
  type Table,
} from './tables';

type ClimbRow = Pick<Climb, (typeof CLIMB_COLUMNS)[number]>;
type BetaRow = Omit<Beta, 'moves' | 'attempts'>;
type MoveRow = Omit<Move, 'limbs'> & { betaId: string };
type AttemptRow = Attempt & { betaId: string };
type LimbRow = LimbPosition & { moveId: string; limb: Limb };
type AlignmentRow = Record<keyof PhotoAlignment, string>;

type TableReader = <Row>(table: Table) => Promise<Row[]>;

function toLimbPosition(row: LimbRow): LimbPosition {
  if (row.state === 'onHold') return { state: 'onHold', holdId: row.holdId };
  if (row.state === 'freePoint') return { state: 'freePoint', x: row.x, y: row.y };
  return { state: 'released' };
}

async function readBetas(readTable: TableReader): Promise<Beta[]> {
  const betasById = new Map<string, Beta>();
  for (const row of await readTable<BetaRow>(BETA_TABLE)) {
    betasById.set(row.id, { ...row, moves: [], attempts: [] });
  }

  const movesById = new Map<string, Move>();
  for (const row of await readTable<MoveRow>(MOVE_TABLE)) {
    const { id, technique, note, sectionName, protectionId } = row;
    const move = { id, limbs: {}, technique, note, sectionName, protectionId };
    movesById.set(id, move);
    betasById.get(row.betaId)?.moves.push(move);
  }
  for (const row of await readTable<LimbRow>(LIMB_TABLE)) {
    const move = movesById.get(row.moveId);
    if (move) move.limbs[row.limb] = toLimbPosition(row);
  }
  for (const { betaId, ...attempt } of await readTable<AttemptRow>(ATTEMPT_TABLE)) {
    betasById.get(betaId)?.attempts.push(attempt);
  }
  return [...betasById.values()];
}

async function readAlignment(readTable: TableReader): Promise<PhotoAlignment | null> {
  const [row] = await readTable<AlignmentRow>(ALIGNMENT_TABLE);
  return row
    ? { fromPoints: JSON.parse(row.fromPoints), toPoints: JSON.parse(row.toPoints) }
    : null;
}

export async function readClimb(sql: SqlExecutor, climbId: string): Promise<Climb | null> {
  const [row] = await sql.queryRows<ClimbRow>(
    `SELECT ${CLIMB_COLUMNS.join()} FROM Climb WHERE id = ?`,
    [climbId],
  );
  if (!row) return null;

  const readTable: TableReader = (table) => sql.queryRows(buildSelectSql(table), [climbId]);
  return {
    ...row,
    holds: await readTable<Hold>(HOLD_TABLE),
    protection: await readTable<Protection>(PROTECTION_TABLE),
    labels: await readTable<TextLabel>(LABEL_TABLE),
    media: await readTable<MediaItem>(MEDIA_TABLE),
    betas: await readBetas(readTable),
    photoAlignment: await readAlignment(readTable),
  };
}
