import { listClimbFiles } from '@/domain/climbFiles';
import { unlinkMissingVideos } from '@/domain/edits/video';
import { MAX_VIDEO_BYTES } from '@/domain/limits';
import type { Climb } from '@/domain/types';
import type { FileReadHandle } from '@/services/FileStore';
import type { Checkpoint } from '@/services/longTask';

import { BetaFileError } from '../rules/BetaFileError';
import { deserializeClimb } from '../rules/deserializeClimb';
import { indexEntries } from '../rules/indexEntries';
import { MAX_MANIFEST_BYTES } from '../rules/manifestSchema';
import { parseManifest } from '../rules/parseManifest';
import { readZipDirectory, type ZipEntry } from '../zip/readZipDirectory';
import { readDataOffset, readZipEntry } from '../zip/readZipEntry';

export interface ArchiveContent {
  /** Its file paths are the manifest's, and must never reach the FileStore. */
  climb: Climb;
  /** By the manifest's path. A missing file has no entry. */
  mediaEntries: Map<string, ZipEntry>;
  /** The size of the manifest and of the files that it refers to, after decompression. */
  unpackedByteCount: number;
}

async function readManifestBytes(
  file: FileReadHandle,
  entry: ZipEntry,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  if (entry.size > MAX_MANIFEST_BYTES) throw new BetaFileError({ code: 'manifestTooLarge' });
  const bytes = new Uint8Array(entry.size);
  await readZipEntry(file, entry, (offset, chunk) => {
    bytes.set(chunk, offset);
    return checkpoint(0);
  });
  return bytes;
}

/** Validates all of a `.beta` file but the content of its media. Throws a BetaFileError. */
export async function readArchive(
  file: FileReadHandle,
  createId: () => string,
  checkpoint: Checkpoint,
): Promise<ArchiveContent> {
  const entries = await readZipDirectory(file);
  const { manifestEntry, findEntry } = indexEntries(entries);
  const manifest = await parseManifest(
    await readManifestBytes(file, manifestEntry, checkpoint),
    checkpoint,
  );
  await checkpoint(0);
  const climb = deserializeClimb(manifest, createId);

  const mediaEntries = new Map<string, ZipEntry>();
  for (const { path } of listClimbFiles(climb)) {
    const entry = findEntry(path);
    if (!entry) continue;
    if (entry.size > MAX_VIDEO_BYTES) throw new BetaFileError({ code: 'mediaTooLarge' });
    mediaEntries.set(path, entry);
  }

  // Unused entries too: one with a damaged name would otherwise pass for a missing file.
  for (const entry of entries) {
    await readDataOffset(file, entry);
    await checkpoint(0);
  }
  const unpackedByteCount = [...mediaEntries.values()].reduce(
    (total, { size }) => total + size,
    manifestEntry.size,
  );
  return {
    climb: unlinkMissingVideos(climb, (path) => mediaEntries.has(path)),
    mediaEntries,
    unpackedByteCount,
  };
}
