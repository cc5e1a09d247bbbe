// jest-expo's iOS and Android presets need this file; Metro would use the same preset without it.
module.exports = { presets: ['babel-preset-expo'] };
