import { listFilePaths } from '@/domain/climbFiles';
import { AppError } from '@/domain/errors';
import { summarizeClimb } from '@/domain/summarizeClimb';
import type { Climb } from '@/domain/types';
import type { ClimbRepository } from '@/storage/ClimbRepository';

export function createMemoryClimbRepository(): ClimbRepository {
  const climbs = new Map<string, Climb>();
  return {
    listClimbs: async () =>
      [...climbs.values()]
        .map(summarizeClimb)
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
    loadClimb: async (climbId) => climbs.get(climbId) ?? null,
    listIdsByOrigin: async (originId) =>
      [...climbs.values()]
        .filter((climb) => [climb.id, climb.originId].includes(originId))
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
        .map(({ id }) => id),
    putClimb: async (climb) => void climbs.set(climb.id, climb),
    async saveChanges({ id, mediaDirectory }, climb) {
      if (climbs.get(id)?.mediaDirectory !== mediaDirectory) {
        throw new AppError('climbNotFound', `climbId ${id} has been deleted or replaced`);
      }
      climbs.set(id, climb);
    },
    deleteClimb: async (climbId) => void climbs.delete(climbId),
    listFilePaths: async () => [...climbs.values()].flatMap(listFilePaths),
    getDatabaseBytes: async () => 0,
  };
}
