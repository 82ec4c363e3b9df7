// Real files in a temporary folder, with the library's own rules about what throws.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { reachStep } from '../support/faults';
import { getFreeBytes, onPhoneReset, phone } from '../support/phone';

// Android lends other apps' files under content: addresses. Here the rest is a real path.
const CONTENT = 'content://documents';
// A cloud provider's addresses are opaque: no name can be read from them.
const CLOUD = 'content://cloud/';

/** For tests: whether a cloud provider hands its files over through a pipe, and where that breaks. */
export const provider = { isStreaming: false, breaksAt: Infinity };
onPhoneReset(() => Object.assign(provider, { isStreaming: false, breaksAt: Infinity }));

export const getPath = (address) =>
  address.startsWith(CLOUD)
    ? Buffer.from(address.slice(CLOUD.length), 'hex').toString()
    : fileURLToPath(address.replace(CONTENT, 'file://'));

export const requireSpace = (bytes = 0) => {
  if (phone.isDiskFull || (phone.filledAt !== null && bytes > getFreeBytes()))
    throw new Error('ENOSPC (No space left on device)');
};

class Item {
  constructor(base, ...parts) {
    this.isLent = base.isLent ?? base.startsWith('content:');
    this.isInCloud = base.isInCloud ?? base.startsWith(CLOUD);
    // A bare path throws, as it does on a phone.
    const start = base.path ?? getPath(base);
    this.path = join(start, ...parts).replace(/\/$/, '');
  }
  get address() {
    if (this.isInCloud) return getCloudUri(this.path);
    const { href } = pathToFileURL(this.path);
    return this.isLent ? href.replace('file://', CONTENT) : href;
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
    reachStep(`delete ${this.name}`);
    fs.rmSync(this.path, { recursive: true });
  }
  getTarget(destination, options) {
    const isNested =
      destination instanceof Directory && (this instanceof File || destination.exists);
    const target = isNested ? join(destination.path, this.name) : destination.path;
    if (options?.overwrite) fs.rmSync(target, { recursive: true, force: true });
    if (fs.existsSync(target)) {
      throw Object.assign(new Error('Destination already exists'), {
        code: 'ERR_DESTINATION_ALREADY_EXISTS'
      });
    }
    if (!fs.existsSync(dirname(target))) throw new Error('Destination does not exist');
    return target;
  }
  async copy(destination, options) {
    reachStep(`copy ${this.name}`);
    const target = this.getTarget(destination, options);
    // A copy that runs out of space on Android leaves what it had written.
    if (phone.isDiskFull && destination.isLent) fs.writeFileSync(target, 'PK');
    requireSpace();
    // A pipe's size is 0, and the library copies as many bytes as the size says.
    if (this.isLent && provider.isStreaming) fs.writeFileSync(target, '');
    else fs.cpSync(this.path, target, { recursive: true });
  }
  async move(destination, options) {
    reachStep(`move ${this.name}`);
    const target = this.getTarget(destination, options);
    fs.renameSync(this.path, target);
    this.path = target;
  }
}

export class File extends Item {
  get uri() {
    return this.address;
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
    reachStep(`write ${this.name}`);
    requireSpace(content.length);
    fs.writeFileSync(this.path, content);
  }
  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      readBytes: (length) => {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor)
    };
  }
  async bytes() {
    reachStep(`read ${this.name}`);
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
    return `${this.address}/`;
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    reachStep(`create ${this.name}`);
    if (this.exists) throw new Error('Directory already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((item) => new (item.isDirectory() ? Directory : File)(this, item.name));
  }
  info() {
    return { exists: this.exists, uri: this.uri, files: this.list().map(({ name }) => name) };
  }
  listAsRecords() {
    return this.list().map((item) => ({ isDirectory: item instanceof Directory, uri: item.uri }));
  }
}

onPhoneReset(() =>
  Directory.pickDirectoryAsync.mockReset().mockRejectedValue(
    Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED'
    })
  )
);

/** For tests: the address under which Android would lend a file or folder. */
export const getContentUri = (path) => pathToFileURL(path).href.replace('file://', CONTENT);

export const getCloudUri = (path) => CLOUD + Buffer.from(path).toString('hex');

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(phone.root).href, 'documents');
  },
  get cache() {
    return new Directory(pathToFileURL(phone.root).href, 'cache');
  },
  get availableDiskSpace() {
    return getFreeBytes() - (Platform.OS === 'ios' ? phone.purgeableBytes : 0);
  }
};
