import type { Beta, Climb, Limb, LimbPosition, Move } from '@/domain/types';
import type { SqlExecutor } from '@/services/SqlExecutor';

import {
  ALIGNMENT_TABLE,
  ATTEMPT_TABLE,
  BETA_TABLE,
  CLIMB_COLUMNS,
  type ClimbRow,
  DETAIL_PHOTO_TABLE,
  HOLD_TABLE,
  LABEL_TABLE,
  LIMB_TABLE,
  type LimbRow,
  MEDIA_TABLE,
  MOVE_TABLE,
  PROTECTION_TABLE,
  queryColumns,
} from './tables';

const SELECT_CLIMB_SQL = `SELECT ${Object.keys(CLIMB_COLUMNS).join()} FROM Climb WHERE id = ?`;

/** One string loads much faster than 16,000 rows. SQLite's JSON would round a free point's numbers. */
const SELECT_HOLD_POSITIONS_SQL = `
  SELECT json_group_array(json_array(moveId, limb, holdId)) AS json
  FROM LimbPosition WHERE climbId = ? AND state = 'onHold'`;

function toPositionOffHold(row: LimbRow): LimbPosition {
  if (row.state === 'freePoint') return { state: 'freePoint', x: row.x, y: row.y };
  return { state: 'released' };
}

/** A rest pattern would take several times as long, for up to 4,000 rows. */
function toMoveWithoutLimbs(row: Omit<Move, 'limbs'>): Move {
  return {
    id: row.id,
    limbs: {},
    technique: row.technique,
    note: row.note,
    sectionName: row.sectionName,
    protectionId: row.protectionId,
    videoTimeMs: row.videoTimeMs,
    videoRect: row.videoRect,
    joints: row.joints,
    needsReview: row.needsReview,
  };
}

async function readBetas(sql: SqlExecutor, climbId: string): Promise<Beta[]> {
  const betasById = new Map<string, Beta>();
  for (const row of await BETA_TABLE.readRows(sql, climbId)) {
    betasById.set(row.id, { ...row, moves: [] });
  }

  const movesById = new Map<string, Move>();
  for (const row of await MOVE_TABLE.readRows(sql, climbId)) {
    const move = toMoveWithoutLimbs(row);
    movesById.set(move.id, move);
    betasById.get(row.betaId)?.moves.push(move);
  }
  const [{ json }] = await sql.queryRows<{ json: string }>(SELECT_HOLD_POSITIONS_SQL, [climbId]);
  const holdPositions: [moveId: string, limb: Limb, holdId: string][] = JSON.parse(json);
  // Sharing one position for each hold makes a search through every move touch far less memory.
  const positionsByHoldId = new Map<string, LimbPosition>();
  // An array pattern would create an iterator for each row.
  for (const { 0: moveId, 1: limb, 2: holdId } of holdPositions) {
    if (!positionsByHoldId.has(holdId)) positionsByHoldId.set(holdId, { state: 'onHold', holdId });
    const move = movesById.get(moveId);
    if (move) move.limbs[limb] = positionsByHoldId.get(holdId);
  }
  for (const row of await LIMB_TABLE.readRows(sql, climbId, "state != 'onHold'")) {
    const move = movesById.get(row.moveId);
    if (move) move.limbs[row.limb] = toPositionOffHold(row);
  }
  return [...betasById.values()];
}

export async function readClimb(sql: SqlExecutor, climbId: string): Promise<Climb | null> {
  const [row] = await queryColumns<ClimbRow>(sql, CLIMB_COLUMNS, SELECT_CLIMB_SQL, [climbId]);
  if (!row) return null;

  return {
    ...row,
    holds: await HOLD_TABLE.readRows(sql, climbId),
    protection: await PROTECTION_TABLE.readRows(sql, climbId),
    labels: await LABEL_TABLE.readRows(sql, climbId),
    detailPhotos: await DETAIL_PHOTO_TABLE.readRows(sql, climbId),
    media: await MEDIA_TABLE.readRows(sql, climbId),
    betas: await readBetas(sql, climbId),
    attempts: await ATTEMPT_TABLE.readRows(sql, climbId),
    photoAlignment: (await ALIGNMENT_TABLE.readRows(sql, climbId)).at(0) ?? null,
  };
}
