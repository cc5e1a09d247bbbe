import { AppError } from '@/domain/errors';
import type { Climb, ClimbSummary } from '@/domain/types';

/** Every write is one transaction. */
export interface ClimbRepository {
  /** Most recently edited first. */
  listClimbs(): Promise<ClimbSummary[]>;
  loadClimb(climbId: string): Promise<Climb | null>;
  /** The climb with the id `originId` and its duplicates, most recently edited first. */
  listIdsByOrigin(originId: string): Promise<string[]>;
  /** Stores the whole climb, replacing any climb that has its id. */
  putClimb(climb: Climb): Promise<void>;
  /**
   * Writes what differs between `savedClimb`, which is the stored state, and `climb`. Rejects if
   * the climb has since been deleted or replaced.
   */
  saveChanges(savedClimb: Climb, climb: Climb): Promise<void>;
  deleteClimb(climbId: string): Promise<void>;
  /** The FileStore paths that the rows of all climbs refer to. */
  listFilePaths(): Promise<string[]>;
  getDatabaseBytes(): Promise<number>;
}

export async function loadExistingClimb(
  repository: ClimbRepository,
  climbId: string,
): Promise<Climb> {
  const climb = await repository.loadClimb(climbId);
  if (!climb) throw new AppError('climbNotFound', `climbId ${climbId} is not stored`);
  return climb;
}
