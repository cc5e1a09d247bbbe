import { AppError } from '@/domain/errors';
import type { Climb } from '@/domain/types';
import type { SqlExecutor, SqlValue } from '@/services/SqlExecutor';

import { diffClimb } from './diffClimb';
import {
  buildDeleteSql,
  buildReindexSql,
  buildUpsertSql,
  CLIMB_COLUMNS,
  type ClimbRow,
} from './tables';

const INSERTED_COLUMNS = Object.keys(CLIMB_COLUMNS) as (keyof ClimbRow)[];
// Assigning `id`, even to itself, would make SQLite scan the climb's rows in every child table.
const UPDATED_COLUMNS = INSERTED_COLUMNS.filter((column) => column !== 'id');

const INSERT_CLIMB_SQL = `
  INSERT INTO Climb (${INSERTED_COLUMNS.join()}) VALUES (${INSERTED_COLUMNS.map(() => '?').join()})`;

// An import that replaces a climb keeps its id, and gives it a new mediaDirectory.
const UPDATE_CLIMB_SQL = `
  UPDATE Climb SET ${UPDATED_COLUMNS.map((column) => `${column} = ?`).join()}
  WHERE id = ? AND mediaDirectory = ?`;

function listColumnValues(row: ClimbRow, columns: (keyof ClimbRow)[]): SqlValue[] {
  return columns
    .map((column) => row[column])
    .map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

async function writeChildRows(
  sql: SqlExecutor,
  savedClimb: Climb | undefined,
  climb: Climb,
): Promise<void> {
  async function runBatch(statement: string, rows: object[]): Promise<void> {
    if (rows.length > 0) await sql.runStatement(statement, [climb.id, JSON.stringify(rows)]);
  }

  const changes = diffClimb(savedClimb, climb);
  for (const { table, upsertedRows, reindexedRows } of changes) {
    await runBatch(buildUpsertSql(table), upsertedRows);
    await runBatch(buildReindexSql(table), reindexedRows);
  }
  for (const { table, deletedKeys } of changes.toReversed()) {
    await runBatch(buildDeleteSql(table), deletedKeys);
  }
}

export async function insertClimb(sql: SqlExecutor, climb: Climb): Promise<void> {
  const values = listColumnValues(climb, INSERTED_COLUMNS);
  await sql.runStatement(INSERT_CLIMB_SQL, values);
  await writeChildRows(sql, undefined, climb);
}

/** Writes the rows that differ from `savedClimb`. */
export async function updateClimb(
  sql: SqlExecutor,
  savedClimb: Climb,
  climb: Climb,
): Promise<void> {
  const { id, mediaDirectory } = savedClimb;
  const values = listColumnValues(climb, UPDATED_COLUMNS);
  const rowCount = await sql.runStatement(UPDATE_CLIMB_SQL, [...values, id, mediaDirectory]);
  if (rowCount === 0) {
    throw new AppError('climbNotFound', `climbId ${id} has been deleted or replaced`);
  }
  await writeChildRows(sql, savedClimb, climb);
}
