/** Blobs by path, kept in the Cache API so that they survive a reload. */
export interface BlobStorage {
  listPaths(): string[];
  findBlob(path: string): Blob | undefined;
  findObjectUrl(path: string): string | undefined;
  putBlob(path: string, blob: Blob): Promise<void>;
  removeBlob(path: string): Promise<void>;
}

function toCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

export async function openBlobStorage(): Promise<BlobStorage> {
  const cache = await caches.open('chalkline-files');
  const entries = new Map<string, { blob: Blob; objectUrl: string }>();

  function removeEntry(path: string): void {
    const entry = entries.get(path);
    if (entry) URL.revokeObjectURL(entry.objectUrl);
    entries.delete(path);
  }

  function setEntry(path: string, blob: Blob): void {
    removeEntry(path);
    entries.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      setEntry(decodeURIComponent(new URL(request.url).pathname.slice(1)), await response.blob());
    }
  }

  return {
    listPaths: () => [...entries.keys()],
    findBlob: (path) => entries.get(path)?.blob,
    findObjectUrl: (path) => entries.get(path)?.objectUrl,
    async putBlob(path, blob) {
      await cache.put(toCacheKey(path), new Response(blob));
      setEntry(path, blob);
    },
    async removeBlob(path) {
      await cache.delete(toCacheKey(path));
      removeEntry(path);
    },
  };
}
