import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { before, describe, test } from 'node:test';

import { createTemporaryFolder, readJson, runExpo } from './tools';

const HERMES_MAGIC = 'c61fbc03c103191f';
const BROWSER_LIBRARIES =
  /node_modules\/(@zip\.js|modern-screenshot|idb-keyval|react-dom|react-native-web|expo-sqlite\/web)\//;

// The Hermes compiler is not shipped for Linux on Arm.
const HAS_HERMES = process.platform !== 'linux' || process.arch === 'x64';

const output = createTemporaryFolder();

before(() => {
  const options = '-p ios -p android --source-maps --dump-assetmap --max-workers 2';
  runExpo([
    'export',
    ...options.split(' '),
    ...(HAS_HERMES ? [] : ['--no-bytecode']),
    '--output-dir',
    output
  ]);
});

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    let bytecode, modules, assets;

    before(() => {
      const exported = readJson(output, 'metadata.json').fileMetadata[platform];
      const hashes = exported.assets.map(({ path }) => basename(path));
      bytecode = readFileSync(join(output, exported.bundle));
      modules = readJson(output, `${exported.bundle}.map`).sources;
      assets = Object.values(readJson(output, 'assetmap.json'))
        .filter(({ fileHashes }) => fileHashes.some((hash) => hashes.includes(hash)))
        .map(({ files }) => files[0]);
    });

    test('is Hermes bytecode', { skip: !HAS_HERMES }, () => {
      assert.equal(bytecode.subarray(0, 8).toString('hex'), HERMES_MAGIC);
    });

    test("has the phone's own adapters", () => {
      assert.ok(modules.includes('/src/device/reminderScheduler/reminderScheduler.ts'));
    });

    test('holds what is loaded on first use, since a phone can fetch nothing', () => {
      for (const path of ['/src/device/archiveFiles/pickZip.ts', '/app/pages/ReaderPage.tsx'])
        assert.ok(modules.includes(path), path);
    });

    test('holds no code for the browser, and none from tests or scripts', () => {
      const own = modules.filter((path) => !/node_modules|^\0/.test(path));

      assert.deepEqual(
        own.filter((path) => !/^\/(app\/|assets\/|src\/|index\.ts|global\.css)/.test(path)),
        []
      );
      assert.deepEqual(
        own.filter((path) => /\.web\.|sample/i.test(path)),
        []
      );
      assert.deepEqual(
        modules.filter((path) => BROWSER_LIBRARIES.test(path)),
        []
      );
    });

    test('has the map library only on iOS, where it needs no key', () => {
      assert.equal(
        modules.some((path) => path.includes('/react-native-maps/')),
        platform === 'ios'
      );
    });

    test("has no font, and no picture but the paper's grain and the navigator's own glyphs", () => {
      assert.deepEqual(
        assets.filter((path) => !/grain\.png$|@react-navigation/.test(path)),
        []
      );
    });
  });
}
