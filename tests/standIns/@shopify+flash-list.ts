import { mapValues } from 'es-toolkit';

import { held } from '../support/layout/phones';

// The real list. Where nothing is laid out, it gets a phone-sized window and 100-point items.
const DIST = '../../node_modules/@shopify/flash-list/dist';
const MEASURE = `${DIST}/recyclerview/utils/measureLayout`;
const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const SIZES = {
  measureParentSize: WINDOW,
  measureFirstChildLayout: WINDOW,
  measureItemLayout: { x: 0, y: 0, width: 100, height: 100 }
};

const real = jest.requireActual(MEASURE);

jest.doMock(MEASURE, () => ({
  ...real,
  ...mapValues(
    SIZES,
    (size, name) =>
      (...views) =>
        held.isLaidOut ? real[name](...views) : size
  )
}));

module.exports = jest.requireActual(DIST);
