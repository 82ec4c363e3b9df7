import './worklets';

import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

import fc from 'fast-check';

import { resetPhone } from './phone';

// Each file in standIns/ takes the place of the package that it is named after; + stands for /.
const STAND_INS = join(__dirname, '../standIns');
for (const file of readdirSync(STAND_INS)) {
  jest.doMock(parse(file).name.replaceAll('+', '/'), () =>
    jest.requireActual(join(STAND_INS, file))
  );
}

// Only screens need React, which is slow to load.
if (expect.getState().testPath.endsWith('.tsx')) require('./setUpScreens');

fc.configureGlobal({ seed: 645 });

// Tests of failures assert on this.
jest.mock('@/device/log');

beforeEach(() => {
  resetPhone();
  require('@/device/log').logFailure.mockClear();
});
