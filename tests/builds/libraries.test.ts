import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createTemporaryFolder, getLinkedLibraries, readJson, readText, ROOT, run } from './tools';

const { dependencies } = readJson(ROOT, 'package.json');
const NOT_LINKED = {
  // These have no native code for the platform, or are the platform.
  ios: ['react-native', 'expo-status-bar'],
  android: ['react-native', 'expo-symbols', 'react-native-maps']
};

const readPackage = (name, file = 'package.json') => readJson(ROOT, 'node_modules', name, file);
const getMinor = (version) => version.match(/\d+\.\d+/)[0];

const hasNativeCode = (name) =>
  ['ios', 'apple', 'android'].some((folder) =>
    existsSync(join(ROOT, 'node_modules', name, folder))
  );

for (const platform of ['ios', 'android']) {
  test(`${platform}: every native library is linked, and none that it must do without`, () => {
    const linked = getLinkedLibraries(platform);
    const unlinked = Object.keys(dependencies).filter(
      (name) => hasNativeCode(name) && !linked.includes(name)
    );

    assert.deepEqual(
      unlinked.filter((name) => !NOT_LINKED[platform].includes(name)),
      []
    );
    assert.equal(linked.includes('react-native-maps'), platform === 'ios');
  });
}

test('no native library is installed twice', () => {
  const { duplicates } = JSON.parse(run('node_modules/expo/bin/autolinking', ['verify', '--json']));

  assert.deepEqual(duplicates, []);
});

test('each library is of the release line that this Expo SDK was built with', () => {
  const expected = readPackage('expo', 'bundledNativeModules.json');

  for (const name of Object.keys(dependencies).filter((name) => name in expected)) {
    assert.equal(getMinor(readPackage(name).version), getMinor(expected[name]), name);
  }
});

// A precompiled module that is newer than the core stops an iOS release at launch.
test('each precompiled Expo module is the very release that this Expo SDK names', () => {
  const expected = readPackage('expo', 'bundledNativeModules.json');
  const precompiled = Object.keys(expected).filter((name) =>
    existsSync(join(ROOT, 'node_modules', name, 'prebuilds'))
  );

  assert.ok(precompiled.includes('expo-modules-core'));
  for (const name of precompiled) assert.equal(`~${readPackage(name).version}`, expected[name]);
});

test("Android links the app's own module, under the name that the app asks for", () => {
  const [name] = readJson(ROOT, 'modules/whiten/expo-module.config.json').android.modules;
  const source = readText(
    ROOT,
    'modules/whiten/android/src/main/java',
    `${name.replaceAll('.', '/')}.kt`
  );

  assert.ok(getLinkedLibraries('android').includes('whiten'));
  assert.match(source, /Name\("Whiten"\)[^]*AsyncFunction\("whitenAsync"\)/);
});

test('MMKV gets the Nitro that its native code was generated for', () => {
  assert.equal(
    getMinor(readPackage('react-native-nitro-modules').version),
    getMinor(readPackage('react-native-mmkv').devDependencies.nitrogen)
  );
});

test("React Native's code generator accepts the native interface of every library", () => {
  const output = createTemporaryFolder();
  run('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '-p',
    ROOT,
    '-t',
    'ios',
    '-o',
    output
  ]);
  const generated = readdirSync(output, { recursive: true }).join('\n');

  for (const name of Object.keys(dependencies).filter((name) => name !== 'react-native')) {
    const { codegenConfig } = readPackage(name);
    if (!codegenConfig || codegenConfig.includesGeneratedCode) continue;
    assert.ok(generated.includes(codegenConfig.name), name);
  }
});

test('Nitro hands Swift no call that is missing before iOS 18', () => {
  const header = readText(
    ROOT,
    'node_modules/react-native-nitro-modules/ios/utils/RuntimeError.hpp'
  );

  assert.doesNotMatch(header, /make_exception_ptr/, 'npm ci applies patches/');
});

test('the icon library names no private iOS method', () => {
  const source = readText(
    ROOT,
    'node_modules/@howincodes/expo-dynamic-app-icon/ios/ExpoDynamicAppIconModule.swift'
  );

  assert.doesNotMatch(source, /_setAlternateIconName/, 'npm ci applies patches/');
});

test('Reanimated is not taken back to a release that forgets where a sheet stood', () => {
  const version = dependencies['react-native-reanimated'];

  assert.ok(version.localeCompare('4.5.5', 'en', { numeric: true }) >= 0, version);
});

test("Android's launchers of the camera and the pickers outlive their activity", () => {
  const core = 'node_modules/expo-modules-core';
  const registry = readText(
    ROOT,
    core,
    'android/src/main/java/expo/modules/kotlin/activityresult/AppContextActivityResultRegistry.kt'
  );

  assert.doesNotMatch(registry, /ON_DESTROY -> \{[^}]*unregister/, 'npm ci applies patches/');
  // A prebuilt library would be used in place of the patched source.
  assert.equal(readJson(ROOT, core, 'expo-module.config.json').android.publication, undefined);
});
