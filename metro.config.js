const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Checkouts share one cache folder; this keeps their entries apart.
config.cacheVersion = __dirname;

// A module is evaluated when it is first used, so launch pays only for what This Week needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true }
});

// SQLite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
