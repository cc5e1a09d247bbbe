export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
}
