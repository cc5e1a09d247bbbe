import initializeSqlJs, { type Database } from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlExecutor, SqlValue } from '@/services/SqlExecutor';

const sqlJsPromise = initializeSqlJs();

export interface NodeDatabase extends SqlExecutor {
  /** The bytes of the database file, or undefined while a transaction is open. */
  exportUnlessInTransaction(): Uint8Array | undefined;
}

// sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction.
function isInTransaction(connection: Database): boolean {
  try {
    connection.exec('BEGIN; ROLLBACK');
    return false;
  } catch (error) {
    if (String(error).includes('within a transaction')) return true;
    throw error;
  }
}

/** Real SQLite in memory, optionally starting from the bytes of a database file. */
export async function openNodeDatabase(fileBytes?: Uint8Array): Promise<NodeDatabase> {
  const connection = new (await sqlJsPromise).Database(fileBytes);
  // expo-sqlite is compiled with this default, where sql.js journals a statement in a file.
  connection.exec('PRAGMA temp_store = MEMORY');
  return {
    isInTransaction: async () => isInTransaction(connection),

    exportUnlessInTransaction() {
      if (isInTransaction(connection)) return undefined;
      const bytes = connection.export();
      // export() reopens the connection, which resets its pragmas.
      connection.exec('PRAGMA foreign_keys = ON');
      return bytes;
    },

    async executeScript(sql) {
      connection.exec(sql);
    },

    async runStatement(sql, parameters) {
      return connection.run(sql, parameters).getRowsModified();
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
  };
}
