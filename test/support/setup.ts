import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
