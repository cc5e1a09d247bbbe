import { createCheckpoint, type TaskContext } from '@/services/longTask';
import type { AppRuntime } from '@/store/appRuntime';

export interface StorageUsage {
  /** The database and every climb's files. The cache does not count. */
  usedBytes: number;
  availableBytes: number | null;
}

export async function measureStorage(
  { services, repository }: AppRuntime,
  context: TaskContext,
): Promise<StorageUsage> {
  const { files } = services;
  const checkpoint = createCheckpoint(context);
  let usedBytes = await repository.getDatabaseBytes();
  for (const path of new Set(await repository.listFilePaths())) {
    usedBytes += (await files.getSize(path)) ?? 0;
    await checkpoint(0);
  }
  return { usedBytes, availableBytes: await files.getAvailableBytes() };
}
