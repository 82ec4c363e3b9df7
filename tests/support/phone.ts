import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const resets = [];
const home = mkdtempSync(join(tmpdir(), 'lucky-diary-'));
let installs = 0;

/** The pretend phone's state. `root` is a real folder, holding documents/ and cache/. */
export const phone = { root: home, isDiskFull: false, freeBytes: 64e9 };

/** Stand-ins register here whatever a new install must forget. */
export const onPhoneReset = (reset) => resets.push(reset);

/** Wipes the app's data, as a new install under another container path would. */
export const resetPhone = () => {
  Object.assign(phone, {
    root: join(home, `app ${++installs}`),
    isDiskFull: false,
    freeBytes: 64e9
  });
  for (const folder of ['documents', 'cache'])
    mkdirSync(join(phone.root, folder), { recursive: true });
  resets.forEach((reset) => reset());
};

afterAll(() => rmSync(home, { recursive: true, force: true }));
