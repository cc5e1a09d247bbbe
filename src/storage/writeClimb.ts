import type { Climb } from '@/domain/types';
import type { SqlExecutor } from '@/services/SqlExecutor';

import { diffClimb } from './diffClimb';
import { buildDeleteSql, buildReindexSql, buildUpsertSql, CLIMB_COLUMNS } from './tables';

// Assigning `id`, even to itself, would make SQLite scan the climb's rows in every child table.
const UPDATED_COLUMNS = CLIMB_COLUMNS.filter((column) => column !== 'id');

const UPSERT_CLIMB_SQL = `
  INSERT INTO Climb (${CLIMB_COLUMNS.join()}) VALUES (${CLIMB_COLUMNS.map(() => '?').join()})
  ON CONFLICT DO UPDATE SET ${UPDATED_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`;

/** Writes the rows that differ from `savedClimb`; all of them if it is undefined. */
export async function writeClimb(
  sql: SqlExecutor,
  savedClimb: Climb | undefined,
  climb: Climb,
): Promise<void> {
  await sql.runStatement(
    UPSERT_CLIMB_SQL,
    CLIMB_COLUMNS.map((column) => climb[column]),
  );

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
