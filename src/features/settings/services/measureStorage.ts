import { createCheckpoint, type TaskContext } from '@/services/longTask';
import type { AppRuntime } from '@/store/appRuntime';

const DATABASE_SIZE_SQL =
  'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size';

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
  const sql = await services.openDatabase();
  const [database] = await sql.queryRows<{ byteCount: number }>(DATABASE_SIZE_SQL, []);

  const checkpoint = createCheckpoint(context);
  let usedBytes = database.byteCount;
  for (const path of new Set(await repository.listFilePaths())) {
    usedBytes += (await files.getSize(path)) ?? 0;
    await checkpoint(0);
  }
  return { usedBytes, availableBytes: await files.getAvailableBytes() };
}
