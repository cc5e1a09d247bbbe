import type { ClimbFile } from '@/domain/climbFiles';
import { MAX_PHOTO_MEGAPIXELS } from '@/domain/limits';
import type { Size } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';
import { openBytes, readFileStart } from '@/services/fileHandles';
import type { FileStore } from '@/services/FileStore';
import { encodeJpegIfDecodable } from '@/services/ImageProcessor';
import { createCheckpoint, rejectOnAbort } from '@/services/longTask';
import { readImageSize } from '@/storage/loadImage';
import { createStagingPath } from '@/storage/mediaFiles';
import { MAX_PHOTO_SIDE } from '@/storage/photos';
import { removeVideoLocation } from '@/storage/videoLocation';
import type { AppRuntime } from '@/store/appRuntime';

import { BetaFileError } from '../rules/BetaFileError';
import { stripPhotoMetadata } from '../rules/stripPhotoMetadata';
import type { FileContent } from '../zip/writeZip';

/** Only this much of a photo is read into memory. An image that is longer is re-encoded. */
const MAX_READ_BYTES = 16 * 2 ** 20;
const MAX_HEADER_BYTES = 4 * 2 ** 20;
/** The size of an encoding that only proves that the photo can be decoded. */
const PROBE_SIDE = 64;

function createCancelCheck(signal: AbortSignal): () => Promise<void> {
  const checkpoint = createCheckpoint({ signal, onProgress: () => undefined });
  return () => checkpoint(0);
}

/** Null if the photo cannot be decoded. */
async function reencodePhoto(
  services: AppServices,
  path: string,
  maxSide: number,
): Promise<{ bytes: Uint8Array; size: Size } | null> {
  const { files, imageProcessor } = services;
  const image = await encodeJpegIfDecodable(imageProcessor, files.getUri(path), { maxSide });
  if (!image) return null;
  const stagingPath = createStagingPath(services);
  try {
    await files.moveFromUri(image.uri, stagingPath);
    const size = { width: image.width, height: image.height };
    return { bytes: await files.readBytes(stagingPath), size };
  } finally {
    await files.removePath(stagingPath);
  }
}

/**
 * Rewrites an imported photo with no metadata and no side above `maxSide`, and returns its size. If
 * it cannot be decoded, removes it and returns null.
 */
export async function sanitizePhoto(
  { services, drawing }: AppRuntime,
  path: string,
  maxSide: number,
  signal: AbortSignal,
): Promise<Size | null> {
  const originalBytes = await readFileStart(services.files, path, MAX_READ_BYTES);
  const bytes = await stripPhotoMetadata(originalBytes, createCancelCheck(signal));
  const size = readImageSize(drawing.skia, (bytes ?? originalBytes).slice(0, MAX_HEADER_BYTES));
  if (size && size.width * size.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new BetaFileError({ code: 'photoTooLarge' });
  }

  const isKept = bytes !== null && size !== null && Math.max(size.width, size.height) <= maxSide;
  const encodedPhoto = await rejectOnAbort(
    reencodePhoto(services, path, isKept ? PROBE_SIDE : maxSide),
    signal,
  );
  await services.files.removePath(path);
  if (!encodedPhoto) return null;
  const photo = isKept ? { bytes, size } : encodedPhoto;
  await services.files.writeBytes(path, photo.bytes);
  return photo.size;
}

/** Erases the location of a video or voice note. Returns false if its format does not allow that. */
export function sanitizeRecording(
  files: FileStore,
  path: string,
  signal: AbortSignal,
): Promise<boolean> {
  return removeVideoLocation(files, path, createCancelCheck(signal));
}

async function readSharedPhoto(
  services: AppServices,
  path: string,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  const originalBytes = await readFileStart(services.files, path, MAX_READ_BYTES);
  const bytes = await stripPhotoMetadata(originalBytes, createCancelCheck(signal));
  return bytes ?? (await reencodePhoto(services, path, MAX_PHOTO_SIDE))?.bytes ?? null;
}

/**
 * The content of a stored file without its location, which a file that release 1.0.0 stored can
 * still have. Null if the location cannot be erased.
 */
export async function getSharedContent(
  services: AppServices,
  { kind, path }: ClimbFile,
  storedContent: FileContent,
  signal: AbortSignal,
): Promise<FileContent | null> {
  if (kind !== 'photo') {
    return (await sanitizeRecording(services.files, path, signal)) ? storedContent : null;
  }
  const size = (await readSharedPhoto(services, path, signal))?.length;
  if (size === undefined) return null;
  return {
    size,
    // It is read again, so that only one photo is in memory at a time.
    async openFile() {
      const bytes = await readSharedPhoto(services, path, signal);
      if (!bytes) throw new Error(`path ${path} can no longer be decoded`);
      return openBytes(bytes);
    },
  };
}
