// Replaces expo-file-system with a model that throws where the library's native code does.
import { posix } from 'node:path';

export const Paths = { document: { uri: 'file:///document' }, cache: { uri: 'file:///cache' } };

/** The state of the model. While `isFull`, a write stores a part of its contents and throws. */
export const disk = {};

export function resetDisk() {
  disk.contentsByUri = {};
  disk.directoryUris = new Set([Paths.document.uri, Paths.cache.uri]);
  disk.isFull = false;
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = posix.basename(this.uri);
  }

  assertExistence(expected) {
    if (this.exists !== expected) throw new Error(`Expected exists=${expected} for ${this.uri}`);
  }
}

export class File extends Entry {
  get exists() {
    return this.uri in disk.contentsByUri;
  }

  write(text, { encoding = 'utf8' } = {}) {
    if (!disk.directoryUris.has(posix.dirname(this.uri))) {
      throw new Error(`No parent directory for ${this.uri}`);
    }
    const contents = Buffer.from(text, encoding).toString();
    disk.contentsByUri[this.uri] = disk.isFull ? contents.slice(0, 1) : contents;
    if (disk.isFull) throw new Error('No space left on device');
  }

  async base64() {
    this.assertExistence(true);
    return btoa(disk.contentsByUri[this.uri]);
  }

  delete() {
    this.assertExistence(true);
    delete disk.contentsByUri[this.uri];
  }

  async copy(destination, { overwrite = false } = {}) {
    this.assertExistence(true);
    if (!overwrite) destination.assertExistence(false);
    destination.write(disk.contentsByUri[this.uri]);
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (!idempotent) this.assertExistence(false);
    disk.directoryUris.add(this.uri);
  }

  info() {
    if (!this.exists) return { exists: false };
    const uris = Object.keys(disk.contentsByUri).filter((uri) => posix.dirname(uri) === this.uri);
    return { exists: true, files: uris.map((uri) => posix.basename(uri)) };
  }

  delete() {
    this.assertExistence(true);
    this.info().files.forEach((fileName) => new File(this, fileName).delete());
    disk.directoryUris.delete(this.uri);
  }
}
