const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Checkouts share one cache folder; this keeps their entries apart.
config.cacheVersion = __dirname;

// SQLite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
