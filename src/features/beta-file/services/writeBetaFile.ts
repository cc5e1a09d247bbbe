import { listFilePaths } from '@/domain/climbFiles';
import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { Climb } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { openBytes, withFile } from '@/services/fileHandles';
import type { FileStore } from '@/services/FileStore';
import { assertSpaceAvailable, createCheckpoint, type TaskContext } from '@/services/longTask';
import { toFileName, writeOutputFile } from '@/storage/outputFiles';

import { getExtension, renameClimbFiles } from '../rules/climbFiles';
import { MANIFEST_NAME, MAX_MANIFEST_BYTES } from '../rules/manifestSchema';
import { type FilePurpose, serializeManifest } from '../rules/serializeManifest';
import {
  type FileContent,
  getZipSize,
  MAX_ZIP_BYTES,
  writeZip,
  type ZipSource,
} from '../zip/writeZip';

export interface BetaFilePlan {
  fileName: string;
  sources: ZipSource[];
  /** The exact size of the file. */
  byteCount: number;
  isTooLarge: boolean;
}

/** By path. A missing file has no entry. */
export async function getStoredContents(
  files: FileStore,
  climb: Climb,
): Promise<Map<string, FileContent>> {
  const contents = new Map<string, FileContent>();
  for (const path of listFilePaths(climb)) {
    const size = await files.getSize(path);
    if (size !== null) contents.set(path, { size, openFile: () => files.openForReading(path) });
  }
  return contents;
}

/** A file that `contents` lacks keeps its row, and is a placeholder for the recipient too. */
export function planBetaFile(
  climb: Climb,
  contents: Map<string, FileContent>,
  purpose: FilePurpose,
): BetaFilePlan {
  const { renamedClimb, renamedFiles } = renameClimbFiles(climb, (file, index) => {
    const baseName = file.path === climb.photoUri ? 'wall' : `${file.kind}-${index}`;
    return `media/${baseName}.${getExtension(file)}`;
  });
  const manifest = serializeManifest(renamedClimb, purpose);
  const sources: ZipSource[] = [
    { name: MANIFEST_NAME, size: manifest.length, openFile: () => openBytes(manifest) },
  ];
  for (const { path, newPath } of renamedFiles) {
    const content = contents.get(path);
    if (content) sources.push({ name: newPath, ...content });
  }

  const byteCount = getZipSize(sources);
  return {
    fileName: toFileName(climb.name, 'beta'),
    sources,
    byteCount,
    isTooLarge:
      byteCount > MAX_ZIP_BYTES ||
      manifest.length > MAX_MANIFEST_BYTES ||
      climb.media.length > LIMITS.mediaCount,
  };
}

export async function planBackup(files: FileStore, climb: Climb): Promise<BetaFilePlan> {
  return planBetaFile(climb, await getStoredContents(files, climb), 'backup');
}

/** Writes the file to the staging directory and returns its path. */
export async function writeBetaFile(
  services: AppServices,
  { fileName, sources, byteCount, isTooLarge }: BetaFilePlan,
  context: TaskContext,
): Promise<string> {
  if (isTooLarge) {
    throw new AppError(
      'climbTooLarge',
      `${fileName} with byteCount ${byteCount} could not be read back`,
    );
  }
  await assertSpaceAvailable(services.files, byteCount);
  return writeOutputFile(services, fileName, (path) =>
    withFile(services.files.openForWriting(path), (output) =>
      writeZip(output, sources, createCheckpoint(context)),
    ),
  );
}
