import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const resets = [];
const home = mkdtempSync(join(tmpdir(), 'lucky-diary-'));
let installs = 0;

// `purgeableBytes` is the part of the free space that iOS has lent to caches.
const ROOMY = { isDiskFull: false, freeBytes: 64e9, purgeableBytes: 0, filledAt: null };

/** The pretend phone's state. `root` is a real folder, holding documents/ and cache/. */
export const phone = { root: home, ...ROOMY };

const getUsedBytes = () =>
  readdirSync(phone.root, { recursive: true })
    .map((path) => statSync(join(phone.root, String(path))))
    .reduce((total, stats) => total + (stats.isFile() ? stats.size : 0), 0);

/** Fills the disk, so that from now on only what the app deletes is free. */
export const fillDisk = () => (phone.filledAt = getUsedBytes());

export const getFreeBytes = () =>
  phone.filledAt === null ? phone.freeBytes : Math.max(phone.filledAt - getUsedBytes(), 0);

/** Stand-ins register here whatever a new install must forget. */
export const onPhoneReset = (reset) => resets.push(reset);

/** Wipes the app's data, as a new install under another container path would. */
export const resetPhone = () => {
  Object.assign(phone, { root: join(home, `app ${++installs}`), ...ROOMY });
  for (const folder of ['documents', 'cache'])
    mkdirSync(join(phone.root, folder), { recursive: true });
  resets.forEach((reset) => reset());
};

afterAll(() => rmSync(home, { recursive: true, force: true }));
