import type { AppServices } from '@/services/AppServices';
import { withFile } from '@/services/fileHandles';
import { assertSpaceAvailable, type Checkpoint } from '@/services/longTask';

import type { ArchiveContent } from './readArchive';
import { removeLocation } from './removeLocation';
import type { RenamedFile } from '../rules/climbFiles';
import { readZipEntry } from '../zip/readZipEntry';

export interface StagedArchive extends ArchiveContent {
  /** FileStore path of the app's copy of the file. */
  archivePath: string;
}

/** Writes each file that the archive has to its `newPath`, with no location in it. */
export async function extractFiles(
  services: AppServices,
  { archivePath, mediaEntries }: StagedArchive,
  renamedFiles: RenamedFile[],
  checkpoint: Checkpoint,
): Promise<void> {
  const { files } = services;
  const presentFiles = renamedFiles.flatMap((file) => {
    const entry = mediaEntries.get(file.path);
    return entry ? [{ ...file, entry }] : [];
  });
  const totalBytes = presentFiles.reduce((total, { entry }) => total + entry.size, 0);
  await assertSpaceAvailable(files, totalBytes);

  let writtenBytes = 0;
  await withFile(files.openForReading(archivePath), async (archive) => {
    for (const { entry, kind, newPath } of presentFiles) {
      await withFile(files.openForWriting(newPath), (output) =>
        readZipEntry(archive, entry, async (offset, chunk) => {
          await output.write(offset, chunk);
          writtenBytes += chunk.length;
          await checkpoint(writtenBytes / Math.max(totalBytes, 1));
        }),
      );
      await removeLocation(services, { kind, path: newPath });
    }
  });
}
