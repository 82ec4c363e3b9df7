import './unmountAtOnce';
import './worklets';
import 'react-native-gesture-handler/jestSetup';

import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

import { resetPhone } from './phone';

// Each file in standIns/ takes the place of the package that it is named after; + stands for /.
const STAND_INS = join(__dirname, '../standIns');
for (const file of readdirSync(STAND_INS)) {
  jest.doMock(parse(file).name.replaceAll('+', '/'), () =>
    jest.requireActual(join(STAND_INS, file))
  );
}

require('react-native-reanimated').setUpTests();
configure({ asyncUtilTimeout: 20_000 });
fc.configureGlobal({ seed: 645 });

// React Navigation's stack still imports a deprecated module.
const reportWarning = console.warn;
console.warn = (...parts) =>
  String(parts[0]).startsWith('InteractionManager') || reportWarning(...parts);

// Tests of failures assert on this.
jest.mock('@/device/log');

beforeEach(() => {
  resetPhone();
  require('@/device/log').logFailure.mockClear();
});
