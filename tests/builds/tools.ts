import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { memoize } from 'es-toolkit';

export const ROOT = join(__dirname, '../..');

export const readText = (...path) => readFileSync(join(...path), 'utf8');

export const readJson = (...path) => JSON.parse(readText(...path));

export const createTemporaryFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'lucky-diary-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** Runs a script of this checkout and returns what it printed. A failure throws with its output. */
export const run = (script, args, cwd = ROOT) =>
  execFileSync(process.execPath, [join(ROOT, script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1' }
  });

export const runExpo = (args, cwd = ROOT) => run('scripts/expo.mjs', args, cwd);

/** The native libraries that a build for the platform takes in, as its build scripts find them. */
export const getLinkedLibraries = memoize((platform) => {
  const ask = (command) =>
    JSON.parse(run('node_modules/expo/bin/autolinking', [command, '-p', platform, '--json']));
  return [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies)
  ];
});
