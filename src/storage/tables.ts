import type {
  Attempt,
  Beta,
  Climb,
  DetailPhoto,
  Hold,
  Limb,
  LimbPosition,
  MediaItem,
  Move,
  PhotoAlignment,
  Protection,
  TextLabel,
} from '@/domain/types';
import type { SqlExecutor, SqlValue } from '@/services/SqlExecutor';

/** A boolean is stored as 0 or 1, and an object or array as JSON text. */
type Encoding<Value> = Value extends boolean ? 'boolean' : Value extends object ? 'json' : 'scalar';

type FieldName<Row> = Row extends unknown ? keyof Row : never;
type FieldValue<Row, Name> = Row extends unknown ? Row[Name & keyof Row] : never;

/** Requires a column for every field of `Row`, so a field that is not saved fails to compile. */
export type Columns<Row> = {
  [Name in FieldName<Row>]: Encoding<NonNullable<FieldValue<Row, Name>>>;
};

/** A table whose rows belong to a climb. `climbId` is implied in both column lists. */
export interface Table {
  name: string;
  keyColumns: string[];
  valueColumns: string[];
  /** Holds a row's index in its list. */
  indexColumn?: string;
  /** Refers to the row that owns a row's list, unless that is the climb. */
  parentColumn?: string;
}

export interface TypedTable<Row> extends Table {
  /** `condition` is a constant SQL expression that selects the rows. */
  readRows: (sql: SqlExecutor, climbId: string, condition?: string) => Promise<Row[]>;
}

/** Runs a query that selects `columns`, and decodes their booleans and JSON. */
export async function queryColumns<Row>(
  sql: SqlExecutor,
  columns: Columns<Row>,
  query: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const rows = await sql.queryRows<Row & Record<string, unknown>>(query, parameters);
  for (const [name, encoding] of Object.entries(columns)) {
    if (encoding === 'scalar') continue;
    rows.forEach((row: Record<string, unknown>) => {
      const value = row[name];
      if (encoding === 'boolean') row[name] = value === 1;
      else if (typeof value === 'string') row[name] = JSON.parse(value);
    });
  }
  return rows;
}

function defineTable<Row>(
  name: string,
  columns: Columns<Row>,
  { keyColumns, indexColumn, parentColumn }: Omit<Table, 'name' | 'valueColumns'> = {
    keyColumns: ['id'],
    indexColumn: 'index',
  },
): TypedTable<Row> {
  const columnNames = Object.keys(columns);
  const ordering = indexColumn ? `ORDER BY "${indexColumn}"` : '';
  const query = `SELECT ${columnNames.join()} FROM ${name} WHERE climbId = ?`;
  return {
    name,
    keyColumns,
    valueColumns: columnNames.filter((column) => !keyColumns.includes(column)),
    indexColumn,
    parentColumn,
    readRows: (sql, climbId, condition = 'true') =>
      queryColumns<Row>(sql, columns, `${query} AND ${condition} ${ordering}`, [climbId]),
  };
}

type ChildField =
  | 'holds'
  | 'protection'
  | 'labels'
  | 'detailPhotos'
  | 'betas'
  | 'attempts'
  | 'media'
  | 'photoAlignment';

export type ClimbRow = Omit<Climb, ChildField>;
export type LimbRow = LimbPosition & { moveId: string; limb: Limb };

export const CLIMB_COLUMNS: Columns<ClimbRow> = {
  id: 'scalar',
  name: 'scalar',
  discipline: 'scalar',
  grade: 'scalar',
  location: 'scalar',
  canvasType: 'scalar',
  photoUri: 'scalar',
  photoWidth: 'scalar',
  photoHeight: 'scalar',
  mediaDirectory: 'scalar',
  originId: 'scalar',
  isArchived: 'boolean',
  approachNotes: 'scalar',
  conditionsNotes: 'scalar',
  skeletonScale: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
};

export const HOLD_TABLE = defineTable<Hold>('Hold', {
  id: 'scalar',
  type: 'scalar',
  role: 'scalar',
  x: 'scalar',
  y: 'scalar',
  size: 'scalar',
  rotation: 'scalar',
  label: 'scalar',
});
export const PROTECTION_TABLE = defineTable<Protection>('Protection', {
  id: 'scalar',
  kind: 'scalar',
  x: 'scalar',
  y: 'scalar',
  note: 'scalar',
});
export const LABEL_TABLE = defineTable<TextLabel>('TextLabel', {
  id: 'scalar',
  text: 'scalar',
  x: 'scalar',
  y: 'scalar',
  fontSize: 'scalar',
});
export const DETAIL_PHOTO_TABLE = defineTable<DetailPhoto>('DetailPhoto', {
  id: 'scalar',
  uri: 'scalar',
  width: 'scalar',
  height: 'scalar',
  corners: 'json',
});
export const BETA_TABLE = defineTable<Omit<Beta, 'moves'>>(
  'Beta',
  {
    id: 'scalar',
    name: 'scalar',
    videoId: 'scalar',
    createdAt: 'scalar',
    updatedAt: 'scalar',
  },
  { keyColumns: ['id'], indexColumn: 'order' },
);
export const MOVE_TABLE = defineTable<Omit<Move, 'limbs'> & { betaId: string }>(
  'Move',
  {
    id: 'scalar',
    betaId: 'scalar',
    note: 'scalar',
    needsReview: 'boolean',
    // A statement omits a row's trailing nulls, so the optional columns come last.
    technique: 'scalar',
    sectionName: 'scalar',
    protectionId: 'scalar',
    videoTimeMs: 'scalar',
    videoRect: 'json',
    joints: 'json',
  },
  { keyColumns: ['id'], indexColumn: 'index', parentColumn: 'betaId' },
);
export const ATTEMPT_TABLE = defineTable<Attempt>('Attempt', {
  id: 'scalar',
  betaId: 'scalar',
  outcome: 'scalar',
  startMoveId: 'scalar',
  moveId: 'scalar',
  startPoint: 'json',
  fallPoint: 'json',
  note: 'scalar',
  createdAt: 'scalar',
});
export const MEDIA_TABLE = defineTable<MediaItem>('MediaItem', {
  id: 'scalar',
  ownerType: 'scalar',
  ownerId: 'scalar',
  kind: 'scalar',
  uri: 'scalar',
  durationMs: 'scalar',
  title: 'scalar',
  createdAt: 'scalar',
});
/** UPSERT_LIMBS_SQL writes its rows, so a new column goes there too. */
export const LIMB_TABLE = defineTable<LimbRow>(
  'LimbPosition',
  {
    moveId: 'scalar',
    limb: 'scalar',
    state: 'scalar',
    holdId: 'scalar',
    x: 'scalar',
    y: 'scalar',
  },
  { keyColumns: ['moveId', 'limb'], parentColumn: 'moveId' },
);
export const ALIGNMENT_TABLE = defineTable<PhotoAlignment>(
  'PhotoAlignment',
  { fromPoints: 'json', toPoints: 'json' },
  { keyColumns: [] },
);
