// Real zips, with each platform's own treatment of paths and failures.
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';

import { Platform } from 'react-native';

import { reachStep } from '../support/faults';
import { onPhoneReset, phone } from '../support/phone';
import { getZipEntries, listFiles, readZipEntry, writeZip } from '../support/zips';

export const NO_COMPRESSION = 0;

/** For tests: the names that were extracted, and one that is silently left out of any job. */
export const zipper = { extracted: [], drops: null };
onPhoneReset(() => Object.assign(zipper, { extracted: [], drops: null }));

const listeners = new Set();
const report = (progress) => listeners.forEach((listener) => listener({ progress, filePath: '' }));

export const subscribe = (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

// The scheme is stripped, and nothing is decoded.
const getPath = (address) => address.replace(/^file:\/\//, '');

const fail = (code, message) => {
  throw Object.assign(new Error(message), { code });
};

// Only Android says why it could not write.
const requireSpace = (code, onIos) => {
  if (!phone.isDiskFull) return;
  fail(code, Platform.OS === 'ios' ? onIos : 'write failed: ENOSPC (No space left on device)');
};

const openZip = async (source) => {
  try {
    return await getZipEntries(fs.readFileSync(getPath(source)));
  } catch {
    return fail('ERR_FILE_NOT_FOUND', 'failed to open zip file');
  }
};

// zip4j and minizip read stored and deflated files.
const hasUnknownMethod = ({ compressionMethod }) => ![0, 8].includes(compressionMethod);

export const listContents = async (source) => {
  reachStep('list zip');
  const entries = await openZip(source);
  if (Platform.OS === 'android' && entries.some(hasUnknownMethod)) {
    fail('ERR_UNZIP', 'Unknown compression method');
  }
  return entries.map((entry) => ({
    path: entry.filename,
    size: entry.uncompressedSize,
    compressedSize: entry.compressedSize,
    isDirectory: entry.directory,
    isEncrypted: entry.encrypted
  }));
};

export const unzip = async (source, target, { entries }) => {
  const chosen = (await openZip(source)).filter(({ filename }) =>
    entries.some((wanted) => `${filename.replaceAll('\\', '/')}/`.startsWith(`${wanted}/`))
  );
  if (chosen.length === 0) fail('ERR_INVALID_ARGS', 'None of the requested entries were found');
  for (const [index, entry] of chosen.entries()) {
    if (entry.directory || entry.filename === zipper.drops) continue;
    reachStep(`extract ${entry.filename}`);
    if (hasUnknownMethod(entry)) fail('ERR_UNZIP', 'failed to open file in zip archive');
    requireSpace('ERR_UNZIP', 'failed to write extracted file');
    const name = Platform.OS === 'ios' ? entry.filename : entry.filename.replaceAll('\\', '/');
    const path = join(getPath(target), name);
    if (!path.startsWith(`${getPath(target)}/`)) fail('ERR_UNSAFE_PATH', 'Zip Path Traversal');
    const content = await readZipEntry(entry).catch(() =>
      fail('ERR_CORRUPT_ARCHIVE', 'failed to extract zip entry')
    );
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, content);
    zipper.extracted.push(entry.filename);
    report((index + 1) / chosen.length);
  }
  return target;
};

export const zip = async (source, target, level) => {
  reachStep('zip');
  requireSpace('ERR_ZIP', 'unable to zip');
  const folder = getPath(source);
  const files = listFiles(folder)
    .filter((name) => name !== zipper.drops)
    .map((name) => [name, fs.readFileSync(join(folder, name))]);
  report(0);
  fs.writeFileSync(getPath(target), await writeZip(Object.fromEntries(files), { level }));
  report(1);
  return target;
};
