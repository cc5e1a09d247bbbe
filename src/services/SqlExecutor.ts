export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  /** Resolves to the number of rows that the statement changed. */
  runStatement(sql: string, parameters: SqlValue[]): Promise<number>;
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
}
