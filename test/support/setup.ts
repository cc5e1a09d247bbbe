import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
// jest-expo needs six frames to find the mock of a native module.
Error.stackTraceLimit = 6;

// The preset wraps Date.now in a jest.fn, which would record several calls per rendered component.
performance.now = Date.now;

// Each export is a getter that calls require(), which Jest resolves again on every read.
jest.mock('react-native', () => {
  const cachedExports = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (actualExports, name) => (cachedExports[name] ??= actualExports[name]),
  });
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
