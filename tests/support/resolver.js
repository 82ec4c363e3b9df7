const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    defaultResolver: (name, rest) =>
      reactNativeResolver(name, { ...rest, defaultResolver: options.defaultResolver })
  });
