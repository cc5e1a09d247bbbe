import initializeSqlJs, { type Database } from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlExecutor, SqlValue } from '@/services/SqlExecutor';

const sqlJsPromise = initializeSqlJs();

export interface NodeDatabase extends SqlExecutor {
  connection: Database;
}

/** Real SQLite in memory, optionally starting from the bytes of a database file. */
export async function openNodeDatabase(fileBytes?: Uint8Array): Promise<NodeDatabase> {
  const connection = new (await sqlJsPromise).Database(fileBytes);
  return {
    connection,

    async executeScript(sql) {
      connection.exec(sql);
    },

    async runStatement(sql, parameters) {
      connection.run(sql, parameters);
    },

    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      const [{ columns, values } = { columns: [], values: [] }] = connection.exec(sql, parameters);
      return values.map((rowValues) => {
        const row: Record<string, unknown> = {};
        for (let index = 0; index < columns.length; index += 1) {
          row[columns[index]] = rowValues[index];
        }
        return row as Row;
      });
    },

    // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction.
    async isInTransaction() {
      try {
        connection.exec('BEGIN; ROLLBACK');
        return false;
      } catch (error) {
        if (String(error).includes('within a transaction')) return true;
        throw error;
      }
    },
  };
}
