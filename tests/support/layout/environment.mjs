// Yoga is an ES module with a top-level await, which only an environment can load. Fonts and
// styles are kept here too, so that a worker reads them once for all its test files.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { memoize } = require('es-toolkit');
const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const FONTS = Object.values(require('../../../assets/fonts.json'));

const openFont = memoize((family) => {
  const { file } = FONTS.find(
    (font) => font.postScriptName === family || font.file.includes(`/${family}.`)
  );
  return require('fontkit').openSync(require.resolve(file));
});

/** The class names' styles, compiled as Metro compiles them for a phone. */
const compileClasses = memoize((platform) => {
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' }
  );
  return JSON.stringify(
    cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })
  );
});

export default class LayoutEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.layoutTools = { yoga: await import('yoga-layout'), openFont, compileClasses };
  }
}
