import { AppError } from '@/domain/errors';
import { createTaskQueue } from '@/domain/taskQueue';
import type { SqlExecutor } from '@/services/SqlExecutor';

import { MIGRATIONS } from './migrations';
import { rebuildSummaries } from './writeClimb';

type DatabaseTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/** Runs tasks one at a time, since statements on one connection would share a transaction. */
export interface Database {
  runQueries<Result>(task: DatabaseTask<Result>): Promise<Result>;
  runTransaction(task: DatabaseTask<unknown>): Promise<void>;
}

async function runInTransaction(sql: SqlExecutor, task: DatabaseTask<unknown>): Promise<void> {
  try {
    await sql.executeScript('BEGIN');
    await task(sql);
    await sql.executeScript('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second ROLLBACK would hide the cause.
    if (await sql.isInTransaction()) await sql.executeScript('ROLLBACK');
    throw error;
  }
}

/**
 * Configures the connection and migrates the schema. A newer schema is left untouched. For a new
 * database, `onCreate` runs in the transaction that creates the schema.
 */
export async function initializeDatabase(
  sql: SqlExecutor,
  onCreate?: () => Promise<void>,
): Promise<Database> {
  const [{ user_version: version }] = await sql.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }

  await sql.executeScript('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;');
  if (version < MIGRATIONS.length) {
    const script = `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`;
    await runInTransaction(sql, async () => {
      await sql.executeScript(script);
      if (version === 0) await onCreate?.();
      else await rebuildSummaries(sql);
    });
  }

  const enqueueTask = createTaskQueue();
  return {
    runQueries: (task) => enqueueTask(() => task(sql)),
    runTransaction: (task) => enqueueTask(() => runInTransaction(sql, task)),
  };
}
