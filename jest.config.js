const sharedConfig = {
  testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    // Large bundles that are already CommonJS.
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    '/node_modules/expo/virtual/streams',
  ],
};

/** The presets' own transform, for Hermes and with the React Compiler, as in the app. */
function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    '^(?!.*/node_modules/).*/src/(?!.*__tests__).*\\.tsx?$': [
      'babel-jest',
      { caller: { ...caller, supportsReactCompiler: true } },
    ],
    '\\.[jt]sx?$': ['babel-jest', { caller }],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // On a cold cache, the first render of a test file compiles much of React Native.
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Jest kills a worker that takes 500 ms to exit, which is about how long freeing 2 GB takes.
  workerIdleMemoryLimit: '500MB',
  testSequencer: '<rootDir>/test/support/testSequencer.js',
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      transform: createTransform('ios'),
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      transform: createTransform('android'),
      testMatch: ['<rootDir>/test/acceptance/*.test.{ts,tsx}'],
    },
  ],
};
