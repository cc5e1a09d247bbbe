import { type FileReferences, listFilePaths } from '@/domain/climbFiles';
import type { ClimbSummary } from '@/domain/types';

import type { ClimbRepository } from './ClimbRepository';
import type { Database } from './database';
import { readClimb } from './readClimb';
import { type Columns, queryColumns } from './tables';
import { insertClimb, updateClimb } from './writeClimb';

const LIST_CLIMBS_SQL = 'SELECT summary FROM Climb ORDER BY updatedAt DESC';

const FILE_REFERENCE_COLUMNS: Columns<FileReferences> = {
  photoUri: 'scalar',
  detailPhotos: 'json',
  media: 'json',
};

const LIST_FILE_REFERENCES_SQL = `
  SELECT photoUri,
    (SELECT json_group_array(json_object('uri', uri))
      FROM DetailPhoto WHERE climbId = Climb.id) AS detailPhotos,
    (SELECT json_group_array(json_object('kind', kind, 'uri', uri))
      FROM MediaItem WHERE climbId = Climb.id) AS media
  FROM Climb`;

const DATABASE_SIZE_SQL =
  'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size';

const LIST_IDS_BY_ORIGIN_SQL =
  'SELECT id FROM Climb WHERE ? IN (id, originId) ORDER BY updatedAt DESC';

const DELETE_CLIMB_SQL = 'DELETE FROM Climb WHERE id = ?';

export function createSqliteClimbRepository(database: Database): ClimbRepository {
  return {
    listClimbs: () =>
      database.runQueries(async (sql) => {
        const rows = await queryColumns<{ summary: ClimbSummary }>(
          sql,
          { summary: 'json' },
          LIST_CLIMBS_SQL,
          [],
        );
        return rows.map(({ summary }) => summary);
      }),

    loadClimb: (climbId) => database.runQueries((sql) => readClimb(sql, climbId)),

    listIdsByOrigin: (originId) =>
      database.runQueries(async (sql) => {
        const rows = await sql.queryRows<{ id: string }>(LIST_IDS_BY_ORIGIN_SQL, [originId]);
        return rows.map(({ id }) => id);
      }),

    putClimb: (climb) =>
      database.runTransaction(async (sql) => {
        await sql.runStatement(DELETE_CLIMB_SQL, [climb.id]);
        await insertClimb(sql, climb);
      }),

    saveChanges: (savedClimb, climb) =>
      database.runTransaction((sql) => updateClimb(sql, savedClimb, climb)),

    deleteClimb: (climbId) =>
      database.runTransaction((sql) => sql.runStatement(DELETE_CLIMB_SQL, [climbId])),

    listFilePaths: () =>
      database.runQueries(async (sql) => {
        const climbs = await queryColumns<FileReferences>(
          sql,
          FILE_REFERENCE_COLUMNS,
          LIST_FILE_REFERENCES_SQL,
          [],
        );
        return climbs.flatMap(listFilePaths);
      }),

    getDatabaseBytes: () =>
      database.runQueries(async (sql) => {
        const [{ byteCount }] = await sql.queryRows<{ byteCount: number }>(DATABASE_SIZE_SQL, []);
        return byteCount;
      }),
  };
}
