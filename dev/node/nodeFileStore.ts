import { existsSync, fstatSync, mkdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/services/FileStore';

/** Real files under `rootDirectory`; the cache is its `cache` subdirectory. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => nodePath.join(rootDirectory, path);

  function prepareOutputPath(path: string): string {
    mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getSize: async (path) => statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (path) => new Uint8Array(await fs.readFile(resolvePath(path))),
    writeBytes: async (path, bytes) => fs.writeFile(prepareOutputPath(path), bytes),
    moveFromUri: async (sourceUri, path) =>
      fs.rename(fileURLToPath(sourceUri), prepareOutputPath(path)),
    copyFile: async (sourcePath, path) =>
      fs.copyFile(resolvePath(sourcePath), prepareOutputPath(path), fs.constants.COPYFILE_EXCL),
    removePath: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),

    async openForReading(path) {
      const handle = await fs.open(resolvePath(path));
      return {
        size: fstatSync(handle.fd).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(length),
            0,
            length,
            offset,
          );
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },

    async openForWriting(path) {
      const handle = await fs.open(
        prepareOutputPath(path),
        fs.constants.O_RDWR | fs.constants.O_CREAT,
      );
      return {
        async write(offset, bytes) {
          await handle.write(bytes, 0, bytes.length, offset);
        },
        close: () => handle.close(),
      };
    },

    async listDirectory(path) {
      const names = existsSync(resolvePath(path)) ? await fs.readdir(resolvePath(path)) : [];
      return names.map((name) => `${path}/${name}`);
    },

    async getAvailableBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
