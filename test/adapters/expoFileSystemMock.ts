import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

// expo-file-system over the real file system. Like its Swift and Kotlin source, it throws when a
// created path exists, a deleted path does not, or a parent directory is missing.

export const FileMode = { ReadOnly: 'r', Append: 'a' };
export const Paths = {};
export const openHandles = new Set();

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends FileSystemPath {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`A directory exists at uri ${this.uri}`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends FileSystemPath {
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`A file exists at ${destination.uri}`);
    await fs.promises.rename(this.path, destination.path);
  }

  open(mode) {
    // iOS opens only an existing file, in any mode.
    fs.accessSync(this.path);
    const descriptor = fs.openSync(this.path, mode);
    openHandles.add(descriptor);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = Buffer.alloc(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close() {
        fs.closeSync(descriptor);
        openHandles.delete(descriptor);
      },
    };
  }
}

export const readDirectoryAsync = (uri) => fs.promises.readdir(fileURLToPath(uri));

export async function getInfoAsync(uri, options) {
  const { exists } = new File(uri);
  return { exists, md5: exists && options.md5 ? 'digest' : undefined };
}
