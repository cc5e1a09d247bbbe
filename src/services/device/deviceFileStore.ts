import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CACHE_PREFIX, type FileStore } from '../FileStore';

function getUri(path: string): string {
  return path.startsWith(CACHE_PREFIX)
    ? Paths.join(Paths.cache, path.slice(CACHE_PREFIX.length))
    : Paths.join(Paths.document, path);
}

export function prepareOutputFile(path: string): File {
  const file = new File(getUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileStore: FileStore = {
  getUri,

  async getSize(path) {
    const file = new File(getUri(path));
    return file.exists ? file.size : null;
  },

  async readBytes(path) {
    return new File(getUri(path)).bytes();
  },

  async writeBytes(path, bytes) {
    await prepareOutputFile(path).write(bytes);
  },

  async openForReading(path) {
    const file = new File(getUri(path));
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openForWriting(path) {
    const file = prepareOutputFile(path);
    // On iOS, open() throws for a missing file.
    if (!file.exists) file.create();
    const handle = file.open(FileMode.ReadWrite);
    return {
      async write(offset, bytes) {
        handle.offset = offset;
        await handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },

  async moveFromUri(sourceUri, path) {
    await new File(sourceUri).move(prepareOutputFile(path));
  },

  async copyFile(sourcePath, path) {
    await new File(getUri(sourcePath)).copy(prepareOutputFile(path));
  },

  async removePath(path) {
    const uri = getUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },

  async listDirectory(path) {
    const directory = new Directory(getUri(path));
    return directory.exists ? directory.list().map((entry) => `${path}/${entry.name}`) : [];
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
