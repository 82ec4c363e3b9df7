// Real files in a temporary folder, with the library's own rules about what throws.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { phone } from '../support/phone';

const requireSpace = () => {
  if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
};

class Item {
  constructor(base, ...parts) {
    // A bare path throws, as it does on a phone.
    this.path = join(base.path ?? fileURLToPath(base), ...parts).replace(/\/$/, '');
  }
  get name() {
    return basename(this.path);
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  getTarget(destination, options) {
    const isNested =
      destination instanceof Directory && (this instanceof File || destination.exists);
    const target = isNested ? join(destination.path, this.name) : destination.path;
    if (options?.overwrite) fs.rmSync(target, { recursive: true, force: true });
    if (fs.existsSync(target)) throw new Error('Destination already exists');
    if (!fs.existsSync(dirname(target))) throw new Error('Destination does not exist');
    return target;
  }
  async copy(destination, options) {
    requireSpace();
    fs.cpSync(this.path, this.getTarget(destination, options), { recursive: true });
  }
  async move(destination, options) {
    const target = this.getTarget(destination, options);
    fs.renameSync(this.path, target);
    this.path = target;
  }
}

export class File extends Item {
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  get lastModified() {
    return this.stats ? Math.floor(this.stats.mtimeMs) : null;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    requireSpace();
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    requireSpace();
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async arrayBuffer() {
    return (await this.bytes()).buffer;
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
}

export class Directory extends Item {
  static pickDirectoryAsync = jest.fn();

  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Directory already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((item) => new (item.isDirectory() ? Directory : File)(this, item.name));
  }
  listAsRecords() {
    return this.list().map((item) => ({ isDirectory: item instanceof Directory, uri: item.uri }));
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(phone.root).href, 'documents');
  },
  get cache() {
    return new Directory(pathToFileURL(phone.root).href, 'cache');
  },
  get availableDiskSpace() {
    return phone.freeBytes;
  }
};
