module.exports = {
  // Only iOS draws a map. On Android the library would bring in Google's Maps and location services.
  dependencies: { 'react-native-maps': { platforms: { android: null } } }
};
