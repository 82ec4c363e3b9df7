// A browser has no UI thread to send a worklet's source to.
const WEB_WORKLETS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.caller((caller) => caller?.platform === 'web')
    ? [['react-native-worklets/plugin', WEB_WORKLETS]]
    : []
});
