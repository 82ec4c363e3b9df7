// The real list, with a phone-sized window and 100-point items in place of native measuring.
const DIST = '../../node_modules/@shopify/flash-list/dist';
const MEASURE = `${DIST}/recyclerview/utils/measureLayout`;
const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

jest.doMock(MEASURE, () => ({
  ...jest.requireActual(MEASURE),
  measureParentSize: () => WINDOW,
  measureFirstChildLayout: () => WINDOW,
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 })
}));

module.exports = jest.requireActual(DIST);
