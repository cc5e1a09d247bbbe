const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Skia, SQLite and the pose model's runtime are WebAssembly in a browser.
config.resolver.assetExts.push('wasm', 'tflite');

module.exports = config;
