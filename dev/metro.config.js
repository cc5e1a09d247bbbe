const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// Skia, SQLite and the pose model's runtime are WebAssembly in a browser.
config.resolver.assetExts.push('wasm', 'tflite');

module.exports = config;
