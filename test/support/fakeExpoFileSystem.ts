// The part of expo-file-system 57 that the device services use, on a temporary directory. Like the
// library, it refuses to overwrite a file, to create a missing parent or to delete a missing path.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'chalkline-device-'));

export const Paths = {
  document: `${rootDirectory}/documents`,
  cache: `${rootDirectory}/cache`,
  join: path.join,
  info: (uri) => ({
    exists: fs.existsSync(uri),
    isDirectory: fs.statSync(uri, { throwIfNoEntry: false })?.isDirectory(),
  }),
};

export function removeAllFiles() {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

class Entry {
  constructor(uri) {
    this.uri = uri;
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const directory = new Directory(`${Paths.document}/picked`);
    directory.create();
    return directory;
  }

  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new File(`${this.uri}/${name}`));
  }
}

export class File extends Entry {
  get extension() {
    return path.extname(this.uri);
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  async write(content, options) {
    fs.writeFileSync(this.uri, content, options?.encoding);
  }

  async copy(target) {
    const uri = target instanceof Directory ? `${target.uri}/${this.name}` : target.uri;
    if (fs.existsSync(uri)) throw new Error('Destination already exists');
    fs.copyFileSync(this.uri, uri);
  }

  async move(target) {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }

  rename(name) {
    const uri = `${path.dirname(this.uri)}/${name}`;
    fs.renameSync(this.uri, uri);
    this.uri = uri;
  }
}
