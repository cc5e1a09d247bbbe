// A statement's parameters are the climb id and its `json`, so that a table takes one native call.
// The JSON has rows as arrays, by the id of their parent: SQLite has to copy and parse all of it.

import type { ListChanges, TableChanges } from './diffClimb';
import { UPSERT_LIMBS_SQL } from './limbRows';
import { LIMB_TABLE, type Table } from './tables';

export interface BatchStatement {
  sql: string;
  json: string;
}

const JSON_ROWS = 'json_each(?2) AS list, json_each(list.value) AS row';

function buildStatement(
  sql: string,
  lists: ListChanges[],
  listRows: (list: ListChanges) => object,
): BatchStatement {
  const members = lists.map(
    (list) => `${JSON.stringify(list.parentId)}:${JSON.stringify(listRows(list))}`,
  );
  return { sql, json: `{${members.join()}}` };
}

/** SQLite reads an element past the end as NULL. */
function listValues(row: object, fields: string[]): unknown[] {
  const values = fields.map((field) => Reflect.get(row, field) ?? null);
  while (values.at(-1) === null) values.pop();
  return values;
}

/** A path is faster than an integer, from which SQLite would build one for each row. */
function listExpressions(columns: string[], { parentColumn }: Table): string[] {
  const rowColumns = columns.filter((column) => column !== parentColumn);
  return columns.map((column) =>
    column === parentColumn ? 'list.key' : `row.value ->> '$[${rowColumns.indexOf(column)}]'`,
  );
}

function listFields(columns: string[], { parentColumn, indexColumn }: Table): string[] {
  return columns
    .filter((column) => column !== parentColumn)
    .map((column) => (column === indexColumn ? 'index' : column));
}

/** INSERT OR REPLACE would delete the old row first and cascade to its children. */
function buildUpsert(table: Table, lists: ListChanges[]): BatchStatement {
  if (table === LIMB_TABLE) {
    return buildStatement(
      UPSERT_LIMBS_SQL,
      lists,
      ({ upsertedRows: [packedLimbs] }) => packedLimbs,
    );
  }
  const { name, keyColumns, valueColumns, indexColumn } = table;
  const updatedColumns = indexColumn ? [indexColumn, ...valueColumns] : valueColumns;
  const columns = [...keyColumns, ...updatedColumns];
  const fields = listFields(columns, table);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  const sql = `
    INSERT INTO ${name} (climbId, ${columns.map((column) => `"${column}"`).join()})
    SELECT ?1, ${listExpressions(columns, table).join()} FROM ${JSON_ROWS} WHERE true
    ON CONFLICT DO UPDATE SET ${updatedColumns.map((column) => `"${column}" = excluded."${column}"`).join()}`;
  return buildStatement(sql, lists, ({ upsertedRows }) =>
    upsertedRows.map((row) => listValues(row, fields)),
  );
}

/** It selects rows by their saved index, so it runs before the table's upsert. */
function buildShift(
  { name, indexColumn, parentColumn = 'climbId' }: Table,
  lists: ListChanges[],
): BatchStatement {
  const sql = `
    WITH shift (parentId, firstIndex, lastIndex, distance) AS MATERIALIZED (
      SELECT list.key, row.value ->> 0, row.value ->> 1, row.value ->> 2 FROM ${JSON_ROWS})
    UPDATE ${name} SET "${indexColumn}" = "${indexColumn}" + distance FROM shift
    WHERE climbId = ?1 AND ${parentColumn} = parentId AND "${indexColumn}" BETWEEN firstIndex AND lastIndex`;
  return buildStatement(sql, lists, ({ shifts }) =>
    shifts.map(({ firstIndex, lastIndex, distance }) => [firstIndex, lastIndex, distance]),
  );
}

function buildDelete(table: Table, lists: ListChanges[]): BatchStatement {
  const { name, keyColumns } = table;
  const fields = listFields(keyColumns, table);
  const sql = `
    DELETE FROM ${name} WHERE (${['climbId', ...keyColumns].join()})
    IN (SELECT ${['?1', ...listExpressions(keyColumns, table)].join()} FROM ${JSON_ROWS})`;
  return buildStatement(sql, lists, ({ deletedKeys }) =>
    deletedKeys.map((key) => listValues(key, fields)),
  );
}

/** In the order in which they have to run, given each table after those it refers to. */
export function buildBatchStatements(changes: TableChanges[]): BatchStatement[] {
  const writes: BatchStatement[] = [];
  const deletions: BatchStatement[] = [];
  for (const { table, lists } of changes) {
    const shiftedLists = lists.filter(({ shifts }) => shifts.length > 0);
    const upsertedLists = lists.filter(({ upsertedRows }) => upsertedRows.length > 0);
    const shortenedLists = lists.filter(({ deletedKeys }) => deletedKeys.length > 0);
    if (shiftedLists.length > 0) writes.push(buildShift(table, shiftedLists));
    if (upsertedLists.length > 0) writes.push(buildUpsert(table, upsertedLists));
    if (shortenedLists.length > 0) deletions.unshift(buildDelete(table, shortenedLists));
  }
  return [...writes, ...deletions];
}
