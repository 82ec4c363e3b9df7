const SHIPPED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  '@howincodes',
  '@hookform',
  'react-error-boundary',
  'pretendard'
];

const createBabel = (platform, supportsReactCompiler) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler },
    // Jest's CommonJS has no import(), through which the app loads parts on first use.
    plugins: ['@babel/plugin-transform-dynamic-import']
  }
];

const createProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/app'],
  testMatch,
  testEnvironment: '<rootDir>/tests/support/layout/environment.mjs',
  // As in a build, React Compiler takes the app's own code and no library's.
  transform: {
    '^(?!.*/(node_modules|tests)/).*\\.tsx?$': createBabel(platform, true),
    '\\.[jt]sx?$': createBabel(platform, false)
  },
  resolver: '<rootDir>/tests/support/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_AS_MODULES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ],
  // A global is slow to reach from inside Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String', 'Uint8Array'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts']
});

const ON_BOTH = '<rootDir>/tests/{device,operations,screens}/**/*.test.{ts,tsx}';
// Pure rules cannot differ by platform, so they run once.
const RULES = '<rootDir>/tests/rules/**/*.test.ts';

module.exports = {
  testTimeout: 240_000,
  testSequencer: '<rootDir>/tests/support/sequencer.js',
  projects: [createProject('ios', [ON_BOTH, RULES]), createProject('android', [ON_BOTH])]
};
