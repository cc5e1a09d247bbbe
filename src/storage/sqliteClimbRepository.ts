import type { ClimbSummary } from '@/domain/types';

import type { ClimbRepository } from './ClimbRepository';
import type { Database } from './database';
import { readClimb } from './readClimb';
import { insertClimb, updateClimb } from './writeClimb';

const LIST_CLIMBS_SQL = `
  SELECT id, name, discipline, grade, location, photoUri, mediaDirectory, updatedAt,
    (SELECT count(*) FROM Beta WHERE climbId = Climb.id) AS betaCount
  FROM Climb ORDER BY updatedAt DESC`;

const LIST_FILE_PATHS_SQL = `
  SELECT photoUri AS path FROM Climb WHERE photoUri IS NOT NULL
  UNION ALL SELECT uri FROM MediaItem WHERE kind <> 'link'`;

const DELETE_CLIMB_SQL = 'DELETE FROM Climb WHERE id = ?';

export function createSqliteClimbRepository(database: Database): ClimbRepository {
  return {
    listClimbs: () =>
      database.runQueries((sql) => sql.queryRows<ClimbSummary>(LIST_CLIMBS_SQL, [])),

    loadClimb: (climbId) => database.runQueries((sql) => readClimb(sql, climbId)),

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
        const rows = await sql.queryRows<{ path: string }>(LIST_FILE_PATHS_SQL, []);
        return rows.map(({ path }) => path);
      }),
  };
}
