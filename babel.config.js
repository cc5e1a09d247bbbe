const expoOptions = {
  // For Jest, as `inlineRequires` is for Metro.
  lazyImports: () => true,
  // Outlining would move a worklet's inner functions out of it, and so off the UI thread.
  'react-compiler': { environment: { enableFunctionOutlining: false } },
};

/** A test's imports are not lazy, since they can register Jest hooks. */
function isTestFile(filePath = '') {
  return filePath.includes('__tests__') || filePath.startsWith(`${module.path}/test/`);
}

module.exports = {
  presets: [['babel-preset-expo', expoOptions]],
  overrides: [{ test: isTestFile, presets: ['babel-preset-expo'] }],
};
