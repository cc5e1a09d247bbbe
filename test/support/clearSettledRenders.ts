import { screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

/** Twice the delay after which a FlatList renders its next batch of rows. */
const QUIET_INTERVAL_MS = 100;

/** Clears a Profiler's `onRender` mock, once the covered screens have stopped rendering too. */
export async function clearSettledRenders(onRender: jest.Mock) {
  await waitFor(
    () => {
      const renderCount = onRender.mock.calls.length;
      onRender.mockClear();
      expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0);
      expect(renderCount).toBe(0);
    },
    { interval: QUIET_INTERVAL_MS },
  );
}
