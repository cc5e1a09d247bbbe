import { AppError } from '@/domain/errors';
import { summarizeClimb } from '@/domain/summarizeClimb';
import type { Climb } from '@/domain/types';
import type { SqlExecutor, SqlValue } from '@/services/SqlExecutor';

import { buildBatchStatements } from './batchStatements';
import { diffClimb } from './diffClimb';
import { readClimb } from './readClimb';
import { CLIMB_COLUMNS, type ClimbRow } from './tables';

const INSERTED_COLUMNS = Object.keys(CLIMB_COLUMNS) as (keyof ClimbRow)[];
// Assigning `id`, even to itself, would make SQLite scan the climb's rows in every child table.
const UPDATED_COLUMNS = INSERTED_COLUMNS.filter((column) => column !== 'id');

const INSERT_CLIMB_SQL = `
  INSERT INTO Climb (summary, ${INSERTED_COLUMNS.join()})
  VALUES (?, ${INSERTED_COLUMNS.map(() => '?').join()})`;

// An import that replaces a climb keeps its id, and gives it a new mediaDirectory.
const UPDATE_CLIMB_SQL = `
  UPDATE Climb SET summary = ?, ${UPDATED_COLUMNS.map((column) => `${column} = ?`).join()}
  WHERE id = ? AND mediaDirectory = ?`;

function serializeSummary(climb: Climb): string {
  return JSON.stringify(summarizeClimb(climb));
}

/** The summary, then the value of each of `columns`. */
function listColumnValues(climb: Climb, columns: (keyof ClimbRow)[]): SqlValue[] {
  const values = columns
    .map((column) => climb[column])
    .map((value) => (typeof value === 'boolean' ? Number(value) : value));
  return [serializeSummary(climb), ...values];
}

async function writeChildRows(
  sql: SqlExecutor,
  savedClimb: Climb | undefined,
  climb: Climb,
): Promise<void> {
  for (const statement of buildBatchStatements(diffClimb(savedClimb, climb))) {
    await sql.runStatement(statement.sql, [climb.id, statement.json]);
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

/** Derives the summary of every climb from its rows again, as a migration requires. */
export async function rebuildSummaries(sql: SqlExecutor): Promise<void> {
  for (const { id } of await sql.queryRows<{ id: string }>('SELECT id FROM Climb', [])) {
    const climb = await readClimb(sql, id);
    if (!climb) continue;
    await sql.runStatement('UPDATE Climb SET summary = ? WHERE id = ?', [
      serializeSummary(climb),
      id,
    ]);
  }
}
