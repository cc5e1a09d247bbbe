import type { Climb } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { openBytes, withFile } from '@/services/fileHandles';
import type { FileStore } from '@/services/FileStore';
import { assertSpaceAvailable, createCheckpoint, type TaskContext } from '@/services/longTask';
import { toFileName, writeOutputFile } from '@/storage/outputFiles';

import { getExtension, renameClimbFiles } from '../rules/climbFiles';
import { MANIFEST_NAME, MAX_MANIFEST_BYTES } from '../rules/manifestSchema';
import { type FilePurpose, serializeManifest } from '../rules/serializeManifest';
import { getZipSize, MAX_ZIP_BYTES, writeZip, type ZipSource } from '../zip/writeZip';

export interface BetaFilePlan {
  fileName: string;
  sources: ZipSource[];
  /** The exact size of the file. */
  byteCount: number;
  isTooLarge: boolean;
}

/** A file that the climb lacks keeps its row, and is a placeholder for the recipient too. */
export async function planBetaFile(
  files: FileStore,
  climb: Climb,
  purpose: FilePurpose,
): Promise<BetaFilePlan> {
  const { renamedClimb, renamedFiles } = renameClimbFiles(climb, (file, index) => {
    const baseName = file.path === climb.photoUri ? 'wall' : `${file.kind}-${index}`;
    return `media/${baseName}.${getExtension(file)}`;
  });
  const manifest = serializeManifest(renamedClimb, purpose);
  const sources: ZipSource[] = [
    { name: MANIFEST_NAME, size: manifest.length, openFile: () => openBytes(manifest) },
  ];
  for (const { path, newPath } of renamedFiles) {
    const size = await files.getSize(path);
    if (size === null) continue;
    sources.push({ name: newPath, size, openFile: () => files.openForReading(path) });
  }

  const byteCount = getZipSize(sources);
  return {
    fileName: toFileName(climb.name, 'beta'),
    sources,
    byteCount,
    isTooLarge: byteCount > MAX_ZIP_BYTES || manifest.length > MAX_MANIFEST_BYTES,
  };
}

/** Writes the file to the staging directory and returns its path. */
export async function writeBetaFile(
  services: AppServices,
  { fileName, sources, byteCount, isTooLarge }: BetaFilePlan,
  context: TaskContext,
): Promise<string> {
  if (isTooLarge) throw new Error(`${fileName} with byteCount ${byteCount} could not be read back`);
  await assertSpaceAvailable(services.files, byteCount);
  return writeOutputFile(services, fileName, (path) =>
    withFile(services.files.openForWriting(path), (output) =>
      writeZip(output, sources, createCheckpoint(context)),
    ),
  );
}
