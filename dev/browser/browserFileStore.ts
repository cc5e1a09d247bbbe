import type { FileStore } from '@/services/FileStore';

import { openBlobStorage } from './blobStorage';

/** Fails to load as any kind of media, as the URI of a missing file does. */
const MISSING_FILE_URI = 'data:,';

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function overwriteRange(blob: Blob, offset: number, bytes: Uint8Array): Blob {
  const padding = new Uint8Array(Math.max(0, offset - blob.size));
  return new Blob(
    [blob.slice(0, offset), padding, bytes.slice(), blob.slice(offset + bytes.length)],
    { type: blob.type },
  );
}

export async function createBrowserFileStore(): Promise<FileStore> {
  const storage = await openBlobStorage();

  function getBlob(path: string): Blob {
    const blob = storage.findBlob(path);
    if (!blob) throw new Error(`path ${path} does not exist`);
    return blob;
  }

  function listDescendants(path: string): string[] {
    return storage.listPaths().filter((candidate) => candidate.startsWith(`${path}/`));
  }

  return {
    getUri: (path) => storage.findObjectUrl(path) ?? MISSING_FILE_URI,
    getSize: async (path) => storage.findBlob(path)?.size ?? null,
    readBytes: async (path) => readBlob(getBlob(path)),
    writeBytes: (path, bytes) => storage.putBlob(path, new Blob([bytes.slice()])),
    copyFile: async (sourcePath, path) => storage.putBlob(path, getBlob(sourcePath)),

    async openForReading(path) {
      const blob = getBlob(path);
      return {
        size: blob.size,
        read: (offset, length) => readBlob(blob.slice(offset, offset + length)),
        close: async () => undefined,
      };
    },

    async openForWriting(path) {
      let blob = storage.findBlob(path) ?? new Blob();
      return {
        async write(offset, bytes) {
          blob = overwriteRange(blob, offset, bytes);
        },
        close: () => storage.putBlob(path, blob),
      };
    },

    async moveFromUri(sourceUri, path) {
      const response = await fetch(sourceUri);
      await storage.putBlob(path, await response.blob());
      URL.revokeObjectURL(sourceUri);
    },

    async removePath(path) {
      await Promise.all([path, ...listDescendants(path)].map(storage.removeBlob));
    },

    async listDirectory(path) {
      const depth = path.split('/').length + 1;
      return [
        ...new Set(
          listDescendants(path).map((descendant) => descendant.split('/', depth).join('/')),
        ),
      ];
    },

    async getAvailableBytes() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
  };
}
