import { held } from '../support/layout/phones';

const real = jest.requireActual('../../node_modules/react-native-safe-area-context/src');

module.exports = {
  ...real,
  SafeAreaProvider: ({ children }) => {
    const { insets, window } = held.phone;
    const frame = { x: 0, y: 0, width: window.width, height: window.height };
    return require('react').createElement(
      real.SafeAreaProvider,
      { initialMetrics: { insets, frame } },
      children
    );
  }
};
