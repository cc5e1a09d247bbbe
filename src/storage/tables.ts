/** A table whose rows belong to a climb. `climbId` is implied in both column lists. */
export interface Table {
  name: string;
  keyColumns: string[];
  valueColumns: string[];
  /** Holds a row's index in its list. */
  indexColumn?: string;
}

function defineListTable(name: string, valueColumns: string[], indexColumn = 'index'): Table {
  return { name, keyColumns: ['id'], valueColumns, indexColumn };
}

export const CLIMB_COLUMNS = [
  'id',
  'name',
  'discipline',
  'grade',
  'location',
  'canvasType',
  'photoUri',
  'photoWidth',
  'photoHeight',
  'mediaDirectory',
  'approachNotes',
  'conditionsNotes',
  'skeletonScale',
  'createdAt',
  'updatedAt',
] as const;

export const HOLD_TABLE = defineListTable('Hold', ['type', 'x', 'y', 'size', 'rotation', 'label']);
export const PROTECTION_TABLE = defineListTable('Protection', ['kind', 'x', 'y', 'note']);
export const LABEL_TABLE = defineListTable('TextLabel', ['text', 'x', 'y', 'fontSize']);
export const BETA_TABLE = defineListTable('Beta', ['name', 'createdAt', 'updatedAt'], 'order');
export const MOVE_TABLE = defineListTable('Move', [
  'betaId',
  'technique',
  'note',
  'sectionName',
  'protectionId',
]);
export const ATTEMPT_TABLE = defineListTable('Attempt', [
  'betaId',
  'outcome',
  'moveId',
  'deletedMoveIndex',
  'note',
  'createdAt',
]);
export const MEDIA_TABLE = defineListTable('MediaItem', [
  'ownerType',
  'ownerId',
  'kind',
  'uri',
  'durationMs',
  'title',
  'createdAt',
]);
export const LIMB_TABLE: Table = {
  name: 'LimbPosition',
  keyColumns: ['moveId', 'limb'],
  valueColumns: ['state', 'holdId', 'x', 'y'],
};
export const ALIGNMENT_TABLE: Table = {
  name: 'PhotoAlignment',
  keyColumns: [],
  valueColumns: ['fromPoints', 'toPoints'],
};

function listJsonFields(columns: string[]): string {
  return columns.map((column) => `value ->> '${column}'`).join();
}

/** Parameter: the climb id. */
export function buildSelectSql({ name, keyColumns, valueColumns, indexColumn }: Table): string {
  const ordering = indexColumn ? `ORDER BY "${indexColumn}"` : '';
  return `SELECT ${[...keyColumns, ...valueColumns].join()} FROM ${name} WHERE climbId = ? ${ordering}`;
}

/**
 * Parameters: the climb id and a JSON array of rows, so that a table takes one native call.
 * INSERT OR REPLACE would delete the old row first and cascade to its children.
 */
export function buildUpsertSql({ name, keyColumns, valueColumns, indexColumn }: Table): string {
  const updatedColumns = indexColumn ? [...valueColumns, `"${indexColumn}"`] : valueColumns;
  const updatedFields = indexColumn ? [...valueColumns, 'index'] : valueColumns;
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  return `
    INSERT INTO ${name} (climbId, ${[...keyColumns, ...updatedColumns].join()})
    SELECT ?1, ${listJsonFields([...keyColumns, ...updatedFields])} FROM json_each(?2) WHERE true
    ON CONFLICT DO UPDATE SET ${updatedColumns.map((column) => `${column} = excluded.${column}`).join()}`;
}

/** Parameters: the climb id and a JSON array of [id, index] pairs. */
export function buildReindexSql({ name, indexColumn }: Table): string {
  return `
    WITH pair AS MATERIALIZED (SELECT value ->> 0 AS rowId, value ->> 1 AS rowIndex FROM json_each(?2))
    UPDATE ${name} SET "${indexColumn}" = rowIndex FROM pair WHERE climbId = ?1 AND id = pair.rowId`;
}

/** Parameters: the climb id and a JSON array of row keys. */
export function buildDeleteSql({ name, keyColumns }: Table): string {
  const keyValues = ['?1', ...keyColumns.map((column) => listJsonFields([column]))];
  return `
    DELETE FROM ${name}
    WHERE (${['climbId', ...keyColumns].join()}) IN (SELECT ${keyValues.join()} FROM json_each(?2))`;
}
