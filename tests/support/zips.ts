import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

// Loaded on first use: every test starts the zip stand-in, and few of them zip anything.
const getLibrary = () => require('@zip.js/zip.js');

export const getZipEntries = (bytes) => {
  const { ZipReader, Uint8ArrayReader } = getLibrary();
  const options = { useWebWorkers: false, filenameValidation: 'tolerant', checkCrc32: true };
  return new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), options).getEntries();
};

export const readZipEntry = async (entry) =>
  Buffer.from(await entry.getData(new (getLibrary().Uint8ArrayWriter)()));

/** A zip's files, as contents by name. */
export const readZip = async (bytes) => {
  const files = {};
  for (const entry of await getZipEntries(bytes)) {
    if (!entry.directory) files[entry.filename] = await readZipEntry(entry);
  }
  return files;
};

/** A name that ends in a slash is a folder. `options` are zip.js's. */
export const writeZip = async (files, options = {}) => {
  const { ZipWriter, Uint8ArrayReader, Uint8ArrayWriter } = getLibrary();
  const zip = new ZipWriter(new Uint8ArrayWriter(), {
    level: 0,
    useWebWorkers: false,
    lastModDate: new Date(2027, 0, 6),
    extendedTimestamp: false,
    ...options
  });
  for (const [name, content] of Object.entries(files)) {
    const bytes = new Uint8Array(Buffer.from(content));
    await zip.add(name, name.endsWith('/') ? undefined : new Uint8ArrayReader(bytes));
  }
  return Buffer.from(await zip.close());
};

/** The paths of all files under a folder, from that folder. */
export const listFiles = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => statSync(join(folder, path)).isFile())
    .sort();

/** The same zip, with each file said to be compressed by a method: 9, 12 and 14 are real ones. */
export const withMethod = async (bytes, method) => {
  const copy = Buffer.from(bytes);
  let listed = copy.readUInt32LE(copy.length - 6);
  for (const { offset } of await getZipEntries(bytes)) {
    listed = copy.indexOf('PK\x01\x02', listed, 'latin1');
    copy.writeUInt16LE(method, offset + 8);
    copy.writeUInt16LE(method, listed + 10);
    listed += 46;
  }
  return copy;
};
