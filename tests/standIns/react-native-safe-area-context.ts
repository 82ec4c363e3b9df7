const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const real = jest.requireActual('../../node_modules/react-native-safe-area-context/src');

module.exports = {
  ...real,
  SafeAreaProvider: ({ children }) =>
    require('react').createElement(
      real.SafeAreaProvider,
      { initialMetrics: { insets: INSETS, frame: FRAME } },
      children
    )
};
