import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlExecutor } from '../SqlExecutor';

// Opened once: on Android a second open shares the native connection, and garbage collection of
// either object closes it.
let sharedConnection: SQLiteDatabase | undefined;

export async function openDeviceDatabase(): Promise<SqlExecutor> {
  sharedConnection ??= await openDatabaseAsync('chalkline.db');
  const connection = sharedConnection;
  return {
    executeScript: (sql) => connection.execAsync(sql),
    runStatement: async (sql, parameters) => (await connection.runAsync(sql, parameters)).changes,
    queryRows: (sql, parameters) => connection.getAllAsync(sql, parameters),
    isInTransaction: () => connection.isInTransactionAsync(),
  };
}
