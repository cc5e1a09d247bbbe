const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The pose model is bundled with the app.
config.resolver.assetExts.push('tflite');
// A module runs when it is first used, so start-up does not pay for zod or the exporters.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
