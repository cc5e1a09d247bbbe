import { listFilePaths } from '@/domain/climbFiles';
import { AppError } from '@/domain/errors';
import type { Climb } from '@/domain/types';
import type { ClimbRepository } from '@/storage/ClimbRepository';

function toSummary({
  id,
  name,
  discipline,
  grade,
  location,
  photoUri,
  mediaDirectory,
  isArchived,
  updatedAt,
  betas,
}: Climb) {
  return {
    id,
    name,
    discipline,
    grade,
    location,
    photoUri,
    mediaDirectory,
    isArchived,
    updatedAt,
    betaCount: betas.length,
  };
}

export function createMemoryClimbRepository(): ClimbRepository {
  const climbs = new Map<string, Climb>();
  return {
    listClimbs: async () =>
      [...climbs.values()].map(toSummary).sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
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
